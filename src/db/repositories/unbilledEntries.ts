import { sql, type SQL } from 'drizzle-orm';
import type { BillableEntry } from '../../rules/invoices/lines';
import { getMinorUnits } from '../../rules/money';
import type { Interval } from '../../types/time';
import { buildEarnings } from '../routines/totals';
import { isOneOf, selectJson, type Session } from '../session';

/** Health entries are never billable, because an invoice would carry them to iCloud. */
const IS_BILLABLE = sql`deleted = 0 AND invoice_id IS NULL AND end_at IS NOT NULL AND source <> 'health'`;

/** Entries that start within `range` and belong to one of `activityIds`. */
export interface EntryFilter {
  range: Interval;
  activityIds: Iterable<string>;
}

function buildBillableSource({ range, activityIds }: EntryFilter): SQL {
  return sql`entries INDEXED BY entries_by_activity
    WHERE ${IS_BILLABLE} AND ${isOneOf(sql`activity_id`, activityIds)}
      AND start_at >= ${range.start} AND start_at < ${range.end}`;
}

/** Lists up to `limit` unbilled entries that have a rate, in no particular order. */
export function listBillableEntries(
  session: Session,
  filter: EntryFilter,
  limit: number,
): Promise<BillableEntry[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
        'id', id, 'activityId', activity_id, 'start', start_at, 'end', end_at,
        'pauses', json(pauses), 'note', note, 'rateCents', rate_cents_snapshot))
      FROM (
        SELECT * FROM ${buildBillableSource(filter)} AND rate_cents_snapshot IS NOT NULL LIMIT ${limit}
      )`,
  );
}

export async function countUnratedEntries(session: Session, filter: EntryFilter): Promise<number> {
  const [row] = await session.values<[number]>(
    sql`SELECT count(*) FROM ${buildBillableSource(filter)} AND rate_cents_snapshot IS NULL`,
  );
  return row?.[0] ?? 0;
}

const RATED_BILLABLE_SOURCE = sql`entries INDEXED BY entries_unbilled
  WHERE ${IS_BILLABLE} AND rate_cents_snapshot IS NOT NULL`;

export async function findFirstUnbilledStart(session: Session): Promise<number | null> {
  const [row] = await session.values<[number]>(
    sql`SELECT start_at FROM ${RATED_BILLABLE_SOURCE} ORDER BY start_at LIMIT 1`,
  );
  return row?.[0] ?? null;
}

export interface UnbilledTotal {
  durationMs: number;
  amountCents: number;
}

export function sumUnbilledEntries(session: Session, currency: string): Promise<UnbilledTotal> {
  const duration = '(end_at - start_at - paused_ms)';
  const earnings = buildEarnings(duration, 'rate_cents_snapshot', getMinorUnits(currency));
  return selectJson(
    session,
    sql`SELECT json_object(
        'durationMs', coalesce(sum(${sql.raw(duration)}), 0),
        'amountCents', coalesce(sum(${sql.raw(earnings)}), 0))
      FROM ${RATED_BILLABLE_SOURCE}`,
  );
}

/** Unbilled entries, a running one included, that start at or after `since`. */
export interface RateChange {
  activityIds: string[];
  since: number;
  rateCents: number;
}

function matchRateChange({ activityIds, since, rateCents }: RateChange): SQL {
  return sql`deleted = 0 AND invoice_id IS NULL AND ${isOneOf(sql`activity_id`, activityIds)}
    AND start_at >= ${since} AND rate_cents_snapshot IS NOT ${rateCents}`;
}

export async function countRateChangeEntries(session: Session, change: RateChange) {
  const [row] = await session.values<[number]>(
    sql`SELECT count(*) FROM entries WHERE ${matchRateChange(change)}`,
  );
  return row?.[0] ?? 0;
}

export async function applyRateChange(session: Session, change: RateChange) {
  await session.run(
    sql`UPDATE entries SET rate_cents_snapshot = ${change.rateCents} WHERE ${matchRateChange(change)}`,
  );
}
