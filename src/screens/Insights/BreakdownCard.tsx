import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { RadioChips } from '../../components/RadioChips';
import { formatDuration } from '../../rules/format';
import { computeRingPaths } from '../../rules/insights/geometry';
import { formatCompactDuration } from '../../rules/insights/labels';
import type { InsightsReport } from '../../rules/insights/report';
import { listGroupings } from '../../rules/insights/series';
import { describeRing } from '../../rules/insights/summaries';
import { calculatePercentages } from '../../rules/percentages';
import type { Grouping } from '../../types/insights';
import { RING_DIAMETER, styles } from './BreakdownCard.styles';
import { ChartCard } from './ChartCard';
import { SeriesRow } from './SeriesRow';
import { useExpansion } from './useExpansion';
import { useSeriesColors } from './useSeriesColors';

const GROUPING_LABELS = { activity: 'Activity', parent: 'Parent', group: 'Group' };
const RING_VIEW_BOX = `${-RING_DIAMETER / 2} ${-RING_DIAMETER / 2} ${RING_DIAMETER} ${RING_DIAMETER}`;

function Ring({ report }: { report: InsightsReport }) {
  const seriesColors = useSeriesColors(report.chartSeries);
  const paths = computeRingPaths(
    report.chartSeries.map(series => series.totalMs),
    RING_DIAMETER,
  );
  return (
    <View accessible role="img" aria-label={describeRing(report)}>
      <Svg width={RING_DIAMETER} height={RING_DIAMETER} viewBox={RING_VIEW_BOX}>
        {paths.map((path, index) => (
          <Path key={index} d={path} fill={seriesColors[index]} />
        ))}
      </Svg>
      <View style={styles.ringCenter}>
        <AppText variant="subheading" maxFontSizeMultiplier={1}>
          {formatCompactDuration(report.total.totalMs)}
        </AppText>
      </View>
    </View>
  );
}

interface BreakdownCardProps {
  report: InsightsReport;
  onChangeGrouping(grouping: Grouping): void;
}

export const BreakdownCard = memo(function BreakdownCardContent({
  report,
  onChangeGrouping,
}: BreakdownCardProps) {
  const trackedSeries = report.series.filter(series => series.totalMs > 0);
  const { isExpanded, toggleAction } = useExpansion(
    trackedSeries,
    report.chartSeries.length,
    'shares',
  );
  const legend = isExpanded ? trackedSeries : report.chartSeries;
  const percentages = calculatePercentages(legend.map(series => series.totalMs));
  const groupings = listGroupings(report.data.catalog);
  return (
    <ChartCard title="Breakdown" action={toggleAction}>
      {groupings.length > 1 && (
        <RadioChips
          label="Break down by"
          options={groupings.map(value => ({ value, label: GROUPING_LABELS[value] }))}
          value={report.grouping}
          onChange={onChangeGrouping}
        />
      )}
      <View style={styles.body}>
        <Ring report={report} />
        <View style={styles.legend}>
          {legend.map((series, index) => (
            <SeriesRow
              key={series.id}
              series={series}
              detail={formatDuration(series.totalMs)}
              value={`${percentages[index]}%`}
            />
          ))}
        </View>
      </View>
    </ChartCard>
  );
});
