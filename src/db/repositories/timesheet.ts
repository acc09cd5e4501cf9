import { sql } from 'drizzle-orm';
import type { TimesheetSourceEntry } from '../../rules/timesheet';
import type { Interval } from '../../types/time';
import { isOneOf, selectJson, type Session } from '../session';
import { buildEntriesInRange } from './entries';

/** Without field names, the JSON is half as long. */
type TimesheetRow = [
  activityId: string,
  note: string,
  start: number,
  end: number | null,
  pauses: Interval[],
  pausedMs: number,
  pauseStartedAt: number | null,
];

/** Lists up to `limit` entries of `activityIds` that intersect `range`, in no particular order. */
export async function listTimesheetEntries(
  session: Session,
  range: Interval,
  activityIds: Iterable<string>,
  limit: number,
): Promise<TimesheetSourceEntry[]> {
  const rows = await selectJson<TimesheetRow[]>(
    session,
    sql`SELECT json_group_array(
        json_array(activity_id, note, start_at, end_at, json(pauses), paused_ms, pause_started_at))
      FROM (
        SELECT activity_id, note, start_at, end_at, pauses, paused_ms, pause_started_at
        FROM ${buildEntriesInRange(range.start, range.end)}
        WHERE ${isOneOf(sql`activity_id`, activityIds)} LIMIT ${limit}
      )`,
  );
  return rows.map(([activityId, note, start, end, pauses, pausedMs, pauseStartedAt]) => ({
    activityId,
    note,
    start,
    end,
    pauses,
    pausedMs,
    pauseStartedAt,
  }));
}
