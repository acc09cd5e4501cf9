import { getSetting, putSetting } from '../../db/repositories/settings';
import { IN_APP_NOTIFICATIONS } from '../../rules/notifications/settings';
import type { Services } from '../context';

export function dismissInAppNotifications({ database }: Services, ids: readonly string[]) {
  return database.write(async (session, now) => {
    const inApp = await getSetting(session, IN_APP_NOTIFICATIONS);
    const remaining = inApp.filter(({ id }) => !ids.includes(id));
    await putSetting(session, IN_APP_NOTIFICATIONS, remaining, now);
  });
}
