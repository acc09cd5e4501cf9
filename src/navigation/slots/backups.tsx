import { BackupsScreen } from '../../screens/Backups/BackupsScreen';
import { Stack } from '../stack';

export const backupsScreens = <Stack.Screen name="Backups" component={BackupsScreen} />;
