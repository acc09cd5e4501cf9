import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** `start_at >> BUCKET_SHIFT` is an entry's bucket. Unlike division, a shift floors before 1970. */
export const BUCKET_SHIFT = 29;
/** About 6.2 days. Buckets are counted from the epoch, so they are the same in every time zone. */
export const BUCKET_MS = 2 ** BUCKET_SHIFT;

/**
 * The sums of the live, stopped entries that start in each bucket. An entry counts in full, even
 * if it ends in a later bucket. The triggers in `routines/totals.ts` are the only writers.
 */
export const entryRollups = sqliteTable(
  'entry_rollups',
  {
    bucket: integer('bucket').notNull(),
    activityId: text('activity_id').notNull(),
    durationMs: integer('duration_ms').notNull(),
    // Earnings are rounded per entry, so currencies with 1, 100 and 1000 minor units each need a sum.
    earnings1: integer('earnings_1').notNull(),
    earnings100: integer('earnings_100').notNull(),
    earnings1000: integer('earnings_1000').notNull(),
  },
  table => [primaryKey({ columns: [table.bucket, table.activityId] })],
);

/** The minor units per major unit for which `entry_rollups` has an earnings column. */
export const ROLLUP_MINOR_UNITS = [1, 100, 1000];
