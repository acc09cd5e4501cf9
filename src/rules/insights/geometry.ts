// Chart geometry, in points. This is the only module that imports d3.
import { scaleBand, scaleLinear, scaleQuantile } from 'd3-scale';
import { arc, curveMonotoneX, line, pie } from 'd3-shape';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

export const AXIS_FONT_SIZE = 11;
/** SVG text cannot be measured before it is drawn, so widths are estimated from this. */
const AXIS_CHARACTER_WIDTH = 0.62 * AXIS_FONT_SIZE;
const AXIS_LABEL_GAP = 8;
const PLOT_MARGIN = { top: 8, bottom: 24 };
const MAX_TICK_INTERVALS = 4;
const MAX_BAR_WIDTH = 34;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 0.5;
/** Steps that suit a clock. Larger axes step by decimal numbers of hours. */
const TICK_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 240, 360, 480].map(
  minutes => minutes * MINUTE_MS,
);

export interface Size {
  width: number;
  height: number;
}

/** Returns round durations from 0 to at least `maxMs`. */
export function listDurationTicks(maxMs: number): number[] {
  const stepMs = TICK_STEPS_MS.find(step => step * MAX_TICK_INTERVALS >= maxMs);
  if (stepMs === undefined) {
    const hours = scaleLinear()
      .domain([0, maxMs / HOUR_MS])
      .nice(MAX_TICK_INTERVALS);
    return hours.ticks(MAX_TICK_INTERVALS).map(tick => tick * HOUR_MS);
  }
  const intervalCount = Math.max(1, Math.ceil(maxMs / stepMs));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * stepMs);
}

function estimateLabelWidth(labels: readonly string[]): number {
  return Math.max(...labels.map(label => label.length)) * AXIS_CHARACTER_WIDTH;
}

interface BarChartInput {
  /** For each series from the bottom up, its value in each bar. */
  seriesValues: readonly (readonly number[])[];
  barLabels: readonly string[];
  ticks: readonly { value: number; label: string }[];
}

export function computeBarLayout(
  { seriesValues, barLabels, ticks }: BarChartInput,
  { width, height }: Size,
) {
  const plotLeft = estimateLabelWidth(ticks.map(tick => tick.label)) + AXIS_LABEL_GAP;
  const xScale = scaleBand<number>(barLabels.keys(), [plotLeft, Math.max(plotLeft, width)]);
  const yScale = scaleLinear(
    [0, Math.max(...ticks.map(tick => tick.value))],
    [height - PLOT_MARGIN.bottom, PLOT_MARGIN.top],
  );
  const columnWidth = xScale.bandwidth();
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.68);
  const labelWidth = estimateLabelWidth(barLabels);
  const labelStride = Math.ceil((labelWidth + AXIS_LABEL_GAP) / columnWidth);

  const columns = barLabels.map((label, barIndex) => {
    const centerX = (xScale(barIndex) ?? 0) + columnWidth / 2;
    const segments = [];
    let stackedValue = 0;
    for (const [seriesIndex, values] of seriesValues.entries()) {
      const bottom = yScale(stackedValue);
      stackedValue += values[barIndex] ?? 0;
      const y = yScale(stackedValue);
      if (y < bottom) {
        const gap = Math.min(SEGMENT_GAP, (bottom - y) / 4);
        segments.push({ seriesIndex, y, height: Math.max(MIN_SEGMENT_HEIGHT, bottom - y - gap) });
      }
    }
    const isLabelled = barIndex % labelStride === 0 && centerX + labelWidth / 2 <= width;
    return { centerX, segments, label: isLabelled ? label : null };
  });

  return {
    plotLeft,
    columnWidth,
    barWidth,
    columns,
    gridLines: ticks.map(({ value, label }) => ({ label, y: yScale(value) })),
    /** Returns the index of the bar nearest to `x`. */
    getBarIndex: (x: number) =>
      Math.max(0, Math.min(columns.length - 1, Math.floor((x - plotLeft) / columnWidth))),
  };
}

/** Returns one SVG path per value, clockwise from the top and centred on the origin. */
export function computeRingPaths(values: readonly number[], diameter: number): string[] {
  const outerRadius = diameter / 2;
  const buildPath = arc().cornerRadius(2);
  const slices = pie<number>()
    .sortValues(null)
    .padAngle(values.length > 1 ? 0.025 : 0)([...values]);
  return slices.map(
    slice => buildPath({ ...slice, outerRadius, innerRadius: outerRadius * 0.7 }) ?? '',
  );
}

/** Leaves room for the stroke and the dot at the end of a trend line. */
const TREND_INSET = 4;

interface TrendInput {
  values: readonly number[];
  /** The number of leading values to draw. The others only take up width. */
  pointCount: number;
  /** True if the last point may still grow. The line to it is then returned separately. */
  isUnfinished: boolean;
}

export function computeTrendPaths(
  { values, pointCount, isUnfinished }: TrendInput,
  { width, height }: Size,
) {
  const xScale = scaleLinear([0, values.length - 1], [TREND_INSET, width - TREND_INSET]);
  const yScale = scaleLinear([0, Math.max(1, ...values)], [height - TREND_INSET, TREND_INSET]);
  const points = values
    .slice(0, pointCount)
    .map((value, index): [number, number] => [xScale(index), yScale(value)]);
  const finishedPoints = isUnfinished ? points.slice(0, -1) : points;
  const baselineY = yScale(0);
  const linePath = line().curve(curveMonotoneX)(finishedPoints);
  return {
    baselineY,
    linePath,
    areaPath: linePath && `${linePath}V${baselineY}H${TREND_INSET}Z`,
    unfinishedPath: isUnfinished ? line()(points.slice(-2)) : null,
    lastPoint: points.at(-1),
  };
}

/** Returns a function that gives the quartile of a value among `values`, from 1 to 4. */
export function createLevelScale(values: readonly number[]): (value: number) => number {
  return scaleQuantile(values, [1, 2, 3, 4]);
}
