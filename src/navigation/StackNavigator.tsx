import { getFocusedRouteNameFromRoute, type RouteProp } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ActivitiesScreen } from '../screens/Activities/ActivitiesScreen';
import { ActivityEditorScreen } from '../screens/Activities/ActivityEditorScreen';
import { BackupsScreen } from '../screens/Backups/BackupsScreen';
import { CalendarImportScreen } from '../screens/CalendarImport/CalendarImportScreen';
import { CsvExportScreen } from '../screens/Csv/CsvExportScreen';
import { CsvImportScreen } from '../screens/Csv/CsvImportScreen';
import { EntryEditorScreen } from '../screens/EntryEditor/EntryEditorScreen';
import { GoalEditorScreen } from '../screens/Goals/GoalEditorScreen';
import { HealthImportScreen } from '../screens/HealthImport/HealthImportScreen';
import { InvoiceBuilderScreen } from '../screens/InvoiceBuilder/InvoiceBuilderScreen';
import { InvoiceScreen } from '../screens/Invoices/InvoiceScreen';
import { InvoicesScreen } from '../screens/Invoices/InvoicesScreen';
import { SenderProfileScreen } from '../screens/Invoices/SenderProfileScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlaceEditorScreen } from '../screens/Places/PlaceEditorScreen';
import { PlacesScreen } from '../screens/Places/PlacesScreen';
import { ReminderEditorScreen } from '../screens/Reminders/ReminderEditorScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { RecentlyDeletedScreen } from '../screens/Repair/RecentlyDeletedScreen';
import { ReviewScreen } from '../screens/Repair/ReviewScreen';
import { SearchScreen } from '../screens/Repair/SearchScreen';
import { SyncConflictsScreen } from '../screens/Sync/SyncConflictsScreen';
import { TimesheetScreen } from '../screens/Timesheet/TimesheetScreen';
import { WidgetScreen } from '../screens/Widget/WidgetScreen';
import type { StackRoutes } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function renderScreenLayout({
  navigation,
  children,
}: {
  navigation: { goBack(): void };
  children: ReactNode;
}) {
  return <ErrorBoundary onGoBack={navigation.goBack}>{children}</ErrorBoundary>;
}

/** Metro inlines imports, so `getComponent` defers each screen's modules until it first opens. */
/** Settings is the only screen without a blue header behind the status bar. */
function getTabsOptions({
  route,
}: {
  route: RouteProp<StackRoutes, 'Tabs'>;
}): NativeStackNavigationOptions {
  return { statusBarStyle: getFocusedRouteNameFromRoute(route) === 'Settings' ? 'auto' : 'light' };
}

export function StackNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, statusBarStyle: 'light' }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={getTabsOptions} />
      <Stack.Screen name="Activities" getComponent={() => ActivitiesScreen} />
      <Stack.Screen name="ActivityEditor" getComponent={() => ActivityEditorScreen} />
      <Stack.Screen name="EntryEditor" getComponent={() => EntryEditorScreen} />
      <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
      <Stack.Screen name="PlaceEditor" getComponent={() => PlaceEditorScreen} />
      <Stack.Screen name="CalendarImport" getComponent={() => CalendarImportScreen} />
      <Stack.Screen name="HealthImport" getComponent={() => HealthImportScreen} />
      <Stack.Screen name="Backups" getComponent={() => BackupsScreen} />
      <Stack.Screen name="CsvExport" getComponent={() => CsvExportScreen} />
      <Stack.Screen name="CsvImport" getComponent={() => CsvImportScreen} />
      <Stack.Screen name="Widget" getComponent={() => WidgetScreen} />
      <Stack.Screen name="GoalEditor" getComponent={() => GoalEditorScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="ReminderEditor" getComponent={() => ReminderEditorScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Stack.Screen name="Invoices" getComponent={() => InvoicesScreen} />
      <Stack.Screen name="InvoiceBuilder" getComponent={() => InvoiceBuilderScreen} />
      <Stack.Screen name="Invoice" getComponent={() => InvoiceScreen} />
      <Stack.Screen name="SenderProfile" getComponent={() => SenderProfileScreen} />
      <Stack.Screen name="Timesheet" getComponent={() => TimesheetScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="SyncConflicts" getComponent={() => SyncConflictsScreen} />
    </Stack.Navigator>
  );
}
