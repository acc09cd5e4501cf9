import { and, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { NEIGHBOR_WINDOW_MS } from '../../constants/repair';
import { MINUTE_MS } from '../../constants/time';
import { getUtcOffset } from '../../rules/calendar';
import type { Entry, EntryTiming } from '../../types/records';
import type { Interval } from '../../types/time';
import { entries, SPAN_LIMITS } from '../schema/entries';
import { isLive, isOneOf, selectJson, type Session } from '../session';
import { callProcedure } from './procedures';
import { selectRecords, type NewRecord } from './records';

export type EntryChanges = Partial<NewRecord<'entry'>>;

const RECENT_DURATION_COUNT = 30;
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

/** Lists the entries within `NEIGHBOR_WINDOW_MS` of an interval, by start. */
export function listEntriesAround(session: Session, { start, end }: Interval): Promise<Entry[]> {
  return listEntriesInRange(session, {
    start: start - NEIGHBOR_WINDOW_MS,
    end: end + NEIGHBOR_WINDOW_MS,
  });
}

export function selectEntryIds(session: Session, condition: SQL): Promise<string[]> {
  return selectJson(session, sql`SELECT json_group_array(id) FROM entries WHERE ${condition}`);
}

export function listEntryIdsOf(session: Session, activityId: string): Promise<string[]> {
  return selectEntryIds(session, sql`deleted = 0 AND activity_id = ${activityId}`);
}

/** Divides the live entries among `entryIds` by whether they are on an invoice. */
export async function partitionByInvoice(session: Session, entryIds: readonly string[]) {
  const isListed = sql`deleted = 0 AND ${isOneOf(entries.id, entryIds)}`;
  return {
    invoicedIds: await selectEntryIds(session, sql`${isListed} AND invoice_id IS NOT NULL`),
    uninvoicedIds: await selectEntryIds(session, sql`${isListed} AND invoice_id IS NULL`),
  };
}

/** Lists the durations of the activity's other recent entries, omitting those under a minute. */
export function listRecentDurations(
  session: Session,
  { id, activityId }: Pick<Entry, 'id' | 'activityId'>,
): Promise<number[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(duration_ms) FROM (
      SELECT end_at - start_at - paused_ms AS duration_ms FROM entries
      WHERE deleted = 0 AND activity_id = ${activityId} AND id <> ${id} AND duration_ms >= ${MINUTE_MS}
      ORDER BY start_at DESC LIMIT ${RECENT_DURATION_COUNT})`,
  );
}

export async function findRunningEntry(session: Session): Promise<Entry | null> {
  const [entry] = await selectRecords(session, 'entry', sql`WHERE end_at IS NULL AND deleted = 0`);
  return entry ?? null;
}

/** A cheaper query than `findRunningEntry`. Returns null if no timer is running. */
export async function findTimerStatus(session: Session) {
  const [row] = await session.values<[string, number | null]>(
    sql`SELECT activity_id, pause_started_at FROM entries WHERE end_at IS NULL AND deleted = 0`,
  );
  return row ? { activityId: row[0], isPaused: row[1] !== null } : null;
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

export async function updateEntry(session: Session, entryId: string, changes: EntryChanges) {
  await session.update(entries).set(changes).where(eq(entries.id, entryId));
}

/** Updates entries by id, deleted ones included. */
export async function updateEntries(
  session: Session,
  entryIds: readonly string[],
  changes: EntryChanges,
) {
  await session.update(entries).set(changes).where(isOneOf(entries.id, entryIds));
}

/** An entry that already belongs to the target activity keeps its rate. */
export async function reassignEntries(
  session: Session,
  entryIds: readonly string[],
  target: Pick<Entry, 'activityId' | 'rateCentsSnapshot'>,
) {
  await session
    .update(entries)
    .set(target)
    .where(and(isOneOf(entries.id, entryIds), ne(entries.activityId, target.activityId)));
}

/** A running entry is stopped first, so that restoring it later adds no time. */
export async function softDeleteEntries(
  session: Session,
  entryIds: readonly string[],
  now: number,
) {
  const running = await findRunningEntry(session);
  if (running && entryIds.includes(running.id)) {
    await callProcedure(session, 'timer_stop', { now, utc_offset: getUtcOffset(now) });
  }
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
