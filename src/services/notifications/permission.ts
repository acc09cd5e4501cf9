import type { NotificationPermission } from '../../types/notifications';
import type { Services } from '../context';

export function loadNotificationPermission({ devices }: Services): Promise<NotificationPermission> {
  return devices.notifications.getPermission();
}

export async function promptForNotificationAccess({ database, devices }: Services) {
  await devices.notifications.requestPermission();
  database.announceChange('environment');
}
