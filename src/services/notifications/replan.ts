import { getCatalog } from '../../db/repositories/catalog';
import { findRunningEntry } from '../../db/repositories/entries';
import { listReminders } from '../../db/repositories/goals';
import { getSetting, putSetting } from '../../db/repositories/settings';
import type { Session } from '../../db/session';
import { listActiveGoals } from '../../rules/goals/selection';
import {
  diffSchedule,
  isRelevant,
  listElapsed,
  recordDeliveries,
  recordNudges,
  selectInApp,
} from '../../rules/notifications/delivery';
import {
  planNotifications,
  type NotificationPlan,
  type PlannerInput,
} from '../../rules/notifications/planner';
import {
  IN_APP_NOTIFICATIONS,
  LAST_NUDGE,
  NOTIFICATION_STATE,
  type NotificationState,
} from '../../rules/notifications/settings';
import { LONG_TIMER_HOURS, WEEK_STARTS_ON } from '../../rules/settings';
import type { Notifications, PlannedNotification } from '../../types/notifications';
import type { Services } from '../context';
import { isProActive } from '../entitlement';
import { listGoalProgress } from '../goals/progress';
import { loadSetting } from '../settings';

const EMPTY_PLAN: NotificationPlan = { due: [], upcoming: [] };

async function readPlannerInput(session: Session, now: number): Promise<PlannerInput> {
  const reminders = (await isProActive(session, now)) ? await listReminders(session) : [];
  return {
    now,
    weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
    catalog: await getCatalog(session),
    goals: listActiveGoals(await listGoalProgress(session, now)),
    reminders: reminders.filter(reminder => reminder.enabled),
    running: await findRunningEntry(session),
    longTimerHours: await getSetting(session, LONG_TIMER_HOURS),
    syncedLastNudge: await getSetting(session, LAST_NUDGE),
  };
}

/** Stores `state` and adds `undelivered` to the in-app list. Writes only if something changed. */
async function saveState(
  services: Services,
  input: PlannerInput,
  state: NotificationState,
  undelivered: PlannedNotification[],
) {
  const storedState = await loadSetting(services, NOTIFICATION_STATE);
  const storedInApp = await loadSetting(services, IN_APP_NOTIFICATIONS);
  const hasInAppChanges =
    undelivered.length > 0 || storedInApp.some(notification => !isRelevant(notification, input));
  if (!hasInAppChanges && JSON.stringify(state) === JSON.stringify(storedState)) {
    return;
  }
  await services.database.writeUntracked(async (session, now) => {
    // Read again inside the transaction, so that a concurrent dismissal is not reverted.
    const inApp = [...(await getSetting(session, IN_APP_NOTIFICATIONS)), ...undelivered];
    await putSetting(session, IN_APP_NOTIFICATIONS, selectInApp(inApp, input), now);
    await putSetting(session, NOTIFICATION_STATE, state, now);
  });
  if (hasInAppChanges) {
    services.database.announceChange('environment');
  }
}

async function saveLastNudge({ database }: Services, delivered: PlannedNotification[]) {
  if (delivered.some(({ kind }) => kind === 'nudge')) {
    await database.write(async (session, now) => {
      const lastNudge = recordNudges(await getSetting(session, LAST_NUDGE), delivered, now);
      await putSetting(session, LAST_NUDGE, lastNudge, now);
    });
  }
}

async function applyPlan(
  notifications: Notifications,
  { due, upcoming }: NotificationPlan,
  pending: PlannedNotification[],
  now: number,
) {
  const { obsoleteIds, additions } = diffSchedule(pending, upcoming, now);
  if (obsoleteIds.length > 0) {
    await notifications.cancelPending(obsoleteIds);
  }
  for (const notification of due) {
    await notifications.displayNotification(notification);
  }
  for (const notification of additions) {
    await notifications.scheduleNotification(notification);
  }
}

/** Brings iOS up to date with the data. Resolves to the time of the next notification, if any. */
export async function replanNotifications(services: Services): Promise<number | null> {
  const { notifications } = services.devices;
  const isAllowed = (await notifications.getPermission()) === 'granted';
  const pending = await notifications.listPending();
  const previous = await loadSetting(services, NOTIFICATION_STATE);
  const input = await services.database.read(readPlannerInput);
  const { now } = input;

  const wasScheduled = previous.isScheduled && isAllowed;
  const elapsed = listElapsed(previous.upcoming, pending, now).filter(
    notification => wasScheduled || isRelevant(notification, input),
  );
  const plan = planNotifications(input, recordDeliveries(previous.log, elapsed, now));
  const delivered = [...elapsed, ...plan.due];
  const log = recordDeliveries(previous.log, delivered, now);

  function savePlan(isScheduled: boolean) {
    const undelivered = [...(wasScheduled ? [] : elapsed), ...(isScheduled ? [] : plan.due)];
    return saveState(services, input, { log, upcoming: plan.upcoming, isScheduled }, undelivered);
  }

  // Saved first, so that nothing is delivered twice if the app is terminated in between.
  await savePlan(isAllowed);
  try {
    await applyPlan(notifications, isAllowed ? plan : EMPTY_PLAN, pending, now);
  } catch (error) {
    await savePlan(false);
    throw error;
  }
  await saveLastNudge(services, delivered);
  return plan.upcoming[0]?.fireAt ?? null;
}
