import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from './billing';
import type { Interval } from './time';

export type TabRoutes = {
  Track: undefined;
  /** `date` is `YYYY-MM-DD`. Without it, the Timeline shows today. */
  Timeline: { date?: string } | undefined;
  Insights: undefined;
  Goals: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Activities: undefined;
  ActivityEditor: { activityId?: string };
  /** Without `entryId`, logs a new entry on the day that contains `day`. */
  EntryEditor: { entryId?: string; day?: number };
  Places: undefined;
  PlaceEditor: { placeId?: string };
  CalendarImport: undefined;
  HealthImport: undefined;
  Backups: undefined;
  CsvExport: undefined;
  CsvImport: undefined;
  Widget: undefined;
  GoalEditor: { goalId?: string };
  Reminders: undefined;
  ReminderEditor: { reminderId?: string };
  Paywall: { feature?: ProFeature };
  Invoices: undefined;
  InvoiceBuilder: undefined;
  Invoice: { invoiceId: string };
  SenderProfile: undefined;
  Timesheet: { range?: Interval; activityIds?: string[] };
  Search: undefined;
  Review: undefined;
  RecentlyDeleted: undefined;
  SyncConflicts: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
