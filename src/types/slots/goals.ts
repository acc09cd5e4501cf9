import type { Billing, ProFeature } from '../billing';
import type { Notifications } from '../notifications';

export interface GoalsDevices {
  notifications: Notifications;
  /** Without it, purchases are unavailable. */
  billing?: Billing;
}

export type GoalsRoutes = {
  GoalEditor: { goalId?: string };
  Reminders: undefined;
  ReminderEditor: { reminderId?: string };
  Paywall: { feature?: ProFeature };
};
