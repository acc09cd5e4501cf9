import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { RecordKind, RecordsByKind } from '../types/records';
import { activities, groups } from './schema/catalog';
import { entries } from './schema/entries';
import { goals, reminders } from './schema/goals';
import { clients, invoices } from './schema/invoices';
import { places } from './schema/places';
import { createSyncColumns } from './schema/recordColumns';
import { settings } from './schema/settings';
import { conflicts } from './schema/sync';

export const RECORD_TABLES = {
  group: groups,
  activity: activities,
  entry: entries,
  goal: goals,
  place: places,
  reminder: reminders,
  client: clients,
  invoice: invoices,
  setting: settings,
  conflict: conflicts,
} satisfies { [Kind in RecordKind]: { $inferSelect: RecordsByKind[Kind] } };

export type RecordTable = (typeof RECORD_TABLES)[RecordKind];

export interface RecordField {
  field: string;
  column: SQLiteColumn;
}

const SYNC_FIELDS = Object.keys(createSyncColumns());

/** Lists the columns that make up a stored record: all but the sync state and the generated ones. */
export function listRecordFields(table: RecordTable): RecordField[] {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  return Object.entries(columns)
    .filter(([field, column]) => !SYNC_FIELDS.includes(field) && !column.generated)
    .map(([field, column]) => ({ field, column }));
}
