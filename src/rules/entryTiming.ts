import { MAX_TIMESTAMP } from '../constants/time';
import type { EntryTiming } from '../types/records';
import type { Interval } from '../types/time';
import { floorToSecond } from './calendar';
import { clipIntervals, subtractIntervals, sumLengths } from './intervals';

/** True if the entry is running and not paused. */
export function isTicking(timing: EntryTiming): boolean {
  return timing.end === null && timing.pauseStartedAt === null;
}

/** Returns the tracked intervals of an entry: its span without its pauses. */
export function getSegments(timing: EntryTiming, now: number): Interval[] {
  const end = timing.end ?? timing.pauseStartedAt ?? floorToSecond(now);
  return subtractIntervals([{ start: timing.start, end }], timing.pauses);
}

export function getDuration(timing: EntryTiming, now: number): number {
  return sumLengths(getSegments(timing, now));
}

/** Returns the tracked time of an entry that lies within `range`. */
export function getDurationWithin(timing: EntryTiming, range: Interval, now: number): number {
  return sumLengths(clipIntervals(getSegments(timing, now), range));
}

/** Builds a stopped timing from sorted, disjoint segments. Returns null if there are none. */
export function buildTiming(segments: readonly Interval[]): (EntryTiming & Interval) | null {
  const first = segments[0];
  const last = segments.at(-1);
  if (!first || !last) {
    return null;
  }
  const span = { start: first.start, end: last.end };
  const pauses = subtractIntervals([span], segments);
  return { ...span, pauses, pausedMs: sumLengths(pauses), pauseStartedAt: null };
}

/** Applies new bounds to `timing`, clipping its pauses to them. */
export function resizeTiming(
  timing: Pick<EntryTiming, 'pauses' | 'pauseStartedAt'>,
  start: number,
  end: number | null,
): EntryTiming {
  const pauses = clipIntervals(timing.pauses, { start, end: end ?? MAX_TIMESTAMP });
  const pauseStartedAt =
    timing.pauseStartedAt === null ? null : Math.max(timing.pauseStartedAt, start);
  return { start, end, pauses, pausedMs: sumLengths(pauses), pauseStartedAt };
}

/** Returns the end at which an entry with these pauses has tracked `durationMs`. */
export function getEndForDuration(
  start: number,
  pauses: readonly Interval[],
  durationMs: number,
): number {
  let end = start + durationMs;
  for (const pause of clipIntervals(pauses, { start, end: MAX_TIMESTAMP })) {
    if (pause.start < end) {
      end += pause.end - pause.start;
    }
  }
  return end;
}

/**
 * Removes `removals` from the tracked time. A removal in the middle becomes a pause, and a running
 * entry keeps running. Returns null if no time remains.
 */
export function subtractFromTiming(
  timing: EntryTiming,
  removals: readonly Interval[],
): EntryTiming | null {
  const remainder = buildTiming(subtractIntervals(getSegments(timing, MAX_TIMESTAMP), removals));
  if (remainder === null || timing.end !== null) {
    return remainder;
  }
  return { ...remainder, end: null, pauseStartedAt: isTicking(timing) ? null : remainder.end };
}
