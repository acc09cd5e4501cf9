import { and, not, sql } from 'drizzle-orm';
import type { BackupRecord } from '../../rules/backupFormat';
import { groupBy } from '../../rules/collections';
import { RECORD_KINDS } from '../../rules/records/serialization';
import type { RecordKind } from '../../types/records';
import { RECORD_TABLES } from '../recordTables';
import { isLive, isOneOf, selectJson, type Session } from '../session';
import { findRunningEntry, updateEntry } from './entries';
import { selectRecords, upsertRecords } from './records';

export const BACKUP_BATCH_SIZE = 500;

/** Delivers a complete set of records in batches, so that they are never all in memory. */
export type RecordSource = (handleBatch: (batch: BackupRecord[]) => Promise<void>) => Promise<void>;

/** Reads every record, deleted ones included. */
export function createDatabaseSource(session: Session): RecordSource {
  return async handleBatch => {
    for (const kind of RECORD_KINDS) {
      const [[lastRowId] = [0]] = await session.values<[number]>(
        sql`SELECT coalesce(max(rowid), 0) FROM ${RECORD_TABLES[kind]}`,
      );
      for (let rowId = 0; rowId < lastRowId; rowId += BACKUP_BATCH_SIZE) {
        const records = await selectRecords(
          session,
          kind,
          sql`WHERE rowid > ${rowId} AND rowid <= ${rowId + BACKUP_BATCH_SIZE}`,
        );
        await handleBatch(records.map(record => ({ kind, record })));
      }
    }
  };
}

/**
 * A stored record keeps its `updatedAt`, which the write path renews only if the content changes.
 * Otherwise an unchanged record would win over another phone's pending edit.
 */
async function stampRecords(
  session: Session,
  kind: RecordKind,
  items: BackupRecord[],
  minUpdatedAt: number,
) {
  const table = RECORD_TABLES[kind];
  const ids = items.map(({ record }) => record.id);
  const storedStamps = new Map(
    await selectJson<[string, number][]>(
      session,
      sql`SELECT json_group_array(json_array(id, updated_at)) FROM ${table}
        WHERE ${isOneOf(table.id, ids)}`,
    ),
  );
  return items.map(({ record }) => {
    const insertStamp = record.deleted
      ? record.updatedAt
      : Math.max(minUpdatedAt, record.updatedAt);
    return { ...record, updatedAt: storedStamps.get(record.id) ?? insertStamp };
  });
}

/**
 * Makes the live records equal to those of `source`. Records that it lacks are soft-deleted. The
 * write path stamps updated records, and inserted ones are stamped no earlier than `minUpdatedAt`.
 */
export async function replaceAllRecords(
  session: Session,
  source: RecordSource,
  minUpdatedAt: number,
) {
  const runningEntry = await findRunningEntry(session);
  if (runningEntry) {
    // The source may hold a different running entry. If it holds this one, the upsert revives it.
    await updateEntry(session, runningEntry.id, { deleted: true });
  }

  const restoredIds = new Map(RECORD_KINDS.map(kind => [kind, [] as string[]]));
  await source(async batch => {
    for (const [kind, items] of groupBy(batch, item => item.kind)) {
      const records = await stampRecords(session, kind, items, minUpdatedAt);
      await upsertRecords(session, kind, records);
      restoredIds.get(kind)?.push(...records.map(record => record.id));
    }
  });

  for (const [kind, ids] of restoredIds) {
    const table = RECORD_TABLES[kind];
    await session
      .update(table)
      .set({ deleted: true })
      .where(and(isLive(table), not(isOneOf(table.id, ids))));
  }
}

export async function hasAnyActivity(session: Session): Promise<boolean> {
  return (await session.values(sql`SELECT 1 FROM activities LIMIT 1`)).length > 0;
}
