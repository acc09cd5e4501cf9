import type { ActivityTotals } from '../../types/insights';
import type { Interval } from '../../types/time';
import { sumValues } from '../collections';
import { isSatisfied, sumSubjectTime, type GoalStatus } from './progress';
import type { ResolvedGoal } from './selection';

export const RECENT_PERIOD_COUNT = 7;
/** A streak is counted back one year, so that its cost does not grow with the history. */
export const MAX_STREAK_LENGTHS = { day: 365, week: 52, month: 12 };

/** A goal's finished periods, back to the one in which it was created. */
export interface GoalHistory {
  /** Whether each of the last periods satisfied the goal, newest first. */
  recentResults: boolean[];
  /** The number of consecutive satisfied periods before the current one. */
  pastStreak: number;
  isStreakBroken: boolean;
  /** True once no earlier period can change the other fields. */
  isComplete: boolean;
}

export const EMPTY_HISTORY: GoalHistory = {
  recentResults: [],
  pastStreak: 0,
  isStreakBroken: false,
  isComplete: false,
};

export interface PeriodTotals {
  bounds: Interval;
  dayTotals: ActivityTotals[];
}

/** Extends `history` by the next earlier `periods`, which are sorted newest first. */
export function extendHistory(
  history: GoalHistory,
  { goal, subject }: ResolvedGoal,
  periods: readonly PeriodTotals[],
): GoalHistory {
  const results = periods
    .filter(({ bounds }) => bounds.end > goal.createdAt)
    .map(({ dayTotals }) => sumValues(dayTotals.map(totals => sumSubjectTime(subject, totals))))
    .map(trackedMs => isSatisfied(goal, trackedMs));
  const firstMissIndex = results.indexOf(false);
  const satisfiedCount = firstMissIndex === -1 ? results.length : firstMissIndex;
  const recentResults = [...history.recentResults, ...results].slice(0, RECENT_PERIOD_COUNT);
  const isStreakBroken = history.isStreakBroken || firstMissIndex !== -1;
  const hasReachedCreation = results.length < periods.length;
  return {
    recentResults,
    pastStreak: history.pastStreak + (history.isStreakBroken ? 0 : satisfiedCount),
    isStreakBroken,
    isComplete:
      hasReachedCreation || (isStreakBroken && recentResults.length === RECENT_PERIOD_COUNT),
  };
}

/** The current period affects the streak only once its result is certain. */
export function getStreak({ pastStreak }: GoalHistory, status: GoalStatus): number {
  if (status === 'over') {
    return 0;
  }
  return status === 'met' ? pastStreak + 1 : pastStreak;
}
