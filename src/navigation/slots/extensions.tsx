import { Stack } from '../stack';

export const extensionsScreens = <Stack.Group>{null}</Stack.Group>;

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function ExtensionsStartup() {
  return null;
}
