// The SQL fragments below can refer to `range_start`, `range_end` and `now`.
import { sql, type SQL } from 'drizzle-orm';
import { floorToSecond } from '../../rules/calendar';
import { getLength } from '../../rules/intervals';
import { getMinorUnits } from '../../rules/money';
import type { ActivityTotals } from '../../types/insights';
import type { Interval } from '../../types/time';
import { buildEarnings } from '../routines/totals';
import { SPAN_LIMITS } from '../schema/entries';
import { BUCKET_MS, BUCKET_SHIFT, ROLLUP_MINOR_UNITS } from '../schema/rollups';
import { selectJson, type Session } from '../session';
import { buildEntriesInRange } from './entries';

/** A quantity that is summed over entries. */
interface Measure {
  /** What an entry contributes to a range that it intersects. */
  valueInRange: SQL;
  /** The column of `entry_rollups` that holds the quantity, and what a stopped entry adds to it. */
  rollup: { column: string; entryValue: SQL } | null;
}

/** Below this length, the rollup saves less than its larger statement costs to prepare. */
const MIN_ROLLUP_RANGE_MS = 4 * BUCKET_MS;

const RANGE_START = sql.raw('range_start');
const RANGE_END = sql.raw('range_end');
const TRACKED_END = 'coalesce(end_at, pause_started_at, now)';

// The bounds of the whole buckets within the range. If there are none, the bounds are equal.
const SHIFT = sql.raw(String(BUCKET_SHIFT));
const ROLLUP_START = sql`min((((range_start - 1) >> ${SHIFT}) + 1) << ${SHIFT}, range_end)`;
const ROLLUP_END = sql`max((range_end >> ${SHIFT}) << ${SHIFT}, ${ROLLUP_START})`;

/** Builds an entry's time from `start` to `end`, which lie within its span, without its pauses. */
function buildDuration(start: string, end: string): string {
  return `(max(0, ${end} - ${start}) - iif(paused_ms = 0, 0, (
    SELECT sum(max(0,
      min(json_extract(pause.value, '$.end'), ${end})
      - max(json_extract(pause.value, '$.start'), ${start})))
    FROM json_each(pauses) AS pause)))`;
}

/**
 * Builds the rows of three parts: the entries that start before the whole buckets, those buckets,
 * and the other entries that end after them. A bucket counts its entries in full, so the last part
 * subtracts what is already counted. The unary plus keeps its condition from widening the index scan.
 */
function buildRolledUpRows(valueInRange: SQL, rollup: NonNullable<Measure['rollup']>): SQL {
  const isRolledUp = sql`start_at < ${ROLLUP_END} AND end_at IS NOT NULL`;
  return sql`
    SELECT activity_id, ${valueInRange} AS amount
    FROM ${buildEntriesInRange(RANGE_START, ROLLUP_START)}
    UNION ALL
    SELECT activity_id, ${sql.identifier(rollup.column)} FROM entry_rollups
    WHERE bucket >= ${ROLLUP_START} >> ${SHIFT} AND bucket < ${ROLLUP_END} >> ${SHIFT}
    UNION ALL
    SELECT activity_id, ${valueInRange} - iif(${isRolledUp}, ${rollup.entryValue}, 0)
    FROM ${buildEntriesInRange(ROLLUP_END, RANGE_END)} WHERE +start_at >= ${ROLLUP_START}`;
}

function sumMeasure(
  session: Session,
  { valueInRange, rollup }: Measure,
  ranges: readonly Interval[],
  now: number,
): Promise<ActivityTotals[]> {
  const totalAndSource =
    rollup && ranges.some(range => getLength(range) >= MIN_ROLLUP_RANGE_MS)
      ? sql`sum(amount) AS total FROM (${buildRolledUpRows(valueInRange, rollup)})`
      : sql`sum(${valueInRange}) AS total FROM ${buildEntriesInRange(RANGE_START, RANGE_END)}`;
  return selectJson(
    session,
    sql`
      WITH ranges (range_start, range_end, now) AS MATERIALIZED (
        SELECT json_extract(value, '$.start'), json_extract(value, '$.end'),
          CAST(${floorToSecond(now)} AS INTEGER)
        FROM json_each(${JSON.stringify(ranges)})
      )
      SELECT json_group_array(json((
        SELECT json_group_object(activity_id, total)
        FROM (SELECT activity_id, ${totalAndSource} GROUP BY activity_id HAVING total > 0)
      ))) FROM ranges`,
  );
}

const TRACKED_TIME: Measure = {
  valueInRange: sql.raw(
    buildDuration('max(start_at, range_start)', `min(${TRACKED_END}, range_end)`),
  ),
  rollup: { column: 'duration_ms', entryValue: sql.raw('end_at - start_at - paused_ms') },
};

/**
 * Sums tracked time per activity for each of `ranges`, without pauses and with the running entry
 * up to `now`. It is the SQL equivalent of summing `getDurationWithin`.
 */
export function sumTrackedTime(
  session: Session,
  ranges: readonly Interval[],
  now: number,
): Promise<ActivityTotals[]> {
  return sumMeasure(session, TRACKED_TIME, ranges, now);
}

/**
 * Sums earnings per activity, in the smallest unit of `currency`. An entry counts in full, rounded
 * once, if it starts in `range`. The running entry counts up to `now`.
 */
export async function sumEarnings(
  session: Session,
  range: Interval,
  currency: string,
  now: number,
): Promise<ActivityTotals> {
  const minorUnits = getMinorUnits(currency);
  const entryValue = sql.raw(
    buildEarnings(buildDuration('start_at', TRACKED_END), 'rate_cents_snapshot', minorUnits),
  );
  const measure: Measure = {
    valueInRange: sql`iif(start_at >= range_start, ${entryValue}, 0)`,
    rollup: ROLLUP_MINOR_UNITS.includes(minorUnits)
      ? { column: `earnings_${minorUnits}`, entryValue }
      : null,
  };
  const [earnings = {}] = await sumMeasure(session, measure, [range], now);
  return earnings;
}

/** Returns the smallest interval that contains `now` and every live entry. */
export async function getHistoryBounds(session: Session, now: number): Promise<Interval> {
  const [row] = await session.values<[number | null, number | null]>(sql`
    SELECT
      min((SELECT min(start_at) FROM entries WHERE deleted = 0 AND span_limit = span.value)),
      (SELECT max(end_at) FROM entries WHERE deleted = 0)
    FROM json_each(${JSON.stringify(SPAN_LIMITS)}) AS span`);
  return { start: Math.min(row?.[0] ?? now, now), end: Math.max(row?.[1] ?? now, now + 1) };
}
