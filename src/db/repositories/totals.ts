import { sql } from 'drizzle-orm';
import { floorToSecond } from '../../rules/calendar';
import type { Interval } from '../../types/time';
import { selectJson, type Session } from '../session';
import { buildEntriesInRange } from './entries';

/** Tracked milliseconds by activity id. An activity with no time is absent. */
export type ActivityTotals = Record<string, number>;

/**
 * Sums tracked time per activity for each of `ranges`, without pauses and with the running entry
 * up to `now`. Every total that the app shows comes from this query.
 */
export function sumTrackedTime(
  session: Session,
  ranges: readonly Interval[],
  now: number,
): Promise<ActivityTotals[]> {
  const clippedStart = sql`max(start_at, range_start)`;
  const clippedEnd = sql`min(coalesce(end_at, pause_started_at, ${floorToSecond(now)}), range_end)`;
  const clippedPauses = sql`(
    SELECT sum(max(0,
      min(json_extract(pause.value, '$.end'), ${clippedEnd})
      - max(json_extract(pause.value, '$.start'), ${clippedStart})))
    FROM json_each(pauses) AS pause)`;
  return selectJson(
    session,
    sql`
      WITH ranges AS MATERIALIZED (
        SELECT json_extract(value, '$.start') AS range_start, json_extract(value, '$.end') AS range_end
        FROM json_each(${JSON.stringify(ranges)})
      )
      SELECT json_group_array(json((
        SELECT json_group_object(activity_id, total) FROM (
          SELECT activity_id,
            sum(max(0, ${clippedEnd} - ${clippedStart}) - iif(paused_ms = 0, 0, ${clippedPauses})) AS total
          FROM ${buildEntriesInRange(sql`range_start`, sql`range_end`)}
          GROUP BY activity_id HAVING total > 0
        )
      ))) FROM ranges`,
  );
}
