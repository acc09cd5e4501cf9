import { ENTRY_ERRORS } from '../constants/entryErrors';
import { MAX_NOTE_LENGTH, MIN_YEAR } from '../constants/limits';
import { HOUR_MS, MINUTE_MS } from '../constants/time';
import type { Entry, EntryTiming } from '../types/records';
import type { Interval } from '../types/time';
import { addDays, countDaysBetween, floorToMinute, floorToSecond } from './calendar';
import { getDuration, resizeTiming } from './entryTiming';
import { getLength, subtractIntervals } from './intervals';
import { countCharacters } from './text';

/** The editable fields of an entry. */
export type EntryDraft = Pick<Entry, 'activityId' | 'start' | 'end' | 'note'>;
export type EntryDraftErrors = Partial<Record<keyof EntryDraft, string>>;

/** Returns the timing that saving `draft` over `original` (null for a new entry) would store. */
export function getDraftTiming(draft: EntryDraft, original: Entry | null): EntryTiming {
  return resizeTiming(
    original ?? { pauses: [], pauseStartedAt: null },
    floorToSecond(draft.start),
    draft.end === null ? null : floorToSecond(draft.end),
  );
}

/** Unchanged fields are exempt from limits, which another phone's clock or an import can exceed. */
export function validateEntryDraft(
  draft: EntryDraft,
  original: Entry | null,
  now: number,
): EntryDraftErrors {
  const errors: EntryDraftErrors = {};
  const timing = getDraftTiming(draft, original);
  if (draft.activityId === '') {
    errors.activityId = ENTRY_ERRORS.activityRequired;
  }
  if (new Date(timing.start).getFullYear() < MIN_YEAR && timing.start !== original?.start) {
    errors.start = ENTRY_ERRORS.startTooEarly;
  }
  if (timing.end === null) {
    if (timing.start > now && timing.start !== original?.start) {
      errors.start = ENTRY_ERRORS.startInFuture;
    }
  } else if (timing.end <= timing.start) {
    errors.end = ENTRY_ERRORS.endNotAfterStart;
  } else if (timing.end > now && timing.end !== original?.end) {
    errors.end = ENTRY_ERRORS.endInFuture;
  } else if (getDuration(timing, now) === 0) {
    errors.end = ENTRY_ERRORS.onlyPaused;
  }
  if (draft.note !== original?.note && countCharacters(draft.note) > MAX_NOTE_LENGTH) {
    errors.note = ENTRY_ERRORS.noteTooLong;
  }
  return errors;
}

/** For times such as 23:00–01:00 on one date, returns the end moved to the next day. */
export function suggestNextDayEnd({ start, end }: EntryDraft): number | null {
  return end !== null && end < start && countDaysBetween(start, end) === 0 ? addDays(end, 1) : null;
}

/**
 * Suggests the times of a new entry on `day`: the last hour of the latest untracked gap. On a past
 * day the search ends at noon, which leaves room to move either bound within the date.
 */
export function suggestLogInterval(
  day: Interval,
  trackedSegments: readonly Interval[],
  now: number,
): Interval {
  const latestEnd = now < day.end ? floorToMinute(now) : day.start + 12 * HOUR_MS;
  const gap = subtractIntervals([{ start: day.start, end: latestEnd }], trackedSegments)
    .filter(interval => getLength(interval) >= 5 * MINUTE_MS)
    .at(-1);
  if (!gap) {
    return { start: latestEnd - HOUR_MS, end: latestEnd };
  }
  const end = floorToMinute(gap.end);
  return { start: Math.max(gap.start, end - HOUR_MS), end };
}
