import { createNativeStackNavigator } from '@react-navigation/native-stack';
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

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Activities" component={ActivitiesScreen} />
      <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
      <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
      <Stack.Screen name="HealthImport" component={HealthImportScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="CsvExport" component={CsvExportScreen} />
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen name="Widget" component={WidgetScreen} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Invoices" component={InvoicesScreen} />
      <Stack.Screen name="InvoiceBuilder" component={InvoiceBuilderScreen} />
      <Stack.Screen name="Invoice" component={InvoiceScreen} />
      <Stack.Screen name="SenderProfile" component={SenderProfileScreen} />
      <Stack.Screen name="Timesheet" component={TimesheetScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="SyncConflicts" component={SyncConflictsScreen} />
    </Stack.Navigator>
  );
}
