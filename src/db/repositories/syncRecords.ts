// The sync state of the rows in the record tables.
import { getTableName, sql } from 'drizzle-orm';
import { MAX_TIMESTAMP } from '../../constants/time';
import { RECORD_KINDS } from '../../rules/records/serialization';
import type { BaseRecord, Entry, RecordKind } from '../../types/records';
import { RECORD_TABLES } from '../recordTables';
import { IS_RUNNING } from '../routines/timer';
import { isPendingUpload } from '../schema/recordColumns';
import { isOneOf, selectJson, type Session } from '../session';
import { selectRecords } from './records';

export interface RowSyncState {
  unsent: boolean;
  cloudTag: string | null;
  cloudEpoch: number | null;
}

/** Identifies the version of the record `id` that iCloud holds. */
export interface CloudVersion {
  id: string;
  tag: string;
  /** The `updatedAt` of the local version that equals it, or null if none does. */
  syncedUpdatedAt: number | null;
}

function matchPendingRows(kind: RecordKind) {
  return isPendingUpload(getTableName(RECORD_TABLES[kind]));
}

export function listRecordsByIds<Kind extends RecordKind>(
  session: Session,
  kind: Kind,
  ids: string[],
) {
  return selectRecords(session, kind, sql`WHERE ${isOneOf(sql`id`, ids)}`);
}

export async function getRowSyncStates(
  session: Session,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, RowSyncState>> {
  const rows = await selectJson<[string, number, string | null, number | null][]>(
    session,
    sql`SELECT json_group_array(json_array(id, unsent, cloud_tag, cloud_epoch))
      FROM ${RECORD_TABLES[kind]} WHERE ${isOneOf(sql`id`, ids)}`,
  );
  return new Map(
    rows.map(([id, unsent, cloudTag, cloudEpoch]) => [
      id,
      { unsent: unsent === 1, cloudTag, cloudEpoch },
    ]),
  );
}

export function countPendingRecords(session: Session): Promise<Record<RecordKind, number>> {
  const members = RECORD_KINDS.map(
    kind =>
      sql`${kind}, (SELECT count(*) FROM ${RECORD_TABLES[kind]} WHERE ${matchPendingRows(kind)})`,
  );
  return selectJson(session, sql`SELECT json_object(${sql.join(members, sql`, `)})`);
}

/** Lists pending records in id order, starting after `previous`. */
export function listPendingRecords(
  session: Session,
  kind: Exclude<RecordKind, 'entry'>,
  previous: BaseRecord | undefined,
  limit: number,
) {
  return selectRecords(
    session,
    kind,
    sql`WHERE ${matchPendingRows(kind)} AND id > ${previous?.id ?? ''} ORDER BY id LIMIT ${limit}`,
  );
}

/** Lists pending entries in start order, starting after `previous`. Excludes the running entry. */
export function listPendingEntries(session: Session, previous: Entry | undefined, limit: number) {
  const { start, id } = previous ?? { start: -MAX_TIMESTAMP, id: '' };
  return selectRecords(
    session,
    'entry',
    sql`WHERE ${matchPendingRows('entry')} AND NOT (${sql.raw(IS_RUNNING)})
      AND (start_at, id) > (${start}, ${id}) ORDER BY start_at, id LIMIT ${limit}`,
  );
}

/** Lists the running entry, if it is pending and is not `previous`. */
export function listPendingRunningEntries(session: Session, previous: Entry | undefined) {
  return selectRecords(
    session,
    'entry',
    sql`INDEXED BY entries_single_running
      WHERE ${sql.raw(IS_RUNNING)} AND ${matchPendingRows('entry')} AND id <> ${previous?.id ?? ''}`,
  );
}

export async function markRecordsUnsent(session: Session, kind: RecordKind, ids: string[]) {
  await session.run(
    sql`UPDATE ${RECORD_TABLES[kind]} SET unsent = 1 WHERE ${isOneOf(sql`id`, ids)}`,
  );
}

/** Stores the tags. A row stays unsent unless it is still at `syncedUpdatedAt`. */
export async function saveCloudVersions(
  session: Session,
  kind: RecordKind,
  versions: CloudVersion[],
  epoch: number,
) {
  const table = RECORD_TABLES[kind];
  await session.run(sql`
    UPDATE ${table} SET
      cloud_tag = json_extract(version.value, '$.tag'),
      cloud_epoch = ${epoch},
      unsent = updated_at IS NOT json_extract(version.value, '$.syncedUpdatedAt')
    FROM json_each(${JSON.stringify(versions)}) AS version
    WHERE ${table.id} = json_extract(version.value, '$.id')`);
}

export async function getMaxRowid(session: Session, kind: RecordKind): Promise<number> {
  const [row] = await session.values<[number | null]>(
    sql`SELECT max(rowid) FROM ${RECORD_TABLES[kind]}`,
  );
  return row?.[0] ?? 0;
}

/** Marks as unsent the rows in the inclusive rowid range that were last seen before `epoch`. */
export async function markStaleRowsUnsent(
  session: Session,
  kind: RecordKind,
  { firstRowid, lastRowid }: { firstRowid: number; lastRowid: number },
  epoch: number,
) {
  await session.run(sql`
    UPDATE ${RECORD_TABLES[kind]} SET unsent = 1, cloud_tag = NULL, cloud_epoch = NULL
    WHERE rowid BETWEEN ${firstRowid} AND ${lastRowid} AND cloud_epoch < ${epoch}`);
}
