// Tracks what has been delivered between one plan and the next.
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { PlannedNotification } from '../../types/notifications';
import { toWallClock } from '../calendar';
import { isSatisfied } from '../goals/progress';
import { toIsoString } from '../records/fields';
import { MAX_PENDING_COUNT, type PlannerInput } from './planner';
import type { DeliveryLog, NudgeTimes } from './settings';

/** Longer than any goal period. */
const NUDGE_RETENTION_MS = 40 * DAY_MS;
/** How long iOS may still list a notification as pending after its time. */
const DELIVERY_LATENCY_MS = 10 * SECOND_MS;
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

function getPlannedWallClock({ fireAt, utcOffset }: PlannedNotification): number {
  return fireAt + utcOffset * MINUTE_MS;
}

function getLatestOccurrence(notification: PlannedNotification, now: number): PlannedNotification {
  const { fireAt, expiresAt, repeat } = notification;
  const sinceFirstMs = Math.max(0, now - fireAt);
  const shiftMs = repeat ? sinceFirstMs - (sinceFirstMs % REPEAT_INTERVALS_MS[repeat]) : 0;
  return {
    ...notification,
    fireAt: Math.min(fireAt + shiftMs, now),
    expiresAt: expiresAt + shiftMs,
  };
}

/**
 * Lists the notifications of `plan` whose time has come. iOS fires by local time, which after a
 * change of zone is earlier or later than `fireAt`.
 */
export function listElapsed(
  plan: readonly PlannedNotification[],
  pending: readonly PlannedNotification[],
  now: number,
): PlannedNotification[] {
  const wallClock = toWallClock(now);
  const pendingIds = new Set(pending.map(({ id }) => id));
  return plan
    .filter(
      notification =>
        getPlannedWallClock(notification) <= wallClock ||
        (notification.fireAt <= now && !pendingIds.has(notification.id)),
    )
    .map(notification => getLatestOccurrence(notification, now));
}

/** True if what `notification` says still holds. */
export function isRelevant(
  { kind, sourceId, expiresAt }: PlannedNotification,
  { now, goals, reminders, running }: PlannerInput,
): boolean {
  if (expiresAt <= now) {
    return false;
  }
  switch (kind) {
    case 'nudge':
      return goals.some(
        ({ goal, trackedMs }) => goal.id === sourceId && !isSatisfied(goal, trackedMs),
      );
    case 'reminder':
      return reminders.some(({ id }) => id === sourceId);
    case 'longTimer':
      return running?.id === sourceId;
  }
}

/** Adds the nudges among `delivered`, which is sorted oldest first, and drops outdated times. */
export function recordNudges(
  lastNudge: NudgeTimes,
  delivered: readonly PlannedNotification[],
  now: number,
): NudgeTimes {
  return Object.fromEntries([
    ...Object.entries(lastNudge).filter(([, time]) => now - Date.parse(time) < NUDGE_RETENTION_MS),
    ...delivered
      .filter(({ kind }) => kind === 'nudge')
      .map(({ sourceId, fireAt }) => [sourceId, toIsoString(fireAt)]),
  ]);
}

export function recordDeliveries(
  log: DeliveryLog,
  delivered: readonly PlannedNotification[],
  now: number,
): DeliveryLog {
  const longTimer = delivered.find(({ kind }) => kind === 'longTimer');
  return {
    lastNudge: recordNudges(log.lastNudge, delivered, now),
    longTimerEntryId: longTimer?.sourceId ?? log.longTimerEntryId,
  };
}

/** Keeps the latest relevant notification per source. A long timer has its own in-app prompt. */
export function selectInApp(
  candidates: readonly PlannedNotification[],
  input: PlannerInput,
): PlannedNotification[] {
  const relevant = candidates.filter(
    notification => notification.kind !== 'longTimer' && isRelevant(notification, input),
  );
  return [...new Map(relevant.map(notification => [notification.sourceId, notification])).values()];
}

/** Equal for two notifications that iOS would present alike and at the same local times. */
function getFingerprint(notification: PlannedNotification): string {
  const { id, title, body, repeat } = notification;
  const wallClock = getPlannedWallClock(notification);
  const triggerTime = repeat ? wallClock % REPEAT_INTERVALS_MS[repeat] : wallClock;
  return JSON.stringify([id, title, body, triggerTime]);
}

/** Returns the fewest changes that turn `pending` into `upcoming`. */
export function diffSchedule(
  pending: readonly PlannedNotification[],
  upcoming: readonly PlannedNotification[],
  now: number,
): { obsoleteIds: string[]; additions: PlannedNotification[] } {
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const pendingFingerprints = new Set(pending.map(getFingerprint));
  const unplanned = pending.filter(({ id }) => !upcomingIds.has(id));
  // A notification that iOS is about to present is already logged, so it must not be cancelled.
  const firing = unplanned.filter(
    ({ fireAt, repeat }) => !repeat && fireAt <= now && now - fireAt < DELIVERY_LATENCY_MS,
  );
  return {
    obsoleteIds: unplanned.filter(other => !firing.includes(other)).map(({ id }) => id),
    additions: upcoming
      .slice(0, MAX_PENDING_COUNT - firing.length)
      .filter(notification => !pendingFingerprints.has(getFingerprint(notification))),
  };
}
