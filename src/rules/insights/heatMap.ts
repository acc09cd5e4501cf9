import { groupBy, sumValues } from '../collections';
import { createLevelScale } from './geometry';
import type { RangeTotal } from './report';

export interface HeatMapCell {
  /** The position in the month's calendar. Column 0 is the first day of the week. */
  column: number;
  row: number;
  /** 0 for a day with no time, otherwise its quartile among the tracked days, from 1 to 4. */
  level: number;
}

export interface HeatMapMonth {
  start: number;
  totalMs: number;
  trackedDayCount: number;
  cells: HeatMapCell[];
}

/** Lays out `days`, which are all the days of one year, as twelve month calendars. */
export function buildHeatMap(days: readonly RangeTotal[], weekStartsOn: number): HeatMapMonth[] {
  const isTracked = (day: RangeTotal) => day.totalMs > 0;
  const getLevel = createLevelScale(days.filter(isTracked).map(day => day.totalMs));
  return [...groupBy(days, day => new Date(day.start).getMonth()).values()].map(monthDays => {
    const start = Math.min(...monthDays.map(day => day.start));
    const firstColumn = (new Date(start).getDay() - weekStartsOn + 7) % 7;
    return {
      start,
      totalMs: sumValues(monthDays.map(day => day.totalMs)),
      trackedDayCount: monthDays.filter(isTracked).length,
      cells: monthDays.map((day, index) => ({
        column: (firstColumn + index) % 7,
        row: Math.floor((firstColumn + index) / 7),
        level: isTracked(day) ? getLevel(day.totalMs) : 0,
      })),
    };
  });
}
