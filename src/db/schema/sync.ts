import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entry } from '../../types/records';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const conflicts = sqliteTable(
  'conflicts',
  {
    ...createRecordColumns(),
    losingVersion: text('losing_version', { mode: 'json' }).$type<Entry>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  table => [createUnsentIndex('conflicts', table.id)],
);

/** iCloud records that this app version cannot parse, stored verbatim for a later version. */
export const quarantinedRecords = sqliteTable('quarantined_records', {
  key: text('key').primaryKey(),
  tag: text('tag').notNull(),
  payload: text('payload').notNull(),
});
