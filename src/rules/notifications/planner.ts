// Decides every notification. JavaScript does not run while the app is closed, so the plan looks
// ahead and assumes that the timer stays as it is. Any change is followed by a new plan.
import { HOUR_MS, MAX_TIMESTAMP, SECOND_MS } from '../../constants/time';
import type { Goal, Reminder } from '../../types/goals';
import type { PlannedNotification } from '../../types/notifications';
import type { Entry } from '../../types/records';
import type { Interval } from '../../types/time';
import { getPeriodBounds, getUtcOffset } from '../calendar';
import { getActivity, type Catalog } from '../catalog';
import { getEndForDuration, isTicking } from '../entryTiming';
import {
  getShortfallNudgeTime,
  getTargetMs,
  getTrackedAt,
  isSatisfied,
  projectProgress,
  type GoalProgress,
} from '../goals/progress';
import { CURRENT_PERIOD_NAMES, formatGoalDuration, formatRemaining } from '../goals/text';
import { containsInstant } from '../intervals';
import { isEveryDay } from '../reminders';
import { formatCount } from '../text';
import { getInstantOnDay } from '../timeOfDay';
import type { DeliveryLog, NudgeTimes } from './settings';

/** iOS discards pending notifications beyond this number. */
export const MAX_PENDING_COUNT = 64;
const FUTURE_PERIOD_COUNTS = { day: 14, week: 4, month: 2 };

export interface PlannerInput {
  now: number;
  weekStartsOn: number;
  catalog: Catalog;
  /** The active goals, in their current period. */
  goals: GoalProgress[];
  /** The enabled reminders. Empty without Pro. */
  reminders: Reminder[];
  running: Entry | null;
  /** 0 disables the long-timer notification. */
  longTimerHours: number;
  syncedLastNudge: NudgeTimes;
}

export interface NotificationPlan {
  /** To be shown at once. */
  due: PlannedNotification[];
  /** To be scheduled, soonest first. */
  upcoming: PlannedNotification[];
}

type Candidate = Omit<PlannedNotification, 'utcOffset'>;

function findNudgeTime(progress: GoalProgress, now: number): number | null {
  const { goal, bounds, trackedMs, tickingFrom } = progress;
  if (goal.direction === 'atLeast') {
    const nudgeTime = getShortfallNudgeTime(bounds);
    const isShort = !isSatisfied(goal, getTrackedAt(progress, nudgeTime));
    return isShort && nudgeTime > now ? nudgeTime : null;
  }
  if (!isSatisfied(goal, trackedMs)) {
    return now;
  }
  if (tickingFrom === null) {
    return null;
  }
  const exceededAt = tickingFrom + getTargetMs(goal) - trackedMs + SECOND_MS;
  return exceededAt < bounds.end ? exceededAt : null;
}

function planNudge(progress: GoalProgress, now: number): Candidate[] {
  const fireAt = findNudgeTime(progress, now);
  if (fireAt === null) {
    return [];
  }
  const { goal, subject, bounds } = progress;
  const target = `${formatGoalDuration(getTargetMs(goal))} ${CURRENT_PERIOD_NAMES[goal.period]}`;
  return [
    {
      id: `nudge:${goal.id}:${bounds.start}`,
      kind: 'nudge',
      sourceId: goal.id,
      title: subject.name,
      body:
        goal.direction === 'atMost'
          ? `You’re over your limit of ${target}.`
          : `${formatRemaining(goal, getTrackedAt(progress, fireAt))} to go to reach ${target}.`,
      fireAt,
      expiresAt: bounds.end,
      repeat: null,
    },
  ];
}

function listFuturePeriods(unit: Goal['period'], { now, weekStartsOn }: PlannerInput): Interval[] {
  return Array.from({ length: FUTURE_PERIOD_COUNTS[unit] }, (_, index) =>
    getPeriodBounds(unit, now, { weekStartsOn, offset: index + 1 }),
  );
}

function planNudges(input: PlannerInput, log: DeliveryLog): Candidate[] {
  const futurePeriods = {
    day: listFuturePeriods('day', input),
    week: listFuturePeriods('week', input),
    month: listFuturePeriods('month', input),
  };
  const hasNudged = ({ goal, bounds }: GoalProgress) =>
    [log.lastNudge[goal.id], input.syncedLastNudge[goal.id]].some(
      time => time !== undefined && containsInstant(bounds, Date.parse(time)),
    );
  return input.goals
    .flatMap(current => [
      current,
      ...futurePeriods[current.goal.period].map(bounds => projectProgress(current, bounds)),
    ])
    .filter(progress => !hasNudged(progress))
    .flatMap(progress => planNudge(progress, input.now));
}

function planReminders(input: PlannerInput): Candidate[] {
  const { reminders, catalog, now } = input;
  const days = [getPeriodBounds('day', now), ...listFuturePeriods('day', input)];
  return reminders.flatMap(reminder => {
    const activity = reminder.activityId && getActivity(catalog, reminder.activityId);
    const body =
      activity && !activity.archived
        ? `Tap to start ${activity.path}.`
        : 'Your reminder from Daystripe.';
    // One daily notification uses less of MAX_PENDING_COUNT than seven weekly ones.
    const isDaily = isEveryDay(reminder.weekdays);
    return days
      .map(day => ({
        weekday: new Date(day.start).getDay(),
        fireAt: getInstantOnDay(day.start, reminder.time),
        expiresAt: day.end,
      }))
      .filter(({ fireAt }) => fireAt > now)
      .slice(0, isDaily ? 1 : 7)
      .filter(({ weekday }) => reminder.weekdays.includes(weekday))
      .map(({ weekday, fireAt, expiresAt }): Candidate => ({
        id: `reminder:${reminder.id}:${isDaily ? 'daily' : weekday}`,
        kind: 'reminder',
        sourceId: reminder.id,
        title: reminder.title,
        body,
        fireAt,
        expiresAt,
        repeat: isDaily ? 'daily' : 'weekly',
      }));
  });
}

function planLongTimer(
  { running, longTimerHours, catalog, now }: PlannerInput,
  log: DeliveryLog,
): Candidate[] {
  if (
    !running ||
    !isTicking(running) ||
    longTimerHours === 0 ||
    running.id === log.longTimerEntryId
  ) {
    return [];
  }
  const exceededAt = getEndForDuration(
    running.start,
    running.pauses,
    longTimerHours * HOUR_MS + SECOND_MS,
  );
  return [
    {
      id: `longTimer:${running.id}`,
      kind: 'longTimer',
      sourceId: running.id,
      title: `${getActivity(catalog, running.activityId).path} is still running`,
      body: `It’s been over ${formatCount(longTimerHours, 'hour')}. Did you forget to stop it?`,
      fireAt: Math.max(exceededAt, now),
      expiresAt: MAX_TIMESTAMP,
      repeat: null,
    },
  ];
}

export function planNotifications(input: PlannerInput, log: DeliveryLog): NotificationPlan {
  const candidates = [
    ...planLongTimer(input, log),
    ...planNudges(input, log),
    ...planReminders(input),
  ].sort((a, b) => a.fireAt - b.fireAt);
  const addUtcOffset = (candidate: Candidate) => ({
    ...candidate,
    utcOffset: getUtcOffset(candidate.fireAt),
  });
  return {
    due: candidates.filter(({ fireAt }) => fireAt <= input.now).map(addUtcOffset),
    upcoming: candidates
      .filter(({ fireAt }) => fireAt > input.now)
      .slice(0, MAX_PENDING_COUNT)
      .map(addUtcOffset),
  };
}
