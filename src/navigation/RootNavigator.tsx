import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { NotificationBanner } from '../components/NotificationBanner';
import { ToastHost } from '../components/ToastHost';
import { useChangeAnnouncements } from '../hooks/startup/useChangeAnnouncements';
import { useEntitlementState } from '../hooks/startup/useEntitlementState';
import { useSyncStatus } from '../hooks/startup/useSyncStatus';
import { useSystemNotificationPresses } from '../hooks/startup/useSystemNotificationPresses';
import { useTrackLink } from '../hooks/startup/useTrackLink';
import { useTheme } from '../hooks/useTheme';
import { ForgottenTimerPrompt } from '../screens/Repair/ForgottenTimerPrompt';
import { StackNavigator } from './StackNavigator';

/** A separate component, so that the hooks' updates do not re-render the navigator. */
function StartupHooks() {
  useChangeAnnouncements();
  useEntitlementState();
  useSyncStatus();
  useSystemNotificationPresses();
  useTrackLink();
  return null;
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StackNavigator />
      <StartupHooks />
      <ForgottenTimerPrompt />
      <NotificationBanner />
      <ToastHost />
    </NavigationContainer>
  );
}
