import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useTheme } from '../../hooks/useTheme';
import { layOutTrend } from '../../rules/insights/charts';
import { formatCompactDuration, listAxisLabels } from '../../rules/insights/labels';
import type { InsightsReport, Series } from '../../rules/insights/report';
import { describeTrend } from '../../rules/insights/summaries';
import { ChartCard } from './ChartCard';
import { SeriesRow } from './SeriesRow';
import { styles } from './TrendsCard.styles';
import { useExpansion } from './useExpansion';
import { useMeasuredWidth } from './useMeasuredWidth';

const TREND_HEIGHT = 48;
const UNFILTERED_TREND_COUNT = 4;

interface TrendProps {
  report: InsightsReport;
  series: Series;
  width: number;
}

function Trend({ report, series, width }: TrendProps) {
  const { colors } = useTheme();
  const { accent } = useActivityPalette(series.color);
  const size = { width, height: TREND_HEIGHT };
  const { baselineY, linePath, areaPath, unfinishedPath, lastPoint } = layOutTrend(
    report,
    series,
    size,
  );
  return (
    <View accessible role="img" aria-label={describeTrend(report, series)} style={styles.trend}>
      <SeriesRow
        series={series}
        detail={`Peak ${formatCompactDuration(Math.max(...series.barsMs))}`}
      />
      <Svg width="100%" height={TREND_HEIGHT}>
        <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
        {areaPath !== null && <Path d={areaPath} fill={accent} fillOpacity={0.12} />}
        <G fill="none" stroke={accent} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {linePath !== null && <Path d={linePath} />}
          {unfinishedPath !== null && <Path d={unfinishedPath} strokeDasharray="1 5" />}
        </G>
        {lastPoint && <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={3.5} fill={accent} />}
      </Svg>
    </View>
  );
}

/** Each line has its own row and scale, so a small activity is as legible as a large one. */
export const TrendsCard = memo(function TrendsCardContent({ report }: { report: InsightsReport }) {
  const [width, handleLayout] = useMeasuredWidth();
  const limit = report.filterIds.length > 0 ? Infinity : UNFILTERED_TREND_COUNT;
  const trendSeries = report.series.filter(
    ({ id, totalMs }) => totalMs > 0 || report.filterIds.includes(id),
  );
  const { visibleItems, toggleAction } = useExpansion(trendSeries, limit, 'trends');
  const axisLabels = listAxisLabels(report.bars, report.data.barUnit);
  return (
    <ChartCard title="Trends" action={toggleAction}>
      <View onLayout={handleLayout} style={layout.stack}>
        {visibleItems.map(series => (
          <Trend key={series.id} report={report} series={series} width={width} />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="footnote" color="muted">
          {axisLabels[0]}
        </AppText>
        <AppText variant="footnote" color="muted">
          {axisLabels.at(-1)}
        </AppText>
      </View>
    </ChartCard>
  );
});
