import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { Stack } from '../stack';

export const goalsScreens = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
  </Stack.Group>
);

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function GoalsStartup() {
  return null;
}
