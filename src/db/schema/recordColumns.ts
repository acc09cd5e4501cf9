import { sql, type SQL } from 'drizzle-orm';
import { index, integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { HEALTH_SETTING_PREFIX } from '../../constants/sync';
import type { UnknownFields } from '../../rules/records/serialization';

/** A row's sync state. It is not part of the record, so undo and backups exclude it. */
export function createSyncColumns() {
  return {
    unsent: integer('unsent', { mode: 'boolean' }).notNull().default(true),
    /** The change tag of the last iCloud version that this phone has seen. */
    cloudTag: text('cloud_tag'),
    /** The value of `SyncState.epoch` when `cloudTag` was stored. */
    cloudEpoch: integer('cloud_epoch'),
  };
}

/** The columns of every record table. The write path maintains `updatedAt` and `unsent`. */
export function createRecordColumns() {
  return {
    id: text('id').primaryKey(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
    unknownFields: text('unknown_fields', { mode: 'json' }).$type<UnknownFields>(),
    ...createSyncColumns(),
  };
}

/** By table name. App Review guideline 5.1.3(ii) bars health data from iCloud. */
const HEALTH_EXCLUSIONS: Record<string, string> = {
  entries: "source <> 'health'",
  settings: `id NOT GLOB '${HEALTH_SETTING_PREFIX}*'`,
};

/** Matches the rows to upload. */
export function isPendingUpload(tableName: string): SQL {
  const exclusion = HEALTH_EXCLUSIONS[tableName];
  return sql.raw(exclusion ? `unsent = 1 AND ${exclusion}` : 'unsent = 1');
}

/**
 * Indexes the pending rows in upload order. Entries go by start: in the random order of their ids,
 * each one would dirty a different page of every index on the receiving phone.
 */
export function createUnsentIndex(tableName: string, idColumn: SQLiteColumn) {
  const builder = index(`${tableName}_unsent`);
  const orderedIndex =
    tableName === 'entries' ? builder.on(sql`start_at`, idColumn) : builder.on(idColumn);
  return orderedIndex.where(isPendingUpload(tableName));
}
