// Sentences about a report, for captions and for VoiceOver.
import type { BarUnit } from '../../types/insights';
import type { Interval } from '../../types/time';
import { formatDateRange, formatDuration, formatMonthAndYear, formatTime } from '../format';
import { calculatePercentages } from '../percentages';
import type { HeatMapMonth } from './heatMap';
import { formatBarName, formatCompactDuration, formatDayCount } from './labels';
import { countAveragedDays } from './period';
import type { Figures, InsightsData, InsightsReport, Series } from './report';

function describeChange({ period, isUnfinished }: InsightsData, changeMs: number): string {
  const difference = formatCompactDuration(Math.abs(changeMs));
  if (isUnfinished && period.kind !== 'custom') {
    const previousName = period.kind === 'day' ? 'yesterday' : `last ${period.kind}`;
    return `${difference} ${changeMs > 0 ? 'ahead of' : 'behind'} ${previousName}`;
  }
  const unitName = period.kind === 'custom' ? 'period' : period.kind;
  return `${changeMs > 0 ? 'up' : 'down'} ${difference} on the ${unitName} before`;
}

/** Returns the header caption, such as "41h 00m · up 2h 10m on the week before". */
export function describeTotal({ data, total }: InsightsReport): string {
  const totalText = formatCompactDuration(total.totalMs);
  return total.changeMs
    ? `${totalText} · ${describeChange(data, total.changeMs)}`
    : `${totalText} tracked`;
}

/** Says which days the daily average covers and which range the change is measured from. */
export function describeTableBasis({ range, history, comparison }: InsightsData): string {
  const average = `Averaged over ${formatDayCount(countAveragedDays(range, history))}.`;
  if (!comparison) {
    return average;
  }
  const cutoff = comparison.end < range.start ? `, up to ${formatTime(comparison.end)}` : '';
  return `${average} Compared with ${formatDateRange(comparison)}${cutoff}.`;
}

export function describeFigures(name: string, figures: Figures): string {
  const { totalMs, dailyAverageMs, changeMs } = figures;
  const text = `${name}, ${formatDuration(totalMs)}, ${formatDuration(dailyAverageMs)} a day`;
  if (changeMs === null) {
    return text;
  }
  const change = `${formatDuration(Math.abs(changeMs))} ${changeMs > 0 ? 'more' : 'less'}`;
  return `${text}, ${changeMs === 0 ? 'no change' : change}`;
}

function describePeak(values: number[], ranges: readonly Interval[], unit: BarUnit): string {
  const peakMs = Math.max(...values);
  const peakRange = ranges[values.indexOf(peakMs)];
  return peakRange && peakMs > 0
    ? `Highest: ${formatBarName(peakRange, unit)}, ${formatDuration(peakMs)}.`
    : 'Nothing tracked.';
}

export function describeBars({ data, total }: InsightsReport): string {
  const peak = describePeak(total.barsMs, data.bars, data.barUnit);
  return `Bar chart by ${data.barUnit}. ${formatDuration(total.totalMs)} in total. ${peak}`;
}

export function describeRing({ chartSeries, total }: InsightsReport): string {
  const percentages = calculatePercentages(chartSeries.map(series => series.totalMs));
  const shares = chartSeries.map(({ name }, index) => `${name} ${percentages[index]}%`);
  return `Ring chart of ${formatDuration(total.totalMs)}: ${shares.join(', ')}.`;
}

export function describeTrend({ data }: InsightsReport, series: Series): string {
  const peak = describePeak(series.barsMs, data.bars, data.barUnit);
  return `Trend of ${series.name}. ${formatDuration(series.totalMs)} in total. ${peak}`;
}

export function describeHeatMap({ days }: InsightsReport): string {
  const daysMs = days.map(day => day.totalMs);
  const trackedDayCount = daysMs.filter(totalMs => totalMs > 0).length;
  return `Tracked on ${formatDayCount(trackedDayCount)}.\n${describePeak(daysMs, days, 'day')}`;
}

export function describeHeatMapMonth({ start, totalMs, trackedDayCount }: HeatMapMonth): string {
  return `${formatMonthAndYear(start)}, ${formatDuration(totalMs)} on ${formatDayCount(trackedDayCount)}`;
}
