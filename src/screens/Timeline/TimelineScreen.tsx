import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { LiveDuration } from '../../components/LiveDuration';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryError } from '../../components/QueryError';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { getPeriodBounds, parseDateKey, toDateKey } from '../../rules/calendar';
import { isTicking } from '../../rules/entryTiming';
import { describeDay } from '../../rules/format';
import { containsInstant } from '../../rules/intervals';
import { loadTimelineDay, type TimelineDay } from '../../services/timeline';
import type { TabProps } from '../../types/navigation';
import type { Interval } from '../../types/time';
import { DayCanvas } from './DayCanvas';
import { DayList } from './DayList';
import { styles as listStyles } from './DayList.styles';
import { GapSheet } from './GapSheet';
import { MonthSheet } from '../../components/MonthSheet';
import { ReviewBadge } from './ReviewBadge';

const SWIPE_DISTANCE = 50;

function DayTotal({ day }: { day: TimelineDay }) {
  const isGrowing = containsInstant(day.bounds, day.loadedAt) && day.entries.some(isTicking);
  return (
    <>
      <LiveDuration durationMs={day.totalMs} measuredAt={isGrowing ? day.loadedAt : null} /> tracked
    </>
  );
}

export function TimelineScreen({ navigation, route }: TabProps<'Timeline'>) {
  const now = useNow(null);
  const dateKey = route.params?.date;
  const selectedDay = dateKey === undefined ? null : parseDateKey(dateKey);
  const { data: day, error } = useQuery(loadTimelineDay, selectedDay);
  const [isListView, setIsListView] = useState(false);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const [openGap, setOpenGap] = useState<Interval | null>(null);
  const bounds = getPeriodBounds('day', selectedDay ?? now);
  const DayView = isListView ? DayList : DayCanvas;

  /** Today is stored as no date, so that the screen follows midnight. */
  function selectDay(instant: number) {
    const isPast = instant < getPeriodBounds('day', now).start;
    navigation.setParams({ date: isPast ? toDateKey(instant) : undefined });
    setIsMonthOpen(false);
  }

  function stepDay(offset: number) {
    selectDay(getPeriodBounds('day', bounds.start, { offset }).start);
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-20, 20],
    failOffsetY: [-15, 15],
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        stepDay(-Math.sign(translationX));
      }
    },
  });

  return (
    <View style={layout.fill}>
      <Header
        title="Timeline"
        caption={day ? <DayTotal day={day} /> : ' '}
        isOverlapped
        actions={
          <>
            <IconButton
              icon={isListView ? ChartNoAxesGantt : List}
              label={isListView ? 'Show as timeline' : 'Show as list'}
              variant="header"
              onPress={() => setIsListView(!isListView)}
            />
            <IconButton
              icon={Search}
              label="Search"
              variant="header"
              onPress={() => navigation.navigate('Search')}
            />
          </>
        }
      />
      <PeriodStepper
        {...describeDay(bounds.start, now)}
        unitName="day"
        canStepForward={bounds.end <= now}
        onStep={stepDay}
        titleAction={{ label: 'choose a day', onPress: () => setIsMonthOpen(true) }}
      />
      <ReviewBadge />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={layout.fill}>
          {day && day.entries.length > 0 && !error ? (
            <DayView key={day.bounds.start} day={day} onGapPress={setOpenGap} />
          ) : (
            <ScrollView contentContainerStyle={listStyles.content}>
              <QueryError error={error} />
              {day && !error && (
                <EmptyState
                  icon={CalendarRange}
                  title="Nothing tracked"
                  hint="Start a timer on the Track tab, or log time that you forgot."
                />
              )}
            </ScrollView>
          )}
        </View>
      </GestureDetector>
      <FloatingButton
        label="Log time"
        icon={Plus}
        onPress={() => navigation.navigate('EntryEditor', { day: bounds.start })}
      />
      {openGap && <GapSheet gap={openGap} onClose={() => setOpenGap(null)} />}
      {isMonthOpen && (
        <MonthSheet
          selectedDay={bounds.start}
          now={now}
          onSelect={selectDay}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </View>
  );
}
