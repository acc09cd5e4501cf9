import { Stack } from '../stack';

export const goalsScreens = <Stack.Group>{null}</Stack.Group>;

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function GoalsStartup() {
  return null;
}
