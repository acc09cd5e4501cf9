import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SyncBanner } from '../components/SyncBanner';
import { useTheme } from '../hooks/useTheme';
import { useToastClearance } from '../hooks/useToastClearance';
import { GoalsScreen } from '../screens/Goals/GoalsScreen';
import { InsightsScreen } from '../screens/Insights/InsightsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { TrackScreen } from '../screens/Track/TrackScreen';
import type { TabRoutes } from '../types/navigation';
import { TAB_BAR_HEIGHT, useStyles } from './TabNavigator.styles';

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={23} color={color} /> };
}

function renderTabLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function TabBar(props: BottomTabBarProps) {
  const styles = useStyles();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={styles.barCard}>
      <SyncBanner />
      <BottomTabBar {...props} />
    </View>
  );
}

// The navigator calls `tabBar` as a plain function, so it cannot use hooks itself.
function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen name="Track" component={TrackScreen} options={buildTabOptions(Timer)} />
      <Tabs.Screen
        name="Timeline"
        getComponent={() => TimelineScreen}
        options={buildTabOptions(CalendarRange)}
      />
      <Tabs.Screen
        name="Insights"
        getComponent={() => InsightsScreen}
        options={buildTabOptions(ChartPie)}
      />
      <Tabs.Screen
        name="Goals"
        getComponent={() => GoalsScreen}
        options={buildTabOptions(Target)}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={buildTabOptions(Settings)}
      />
    </Tabs.Navigator>
  );
}
