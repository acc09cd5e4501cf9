import type { Interval } from '../types/time';

export function getLength(interval: Interval): number {
  return interval.end - interval.start;
}

export function sumLengths(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + getLength(interval), 0);
}

export function containsInstant(interval: Interval, instant: number): boolean {
  return interval.start <= instant && instant < interval.end;
}

/** Returns the non-empty parts of `intervals` that lie within `bounds`. */
export function clipIntervals(intervals: readonly Interval[], bounds: Interval): Interval[] {
  const clipped: Interval[] = [];
  for (const interval of intervals) {
    const start = Math.max(interval.start, bounds.start);
    const end = Math.min(interval.end, bounds.end);
    if (start < end) {
      clipped.push({ start, end });
    }
  }
  return clipped;
}

/** Returns the union as sorted, disjoint intervals. Adjacent intervals are joined. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else if (start < end) {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Returns the parts of `intervals` that no interval in `removals` covers. */
export function subtractIntervals(
  intervals: readonly Interval[],
  removals: readonly Interval[],
): Interval[] {
  // Most entries have no pause, and this runs once per entry.
  const mergedRemovals = removals.length > 1 ? mergeIntervals(removals) : removals;
  const remainder: Interval[] = [];
  for (const interval of intervals) {
    let cursor = interval.start;
    for (const removal of clipIntervals(mergedRemovals, interval)) {
      if (cursor < removal.start) {
        remainder.push({ start: cursor, end: removal.start });
      }
      cursor = removal.end;
    }
    if (cursor < interval.end) {
      remainder.push({ start: cursor, end: interval.end });
    }
  }
  return remainder;
}

/** Returns the time common to two lists, each of disjoint intervals. */
export function intersectIntervals(
  first: readonly Interval[],
  second: readonly Interval[],
): Interval[] {
  return first.flatMap(interval => clipIntervals(second, interval));
}
