import { sql } from 'drizzle-orm';
import {
  defineReviewSetting,
  getReviewKey,
  type EntryReview,
  type EntryReviews,
} from '../../rules/review';
import type { Entry } from '../../types/records';
import { settings } from '../schema/settings';
import { isOneOf, type Session } from '../session';
import { getSetting, putSetting } from './settings';

export function getEntryReview(session: Session, entry: Entry): Promise<EntryReview> {
  return getSetting(session, defineReviewSetting(entry));
}

export async function updateEntryReview(
  session: Session,
  now: number,
  entry: Entry,
  changes: Partial<EntryReview>,
): Promise<void> {
  const review = await getEntryReview(session, entry);
  await putSetting(session, defineReviewSetting(entry), { ...review, ...changes }, now);
}

/** Few entries have a review, so one query finds those that do before any is read. */
export async function getEntryReviews(
  session: Session,
  entries: readonly Entry[],
): Promise<EntryReviews> {
  const rows = await session.values<[string]>(
    sql`SELECT id FROM ${settings} WHERE ${isOneOf(settings.id, entries.map(getReviewKey))}`,
  );
  const storedKeys = new Set(rows.flat());
  const reviews = new Map<string, EntryReview>();
  for (const entry of entries.filter(candidate => storedKeys.has(getReviewKey(candidate)))) {
    reviews.set(entry.id, await getEntryReview(session, entry));
  }
  return reviews;
}
