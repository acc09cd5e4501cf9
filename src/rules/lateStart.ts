import { MINUTE_MS } from '../constants/time';
import type { Entry, EntryTiming } from '../types/records';
import { floorToSecond } from './calendar';
import { getSegments } from './entryTiming';
import { mergeIntervals } from './intervals';
import { findOverlaps, type Overlap } from './overlaps';

const OFFERED_MINUTES = [5, 15, 30];

interface EarlierStart {
  label: string;
  start: number;
}

export interface StartOption extends EarlierStart {
  /** The entries that would give up time. */
  overlaps: Overlap[];
}

/** Returns the time that `running` gains if it starts at `start`. */
export function getAddedTiming(running: Entry, start: number): EntryTiming {
  return { start, end: running.start, pauses: [], pausedMs: 0, pauseStartedAt: null };
}

export function findInvoicedOverlap(overlaps: readonly Overlap[]): Overlap | undefined {
  return overlaps.find(({ entry }) => entry.invoiceId !== null);
}

function listStartsBefore(instant: number, suffix: string): EarlierStart[] {
  return OFFERED_MINUTES.map(minutes => ({
    label: `${minutes} minutes ${suffix}`,
    start: instant - minutes * MINUTE_MS,
  }));
}

/** Lists earlier starts for `running`. `previousEntries` are those that start before it. */
export function listStartOptions(
  running: Entry,
  previousEntries: readonly Entry[],
  now: number,
): StartOption[] {
  const startsAgo = listStartsBefore(floorToSecond(now), 'ago').filter(
    ({ start }) => start < running.start,
  );
  // Once the timer is older than every "ago" option, the options count back from its start.
  const starts = startsAgo.length > 0 ? startsAgo : listStartsBefore(running.start, 'earlier');

  const lastTracked = mergeIntervals(previousEntries.flatMap(entry => getSegments(entry, now)))
    .filter(segment => segment.start < running.start)
    .at(-1);
  if (lastTracked && lastTracked.end < running.start) {
    starts.push({ label: 'When the last entry ended', start: lastTracked.end });
  }
  return starts.map(option => ({
    ...option,
    overlaps: findOverlaps(getAddedTiming(running, option.start), previousEntries, now),
  }));
}
