import { ENTRY_ERRORS } from '../constants/entryErrors';
import type { Entry, EntryTiming } from '../types/records';
import type { Interval } from '../types/time';
import { floorToMinute, floorToSecond } from './calendar';
import { buildTiming, getDuration, getSegments } from './entryTiming';
import { clipIntervals } from './intervals';

/**
 * True if `entry` has tracked more than `limitMs` beyond the duration that the user accepted. A
 * limit of 0 disables the check. Health entries are measured, so they cannot be forgotten timers.
 */
export function isTooLong(entry: Entry, limitMs: number, acceptedMs: number, now: number): boolean {
  return limitMs > 0 && entry.source !== 'health' && getDuration(entry, now) > acceptedMs + limitMs;
}

/** Returns the median of `durations` in whole minutes, or null if there are none. */
export function getUsualDuration(durations: readonly number[]): number | null {
  const median = [...durations].sort((a, b) => a - b)[Math.floor((durations.length - 1) / 2)];
  return median === undefined ? null : floorToMinute(median);
}

/** Returns the stopped timing that keeps the time tracked before `end`, or null if there is none. */
export function getTimingBefore(
  timing: EntryTiming,
  end: number,
  now: number,
): (EntryTiming & Interval) | null {
  const bounds = { start: timing.start, end: floorToSecond(end) };
  return buildTiming(clipIntervals(getSegments(timing, now), bounds));
}

export type StopPlan = { timing: EntryTiming & Interval } | { error: string };

export function planStop(timing: EntryTiming, end: number, now: number): StopPlan {
  if (end > now) {
    return { error: ENTRY_ERRORS.endInFuture };
  }
  const stopped = getTimingBefore(timing, end, now);
  return stopped ? { timing: stopped } : { error: ENTRY_ERRORS.endNotAfterStart };
}
