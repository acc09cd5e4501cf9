// Queries for the entries that came from the calendar or from Health.
import { sql } from 'drizzle-orm';
import { EVENT_ID_PREFIX } from '../../rules/calendarEvents';
import type { Entry } from '../../types/records';
import { entries } from '../schema/entries';
import { isOneOf, type Session } from '../session';
import { selectRecords } from './records';

/** A literal GLOB prefix lets SQLite scan only that part of the `external_id` index. */
const HAS_EVENT_ID = sql.raw(`external_id GLOB '${EVENT_ID_PREFIX}*'`);

export function listEntriesByExternalId(session: Session, externalIds: string[]): Promise<Entry[]> {
  return selectRecords(
    session,
    'entry',
    sql`INDEXED BY entries_by_external_id
      WHERE ${isOneOf(entries.externalId, externalIds)} AND deleted = 0`,
  );
}

/** Lists the live entries whose `externalId` sorts within `[lowerBound, upperBound)`, in that order. */
export function listEntriesInExternalIdRange(
  session: Session,
  lowerBound: string,
  upperBound: string,
): Promise<Entry[]> {
  return selectRecords(
    session,
    'entry',
    sql`INDEXED BY entries_by_external_id
      WHERE external_id >= ${lowerBound} AND external_id < ${upperBound} AND deleted = 0
      ORDER BY external_id`,
  );
}

/** Maps each of `notes` to the available activity of the calendar entry last logged with it. */
export async function findLastActivityIds(
  session: Session,
  notes: string[],
): Promise<Map<string, string>> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await session.values<[string, string, number]>(sql`
    SELECT note, activity_id, max(entries.rowid)
    FROM entries CROSS JOIN available_activities ON available_activities.id = activity_id
    WHERE ${HAS_EVENT_ID} AND source = 'calendar' AND deleted = 0 AND ${isOneOf(entries.note, notes)}
    GROUP BY note`);
  return new Map(rows.map(([note, activityId]) => [note, activityId]));
}

/** Returns `activityId` if new entries can use that activity, and null otherwise. */
export async function findAvailableActivityId(
  session: Session,
  activityId: string | null,
): Promise<string | null> {
  const [row] = await session.values<[string]>(
    sql`SELECT id FROM available_activities WHERE id = ${activityId}`,
  );
  return row?.[0] ?? null;
}
