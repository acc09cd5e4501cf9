import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { DataSettings } from './DataSettings';
import { GeneralSettings } from './GeneralSettings';
import { ProSettings } from './ProSettings';
import { SyncSettings } from './SyncSettings';
import { InvoicesSettings } from './InvoicesSettings';
import { AutomationSettings } from './AutomationSettings';

export function SettingsScreen() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.screenContent}>
        <AppText role="heading" variant="title">
          Settings
        </AppText>
        <ProSettings />
        <GeneralSettings />
        <SyncSettings />
        <DataSettings />
        <InvoicesSettings />
        <AutomationSettings />
        <AppText variant="caption" color="muted" centered>
          No account, no ads, no analytics. Your data stays on your iPhone and in your own iCloud.
        </AppText>
      </ScrollView>
    </View>
  );
}
