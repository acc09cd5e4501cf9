import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GoalsRoutes } from './slots/goals';
import type { CsvRoutes } from './slots/csv';
import type { SyncRoutes } from './slots/sync';
import type { ExtensionsRoutes } from './slots/extensions';
import type { InvoicesRoutes } from './slots/invoices';
import type { AutomationRoutes } from './slots/automation';
import type { RepairRoutes } from './slots/repair';
import type { BackupsRoutes } from './slots/backups';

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
} & GoalsRoutes &
  CsvRoutes &
  SyncRoutes &
  ExtensionsRoutes &
  InvoicesRoutes &
  AutomationRoutes &
  RepairRoutes &
  BackupsRoutes;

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
