import { saveEntitlement } from '../../src/services/entitlement';
import { saveGoal } from '../../src/services/goals/editing';
import { REPLAN_DELAY_MS } from '../../src/services/notifications/worker';
import { saveReminder } from '../../src/services/reminders';
import { parseTime } from './time';

/** Adds a daily goal, unless `fields` has another period. */
export async function addGoal(services, targetId, direction, duration, fields = {}) {
  return (await saveGoal(services, { targetId, direction, duration, ...fields })).result;
}

export async function addReminder(services, fields) {
  return (await saveReminder(services, { title: 'Time to read', time: '18:00', ...fields })).result;
}

export function subscribeUntil(services, time) {
  const expiresAt = new Date(parseTime(time)).toISOString();
  return saveEntitlement(services, { status: 'active', productId: 'monthly', expiresAt });
}

export function listDeliveredTexts({ devices }) {
  return devices.notifications.listDelivered().map(({ title, body }) => `${title}: ${body}`);
}

export function waitForReplan(app) {
  return app.advanceTime(2 * REPLAN_DELAY_MS);
}
