import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const settings = sqliteTable(
  'settings',
  { ...createRecordColumns(), value: text('value', { mode: 'json' }) },
  table => [createUnsentIndex('settings', table.id)],
);

/** Values that belong to this phone only, such as the entitlement. */
export const localSettings = sqliteTable('local_settings', {
  id: text('id').primaryKey(),
  value: text('value', { mode: 'json' }),
});
