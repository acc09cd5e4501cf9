import { sql } from 'drizzle-orm';
import { index, integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { UnknownFields } from '../../rules/records/serialization';

/** The columns of every record table. The write path maintains `updatedAt` and `unsent`. */
export function createRecordColumns() {
  return {
    id: text('id').primaryKey(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
    unsent: integer('unsent', { mode: 'boolean' }).notNull().default(true),
    unknownFields: text('unknown_fields', { mode: 'json' }).$type<UnknownFields>(),
  };
}

export function createUnsentIndex(tableName: string, idColumn: SQLiteColumn) {
  return index(`${tableName}_unsent`)
    .on(idColumn)
    .where(sql`unsent = 1`);
}
