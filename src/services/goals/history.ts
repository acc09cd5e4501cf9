import { getSetting } from '../../db/repositories/settings';
import { sumTrackedTime } from '../../db/repositories/totals';
import { countDaysBetween, getPeriodBounds } from '../../rules/calendar';
import { groupBy } from '../../rules/collections';
import {
  EMPTY_HISTORY,
  extendHistory,
  MAX_STREAK_LENGTHS,
  type GoalHistory,
  type PeriodTotals,
} from '../../rules/goals/history';
import { listActiveGoals } from '../../rules/goals/selection';
import { WEEK_STARTS_ON } from '../../rules/settings';
import type { ActivityTotals } from '../../types/insights';
import type { Interval } from '../../types/time';
import type { Services } from '../context';
import { listResolvedGoals } from './progress';

/** About a month, so that a write never waits long behind one batch. */
const BATCH_SIZES = { day: 30, week: 5, month: 1 };

/** Returns a function that loads the totals of periods. Each day is queried once for all of them. */
function createTotalsLoader({ database }: Services, now: number) {
  // Index 0 is yesterday.
  const dayTotals: ActivityTotals[] = [];
  return async function loadTotals(periods: Interval[]): Promise<PeriodTotals[]> {
    const dayCount = countDaysBetween(Math.min(...periods.map(({ start }) => start)), now);
    if (dayCount > dayTotals.length) {
      const missingDays = Array.from({ length: dayCount - dayTotals.length }, (_, index) =>
        getPeriodBounds('day', now, { offset: -(dayTotals.length + index + 1) }),
      );
      dayTotals.push(
        ...(await database.read(session => sumTrackedTime(session, missingDays, now))),
      );
    }
    return periods.map(bounds => ({
      bounds,
      dayTotals: dayTotals.slice(
        countDaysBetween(bounds.end, now),
        countDaysBetween(bounds.start, now),
      ),
    }));
  };
}

/** Returns the history of each active goal by its id. Reads back only as far as a streak lasts. */
export async function loadGoalHistories(services: Services): Promise<Map<string, GoalHistory>> {
  const now = services.devices.clock.getTime();
  const { goals, weekStartsOn } = await services.database.read(async session => ({
    goals: listActiveGoals(await listResolvedGoals(session, now)),
    weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
  }));
  const loadTotals = createTotalsLoader(services, now);
  const histories = new Map<string, GoalHistory>();
  const getHistory = (goalId: string) => histories.get(goalId) ?? EMPTY_HISTORY;

  for (const [unit, unitGoals] of groupBy(goals, ({ goal }) => goal.period)) {
    const batchSize = BATCH_SIZES[unit];
    let incompleteGoals = unitGoals;
    let loadedCount = 0;
    while (incompleteGoals.length > 0 && loadedCount < MAX_STREAK_LENGTHS[unit]) {
      const batch = await loadTotals(
        Array.from({ length: batchSize }, (_, index) =>
          getPeriodBounds(unit, now, { weekStartsOn, offset: -(loadedCount + index + 1) }),
        ),
      );
      for (const resolved of incompleteGoals) {
        const { id } = resolved.goal;
        histories.set(id, extendHistory(getHistory(id), resolved, batch));
      }
      incompleteGoals = incompleteGoals.filter(({ goal }) => !getHistory(goal.id).isComplete);
      loadedCount += batchSize;
    }
  }
  return histories;
}
