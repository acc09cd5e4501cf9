import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const clients = sqliteTable(
  'clients',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    address: text('address').notNull(),
  },
  table => [createUnsentIndex('clients', table.id)],
);

export const invoices = sqliteTable(
  'invoices',
  {
    ...createRecordColumns(),
    number: text('number').notNull(),
    clientName: text('client_name').notNull(),
    from: text('from_date').notNull(),
    to: text('to_date').notNull(),
    activityIds: text('activity_ids', { mode: 'json' }).$type<string[]>().notNull(),
    currency: text('currency').notNull(),
    totalCents: integer('total_cents').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  table => [createUnsentIndex('invoices', table.id)],
);
