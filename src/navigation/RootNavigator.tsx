import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { useChangeAnnouncements } from '../hooks/startup/useChangeAnnouncements';
import { useEntitlementState } from '../hooks/startup/useEntitlementState';
import { useTheme } from '../hooks/useTheme';
import { ActivitiesScreen } from '../screens/Activities/ActivitiesScreen';
import { ActivityEditorScreen } from '../screens/Activities/ActivityEditorScreen';
import { EntryEditorScreen } from '../screens/EntryEditor/EntryEditorScreen';
import { goalsScreens, GoalsStartup } from './slots/goals';
import { csvScreens } from './slots/csv';
import { syncScreens, SyncStartup } from './slots/sync';
import { extensionsScreens, ExtensionsStartup } from './slots/extensions';
import { invoicesScreens } from './slots/invoices';
import { automationScreens } from './slots/automation';
import { repairScreens, RepairStartup } from './slots/repair';
import { backupsScreens } from './slots/backups';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** A separate component, so that the hooks' updates do not re-render the navigator. */
function StartupHooks() {
  useChangeAnnouncements();
  useEntitlementState();
  return null;
}

function renderScreenLayout({
  navigation,
  children,
}: {
  navigation: { goBack(): void };
  children: ReactNode;
}) {
  return <ErrorBoundary onGoBack={navigation.goBack}>{children}</ErrorBoundary>;
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Activities" component={ActivitiesScreen} />
        <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        {goalsScreens}
        {csvScreens}
        {syncScreens}
        {extensionsScreens}
        {invoicesScreens}
        {automationScreens}
        {repairScreens}
        {backupsScreens}
      </Stack.Navigator>
      <StartupHooks />
      <GoalsStartup />
      <SyncStartup />
      <RepairStartup />
      <ExtensionsStartup />
      <ToastHost />
    </NavigationContainer>
  );
}
