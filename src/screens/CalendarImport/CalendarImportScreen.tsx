import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useErrorReporter } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { getPeriodBounds } from '../../rules/calendar';
import { describeDay } from '../../rules/format';
import { loadCalendarDay, requestCalendarPermission } from '../../services/calendarImport';
import { MonthSheet } from '../../components/MonthSheet';
import { EventList } from './EventList';

const TITLE = 'Calendar import';

function PermissionCard({ isDenied }: { isDenied: boolean }) {
  const services = useServices();
  const reportError = useErrorReporter();
  return isDenied ? (
    <EmptyState
      icon={CalendarPlus}
      title="No access to your calendar"
      hint="In Settings, set Calendars to “Full Access”. Daystripe only reads your events, and never changes them."
      action={{ label: 'Open Settings', onPress: services.devices.settingsApp.open }}
    />
  ) : (
    <EmptyState
      icon={CalendarPlus}
      title="Log events with one tap"
      hint="Daystripe needs access to your calendar to list a day’s events. It never changes them, and keeps only those that you log."
      action={{
        label: 'Continue',
        onPress: () => requestCalendarPermission(services).catch(reportError),
      }}
    />
  );
}

export function CalendarImportScreen() {
  const now = useNow(null);
  const [selectedDay, setSelectedDay] = useState(now);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const bounds = getPeriodBounds('day', selectedDay);
  const { data: day, error } = useQuery(loadCalendarDay, bounds);

  function selectDay(instant: number) {
    setSelectedDay(instant);
    setIsMonthOpen(false);
  }

  if (day && day.permission !== 'granted' && !error) {
    return (
      <StackScreen title={TITLE}>
        <PermissionCard isDenied={day.permission === 'denied'} />
      </StackScreen>
    );
  }

  const stepper = (
    <PeriodStepper
      {...describeDay(bounds.start, now)}

      unitName="day"
      canStepForward={bounds.end <= now}
      onStep={offset => selectDay(getPeriodBounds('day', selectedDay, { offset }).start)}
      titleAction={{ label: 'choose a day', onPress: () => setIsMonthOpen(true) }}
    />
  );

  return (
    <StackScreen title={TITLE} stepper={day || error ? stepper : null}>
      <QueryError error={error} />
      {!error &&
        (day ? (
          <EventList day={day} />
        ) : (
          <ActivityIndicator accessible accessibilityLabel="Loading events" />
        ))}
      {isMonthOpen && (
        <MonthSheet
          selectedDay={bounds.start}
          now={now}
          onSelect={selectDay}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </StackScreen>
  );
}
