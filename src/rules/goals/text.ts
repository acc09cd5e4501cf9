import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Goal } from '../../types/goals';
import { formatDuration, formatTime } from '../format';
import { formatCount } from '../text';
import { toDisplayInstant } from '../timeOfDay';
import { MAX_STREAK_LENGTHS } from './history';
import { getTargetMs, NUDGE_TIME_OF_DAY, type GoalStatus } from './progress';

export const DIRECTION_NAMES = { atLeast: 'At least', atMost: 'At most' } as const;
export const CURRENT_PERIOD_NAMES = {
  day: 'today',
  week: 'this week',
  month: 'this month',
} as const;

/** Formats "6h", "1h 30m" or "20m". */
export function formatGoalDuration(durationMs: number): string {
  const isWholeHours = durationMs > 0 && durationMs % HOUR_MS === 0;
  return isWholeHours ? `${durationMs / HOUR_MS}h` : formatDuration(durationMs);
}

/** Rounds up, so that it adds up to the target with the tracked time, which is rounded down. */
export function formatRemaining(goal: Goal, trackedMs: number): string {
  const remainingMs = getTargetMs(goal) - trackedMs;
  return formatGoalDuration(
    remainingMs < MINUTE_MS ? remainingMs : Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS,
  );
}

/** Formats "At least 20m a day". */
export function describeGoal(goal: Pick<Goal, 'direction' | 'period' | 'targetMinutes'>): string {
  const target = formatGoalDuration(getTargetMs(goal));
  return `${DIRECTION_NAMES[goal.direction]} ${target} a ${goal.period}`;
}

export function describeNudge({ direction, period }: Pick<Goal, 'direction' | 'period'>): string {
  if (direction === 'atMost') {
    return 'One nudge, the moment you go over.';
  }
  const time = formatTime(toDisplayInstant(NUDGE_TIME_OF_DAY));
  return `One nudge at ${time}${period === 'day' ? '' : ' on the last day'} if you’re short.`;
}

export function describeRecentResults({ period }: Goal, results: readonly boolean[]): string {
  return results.length === 0
    ? `No finished ${period}s yet`
    : `Kept in ${results.filter(Boolean).length} of the last ${formatCount(results.length, period)}`;
}

export function describeStreak({ period }: Goal, streak: number): string {
  const maxLength = MAX_STREAK_LENGTHS[period];
  return `${streak < maxLength ? formatCount(streak, period) : `${maxLength}+ ${period}s`} in a row`;
}

export function describeStatus(goal: Goal, status: GoalStatus, trackedMs: number): string {
  if (status === 'met') {
    return `Met ${CURRENT_PERIOD_NAMES[goal.period]}`;
  }
  if (status === 'over') {
    return `${formatGoalDuration(trackedMs - getTargetMs(goal))} over your limit`;
  }
  const isLimit = goal.direction === 'atMost';
  const remaining = `${formatRemaining(goal, trackedMs)} ${isLimit ? 'left' : 'to go'}`;
  if (status === 'offPace') {
    return `${remaining} · ${isLimit ? 'going too fast' : 'behind pace'}`;
  }
  return goal.period === 'day' ? `${remaining} today` : `${remaining} · on pace`;
}
