import { HOUR_MS } from '../../constants/time';
import type { BarUnit, InsightsPeriod } from '../../types/insights';
import type { Interval } from '../../types/time';
import { getPeriodBounds } from '../calendar';
import {
  createDateFormatter,
  describeDay,
  formatDate,
  formatDateRange,
  formatDayAndMonth,
  formatDuration,
  formatHour,
  formatMonthAndYear,
} from '../format';
import { formatNumber } from '../locale';
import { countDays, getPeriodRange, type PeriodContext } from './period';

const MIN_HOURS_WITHOUT_MINUTES = 100;

export const formatShortMonth = createDateFormatter({ month: 'short' });
const formatYear = createDateFormatter({ year: 'numeric' });
const formatShortMonthAndYear = createDateFormatter({ month: 'short', year: 'numeric' });
const formatShortWeekday = createDateFormatter({ weekday: 'short' });
const formatShortWeekdayAndDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${formatNumber(dayCount)} days`;
}

/** Like `formatDuration`, but omits the minutes from 100 hours up. */
export function formatCompactDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  return hours < MIN_HOURS_WITHOUT_MINUTES ? formatDuration(durationMs) : `${formatNumber(hours)}h`;
}

/** Formats "0", "30m", "1h 30m" or "2h". */
export function formatAxisDuration(durationMs: number): string {
  return durationMs === 0 ? '0' : formatDuration(durationMs).replace(' 00m', '');
}

/** Formats "+2h 10m", "−45m" or "0m". */
export function formatChange(changeMs: number): string {
  if (changeMs === 0) {
    return formatDuration(0);
  }
  return (changeMs > 0 ? '+' : '−') + formatCompactDuration(Math.abs(changeMs));
}

/** Returns the two lines of the period stepper, such as "Last week" and "28 Dec – 3 Jan". */
export function describePeriod(
  period: InsightsPeriod,
  context: PeriodContext,
): { title: string; subtitle: string } {
  const { now, weekStartsOn } = context;
  const range = getPeriodRange(period, context);
  if (period.kind === 'allTime') {
    return { title: 'All time', subtitle: `Since ${formatDate(range.start)}` };
  }
  if (period.kind === 'custom') {
    return { title: formatDayCount(countDays(range)), subtitle: formatDateRange(range) };
  }
  if (period.kind === 'day') {
    return describeDay(range.start, now);
  }

  const days = `${formatDayAndMonth(range.start)} – ${formatDayAndMonth(range.end - 1)}`;
  const years = [...new Set([formatYear(range.start), formatYear(range.end - 1)])].join(' – ');
  const { title, subtitle } = {
    week: { title: days, subtitle: years },
    month: { title: formatMonthAndYear(range.start), subtitle: days },
    year: { title: years, subtitle: days },
  }[period.kind];
  const currentStart = getPeriodBounds(period.kind, now, { weekStartsOn }).start;
  if (range.start === currentStart) {
    return { title: `This ${period.kind}`, subtitle: title };
  }
  return range.end === currentStart
    ? { title: `Last ${period.kind}`, subtitle: title }
    : { title, subtitle };
}

/** Names the time that a bar covers. A month or year that the period cuts short shows its days. */
export function formatBarName(bar: Interval, unit: BarUnit): string {
  if (unit === 'hour') {
    return `${formatHour(bar.start)} – ${formatHour(bar.end)}`;
  }
  if (unit === 'day') {
    return formatShortWeekdayAndDate(bar.start);
  }
  const whole = getPeriodBounds(unit, bar.start);
  if (whole.start !== bar.start || whole.end !== bar.end) {
    return formatDateRange(bar);
  }
  return unit === 'month' ? formatMonthAndYear(bar.start) : formatYear(bar.start);
}

function getAxisFormatter(bars: readonly Interval[], unit: BarUnit): (instant: number) => string {
  const isWithinOne = (outerUnit: 'month' | 'year') =>
    (bars.at(-1)?.end ?? 0) <= getPeriodBounds(outerUnit, bars[0]?.start ?? 0).end;
  switch (unit) {
    case 'hour':
      return formatHour;
    case 'day':
      if (bars.length <= 7) {
        return formatShortWeekday;
      }
      return isWithinOne('month')
        ? instant => String(new Date(instant).getDate())
        : formatDayAndMonth;
    case 'month':
      return isWithinOne('year') ? formatShortMonth : formatShortMonthAndYear;
    case 'year':
      return formatYear;
  }
}

/** Returns the shortest label that tells each bar from the others. */
export function listAxisLabels(bars: readonly Interval[], unit: BarUnit): string[] {
  const formatLabel = getAxisFormatter(bars, unit);
  return bars.map(bar => formatLabel(bar.start));
}
