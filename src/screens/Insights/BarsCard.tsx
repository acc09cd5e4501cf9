import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PeriodStepper } from '../../components/PeriodStepper';
import { formatDuration } from '../../rules/format';
import { formatBarName } from '../../rules/insights/labels';
import type { InsightsReport } from '../../rules/insights/report';
import type { Interval, PeriodUnit } from '../../types/time';
import { BarChart } from './BarChart';
import { styles } from './BarsCard.styles';
import { ChartCard } from './ChartCard';
import { SeriesRow } from './SeriesRow';

interface BarsCardProps {
  report: InsightsReport;
  onOpenPeriod(unit: PeriodUnit, instant: number): void;
  onOpenTimeline(instant: number): void;
}

export function BarsCard({ report, onOpenPeriod, onOpenTimeline }: BarsCardProps) {
  const { bars, series, elapsedBarCount } = report;
  const { barUnit } = report.data;
  // The selection is an interval, not an index, so it lapses when its bar leaves the chart.
  const [selection, setSelection] = useState<Interval>();
  const selectedIndex = bars.findIndex(
    ({ start, end }) => start === selection?.start && end === selection.end,
  );
  const bar = bars[selectedIndex];
  const selectBar = (index: number) => setSelection(bars[Math.min(index, elapsedBarCount - 1)]);

  return (
    <ChartCard
      title={`By ${barUnit}`}
      action={{
        label: bar ? 'Hide figures' : 'Figures',
        onPress: () =>
          setSelection(bar ? undefined : bars.filter(({ totalMs }) => totalMs > 0).at(-1)),
      }}
    >
      <BarChart
        report={report}
        selectedIndex={selectedIndex}
        onPressBar={index => (index === selectedIndex ? setSelection(undefined) : selectBar(index))}
      />
      {bar && (
        <>
          <PeriodStepper
            title={formatDuration(bar.totalMs)}
            subtitle={formatBarName(bar, barUnit)}
            unitName="bar"
            canStepBack={selectedIndex > 0}
            canStepForward={selectedIndex < elapsedBarCount - 1}
            onStep={direction => selectBar(selectedIndex + direction)}
            isInline
          />
          <View style={styles.actions}>
            {barUnit !== 'hour' && (
              <Button
                label={`Open ${barUnit}`}
                variant="secondary"
                onPress={() => onOpenPeriod(barUnit, bar.start)}
                style={styles.action}
              />
            )}
            {(barUnit === 'hour' || barUnit === 'day') && (
              <Button
                label="Open Timeline"
                variant="secondary"
                onPress={() => onOpenTimeline(bar.start)}
                style={styles.action}
              />
            )}
          </View>
          {series.map(item => {
            const durationMs = item.barsMs[selectedIndex] ?? 0;
            return (
              durationMs > 0 && (
                <SeriesRow key={item.id} series={item} value={formatDuration(durationMs)} />
              )
            );
          })}
        </>
      )}
    </ChartCard>
  );
}
