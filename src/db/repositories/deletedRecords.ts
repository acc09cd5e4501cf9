import { sql, type SQL } from 'drizzle-orm';
import type { Activity, Entry } from '../../types/records';
import { selectJson, type Session } from '../session';
import { selectEntryIds } from './entries';
import { selectRecords } from './records';

export type Deleted<Stored> = Stored & { deletedAt: number };

/** The entries that one action deleted, or only `entryId` among them. */
export interface EntryDeletion {
  deletedAt: number;
  entryId?: string;
}

/** Restoring an entry that has since been imported again would count its time twice. */
const IS_NOT_REIMPORTED = sql`NOT EXISTS (
    SELECT 1 FROM entries AS copy INDEXED BY entries_by_external_id
    WHERE copy.external_id = entries.external_id AND copy.deleted = 0)
  AND NOT EXISTS (
    SELECT 1 FROM entries AS copy
    WHERE copy.deleted = 0 AND copy.source = 'import' AND copy.updated_at > entries.deleted_at
      AND copy.activity_id = entries.activity_id AND copy.start_at = entries.start_at
      AND copy.end_at = entries.end_at AND copy.note = entries.note)`;

/** An entry that was deleted with its activity is restored with it, and is not listed. */
function matchRestorableEntries(since: number): SQL {
  return sql`deleted_at > ${since} AND deleted = 1 AND end_at IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM activities
    WHERE activities.id = entries.activity_id AND activities.deleted_at = entries.deleted_at)
    AND ${IS_NOT_REIMPORTED}`;
}

export async function listDeletedActivities(session: Session, since: number) {
  const clauses = sql`WHERE deleted = 1 AND deleted_at > ${since} ORDER BY deleted_at DESC`;
  const activities: Activity[] = await selectRecords(session, 'activity', clauses);
  return activities as Deleted<Activity>[];
}

export async function listDeletedEntries(session: Session, since: number, limit: number) {
  const clauses = sql`WHERE ${matchRestorableEntries(since)}
    ORDER BY deleted_at DESC, start_at DESC LIMIT ${limit}`;
  const entries: Entry[] = await selectRecords(session, 'entry', clauses);
  return entries as Deleted<Entry>[];
}

/** Counts the restorable entries, keyed by `deletedAt`. */
export function countDeletedEntries(
  session: Session,
  since: number,
): Promise<Record<number, number>> {
  return selectJson(
    session,
    sql`SELECT json_group_object(CAST(deleted_at AS TEXT), entry_count) FROM (
      SELECT deleted_at, count(*) AS entry_count FROM entries
      WHERE ${matchRestorableEntries(since)} GROUP BY deleted_at)`,
  );
}

/** Returns the ids of the restorable entries of `deletion`, keyed by activity id. */
export function groupDeletedEntryIds(
  session: Session,
  since: number,
  { deletedAt, entryId }: EntryDeletion,
): Promise<Record<string, string[]>> {
  const idCondition = entryId === undefined ? sql`true` : sql`id = ${entryId}`;
  return selectJson(
    session,
    sql`SELECT json_group_object(activity_id, json(entry_ids)) FROM (
      SELECT activity_id, json_group_array(id) AS entry_ids FROM entries
      WHERE deleted_at = ${deletedAt} AND ${idCondition} AND ${matchRestorableEntries(since)}
      GROUP BY activity_id)`,
  );
}

export function listEntryIdsDeletedWith(
  session: Session,
  { id, deletedAt }: Deleted<Activity>,
): Promise<string[]> {
  return selectEntryIds(
    session,
    sql`deleted_at = ${deletedAt} AND deleted = 1 AND activity_id = ${id} AND ${IS_NOT_REIMPORTED}`,
  );
}
