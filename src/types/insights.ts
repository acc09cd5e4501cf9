import type { Interval, PeriodUnit } from './time';

/** Tracked milliseconds, or earnings, by activity id. An activity with a sum of 0 is absent. */
export type ActivityTotals = Record<string, number>;

export interface RangeTotals extends Interval {
  totals: ActivityTotals;
}

/** Dates are `YYYY-MM-DD`, so a period keeps its days when the time zone changes. */
export type InsightsPeriod =
  /** `date` is any day of the period. Null is today, so that the period follows midnight. */
  | { kind: PeriodUnit; date: string | null }
  | { kind: 'custom'; firstDate: string; lastDate: string }
  | { kind: 'allTime' };

/** The length of time that one bar represents. */
export type BarUnit = 'hour' | 'day' | 'month' | 'year';

export type Grouping = 'activity' | 'parent' | 'group';
