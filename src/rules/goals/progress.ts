import { MINUTE_MS } from '../../constants/time';
import type { Goal } from '../../types/goals';
import type { ActivityTotals } from '../../types/insights';
import type { Interval } from '../../types/time';
import { countDaysBetween, floorToSecond } from '../calendar';
import { sumValues } from '../collections';
import { getInstantOnDay } from '../timeOfDay';
import type { GoalSubject, ResolvedGoal } from './selection';

export const NUDGE_TIME_OF_DAY = '20:00';

export type GoalStatus = 'met' | 'onPace' | 'offPace' | 'over';

export interface GoalProgress extends ResolvedGoal {
  bounds: Interval;
  trackedMs: number;
  /** The instant from which the running timer adds to `trackedMs`. Null if it does not count. */
  tickingFrom: number | null;
}

export function getTargetMs(goal: Pick<Goal, 'targetMinutes'>): number {
  return goal.targetMinutes * MINUTE_MS;
}

export function sumSubjectTime(subject: GoalSubject, totals: ActivityTotals): number {
  return sumValues(subject.activityIds.map(activityId => totals[activityId] ?? 0));
}

/** The target itself satisfies both directions. */
export function isSatisfied(goal: Goal, trackedMs: number): boolean {
  const targetMs = getTargetMs(goal);
  return goal.direction === 'atLeast' ? trackedMs >= targetMs : trackedMs <= targetMs;
}

/** Returns the period's tracked time at `instant`, if the timer is left as it is. */
export function getTrackedAt(
  { bounds, trackedMs, tickingFrom }: GoalProgress,
  instant: number,
): number {
  if (tickingFrom === null) {
    return trackedMs;
  }
  return trackedMs + Math.max(0, Math.min(floorToSecond(instant), bounds.end) - tickingFrom);
}

/** Returns the progress at the start of the later period `bounds`, if the timer is left as it is. */
export function projectProgress(progress: GoalProgress, bounds: Interval): GoalProgress {
  const tickingFrom =
    progress.tickingFrom === null ? null : Math.max(progress.tickingFrom, bounds.start);
  return { ...progress, bounds, trackedMs: 0, tickingFrom };
}

/** Returns the instant at which an unmet target nudges. */
export function getShortfallNudgeTime(bounds: Interval): number {
  return getInstantOnDay(bounds.end - 1, NUDGE_TIME_OF_DAY);
}

/** Pace spreads the target evenly over the period's days, and leaves all of today to do its share. */
export function getGoalStatus(progress: GoalProgress, now: number): GoalStatus {
  const { goal, bounds } = progress;
  const trackedMs = getTrackedAt(progress, now);
  const targetMs = getTargetMs(goal);
  const dayCount = countDaysBetween(bounds.start, bounds.end);
  const pastDayCount = countDaysBetween(bounds.start, now);

  if (goal.direction === 'atMost') {
    if (!isSatisfied(goal, trackedMs)) {
      return 'over';
    }
    return trackedMs <= (targetMs * (pastDayCount + 1)) / dayCount ? 'onPace' : 'offPace';
  }
  if (isSatisfied(goal, trackedMs)) {
    return 'met';
  }
  const isOnPace =
    trackedMs >= (targetMs * pastDayCount) / dayCount &&
    targetMs - trackedMs <= bounds.end - floorToSecond(now) &&
    now < getShortfallNudgeTime(bounds);
  return isOnPace ? 'onPace' : 'offPace';
}
