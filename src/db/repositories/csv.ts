import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { MAX_TIMESTAMP } from '../../constants/time';
import type { ExportColumns } from '../../types/csv';
import type { Entry } from '../../types/records';
import type { Interval } from '../../types/time';
import { entries, SPAN_LIMITS } from '../schema/entries';
import { isLive, isOneOf, selectJson, type Session } from '../session';

export interface ExportScope {
  range: Interval | null;
  activityIds: Set<string> | null;
}

/** Builds the FROM and WHERE clauses for the live entries that start within the scope. */
function buildScopeClauses({ range, activityIds }: ExportScope): SQL {
  const { start, end } = range ?? { start: -MAX_TIMESTAMP, end: MAX_TIMESTAMP };
  const condition = and(
    isLive(entries),
    inArray(entries.spanLimit, SPAN_LIMITS),
    sql`start_at >= CAST(${start} AS INTEGER) AND start_at < CAST(${end} AS INTEGER)`,
    activityIds ? isOneOf(entries.activityId, activityIds) : undefined,
  );
  return sql`FROM entries INDEXED BY entries_by_span WHERE ${condition}`;
}

export async function summarizeExport(session: Session, scope: ExportScope) {
  const [row] = await session.values<[number, number, number]>(sql`
    SELECT count(end_at), total(end_at - start_at - paused_ms), count(*) - count(end_at)
    ${buildScopeClauses(scope)}`);
  const [entryCount, totalMs, runningCount] = row ?? [0, 0, 0];
  return { entryCount, totalMs, omitsRunningEntry: runningCount > 0 };
}

/** Returns the smallest range that contains the start of every live entry. */
export async function getHistoryRange(session: Session): Promise<Interval> {
  const inSpanClass = sql`FROM entries WHERE deleted = 0 AND span_limit = span.value`;
  const [row] = await session.values<[number | null, number | null]>(sql`
    SELECT min((SELECT min(start_at) ${inSpanClass})), max((SELECT max(start_at) ${inSpanClass})) + 1
    FROM json_each(${JSON.stringify(SPAN_LIMITS)}) AS span`);
  return { start: row?.[0] ?? 0, end: row?.[1] ?? 0 };
}

/** Lists the scope's stopped entries, unordered. */
export function selectExportColumns(session: Session, scope: ExportScope): Promise<ExportColumns> {
  return selectJson(
    session,
    sql`SELECT json_object(
        'activityIds', json_group_array(activity_id),
        'startSeconds', json_group_array(start_at / 1000),
        'spanSeconds', json_group_array((end_at - start_at) / 1000),
        'pausedSeconds', json_group_array(paused_ms / 1000),
        'startUtcOffsets', json_group_array(start_utc_offset),
        'endUtcOffsets', json_group_array(coalesce(end_utc_offset, start_utc_offset)),
        'notes', json_group_array(note))
      ${buildScopeClauses(scope)} AND end_at IS NOT NULL`,
  );
}

/** Lists the live entries that end at one of the instants `ends`. */
export function listEntriesEndingAt(
  session: Session,
  ends: Iterable<number>,
): Promise<(Interval & Pick<Entry, 'activityId' | 'note'>)[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(
        json_object('activityId', activity_id, 'start', start_at, 'end', end_at, 'note', note))
      FROM entries INDEXED BY entries_by_end WHERE deleted = 0 AND ${isOneOf(entries.end, ends)}`,
  );
}
