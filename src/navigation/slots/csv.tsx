import { Stack } from '../stack';

export const csvScreens = <Stack.Group>{null}</Stack.Group>;
