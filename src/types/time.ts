/** A half-open range `[start, end)` of epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';
