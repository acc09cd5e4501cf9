import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState, type ComponentRef } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryError } from '../../components/QueryError';
import { useNow } from '../../hooks/useNow';
import { usePro } from '../../hooks/usePro';
import { countDaysBetween, toDateKey } from '../../rules/calendar';
import { expandToActivityIds } from '../../rules/catalog';
import { describePeriod } from '../../rules/insights/labels';
import {
  createCalendarPeriod,
  getAnchor,
  getPeriodRange,
  stepPeriod,
  type PeriodContext,
} from '../../rules/insights/period';
import { buildInsightsReport } from '../../rules/insights/report';
import { describeTotal } from '../../rules/insights/summaries';
import { WEEK_STARTS_ON } from '../../rules/settings';
import type { Grouping, InsightsPeriod } from '../../types/insights';
import type { TabProps } from '../../types/navigation';
import type { PeriodUnit } from '../../types/time';
import { MonthSheet } from '../../components/MonthSheet';
import { BarsCard } from './BarsCard';
import { BreakdownCard } from './BreakdownCard';
import { EarningsCard } from './EarningsCard';
import { FilterChips } from './FilterChips';
import { HeatMapCard } from './HeatMapCard';
import { styles } from './InsightsScreen.styles';
import { PeriodSegments } from './PeriodSegments';
import { RangeSheet } from './RangeSheet';
import { TotalsCard } from './TotalsCard';
import { TrendsCard } from './TrendsCard';
import { useInsights } from './useInsights';

export function InsightsScreen({ navigation }: TabProps<'Insights'>) {
  const now = useNow(null);
  const { isPro, runIfPro } = usePro();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [period, setPeriod] = useState<InsightsPeriod>({ kind: 'week', date: null });
  const [filterIds, setFilterIds] = useState<string[]>([]);
  const [grouping, setGrouping] = useState<Grouping>('activity');
  const [openSheet, setOpenSheet] = useState<'date' | 'range' | null>(null);
  const { data, error } = useInsights(period);
  const report = useMemo(
    () => (data && !error ? buildInsightsReport(data, filterIds, grouping) : null),
    [data, error, filterIds, grouping],
  );

  const context: PeriodContext = {
    now,
    weekStartsOn: data?.weekStartsOn ?? WEEK_STARTS_ON.defaultValue,
    history: data?.history ?? { start: now, end: now + 1 },
  };
  // While `period` loads, the previous charts stay on screen, so their title must stay too.
  const displayedPeriod = report?.data.period ?? period;
  const range = getPeriodRange(period, context);
  const unit = period.kind === 'allTime' || period.kind === 'custom' ? undefined : period.kind;
  const isPast = range.end <= now;
  const isFiltered = report !== null && report.filterIds.length > 0;

  function showPeriod(nextPeriod: InsightsPeriod) {
    setPeriod(nextPeriod);
    setOpenSheet(null);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  function showCalendarPeriod(nextUnit: PeriodUnit, instant: number) {
    showPeriod(createCalendarPeriod(nextUnit, instant, context));
  }

  function openTimeline(instant: number) {
    const isToday = countDaysBetween(instant, now) === 0;
    navigation.navigate('Timeline', { date: isToday ? undefined : toDateKey(instant) });
  }

  function openTimesheet() {
    const activityIds = isFiltered
      ? [...expandToActivityIds(report.data.catalog, report.filterIds)]
      : undefined;
    navigation.navigate('Timesheet', { range, activityIds });
  }

  return (
    <View style={layout.fill}>
      <Header
        title="Insights"
        caption={report ? describeTotal(report) : ' '}
        isOverlapped
        actions={
          <IconButton
            icon={Share}
            label={isPro ? 'Export PDF' : 'Export PDF, requires Pro'}
            variant="header"
            onPress={() => runIfPro('pdfExport', openTimesheet)}
          />
        }
      />
      <PeriodStepper
        {...describePeriod(displayedPeriod, context)}
        unitName={unit ?? 'period'}
        canStepBack={period.kind !== 'allTime'}
        canStepForward={isPast}
        onStep={direction => setPeriod(stepPeriod(period, direction, context))}
        titleAction={{
          label: unit ? 'choose a date' : 'choose a range',
          onPress: () => setOpenSheet(unit ? 'date' : 'range'),
        }}
      />
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, isPast && styles.aboveButton]}
      >
        <View style={styles.controls}>
          <PeriodSegments
            unit={unit}
            onChange={nextUnit => showCalendarPeriod(nextUnit, getAnchor(period, now))}
            onPressMore={() => setOpenSheet('range')}
          />
          {report && <FilterChips report={report} onChange={setFilterIds} />}
        </View>
        <QueryError error={error} />
        {!data && !error && <ActivityIndicator accessible accessibilityLabel="Loading charts" />}
        {report?.total.totalMs === 0 && (
          <EmptyState
            icon={ChartPie}
            title="Track something to see charts"
            hint={
              isFiltered
                ? 'The activities you chose have no time in this period.'
                : 'There’s no time in this period. Start a timer, or choose another period.'
            }
            action={
              isFiltered
                ? { label: 'Show all activities', onPress: () => setFilterIds([]) }
                : { label: 'Start tracking', onPress: () => navigation.navigate('Track') }
            }
          />
        )}
        {report && report.total.totalMs > 0 && (
          <>
            <BarsCard
              report={report}
              onOpenPeriod={showCalendarPeriod}
              onOpenTimeline={openTimeline}
            />
            <BreakdownCard report={report} onChangeGrouping={setGrouping} />
            {report.days.length > 0 && (
              <HeatMapCard
                report={report}
                onOpenMonth={start => showCalendarPeriod('month', start)}
              />
            )}
            <TrendsCard report={report} />
            <TotalsCard report={report} />
            <EarningsCard report={report} />
          </>
        )}
      </ScrollView>
      {isPast && (
        <FloatingButton
          label="Today"
          icon={CalendarCheck}
          onPress={() => showCalendarPeriod(unit ?? 'day', now)}
        />
      )}
      {openSheet === 'date' && unit && (
        <MonthSheet
          selectedDay={getAnchor(period, now)}
          now={now}
          onSelect={day => showCalendarPeriod(unit, day)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'range' && (
        <RangeSheet
          initialRange={range}
          now={now}
          onSelect={showPeriod}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
