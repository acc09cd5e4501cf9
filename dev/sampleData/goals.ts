import { DAY_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { getSetting, putSetting } from '../../src/db/repositories/settings';
import type { Session } from '../../src/db/session';
import { getGoalStatus } from '../../src/rules/goals/progress';
import { LAST_NUDGE } from '../../src/rules/notifications/settings';
import { toIsoString } from '../../src/rules/records/fields';
import { listGoalProgress } from '../../src/services/goals/progress';
import { SAMPLE_ACTIVITIES } from './catalog';

const { reading, writing, commute, exercise } = SAMPLE_ACTIVITIES;
const GOAL_AGE_MS = 90 * DAY_MS;

// prettier-ignore
const GOALS = [
  { id: 'sample-goal-1', targetId: reading.id, direction: 'atLeast', targetMinutes: 20, period: 'day' },
  { id: 'sample-goal-2', targetId: writing.id, direction: 'atLeast', targetMinutes: 240, period: 'week' },
  { id: 'sample-goal-3', targetId: commute.id, direction: 'atMost', targetMinutes: 30, period: 'day' },
] as const;

// prettier-ignore
const REMINDERS = [
  { id: 'sample-reminder-1', title: 'Morning run', time: '07:00', weekdays: [1, 3, 5], activityId: exercise.id },
  { id: 'sample-reminder-2', title: 'A chapter before bed', time: '21:30', weekdays: [0, 1, 2, 3, 4, 5, 6], activityId: reading.id },
];

/** A limit that the sample history passed earlier today would have nudged at that time. */
async function markExceededLimitsAsNudged(session: Session, now: number) {
  const nudges = (await listGoalProgress(session, now))
    .filter(progress => getGoalStatus(progress, now) === 'over')
    .map(({ goal }) => [goal.id, toIsoString(now)]);
  const lastNudge = await getSetting(session, LAST_NUDGE);
  await putSetting(session, LAST_NUDGE, { ...lastNudge, ...Object.fromEntries(nudges) }, now);
}

export async function insertSampleGoals(session: Session, now: number) {
  await upsertRecords(
    session,
    'goal',
    GOALS.map(goal => ({
      ...goal,
      targetType: 'activity' as const,
      active: true,
      createdAt: now - GOAL_AGE_MS,
      updatedAt: now,
    })),
  );
  await upsertRecords(
    session,
    'reminder',
    REMINDERS.map(reminder => ({ ...reminder, enabled: true, updatedAt: now })),
  );
  await markExceededLimitsAsNudged(session, now);
}
