import { useSyncStatus } from '../../hooks/startup/useSyncStatus';
import { SyncConflictsScreen } from '../../screens/Sync/SyncConflictsScreen';
import { Stack } from '../stack';

export const syncScreens = <Stack.Screen name="SyncConflicts" component={SyncConflictsScreen} />;

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function SyncStartup() {
  useSyncStatus();
  return null;
}
