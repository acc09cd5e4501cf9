import { ForgottenTimerPrompt } from '../../screens/Repair/ForgottenTimerPrompt';
import { RecentlyDeletedScreen } from '../../screens/Repair/RecentlyDeletedScreen';
import { ReviewScreen } from '../../screens/Repair/ReviewScreen';
import { SearchScreen } from '../../screens/Repair/SearchScreen';
import { Stack } from '../stack';

export const repairScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
  </Stack.Group>
);

export function RepairStartup() {
  return <ForgottenTimerPrompt />;
}
