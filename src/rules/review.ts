import * as v from 'valibot';
import { MAX_REVIEW_OVERLAPS } from '../constants/repair';
import { HEALTH_SETTING_PREFIX } from '../constants/sync';
import type { Entry } from '../types/records';
import { findOverlaps, type Overlap } from './overlaps';
import type { SettingDefinition } from './settings';

/** What the user has said is fine about one entry. */
export interface EntryReview {
  acceptedDurationMs: number;
  acceptedOverlapIds: string[];
}

/** Keyed by entry id. An entry that was never reviewed is absent. */
export type EntryReviews = ReadonlyMap<string, EntryReview>;

/** A synced setting per entry, so that accepting one syncs and can be undone. */
export function defineReviewSetting(entry: Entry): SettingDefinition<EntryReview> {
  return {
    key: getReviewKey(entry),
    scope: 'synced',
    schema: v.object({ acceptedDurationMs: v.number(), acceptedOverlapIds: v.array(v.string()) }),
    defaultValue: { acceptedDurationMs: 0, acceptedOverlapIds: [] },
  };
}

export function getReviewKey({ id, source }: Entry): string {
  return `${source === 'health' ? HEALTH_SETTING_PREFIX : ''}entryReview:${id}`;
}

export interface OverlapPair {
  first: Entry;
  second: Entry;
  overlapMs: number;
  /** The entry that gives up the shared time. Null if both are invoiced. */
  fix: Overlap | null;
}

/** Prefers a trim that leaves some of its entry, and then one that deletes no note. */
function chooseFix(trims: Overlap[]): Overlap | null {
  const allowed = trims.filter(({ entry }) => entry.invoiceId === null);
  return (
    allowed.find(({ trimmed }) => trimmed !== null) ??
    allowed.find(({ entry }) => entry.note === '') ??
    allowed[0] ??
    null
  );
}

/** Returns null if the entries share no time. Where either could be trimmed, `first` is. */
export function buildOverlapPair(first: Entry, second: Entry, now: number): OverlapPair | null {
  const trims = [...findOverlaps(second, [first], now), ...findOverlaps(first, [second], now)];
  const [trim] = trims;
  return trim ? { first, second, overlapMs: trim.overlapMs, fix: chooseFix(trims) } : null;
}

function isOverlapAccepted(reviews: EntryReviews, first: Entry, second: Entry): boolean {
  return Boolean(
    reviews.get(first.id)?.acceptedOverlapIds.includes(second.id) ||
    reviews.get(second.id)?.acceptedOverlapIds.includes(first.id),
  );
}

/** Finds the overlaps that the user has not accepted, newest first. `entries` is sorted by start. */
export function findOverlapPairs(
  entries: readonly Entry[],
  reviews: EntryReviews,
  now: number,
): OverlapPair[] {
  const pairs: OverlapPair[] = [];
  let openEntries: Entry[] = [];
  for (const second of entries) {
    openEntries = openEntries.filter(({ end }) => (end ?? now) > second.start);
    for (const first of openEntries) {
      const pair = buildOverlapPair(first, second, now);
      if (pair && !isOverlapAccepted(reviews, first, second)) {
        pairs.unshift(pair);
      }
      if (pairs.length === MAX_REVIEW_OVERLAPS) {
        return pairs;
      }
    }
    openEntries.push(second);
  }
  return pairs;
}
