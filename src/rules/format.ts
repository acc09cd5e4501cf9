// Display formats. Clock format and date order follow the phone's region.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Interval } from '../types/time';
import { countDaysBetween, floorToMinute, toWallClock } from './calendar';
import { createDateTimeFormat, formatNumber } from './locale';
import { memoize } from './memoize';

/**
 * An Intl formatter is slow to create and keeps the time zone that it was created in. Each one is
 * therefore created once, in UTC, and given wall-clock time.
 */
function createWallClockFormatter(options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (wallClock: number): string => {
    formatter ??= createDateTimeFormat({ ...options, timeZone: 'UTC' });
    return formatter.format(wallClock);
  };
}

export function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const formatWallClock = createWallClockFormatter(options);
  return (instant: number): string => formatWallClock(toWallClock(instant));
}

/** Each Intl call is slow too. The cache holds at most one text per minute of the day. */
const formatTimeSinceMidnight = memoize(createWallClockFormatter({ timeStyle: 'short' }));

export function formatTime(instant: number): string {
  const wallClock = floorToMinute(toWallClock(instant));
  return formatTimeSinceMidnight(wallClock - Math.floor(wallClock / DAY_MS) * DAY_MS);
}

export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
export const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatWeekday = createDateFormatter({ weekday: 'long' });
export const formatLongDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
export const formatWeekdayAndDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** Formats a full hour for an axis: "09:00" on a 24-hour clock, "9 AM" on a 12-hour one. */
export function formatHour(instant: number): string {
  const time = formatTime(instant);
  const hasDayPeriod = /[^\d:.]/.test(time);
  return hasDayPeriod ? time.replace(/[:.]00/, '') : time;
}

const FIRST_SUNDAY_UTC = 3 * DAY_MS;

/** Lists the seven weekdays in display order. `weekday` 0 is Sunday. */
export function listWeekdays(weekStartsOn: number, width: 'long' | 'short' | 'narrow') {
  const formatter = createDateTimeFormat({ weekday: width, timeZone: 'UTC' });
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = (weekStartsOn + index) % 7;
    return { weekday, name: formatter.format(FIRST_SUNDAY_UTC + weekday * DAY_MS) };
  });
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns the two lines of a day stepper, such as "Today" and "Thursday 7 January". */
export function describeDay(instant: number, now: number): { title: string; subtitle: string } {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(now, instant)];
  return relativeName
    ? { title: relativeName, subtitle: formatWeekdayAndDate(instant) }
    : { title: formatWeekday(instant), subtitle: formatLongDate(instant) };
}

/** Formats the time of `instant`, with its date unless it is on the same day as `reference`. */
export function formatTimeRelativeTo(instant: number, reference: number): string {
  return instant === reference || countDaysBetween(reference, instant) === 0
    ? formatTime(instant)
    : `${formatDayAndMonth(instant)}, ${formatTime(instant)}`;
}

/** Formats "09:00 – 12:20". A bound that is not on the day of `reference` includes its date. */
export function formatTimeRange(
  { start, end }: { start: number; end: number | null },
  reference = start,
): string {
  const endText = end === null ? 'now' : formatTimeRelativeTo(end, reference);
  return `${formatTimeRelativeTo(start, reference)} – ${endText}`;
}

/** Formats the first and last day of `range`. */
export function formatDateRange(range: Interval): string {
  const first = formatDate(range.start);
  const last = formatDate(range.end - 1);
  return first === last ? first : `${first} – ${last}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(durationMs: number) {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** Formats "3h 05m", "42m", "18s" or "0m". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) {
    return `${hours < 1000 ? hours : formatNumber(hours)}h ${padTwoDigits(minutes)}m`;
  }
  return minutes === 0 && seconds > 0 ? `${seconds}s` : `${minutes}m`;
}

/** Formats "h:mm". */
export function formatHoursAndMinutes(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** Formats "h:mm:ss". */
export function formatStopwatch(durationMs: number): string {
  return `${formatHoursAndMinutes(durationMs)}:${padTwoDigits(splitDuration(durationMs).seconds)}`;
}
