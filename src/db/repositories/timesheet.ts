import { sql } from 'drizzle-orm';
import type { TimesheetSourceEntry } from '../../rules/timesheet';
import type { Interval } from '../../types/time';
import { isOneOf, selectJson, type Session } from '../session';
import { buildEntriesInRange } from './entries';

/** Lists up to `limit` entries of `activityIds` that intersect `range`, in no particular order. */
export function listTimesheetEntries(
  session: Session,
  { start, end }: Interval,
  activityIds: Iterable<string>,
  limit: number,
): Promise<TimesheetSourceEntry[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
        'activityId', activity_id, 'note', note, 'start', start_at, 'end', end_at,
        'pauses', json(pauses), 'pausedMs', paused_ms, 'pauseStartedAt', pause_started_at))
      FROM (
        SELECT activity_id, note, start_at, end_at, pauses, paused_ms, pause_started_at
        FROM ${buildEntriesInRange(start, end)}
        WHERE ${isOneOf(sql`activity_id`, activityIds)} LIMIT ${limit}
      )`,
  );
}
