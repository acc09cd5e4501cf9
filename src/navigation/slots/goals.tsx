import { NotificationBanner } from '../../components/NotificationBanner';
import { useSystemNotificationPresses } from '../../hooks/startup/useSystemNotificationPresses';
import { GoalEditorScreen } from '../../screens/Goals/GoalEditorScreen';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { ReminderEditorScreen } from '../../screens/Reminders/ReminderEditorScreen';
import { RemindersScreen } from '../../screens/Reminders/RemindersScreen';
import { Stack } from '../stack';

export const goalsScreens = (
  <Stack.Group>
    <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </Stack.Group>
);

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function GoalsStartup() {
  useSystemNotificationPresses();
  return <NotificationBanner />;
}
