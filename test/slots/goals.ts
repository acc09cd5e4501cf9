import { createNotificationCenter } from '../standIns/notifications';

export function createGoalsStandIns(clock: { getTime(): number }) {
  return { notifications: createNotificationCenter(clock) };
}
