import { MAX_NOTE_LENGTH } from '../constants/limits';
import { MAX_TIMESTAMP } from '../constants/time';
import type { Entry, EntryTiming } from '../types/records';
import { floorToMinute, floorToSecond } from './calendar';
import {
  getDuration,
  getEndForDuration,
  getSegments,
  resizeTiming,
  subtractFromTiming,
} from './entryTiming';
import { clipIntervals, mergeIntervals } from './intervals';
import { getTimingBefore } from './longEntries';
import { countCharacters } from './text';

export type SplitPlan = { first: EntryTiming; second: EntryTiming } | { error: string };

/** Two entries of one activity. `first` starts first. */
export interface EntryPair {
  first: Entry;
  second: Entry;
}

type MergedFields = EntryTiming &
  Pick<Entry, 'note' | 'source' | 'placeId' | 'externalId' | 'endUtcOffset'>;

/** `changes` applies to the first entry, which absorbs the second. */
export type MergePlan = { changes: MergedFields } | { error: string };

/** Divides the tracked time at `instant`. The second part of a running entry keeps running. */
export function planSplit(entry: Entry, instant: number, now: number): SplitPlan {
  if (entry.invoiceId !== null) {
    return { error: 'An invoiced entry can’t be split.' };
  }
  const splitAt = floorToSecond(instant);
  const first = getTimingBefore(entry, splitAt, now);
  const second = subtractFromTiming(entry, [{ start: entry.start, end: splitAt }]);
  return first && second && getDuration(second, now) > 0
    ? { first, second }
    : { error: 'Choose a time with some of this entry on each side.' };
}

/** Returns the middle of the tracked time, on a whole minute if the entry is long enough. */
export function suggestSplitTime(entry: Entry, now: number): number {
  const middle = getEndForDuration(entry.start, entry.pauses, getDuration(entry, now) / 2);
  return floorToMinute(middle) > entry.start ? floorToMinute(middle) : floorToSecond(middle);
}

/**
 * Pairs `entry` with the previous and the next entry of its activity, unless other time is tracked
 * between the two. `nearbyEntries` is sorted by start and includes `entry`.
 */
export function findNeighborPairs(
  entry: Entry,
  nearbyEntries: readonly Entry[],
  now: number,
): EntryPair[] {
  const siblings = nearbyEntries.filter(({ activityId }) => activityId === entry.activityId);
  const index = siblings.findIndex(({ id }) => id === entry.id);
  const previous = siblings[index - 1];
  const next = siblings[index + 1];
  const pairs = [
    ...(previous ? [{ first: previous, second: entry }] : []),
    ...(next ? [{ first: entry, second: next }] : []),
  ];
  const segments = nearbyEntries.flatMap(nearby => getSegments(nearby, now));
  return pairs.filter(
    ({ first, second }) =>
      clipIntervals(segments, { start: first.end ?? now, end: second.start }).length === 0,
  );
}

function findMergeError(pair: EntryPair, note: string): string | null {
  const { first, second } = pair;
  if (first.invoiceId !== null || second.invoiceId !== null) {
    return 'An invoiced entry can’t be merged.';
  }
  if ((first.end ?? MAX_TIMESTAMP) > second.start) {
    return 'They overlap. Trim one of them first.';
  }
  if ((first.source === 'health') !== (second.source === 'health')) {
    return 'Entries from Health stay on this iPhone, so they can’t be merged with others.';
  }
  if (first.externalId !== null && second.externalId !== null) {
    return 'They were imported separately, and stay apart so that neither is imported twice.';
  }
  if (first.rateCentsSnapshot !== second.rateCentsSnapshot) {
    return 'They have different hourly rates, so merging would change your earnings.';
  }

  if (note !== first.note && note !== second.note && countCharacters(note) > MAX_NOTE_LENGTH) {
    return `Together their notes pass ${MAX_NOTE_LENGTH} characters. Shorten one first.`;
  }
  return null;
}

/** Joins two entries. The time between them becomes a pause, so the total does not change. */
export function planMerge(pair: EntryPair): MergePlan {
  const { first, second } = pair;
  const note = [...new Set([first.note, second.note])].filter(Boolean).join('\n');
  const error = findMergeError(pair, note);
  if (error !== null) {
    return { error };
  }
  const between = { start: first.end ?? second.start, end: second.start };
  const pauses = mergeIntervals([...first.pauses, between, ...second.pauses]);
  // Leaving a place must still stop the timer that the place started.
  const { source, placeId } = second.end === null ? second : first;
  return {
    changes: {
      ...resizeTiming({ pauses, pauseStartedAt: second.pauseStartedAt }, first.start, second.end),
      note,
      source,
      placeId,
      externalId: first.externalId ?? second.externalId,
      endUtcOffset: second.endUtcOffset,
    },
  };
}
