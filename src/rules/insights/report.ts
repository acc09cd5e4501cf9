import type {
  ActivityTotals,
  BarUnit,
  Grouping,
  InsightsPeriod,
  RangeTotals,
} from '../../types/insights';
import type { Interval } from '../../types/time';
import { getActivity, type Catalog } from '../catalog';
import { sumValues } from '../collections';
import { countAveragedDays, type PeriodContext } from './period';
import {
  listGroupings,
  mapActivitiesToSeries,
  removeStaleFilterIds,
  type SeriesLabel,
} from './series';

/** More colours than this cannot be told apart in a ring or a stacked bar. */
const MAX_CHART_SERIES = 9;
const OTHER_COLOR = '#A8A29E';

/** The unfiltered sums of one period. */
export interface InsightsData extends PeriodContext {
  period: InsightsPeriod;
  range: Interval;
  catalog: Catalog;
  barUnit: BarUnit;
  bars: RangeTotals[];
  /** The days of the heat map. Empty unless the period is a year. */
  days: RangeTotals[];
  comparison: RangeTotals | null;
  earnings: { currency: string; totals: ActivityTotals } | null;
  /** True if `range` contains `now`. */
  isUnfinished: boolean;
}

export interface Figures {
  totalMs: number;
  /** The time in each bar. */
  barsMs: number[];
  dailyAverageMs: number;
  /** The difference from the comparison range, or null if there is no such range. */
  changeMs: number | null;
  /** In the smallest unit of the currency. */
  earnings: number;
}

export interface Series extends SeriesLabel, Figures {}

export type ChartSeries = Pick<Series, keyof SeriesLabel | 'totalMs' | 'barsMs'>;

export interface RangeTotal extends Interval {
  totalMs: number;
}

export interface Bar extends RangeTotal {
  /** The time from the start of the period to the end of the bar. */
  cumulativeMs: number;
}

export interface InsightsReport {
  data: InsightsData;
  filterIds: string[];
  grouping: Grouping;
  total: Figures;
  /** Largest first. */
  series: Series[];
  /** The series that have time, with the smallest merged into one if there are too many. */
  chartSeries: ChartSeries[];
  bars: Bar[];
  /** The number of leading bars that are not in the future. */
  elapsedBarCount: number;
  days: RangeTotal[];
}

function sumBars(series: readonly ChartSeries[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) =>
    sumValues(series.map(({ barsMs }) => barsMs[index] ?? 0)),
  );
}

function mergeSmallestSeries(series: readonly Series[], barCount: number): ChartSeries[] {
  const tracked = series.filter(({ totalMs }) => totalMs > 0);
  if (tracked.length <= MAX_CHART_SERIES) {
    return tracked;
  }
  const smallest = tracked.slice(MAX_CHART_SERIES - 1);
  const barsMs = sumBars(smallest, barCount);
  const name = `${smallest.length} others`;
  return [
    ...tracked.slice(0, MAX_CHART_SERIES - 1),
    { id: 'others', name, color: OTHER_COLOR, barsMs, totalMs: sumValues(barsMs) },
  ];
}

/** Applies a filter of activity and group ids, and a grouping, to everything that Insights draws. */
export function buildInsightsReport(
  data: InsightsData,
  requestedFilterIds: readonly string[] = [],
  requestedGrouping: Grouping = 'activity',
): InsightsReport {
  const { catalog, comparison } = data;
  const filterIds = removeStaleFilterIds(catalog, requestedFilterIds);
  const grouping = listGroupings(catalog).includes(requestedGrouping)
    ? requestedGrouping
    : 'activity';
  const labelsByActivityId = mapActivitiesToSeries(catalog, filterIds, grouping);
  const dayCount = countAveragedDays(data.range, data.history);

  function sumBySeries(totals: ActivityTotals = {}): Map<string, number> {
    const sums = new Map<string, number>();
    for (const [activityId, value] of Object.entries(totals)) {
      const label = labelsByActivityId.get(getActivity(catalog, activityId).id);
      if (label) {
        sums.set(label.id, (sums.get(label.id) ?? 0) + value);
      }
    }
    return sums;
  }

  function buildFigures(barsMs: number[], previousMs = 0, earnings = 0): Figures {
    const totalMs = sumValues(barsMs);
    const changeMs = comparison ? totalMs - previousMs : null;
    return { totalMs, barsMs, dailyAverageMs: totalMs / dayCount, changeMs, earnings };
  }

  const barSums = data.bars.map(bar => sumBySeries(bar.totals));
  const previousSums = sumBySeries(comparison?.totals);
  const earningSums = sumBySeries(data.earnings?.totals);
  const labels = new Map([...labelsByActivityId.values()].map(label => [label.id, label]));
  const series = [...labels.values()]
    .map(label => {
      const barsMs = barSums.map(sums => sums.get(label.id) ?? 0);
      return {
        ...label,
        ...buildFigures(barsMs, previousSums.get(label.id), earningSums.get(label.id)),
      };
    })
    .filter(
      ({ id, totalMs }) =>
        totalMs > 0 || previousSums.has(id) || earningSums.has(id) || filterIds.includes(id),
    )
    .sort((a, b) => b.totalMs - a.totalMs);
  const total = buildFigures(
    sumBars(series, barSums.length),
    sumValues(previousSums.values()),
    sumValues(earningSums.values()),
  );

  let cumulativeMs = 0;
  const bars = data.bars.map(({ start, end }, index) => {
    const totalMs = total.barsMs[index] ?? 0;
    cumulativeMs += totalMs;
    return { start, end, totalMs, cumulativeMs };
  });

  return {
    data,
    filterIds,
    grouping,
    total,
    series,
    chartSeries: mergeSmallestSeries(series, bars.length),
    bars,
    elapsedBarCount: bars.filter(bar => bar.start < data.history.end).length,
    days: data.days.map(({ start, end, totals }) => ({
      start,
      end,
      totalMs: sumValues(sumBySeries(totals).values()),
    })),
  };
}
