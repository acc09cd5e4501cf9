// Turns a report into the input of each chart's geometry.
import { containsInstant } from '../intervals';
import { computeBarLayout, computeTrendPaths, listDurationTicks, type Size } from './geometry';
import { formatAxisDuration, listAxisLabels } from './labels';
import type { InsightsReport, Series } from './report';

export function layOutBars({ data, total, chartSeries }: InsightsReport, size: Size) {
  const ticks = listDurationTicks(Math.max(...total.barsMs));
  return computeBarLayout(
    {
      seriesValues: chartSeries.map(series => series.barsMs),
      barLabels: listAxisLabels(data.bars, data.barUnit),
      ticks: ticks.map(value => ({ value, label: formatAxisDuration(value) })),
    },
    size,
  );
}

export function layOutTrend({ data, elapsedBarCount }: InsightsReport, series: Series, size: Size) {
  const lastBar = data.bars[elapsedBarCount - 1];
  const isUnfinished = lastBar !== undefined && containsInstant(lastBar, data.now);
  return computeTrendPaths(
    { values: series.barsMs, pointCount: elapsedBarCount, isUnfinished },
    size,
  );
}
