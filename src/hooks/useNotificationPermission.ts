import { loadNotificationPermission } from '../services/notifications/permission';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useQuery } from './useQuery';
import { useDevices } from './useServices';

/** `enableAction` turns notifications on. It is null while they are on or the status is loading. */
export function useNotificationPermission() {
  const { settingsApp } = useDevices();
  const { data: permission } = useQuery(loadNotificationPermission);
  const promptForPermission = useNotificationPrompt();
  const enableActions = {
    undetermined: { label: 'Turn on notifications', onPress: promptForPermission },
    denied: { label: 'Open Settings', onPress: settingsApp.open },
    granted: null,
  };
  return { permission, enableAction: permission ? enableActions[permission] : null };
}
