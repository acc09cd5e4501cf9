import { HOUR_MS } from '../../constants/time';
import { getCatalog } from '../../db/repositories/catalog';
import {
  findRunningEntry,
  listRecentDurations,
  updateEntryTiming,
} from '../../db/repositories/entries';
import { getEntryReview, updateEntryReview } from '../../db/repositories/entryReviews';
import { getSetting } from '../../db/repositories/settings';
import type { Session } from '../../db/session';
import { getActivity } from '../../rules/catalog';
import { getDuration, getEndForDuration, isTicking } from '../../rules/entryTiming';
import { UserError } from '../../rules/errors';
import { getUsualDuration, isTooLong, planStop } from '../../rules/longEntries';
import { LONG_TIMER_HOURS } from '../../rules/settings';
import type { Entry } from '../../types/records';
import type { Services } from '../context';
import { requireEntry } from '../entries';

export interface LongEntry {
  entry: Entry;
  activityName: string;
  durationMs: number;
  /** The activity's usual length if it has a shorter one, and otherwise the long-timer limit. */
  suggestion: { durationMs: number; end: number; isUsual: boolean };
}

export async function getLongTimerLimit(session: Session): Promise<number> {
  return (await getSetting(session, LONG_TIMER_HOURS)) * HOUR_MS;
}

export async function buildLongEntry(
  session: Session,
  now: number,
  entry: Entry,
  limitMs: number,
): Promise<LongEntry> {
  const durationMs = getDuration(entry, now);
  const usualMs = getUsualDuration(await listRecentDurations(session, entry));
  const isUsual = usualMs !== null && usualMs < durationMs;
  const suggestedMs = isUsual ? usualMs : limitMs;
  const end = getEndForDuration(entry.start, entry.pauses, suggestedMs);
  return {
    entry,
    activityName: getActivity(await getCatalog(session), entry.activityId).name,
    durationMs,
    suggestion: { durationMs: suggestedMs, end, isUsual },
  };
}

/** Returns the running timer if it has passed the long-timer limit, and otherwise null. */
export function findForgottenTimer({ database }: Services): Promise<LongEntry | null> {
  return database.read(async (session, now) => {
    const entry = await findRunningEntry(session);
    if (!entry || !isTicking(entry)) {
      return null;
    }
    const limitMs = await getLongTimerLimit(session);
    const { acceptedDurationMs } = await getEntryReview(session, entry);
    return isTooLong(entry, limitMs, acceptedDurationMs, now)
      ? buildLongEntry(session, now, entry, limitMs)
      : null;
  });
}

/** Ends an entry at `end`. Refuses if its end is no longer that of `shown`, which the user saw. */
export function endEntryAt({ database }: Services, shown: Pick<Entry, 'id' | 'end'>, end: number) {
  return database.write(async (session, now) => {
    const entry = await requireEntry(session, shown.id);
    if (entry.end !== shown.end) {
      throw new UserError('This entry has just been stopped or changed, so it was left as it is.');
    }
    if (entry.invoiceId !== null) {
      throw new UserError('An invoiced entry can’t be shortened here.');
    }
    const plan = planStop(entry, end, now);
    if ('error' in plan) {
      throw new UserError(plan.error);
    }
    await updateEntryTiming(session, entry, plan.timing);
    // The user chose this length, so it must not come back for review.
    if (isTooLong({ ...entry, ...plan.timing }, await getLongTimerLimit(session), 0, now)) {
      const acceptedDurationMs = getDuration(plan.timing, now);
      await updateEntryReview(session, now, entry, { acceptedDurationMs });
    }
  });
}

/** Records that the entry's present length is intended. */
export function acceptLongEntry({ database }: Services, entryId: string) {
  return database.write(async (session, now) => {
    const entry = await requireEntry(session, entryId);
    await updateEntryReview(session, now, entry, { acceptedDurationMs: getDuration(entry, now) });
  });
}
