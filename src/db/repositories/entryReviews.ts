import { sql } from 'drizzle-orm';
import {
  defineReviewSetting,
  getReviewKey,
  type EntryReview,
  type EntryReviews,
} from '../../rules/review';
import { settings } from '../schema/settings';
import { isOneOf, type Session } from '../session';
import { getSetting, putSetting } from './settings';

export function getEntryReview(session: Session, entryId: string): Promise<EntryReview> {
  return getSetting(session, defineReviewSetting(entryId));
}

export async function updateEntryReview(
  session: Session,
  now: number,
  entryId: string,
  changes: Partial<EntryReview>,
): Promise<void> {
  const review = await getEntryReview(session, entryId);
  await putSetting(session, defineReviewSetting(entryId), { ...review, ...changes }, now);
}

/** Few entries have a review, so one query finds those that do before any is read. */
export async function getEntryReviews(
  session: Session,
  entryIds: readonly string[],
): Promise<EntryReviews> {
  const rows = await session.values<[string]>(
    sql`SELECT id FROM ${settings} WHERE ${isOneOf(settings.id, entryIds.map(getReviewKey))}`,
  );
  const storedKeys = new Set(rows.flat());
  const reviews = new Map<string, EntryReview>();
  for (const entryId of entryIds.filter(id => storedKeys.has(getReviewKey(id)))) {
    reviews.set(entryId, await getEntryReview(session, entryId));
  }
  return reviews;
}
