// Keeps `entry_rollups` in step with `entries`, on the app's connection and on Swift's.
import { HOUR_MS, SECOND_MS } from '../../constants/time';
import { BUCKET_SHIFT, ROLLUP_MINOR_UNITS } from '../schema/rollups';
import { defineProcedure } from './procedure';

/**
 * The SQL equivalent of `calculateEarnings`, for INTEGER expressions. It multiplies in seconds,
 * because milliseconds would overflow 64 bits at the highest rate.
 */
export function buildEarnings(durationMs: string, rateCents: string, minorUnits: number): string {
  const divisor = ((HOUR_MS / SECOND_MS) * 100) / minorUnits;
  return `(${durationMs} / ${SECOND_MS} * ${rateCents} + ${divisor / 2}) / ${divisor}`;
}

const MEASURES = [
  { column: 'duration_ms', value: 'NEW.duration_ms' },
  ...ROLLUP_MINOR_UNITS.map(minorUnits => ({
    column: `earnings_${minorUnits}`,
    value: buildEarnings('NEW.duration_ms', 'NEW.rate_cents', minorUnits),
  })),
];

/** Internal: adds one entry to its bucket if `sign` is 1, and subtracts it if `sign` is -1. */
const ADJUST = defineProcedure(
  'rollup_adjust',
  ['sign', 'start_at', 'activity_id', 'duration_ms', 'rate_cents'],
  `INSERT INTO entry_rollups (bucket, activity_id, ${MEASURES.map(({ column }) => column).join(', ')})
   VALUES (NEW.start_at >> ${BUCKET_SHIFT}, NEW.activity_id,
     ${MEASURES.map(({ value }) => `NEW.sign * (${value})`).join(', ')})
   ON CONFLICT DO UPDATE SET
     ${MEASURES.map(({ column }) => `${column} = ${column} + excluded.${column}`).join(', ')};`,
);

function defineTrigger(name: string, event: string, row: 'OLD' | 'NEW'): string {
  return `CREATE TRIGGER ${name} AFTER ${event} ON entries
    WHEN ${row}.deleted = 0 AND ${row}.end_at IS NOT NULL
    BEGIN
      INSERT INTO rollup_adjust VALUES (${row === 'NEW' ? 1 : -1}, ${row}.start_at, ${row}.activity_id,
        ${row}.end_at - ${row}.start_at - ${row}.paused_ms, coalesce(${row}.rate_cents_snapshot, 0));
    END`;
}

const UPDATE = 'UPDATE OF activity_id, start_at, end_at, paused_ms, rate_cents_snapshot, deleted';

export const TOTALS_ROUTINES = [
  ...ADJUST,
  defineTrigger('rollup_add_inserted', 'INSERT', 'NEW'),
  defineTrigger('rollup_add_updated', UPDATE, 'NEW'),
  defineTrigger('rollup_subtract_updated', UPDATE, 'OLD'),
  defineTrigger('rollup_subtract_deleted', 'DELETE', 'OLD'),
];
