import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { RecordKind, RecordsByKind } from '../types/records';
import { activities, groups } from './schema/catalog';
import { entries } from './schema/entries';
import { goals, reminders } from './schema/goals';
import { clients, invoices } from './schema/invoices';
import { places } from './schema/places';
import { settings } from './schema/settings';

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
} satisfies { [Kind in RecordKind]: { $inferSelect: RecordsByKind[Kind] } };

export type RecordTable = (typeof RECORD_TABLES)[RecordKind];

export interface RecordField {
  field: string;
  column: SQLiteColumn;
}

/** Lists the columns that make up a stored record: all but `unsent` and the generated ones. */
export function listRecordFields(table: RecordTable): RecordField[] {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  return Object.entries(columns)
    .filter(([field, column]) => field !== 'unsent' && !column.generated)
    .map(([field, column]) => ({ field, column }));
}
