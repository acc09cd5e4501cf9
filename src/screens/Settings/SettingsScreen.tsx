import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { ListSection } from '../../components/ListSection';
import { SelectRow } from '../../components/SelectRow';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { listWeekdays } from '../../rules/format';
import { WEEK_STARTS_ON } from '../../rules/settings';
import { GoalsSettings, ProSettings } from './GoalsSettings';
import { CsvSettings } from './CsvSettings';
import { SyncSettings } from './SyncSettings';
import { ExtensionsSettings } from './ExtensionsSettings';
import { InvoicesSettings } from './InvoicesSettings';
import { AutomationSettings } from './AutomationSettings';
import { RepairSettings } from './RepairSettings';
import { BackupsSettings } from './BackupsSettings';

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

/** Settings has no blue header, so the status bar needs dark text in the light theme. */
function SettingsStatusBar() {
  const isFocused = useIsFocused();
  const { isDark } = useTheme();
  return isFocused && !isDark ? <StatusBar barStyle="dark-content" /> : null;
}

export function SettingsScreen() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <SettingsStatusBar />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.screenContent}>
        <AppText role="heading" variant="title">
          Settings
        </AppText>
        <ProSettings />
        <ListSection title="General">
          <WeekStartRow />
          <ExtensionsSettings />
          <GoalsSettings />
        </ListSection>
        <SyncSettings />
        <ListSection title="Your data">
          <CsvSettings />
          <BackupsSettings />
          <RepairSettings />
        </ListSection>
        <InvoicesSettings />
        <AutomationSettings />
        <AppText variant="caption" color="muted" centered>
          No account, no ads, no analytics. Your data stays on your iPhone and in your own iCloud.
        </AppText>
      </ScrollView>
    </View>
  );
}
