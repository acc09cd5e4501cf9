// Calendar arithmetic in the phone's current time zone.
import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Interval, PeriodUnit } from '../types/time';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface PeriodOptions {
  /** 0 is Sunday. Affects only weeks. */
  weekStartsOn?: number;
  /** The number of periods to move forward, or backward if negative. */
  offset?: number;
}

/**
 * Returns the calendar period that contains `instant`. Each bound is built from its own date
 * fields, because a daylight saving transition can skip or repeat midnight.
 */
export function getPeriodBounds(
  unit: PeriodUnit,
  instant: number,
  { weekStartsOn = 1, offset = 0 }: PeriodOptions = {},
): Interval {
  const date = new Date(instant);
  const year = date.getFullYear();
  const month = date.getMonth();
  const day = date.getDate();
  const daysSinceWeekStart = (date.getDay() - weekStartsOn + 7) % 7;

  function getPeriodStart(periodOffset: number): Date {
    switch (unit) {
      case 'day':
        return new Date(year, month, day + periodOffset);
      case 'week':
        return new Date(year, month, day - daysSinceWeekStart + 7 * periodOffset);
      case 'month':
        return new Date(year, month + periodOffset, 1);
      case 'year':
        return new Date(year + periodOffset, 0, 1);
    }
  }

  return { start: getPeriodStart(offset).getTime(), end: getPeriodStart(offset + 1).getTime() };
}

/** Returns the last `dayCount` whole days, ending with the day that contains `now`. */
export function getRecentDays(dayCount: number, now: number): Interval {
  return {
    start: getPeriodBounds('day', now, { offset: 1 - dayCount }).start,
    end: getPeriodBounds('day', now).end,
  };
}

/** Splits `range` at period boundaries. The first and last periods are clipped to `range`. */
export function splitIntoPeriods(
  range: Interval,
  unit: PeriodUnit,
  weekStartsOn?: number,
): Interval[] {
  const periods: Interval[] = [];
  let start = range.start;
  for (let offset = 0; start < range.end; offset++) {
    const { end } = getPeriodBounds(unit, range.start, { weekStartsOn, offset });
    if (end > start) {
      periods.push({ start, end: Math.min(end, range.end) });
      start = end;
    }
  }
  return periods;
}

export function floorToSecond(instant: number): number {
  return Math.floor(instant / SECOND_MS) * SECOND_MS;
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Splits `range` where the local clock shows a full hour. A repeated hour appears twice. */
export function splitIntoHours(range: Interval): Interval[] {
  const hours: Interval[] = [];
  let start = range.start;
  // Every UTC offset in use is a multiple of 15 minutes.
  for (let end = start + QUARTER_HOUR_MS; start < range.end; end += QUARTER_HOUR_MS) {
    if (toWallClock(end) % HOUR_MS === 0 || end >= range.end) {
      hours.push({ start, end: Math.min(end, range.end) });
      start = end;
    }
  }
  return hours;
}

/** Returns the minutes east of UTC at `instant`. */
export function getUtcOffset(instant: number): number {
  // Subtracting from 0 avoids -0 in UTC.
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

/** Returns the timestamp whose UTC fields equal the local fields of `instant`. */
export function toWallClock(instant: number): number {
  return instant + getUtcOffset(instant) * MINUTE_MS;
}

/** Counts the midnights from `from` to `to`. Negative if `to` is on an earlier day. */
export function countDaysBetween(from: number, to: number): number {
  return Math.floor(toWallClock(to) / DAY_MS) - Math.floor(toWallClock(from) / DAY_MS);
}

/** Moves `instant` by whole days, keeping its local time of day. */
export function addDays(instant: number, dayCount: number): number {
  // Re-resolving an unchanged date would move an instant out of a repeated hour.
  return dayCount === 0 ? instant : dayjs(instant).add(dayCount, 'day').valueOf();
}

/** Returns the local date of `instant` as `YYYY-MM-DD`. Day.js's `format` is too slow per entry. */
export function toDateKey(instant: number): string {
  const date = new Date(instant);
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the first instant of the local date `YYYY-MM-DD`. */
export function parseDateKey(dateKey: string): number {
  return dayjs(dateKey).valueOf();
}
