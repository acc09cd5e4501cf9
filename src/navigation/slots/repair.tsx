import { Stack } from '../stack';

export const repairScreens = <Stack.Group>{null}</Stack.Group>;

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function RepairStartup() {
  return null;
}
