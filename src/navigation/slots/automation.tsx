import { Stack } from '../stack';

export const automationScreens = <Stack.Group>{null}</Stack.Group>;
