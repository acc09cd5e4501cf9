import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { layOutBars } from '../../rules/insights/charts';
import { AXIS_FONT_SIZE } from '../../rules/insights/geometry';
import type { InsightsReport } from '../../rules/insights/report';
import { describeBars } from '../../rules/insights/summaries';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useSeriesColors } from './useSeriesColors';

const CHART_HEIGHT = 176;
const MAX_TAP_DISTANCE = 10;
const UNSELECTED_OPACITY = 0.4;

interface BarChartProps {
  report: InsightsReport;
  /** -1 if no bar is selected. */
  selectedIndex: number;
  onPressBar(index: number): void;
}

/** A bar can be narrower than a finger, so the whole chart is one target that picks the nearest. */
export function BarChart({ report, selectedIndex, onPressBar }: BarChartProps) {
  const { colors } = useTheme();
  const seriesColors = useSeriesColors(report.chartSeries);
  const [width, handleLayout] = useMeasuredWidth();
  const { plotLeft, columnWidth, barWidth, columns, gridLines, getBarIndex } = useMemo(
    () => layOutBars(report, { width, height: CHART_HEIGHT }),
    [report, width],
  );
  const tapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x }) => onPressBar(getBarIndex(x)),
  });
  const selectedColumn = columns[selectedIndex];
  const axisText = { fill: colors.muted, fontFamily: FONTS.regular, fontSize: AXIS_FONT_SIZE };

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={describeBars(report)} onLayout={handleLayout}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {selectedColumn && (
            <Rect
              x={selectedColumn.centerX - columnWidth / 2}
              width={columnWidth}
              height={CHART_HEIGHT}
              rx={Math.min(8, columnWidth / 2)}
              fill={colors.inset}
            />
          )}
          {gridLines.map(({ label, y }) => (
            <G key={label}>
              <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
              <Text y={y + AXIS_FONT_SIZE / 3} {...axisText}>
                {label}
              </Text>
            </G>
          ))}
          {columns.map((column, index) => (
            <G key={index}>
              {column.segments.map(({ seriesIndex, y, height }) => (
                <Rect
                  key={seriesIndex}
                  x={column.centerX - barWidth / 2}
                  y={y}
                  width={barWidth}
                  height={height}
                  rx={Math.min(3, barWidth / 4, height / 2)}
                  fill={seriesColors[seriesIndex]}
                  fillOpacity={selectedColumn && column !== selectedColumn ? UNSELECTED_OPACITY : 1}
                />
              ))}
              {column.label !== null && (
                <Text x={column.centerX} y={CHART_HEIGHT - 7} textAnchor="middle" {...axisText}>
                  {column.label}
                </Text>
              )}
            </G>
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
