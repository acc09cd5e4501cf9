import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { ListRow, ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { SelectRow } from '../../components/SelectRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePro } from '../../hooks/usePro';
import { usePurchases } from '../../hooks/usePurchases';
import { useQuery } from '../../hooks/useQuery';
import { useDevices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector } from '../../redux/store';
import { describeEntitlement } from '../../rules/proText';
import { LONG_TIMER_HOURS } from '../../rules/settings';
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

export function GoalsSettings() {
  return (
    <>
      <NotificationsRow />
      <RemindersRow />
      <LongTimerRow />
    </>
  );
}

export function ProSettings() {
  const entitlement = useAppSelector(state => state.entitlement);
  const { openPaywall } = usePro();
  const { pendingOperation, notice, startRestore } = usePurchases();
  return (
    <>
      <ListSection>
        <ListRow
          title="Daystripe Pro"
          subtitle={describeEntitlement(entitlement)}
          icon={Sparkles}
          onPress={openPaywall}
        />
        <ListRow
          title="Restore purchases"
          icon={RotateCcw}
          trailing={pendingOperation && <ActivityIndicator aria-hidden />}
          onPress={startRestore}
        />
      </ListSection>
      {notice && <Notice {...notice} />}
    </>
  );
}
