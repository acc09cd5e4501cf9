import { getCatalog } from '../db/repositories/catalog';
import { getSetting } from '../db/repositories/settings';
import { getHistoryBounds, sumEarnings, sumTrackedTime } from '../db/repositories/totals';
import type { Session } from '../db/session';
import { splitIntoPeriods } from '../rules/calendar';
import {
  getBarUnit,
  getComparisonRange,
  getPeriodRange,
  splitIntoBars,
} from '../rules/insights/period';
import type { InsightsData } from '../rules/insights/report';
import { containsInstant } from '../rules/intervals';
import { WEEK_STARTS_ON } from '../rules/settings';
import type { InsightsPeriod, RangeTotals } from '../types/insights';
import type { Interval } from '../types/time';
import type { Services } from './context';

async function sumRanges(
  session: Session,
  ranges: Interval[],
  now: number,
): Promise<RangeTotals[]> {
  const totals = ranges.length > 0 ? await sumTrackedTime(session, ranges, now) : [];
  return ranges.map((range, index) => ({ ...range, totals: totals[index] ?? {} }));
}

/** Loads the sums of every activity, so that changing the filter or the grouping needs no query. */
export function loadInsights(
  { database }: Services,
  period: InsightsPeriod,
  currency?: string,
): Promise<InsightsData> {
  return database.read(async (session, now) => {
    const context = {
      now,
      weekStartsOn: await getSetting(session, WEEK_STARTS_ON),
      history: await getHistoryBounds(session, now),
    };
    const range = getPeriodRange(period, context);
    const barUnit = getBarUnit(range);
    const days = period.kind === 'year' ? splitIntoPeriods(range, 'day') : [];
    const comparisonRange = getComparisonRange(period, context);
    const [comparison = null] = await sumRanges(
      session,
      comparisonRange ? [comparisonRange] : [],
      now,
    );
    return {
      ...context,
      period,
      range,
      barUnit,
      comparison,
      catalog: await getCatalog(session),
      bars: await sumRanges(session, splitIntoBars(range, barUnit), now),
      days: await sumRanges(session, days, now),
      earnings: currency
        ? { currency, totals: await sumEarnings(session, range, currency, now) }
        : null,
      isUnfinished: containsInstant(range, now),
    };
  });
}
