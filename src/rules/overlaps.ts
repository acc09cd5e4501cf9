import type { Entry, EntryTiming } from '../types/records';
import { getSegments, subtractFromTiming } from './entryTiming';
import { intersectIntervals, sumLengths } from './intervals';

export interface Overlap {
  entry: Entry;
  overlapMs: number;
  /** The timing of `entry` without the overlap, or null if nothing would remain. */
  trimmed: EntryTiming | null;
}

/** Finds the entries in `candidates` that share tracked time with `timing`. Pauses do not count. */
export function findOverlaps(
  timing: EntryTiming,
  candidates: readonly Entry[],
  now: number,
): Overlap[] {
  const segments = getSegments(timing, now);
  return candidates.flatMap(entry => {
    const overlapMs = sumLengths(intersectIntervals(segments, getSegments(entry, now)));
    return overlapMs > 0
      ? [{ entry, overlapMs, trimmed: subtractFromTiming(entry, segments) }]
      : [];
  });
}

/** Returns `timing` without the time that the overlapping entries track. */
export function subtractOverlaps(
  timing: EntryTiming,
  overlaps: readonly Overlap[],
  now: number,
): EntryTiming | null {
  return subtractFromTiming(
    timing,
    overlaps.flatMap(({ entry }) => getSegments(entry, now)),
  );
}
