import type { BilledTime } from '../../types/invoices';
import type { Interval } from '../../types/time';
import { groupBy } from '../collections';
import { mergeIntervals, subtractIntervals } from '../intervals';

/** Returns one item per activity, with sorted and disjoint intervals. */
export function mergeBilledTime(items: readonly BilledTime[]): BilledTime[] {
  return [...groupBy(items, item => item.activityId)].map(([activityId, group]) => ({
    activityId,
    intervals: mergeIntervals(group.flatMap(item => item.intervals)),
  }));
}

/** Binary search for the index of the first of `sortedIntervals` that ends after `instant`. */
function findFirstEndingAfter(sortedIntervals: readonly Interval[], instant: number): number {
  let low = 0;
  let high = sortedIntervals.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedIntervals[middle] as Interval).end > instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the tracked time of `entry` outside `billedIntervals`, which are sorted and disjoint. */
export function getUnbilledIntervals(
  entry: Interval & { pauses: Interval[] },
  billedIntervals: readonly Interval[],
): Interval[] {
  const nearbyIntervals = billedIntervals.slice(
    findFirstEndingAfter(billedIntervals, entry.start),
    findFirstEndingAfter(billedIntervals, entry.end) + 1,
  );
  return subtractIntervals([entry], [...entry.pauses, ...nearbyIntervals]);
}

/** Returns the items that share time with another item. */
export function findOverlappingItems(items: readonly BilledTime[]): Set<BilledTime> {
  const segments = items
    .flatMap(item => item.intervals.map(({ start, end }) => ({ start, end, item })))
    .sort((a, b) => a.start - b.start);
  const overlappingItems = new Set<BilledTime>();
  let latestEnding: (typeof segments)[number] | undefined;
  for (const segment of segments) {
    if (latestEnding && segment.start < latestEnding.end) {
      overlappingItems.add(latestEnding.item).add(segment.item);
    }
    if (!latestEnding || segment.end > latestEnding.end) {
      latestEnding = segment;
    }
  }
  return overlappingItems;
}
