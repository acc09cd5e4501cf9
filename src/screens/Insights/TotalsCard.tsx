import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { RadioChips } from '../../components/RadioChips';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDuration } from '../../rules/format';
import { formatBarName, formatChange, formatCompactDuration } from '../../rules/insights/labels';
import type { Figures, InsightsReport, Series } from '../../rules/insights/report';
import { describeFigures, describeTableBasis } from '../../rules/insights/summaries';
import { ChartCard } from './ChartCard';
import { SeriesName } from './SeriesRow';
import { useColumnStyle, useStyles } from './TotalsCard.styles';
import { useExpansion } from './useExpansion';

const COLLAPSED_ROW_COUNT = 10;

interface TableRowProps {
  /** What VoiceOver reads for the row. The header has none, since each row names its figures. */
  summary?: string;
  name?: ReactNode;
  values: string[];
  variant?: AppTextProps['variant'];
}

function TableRow({ summary, name, values, variant = 'caption' }: TableRowProps) {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const isLargeText = useIsLargeText();
  const isHeader = summary === undefined;
  // Large text leaves no room for columns, so a row shows its summary instead.
  if (isLargeText) {
    return isHeader ? null : (
      <View style={styles.row}>
        <AppText variant={variant} style={layout.fill}>
          {summary}
        </AppText>
      </View>
    );
  }
  return (
    <View
      accessible={!isHeader}
      aria-hidden={isHeader}
      role="group"
      aria-label={summary}
      style={styles.row}
    >
      <View style={styles.name}>
        {typeof name === 'string' ? (
          <AppText variant={variant} style={layout.fill}>
            {name}
          </AppText>
        ) : (
          name
        )}
      </View>
      <View style={[styles.values, columnStyle]}>
        {values.map((value, index) => (
          <AppText
            key={index}
            variant={variant}
            color={isHeader ? 'muted' : 'text'}
            tabular
            style={[styles.value, index === values.length - 1 && styles.lastValue]}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function formatFigures({ totalMs, dailyAverageMs, changeMs }: Figures): string[] {
  return changeMs === null
    ? [formatDuration(totalMs), formatDuration(dailyAverageMs)]
    : [formatCompactDuration(totalMs), formatDuration(dailyAverageMs), formatChange(changeMs)];
}

function SeriesTable({ series, total }: { series: readonly Series[]; total: Figures }) {
  const headers = total.changeMs === null ? ['Total', 'Per day'] : ['Total', 'Per day', 'Change'];
  return (
    <View>
      <TableRow values={headers} variant="footnote" />
      {series.map(item => (
        <TableRow
          key={item.id}
          summary={describeFigures(item.name, item)}
          name={<SeriesName series={item} />}
          values={formatFigures(item)}
        />
      ))}
      <TableRow
        summary={describeFigures('All', total)}
        name="All"
        values={formatFigures(total)}
        variant="captionStrong"
      />
    </View>
  );
}

function CumulativeTable({ report }: { report: InsightsReport }) {
  return (
    <View>
      <TableRow values={['Tracked', 'So far']} variant="footnote" />
      {report.bars
        .filter(bar => bar.totalMs > 0)
        .map(bar => {
          const name = formatBarName(bar, report.data.barUnit);
          const tracked = formatDuration(bar.totalMs);
          const cumulative = formatDuration(bar.cumulativeMs);
          return (
            <TableRow
              key={bar.start}
              summary={`${name}, ${tracked}, ${cumulative} so far`}
              name={name}
              values={[tracked, cumulative]}
            />
          );
        })}
    </View>
  );
}

export const TotalsCard = memo(function TotalsCardContent({ report }: { report: InsightsReport }) {
  const [isCumulative, setIsCumulative] = useState(false);
  const { visibleItems, toggleAction } = useExpansion(report.series, COLLAPSED_ROW_COUNT, 'totals');
  return (
    <ChartCard title="Running totals" action={isCumulative ? undefined : toggleAction}>
      <RadioChips
        label="Running totals"
        options={[
          { label: `By ${report.grouping}`, value: false },
          { label: `By ${report.data.barUnit}`, value: true },
        ]}
        value={isCumulative}
        onChange={setIsCumulative}
      />
      {isCumulative ? (
        <CumulativeTable report={report} />
      ) : (
        <>
          <SeriesTable series={visibleItems} total={report.total} />
          <AppText variant="footnote" color="muted">
            {describeTableBasis(report.data)}
          </AppText>
        </>
      )}
    </ChartCard>
  );
});
