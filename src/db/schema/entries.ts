import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { HOUR_MS, MAX_TIMESTAMP } from '../../constants/time';
import { ENTRY_SOURCES } from '../../types/records';
import type { Interval } from '../../types/time';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

const BOUNDED_SPAN_LIMITS = [2, 16, 128, 1024].map(hours => hours * HOUR_MS);

/**
 * Each entry is indexed under the smallest of these limits that its span fits. A range query looks
 * back only that far per limit, so one 40-day entry does not widen the scan for all the others.
 */
export const SPAN_LIMITS = [...BOUNDED_SPAN_LIMITS, MAX_TIMESTAMP];

const spanLimitCases = BOUNDED_SPAN_LIMITS.map(
  limit => `WHEN end_at - start_at <= ${limit} THEN ${limit}`,
);

// There are no foreign keys, because sync can deliver an entry before its activity.
export const entries = sqliteTable(
  'entries',
  {
    ...createRecordColumns(),
    activityId: text('activity_id').notNull(),
    start: integer('start_at').notNull(),
    end: integer('end_at'),
    pauses: text('pauses', { mode: 'json' }).$type<Interval[]>().notNull().default([]),
    pausedMs: integer('paused_ms').notNull().default(0),
    pauseStartedAt: integer('pause_started_at'),
    note: text('note').notNull().default(''),
    source: text('source', { enum: ENTRY_SOURCES }).notNull(),
    externalId: text('external_id'),
    rateCentsSnapshot: integer('rate_cents_snapshot'),
    startUtcOffset: integer('start_utc_offset').notNull(),
    endUtcOffset: integer('end_utc_offset'),
    placeId: text('place_id'),
    invoiceId: text('invoice_id'),
    deletedAt: integer('deleted_at'),
    spanLimit: integer('span_limit').generatedAlwaysAs(
      sql.raw(`CASE ${spanLimitCases.join(' ')} ELSE ${MAX_TIMESTAMP} END`),
      { mode: 'stored' },
    ),
  },
  table => [
    createUnsentIndex('entries', table.id),
    uniqueIndex('entries_single_running')
      .on(table.deleted)
      .where(sql`end_at IS NULL AND deleted = 0`),
    index('entries_by_span')
      .on(table.spanLimit, table.start, table.end, table.pausedMs, table.activityId)
      .where(sql`deleted = 0`),
    index('entries_by_end')
      .on(table.end)
      .where(sql`deleted = 0`),
    index('entries_by_activity')
      .on(table.activityId, table.start)
      .where(sql`deleted = 0`),
    index('entries_by_external_id')
      .on(table.externalId)
      .where(sql`external_id IS NOT NULL`),
    index('entries_by_event_title')
      .on(table.note, table.activityId, table.externalId)
      .where(sql`source = 'calendar' AND deleted = 0`),
    index('entries_by_invoice')
      .on(table.invoiceId)
      .where(sql`invoice_id IS NOT NULL`),
    index('entries_unbilled')
      .on(table.start, table.end, table.pausedMs, table.rateCentsSnapshot)
      .where(sql`deleted = 0 AND invoice_id IS NULL AND rate_cents_snapshot IS NOT NULL`),
    index('entries_by_deleted_at')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
    check('entries_duration_not_negative', sql`end_at IS NULL OR end_at - start_at >= paused_ms`),
  ],
);
