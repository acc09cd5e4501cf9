import { Stack } from '../stack';

export const backupsScreens = <Stack.Group>{null}</Stack.Group>;
