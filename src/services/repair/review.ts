import { REVIEW_DAY_COUNT } from '../../constants/repair';
import { getCatalog } from '../../db/repositories/catalog';
import {
  listEntriesInRange,
  softDeleteEntries,
  updateEntryTiming,
} from '../../db/repositories/entries';
import {
  getEntryReview,
  getEntryReviews,
  updateEntryReview,
} from '../../db/repositories/entryReviews';
import { addDays } from '../../rules/calendar';
import type { Catalog } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import { isTooLong } from '../../rules/longEntries';
import { buildOverlapPair, findOverlapPairs, type OverlapPair } from '../../rules/review';
import type { Services } from '../context';
import { requireEntry } from '../entries';
import { listEntryConflicts, type EntryConflict } from '../sync/conflicts';
import { buildLongEntry, getLongTimerLimit, type LongEntry } from './longEntries';

export type ReviewItem =
  | { type: 'conflict'; key: string; conflict: EntryConflict }
  | { type: 'longEntry'; key: string; longEntry: LongEntry }
  | { type: 'overlap'; key: string; pair: OverlapPair };

export interface Review {
  catalog: Catalog;
  /** Conflicts, long entries, then overlaps: fixing an earlier kind often removes a later one. */
  items: ReviewItem[];
}

export async function loadReview(services: Services): Promise<Review> {
  const conflicts = await listEntryConflicts(services);
  return services.database.read(async (session, now) => {
    const range = { start: addDays(now, -REVIEW_DAY_COUNT), end: now };
    const entries = await listEntriesInRange(session, range);
    const reviews = await getEntryReviews(session, entries);
    const limitMs = await getLongTimerLimit(session);

    const items = conflicts.map((conflict): ReviewItem => ({
      type: 'conflict',
      key: conflict.id,
      conflict,
    }));
    for (const entry of [...entries].reverse()) {
      if (isTooLong(entry, limitMs, reviews.get(entry.id)?.acceptedDurationMs ?? 0, now)) {
        const longEntry = await buildLongEntry(session, now, entry, limitMs);
        items.push({ type: 'longEntry', key: entry.id, longEntry });
      }
    }
    for (const pair of findOverlapPairs(entries, reviews, now)) {
      items.push({ type: 'overlap', key: `${pair.first.id}:${pair.second.id}`, pair });
    }
    return { catalog: await getCatalog(session), items };
  });
}

/** Applies the fix of the overlap between two entries. Does nothing if they no longer overlap. */
export function fixOverlap({ database }: Services, firstId: string, secondId: string) {
  return database.write(async (session, now) => {
    const first = await requireEntry(session, firstId);
    const second = await requireEntry(session, secondId);
    const pair = buildOverlapPair(first, second, now);
    if (!pair) {
      return;
    }
    if (!pair.fix) {
      throw new UserError('Both entries are invoiced, so neither was trimmed.');
    }
    const { entry, trimmed } = pair.fix;
    await (trimmed
      ? updateEntryTiming(session, entry, trimmed)
      : softDeleteEntries(session, [entry.id], now));
  });
}

/** Records that the overlap between two entries is intended. */
export function acceptOverlap({ database }: Services, firstId: string, secondId: string) {
  return database.write(async (session, now) => {
    const first = await requireEntry(session, firstId);
    const second = await requireEntry(session, secondId);
    // A Health entry's review is not uploaded, so that entry must be the one that names the other.
    const [reviewed, other] = first.source === 'health' ? [first, second] : [second, first];
    const { acceptedOverlapIds } = await getEntryReview(session, reviewed);
    await updateEntryReview(session, now, reviewed, {
      acceptedOverlapIds: [...new Set([...acceptedOverlapIds, other.id])],
    });
  });
}
