import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import type { GoalProgress } from '../../rules/goals/progress';

/** Ticks each second while the timer adds to one of `goals`, and otherwise each minute for pace. */
export function useGoalClock(goals: readonly GoalProgress[]): number {
  return useNow(goals.some(({ tickingFrom }) => tickingFrom !== null) ? SECOND_MS : MINUTE_MS);
}
