import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { getUtcOffset } from '../../rules/calendar';
import type { Entry, EntryTiming } from '../../types/records';
import type { Interval } from '../../types/time';
import { entries, SPAN_LIMITS } from '../schema/entries';
import { isLive, isOneOf, type Session } from '../session';
import { selectRecords, type NewRecord } from './records';

export type EntryChanges = Partial<NewRecord<'entry'>>;

const SPAN_LIMIT_ROWS = sql.raw(`json_each('${JSON.stringify(SPAN_LIMITS)}')`);

/**
 * Builds a FROM source for the live `entries` whose span intersects `[start, end)`. A running entry
 * has no upper bound. The cost depends on the range, not on the size of the history.
 */
export function buildEntriesInRange(start: SQL | number, end: SQL | number): SQL {
  return sql`${SPAN_LIMIT_ROWS} AS span CROSS JOIN entries INDEXED BY entries_by_span
    ON entries.deleted = 0 AND entries.span_limit = span.value
    AND entries.start_at >= ${start} - span.value AND entries.start_at < ${end}
    AND (entries.end_at IS NULL OR entries.end_at > ${start})`;
}

export function listEntriesInRange(session: Session, { start, end }: Interval): Promise<Entry[]> {
  return selectRecords(
    session,
    'entry',
    sql`WHERE rowid IN (SELECT entries.rowid FROM ${buildEntriesInRange(start, end)}) ORDER BY start_at, id`,
  );
}

export async function findRunningEntry(session: Session): Promise<Entry | null> {
  const [entry] = await selectRecords(session, 'entry', sql`WHERE end_at IS NULL AND deleted = 0`);
  return entry ?? null;
}

/** Returns the activity that "Continue last" would time. */
export async function findContinuableActivityId(session: Session): Promise<string | null> {
  const [row] = await session.values<[string]>(sql`SELECT activity_id FROM continuable_entry`);
  return row?.[0] ?? null;
}

function matchActivities(activityIds: readonly string[]) {
  return and(isLive(entries), isOneOf(entries.activityId, activityIds));
}

export async function countEntriesOf(session: Session, activityIds: readonly string[]) {
  const [row] = await session
    .select({ total: count() })
    .from(entries)
    .where(matchActivities(activityIds));
  return row?.total ?? 0;
}

export async function updateEntriesOf(
  session: Session,
  activityIds: readonly string[],
  changes: EntryChanges,
) {
  await session.update(entries).set(changes).where(matchActivities(activityIds));
}

export async function updateEntry(session: Session, entryId: string, changes: EntryChanges) {
  await session.update(entries).set(changes).where(eq(entries.id, entryId));
}

export async function softDeleteEntries(
  session: Session,
  entryIds: readonly string[],
  now: number,
) {
  await session
    .update(entries)
    .set({ deleted: true, deletedAt: now })
    .where(and(isLive(entries), isOneOf(entries.id, entryIds)));
}

/** Stores `timing`. A bound that did not move keeps the UTC offset at which it was recorded. */
export function updateEntryTiming(
  session: Session,
  entry: Pick<Entry, 'id' | 'start' | 'end'>,
  { start, end, pauses, pausedMs, pauseStartedAt }: EntryTiming,
): Promise<void> {
  const changes: EntryChanges = { start, end, pauses, pausedMs, pauseStartedAt };
  if (start !== entry.start) {
    changes.startUtcOffset = getUtcOffset(start);
  }
  if (end !== entry.end) {
    changes.endUtcOffset = end === null ? null : getUtcOffset(end);
  }
  return updateEntry(session, entry.id, changes);
}
