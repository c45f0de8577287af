import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { GalleryScreen } from '@/screens/gallery/GalleryScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useDraftRecovery } from './useDraftRecovery';
import { useInvitationLinks } from './useInvitationLinks';
import { useNotificationTaps } from './useNotificationTaps';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** The first screen of the stack. It stays mounted, so it also handles events that open a screen. */
export function MainTabs(): ReactElement {
  useDraftRecovery();
  useInvitationLinks();
  useNotificationTaps();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
