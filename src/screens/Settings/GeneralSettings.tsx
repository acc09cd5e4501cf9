import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { ListRow, ListSection } from '../../components/ListSection';
import { SelectRow } from '../../components/SelectRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { useDevices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { listWeekdays } from '../../rules/format';
import { LONG_TIMER_HOURS, WEEK_STARTS_ON } from '../../rules/settings';
import { formatCount } from '../../rules/text';
import { loadReminders } from '../../services/reminders';

const LONG_TIMER_OPTIONS = [
  ...[1, 2, 4, 6, 8, 10, 12, 16, 24].map(value => ({
    label: formatCount(value, 'hour'),
    value,
  })),
  { label: 'Off', value: 0 },
];

function RemindersRow() {
  const navigation = useNavigation();
  const { isPro, openPaywall } = usePro();
  const reminders = useQuery(loadReminders).data?.reminders ?? [];
  const enabledCount = reminders.filter(({ enabled }) => enabled).length;
  // Existing reminders stay viewable after Pro has expired.
  const canView = isPro || reminders.length > 0;
  return (
    <ListRow
      title="Reminders"
      icon={AlarmClock}
      value={isPro && enabledCount > 0 ? `${enabledCount} on` : undefined}
      isLocked={!isPro}
      onPress={() => (canView ? navigation.navigate('Reminders') : openPaywall('reminders'))}
    />
  );
}

function NotificationsRow() {
  const { settingsApp } = useDevices();
  const { permission, enableAction } = useNotificationPermission();
  return (
    <ListRow
      title="Notifications"
      icon={Bell}
      value={permission && (permission === 'granted' ? 'On' : 'Off')}
      onPress={enableAction?.onPress ?? settingsApp.open}
    />
  );
}

function LongTimerRow() {
  const [longTimerHours, saveLongTimerHours] = useSetting(LONG_TIMER_HOURS);
  return (
    <SelectRow
      label="Long timer alert"
      icon={Hourglass}
      options={LONG_TIMER_OPTIONS}
      value={longTimerHours}
      onChange={saveLongTimerHours}
    />
  );
}

function WeekStartRow() {
  const [weekStartsOn, saveWeekStart] = useSetting(WEEK_STARTS_ON);
  const options = listWeekdays(WEEK_STARTS_ON.defaultValue, 'long').map(({ name, weekday }) => ({
    label: name,
    value: weekday,
  }));
  return (
    <SelectRow
      label="Week starts on"
      icon={CalendarDays}
      options={options}
      value={weekStartsOn}
      onChange={saveWeekStart}
    />
  );
}

export function GeneralSettings() {
  const navigation = useNavigation();
  return (
    <ListSection title="General">
      <WeekStartRow />
      <ListRow
        title="Widget and Siri"
        icon={LayoutGrid}
        onPress={() => navigation.navigate('Widget')}
      />
      <NotificationsRow />
      <RemindersRow />
      <LongTimerRow />
    </ListSection>
  );
}
