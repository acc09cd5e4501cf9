import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LINE_GROUPINGS, type Invoice } from '../../types/invoices';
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

// `number` has no unique index: two phones can issue the same one offline, and both must sync.
export const invoices = sqliteTable(
  'invoices',
  {
    ...createRecordColumns(),
    number: text('number').notNull(),
    clientName: text('client_name').notNull(),
    from: text('from_date').notNull(),
    to: text('to_date').notNull(),
    issueDate: text('issue_date').notNull(),
    dueDate: text('due_date').notNull(),
    currency: text('currency').notNull(),
    roundingMinutes: integer('rounding_minutes').$type<Invoice['roundingMinutes']>().notNull(),
    lineGrouping: text('line_grouping', { enum: LINE_GROUPINGS }).notNull(),
    taxLabel: text('tax_label').notNull(),
    taxRate: integer('tax_rate'),
    subtotalCents: integer('subtotal_cents').notNull(),
    taxCents: integer('tax_cents').notNull(),
    totalCents: integer('total_cents').notNull(),
    billedStart: integer('billed_start').notNull(),
    billedEnd: integer('billed_end').notNull(),
    createdAt: integer('created_at').notNull(),
    paidAt: integer('paid_at'),
    voidedAt: integer('voided_at'),
    // The large values come last, so that reading the other columns skips their overflow pages.
    clientAddress: text('client_address').notNull(),
    senderName: text('sender_name').notNull(),
    senderDetails: text('sender_details').notNull(),
    paymentTerms: text('payment_terms').notNull(),
    activityIds: text('activity_ids', { mode: 'json' }).$type<string[]>().notNull(),
    billedTime: text('billed_time', { mode: 'json' }).$type<Invoice['billedTime']>().notNull(),
    entryIds: text('entry_ids', { mode: 'json' }).$type<string[]>().notNull(),
    lines: text('lines', { mode: 'json' }).$type<Invoice['lines']>().notNull(),
  },
  table => [createUnsentIndex('invoices', table.id)],
);

/** The `entryIds` of every invoice that is neither void nor deleted. Derived by triggers. */
export const invoiceEntries = sqliteTable(
  'invoice_entries',
  { entryId: text('entry_id').notNull(), invoiceId: text('invoice_id').notNull() },
  table => [
    primaryKey({ columns: [table.entryId, table.invoiceId] }),
    index('invoice_entries_by_invoice').on(table.invoiceId),
  ],
);

/** One row per pair of invoices that bill the same entry. Derived by triggers. */
export const invoiceOverlaps = sqliteTable('invoice_overlaps', {
  firstId: text('first_id').notNull(),
  secondId: text('second_id').notNull(),
});
