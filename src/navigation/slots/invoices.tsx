import { Stack } from '../stack';

export const invoicesScreens = <Stack.Group>{null}</Stack.Group>;
