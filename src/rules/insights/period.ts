import type { BarUnit, InsightsPeriod } from '../../types/insights';
import type { Interval, PeriodUnit } from '../../types/time';
import {
  addDays,
  countDaysBetween,
  floorToSecond,
  getPeriodBounds,
  parseDateKey,
  splitIntoHours,
  splitIntoPeriods,
  toDateKey,
} from '../calendar';

const MAX_DAYS_FOR_DAILY_BARS = 62;
const MAX_DAYS_FOR_MONTHLY_BARS = 3 * 366;
const MAX_CUSTOM_RANGE_YEARS = 100;

export interface PeriodContext {
  now: number;
  weekStartsOn: number;
  /** Contains `now` and every entry. */
  history: Interval;
}

export function countDays(range: Interval): number {
  return countDaysBetween(range.start, range.end);
}

function getWholeDays(firstInstant: number, lastInstant: number): Interval {
  return {
    start: getPeriodBounds('day', firstInstant).start,
    end: getPeriodBounds('day', lastInstant).end,
  };
}

export function getPeriodRange(
  period: InsightsPeriod,
  { now, weekStartsOn, history }: PeriodContext,
): Interval {
  switch (period.kind) {
    case 'allTime':
      return getWholeDays(history.start, history.end - 1);
    case 'custom':
      return getWholeDays(parseDateKey(period.firstDate), parseDateKey(period.lastDate));
    default:
      return getPeriodBounds(period.kind, getAnchor(period, now), { weekStartsOn });
  }
}

/** Returns the instant that stays in view when the unit of `period` changes. */
export function getAnchor(period: InsightsPeriod, now: number): number {
  if (period.kind === 'custom') {
    return parseDateKey(period.lastDate);
  }
  return period.kind === 'allTime' || period.date === null ? now : parseDateKey(period.date);
}

/** Returns the period that contains `instant`, or the current one if that is in the future. */
export function createCalendarPeriod(
  unit: PeriodUnit,
  instant: number,
  { now, weekStartsOn }: PeriodContext,
): InsightsPeriod {
  const isPast = instant < getPeriodBounds(unit, now, { weekStartsOn }).start;
  return { kind: unit, date: isPast ? toDateKey(instant) : null };
}

export function createCustomPeriod(range: Interval): InsightsPeriod {
  return { kind: 'custom', firstDate: toDateKey(range.start), lastDate: toDateKey(range.end - 1) };
}

export function findCustomRangeError(range: Interval, now: number): string | null {
  if (range.start > now) {
    return 'Choose a range that starts today or earlier.';
  }
  return countDays(range) > MAX_CUSTOM_RANGE_YEARS * 365.25
    ? `Choose a range of up to ${MAX_CUSTOM_RANGE_YEARS} years.`
    : null;
}

/** Returns the range before or after that of `period`. A custom range moves by its own length. */
function getAdjacentRange(
  period: Exclude<InsightsPeriod, { kind: 'allTime' }>,
  direction: -1 | 1,
  context: PeriodContext,
): Interval {
  const range = getPeriodRange(period, context);
  if (period.kind === 'custom') {
    const offset = direction * countDays(range);
    return {
      start: getPeriodBounds('day', range.start, { offset }).start,
      end: getPeriodBounds('day', range.end, { offset }).start,
    };
  }
  const { weekStartsOn } = context;
  return getPeriodBounds(period.kind, range.start, { weekStartsOn, offset: direction });
}

export function stepPeriod(
  period: InsightsPeriod,
  direction: -1 | 1,
  context: PeriodContext,
): InsightsPeriod {
  if (period.kind === 'allTime') {
    return period;
  }
  const range = getAdjacentRange(period, direction, context);
  return period.kind === 'custom'
    ? createCustomPeriod(range)
    : createCalendarPeriod(period.kind, range.start, context);
}

/**
 * Returns the period before `period`. While `period` is unfinished, the result ends after the same
 * number of days and at the same time of day as `now`. Null if it ends before the first entry.
 */
export function getComparisonRange(
  period: InsightsPeriod,
  context: PeriodContext,
): Interval | null {
  if (period.kind === 'allTime') {
    return null;
  }
  const previous = getAdjacentRange(period, -1, context);
  const isFinished = context.now >= getPeriodRange(period, context).end;
  const matchingInstant = addDays(floorToSecond(context.now), -countDays(previous));
  const end = isFinished ? previous.end : Math.min(matchingInstant, previous.end);
  return end > Math.max(previous.start, context.history.start)
    ? { start: previous.start, end }
    : null;
}

/** Counts the days of `range` from the first entry to today, which is the divisor of averages. */
export function countAveragedDays(range: Interval, history: Interval): number {
  const firstInstant = Math.max(range.start, history.start);
  const lastInstant = Math.min(range.end, history.end) - 1;
  return Math.max(1, countDaysBetween(firstInstant, lastInstant) + 1);
}

export function getBarUnit(range: Interval): BarUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAYS_FOR_DAILY_BARS) {
    return dayCount === 1 ? 'hour' : 'day';
  }
  return dayCount <= MAX_DAYS_FOR_MONTHLY_BARS ? 'month' : 'year';
}

export function splitIntoBars(range: Interval, unit: BarUnit): Interval[] {
  return unit === 'hour' ? splitIntoHours(range) : splitIntoPeriods(range, unit);
}
