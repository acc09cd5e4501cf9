import { MIN_GAP_MS } from '../constants/repair';
import type { Interval } from '../types/time';
import { addDays, floorToSecond } from './calendar';
import type { CatalogActivity } from './catalog';
import { buildTiming } from './entryTiming';
import { containsInstant, getLength, mergeIntervals, subtractIntervals } from './intervals';

const HISTORY_DAY_COUNT = 28;
const SAME_WEEKDAY_WEIGHT = 6;

/** Returns the parts of `day` before `now` that `occupied` leaves blank. */
export function findGaps(day: Interval, occupied: readonly Interval[], now: number): Interval[] {
  const elapsed = { start: day.start, end: Math.min(day.end, floorToSecond(now)) };
  return subtractIntervals([elapsed], occupied).filter(gap => getLength(gap) >= MIN_GAP_MS);
}

/** Returns the untracked time between the `segments` on each side of `gap`, if it is longer. */
export function extendGapPastMidnight(
  gap: Interval,
  segments: readonly Interval[],
): Interval | null {
  const untracked = buildTiming(mergeIntervals(segments))?.pauses ?? [];
  const wholeGap = untracked.find(interval => containsInstant(interval, gap.start));
  return wholeGap && getLength(wholeGap) > getLength(gap) ? wholeGap : null;
}

/** Returns the clock times of `gap` on each of the preceding days, yesterday first. */
export function listComparisonRanges(gap: Interval): Interval[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => ({
    start: addDays(gap.start, -index - 1),
    end: addDays(gap.end, -index - 1),
  }));
}

/**
 * Sorts `activities` by their time in `rangeTotals`, which follows `listComparisonRanges`. The same
 * weekday counts as much as the other six together, so that weekdays do not outvote a weekend.
 */
export function rankActivities(
  activities: readonly CatalogActivity[],
  rangeTotals: readonly Record<string, number>[],
): CatalogActivity[] {
  const scores = new Map<string, number>();
  const getScore = (activityId: string) => scores.get(activityId) ?? 0;
  rangeTotals.forEach((totals, index) => {
    const weight = (index + 1) % 7 === 0 ? SAME_WEEKDAY_WEIGHT : 1;
    for (const [activityId, totalMs] of Object.entries(totals)) {
      scores.set(activityId, getScore(activityId) + weight * totalMs);
    }
  });
  return [...activities].sort((a, b) => getScore(b.id) - getScore(a.id));
}
