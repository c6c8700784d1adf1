import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { MaterialScreen } from '../screens/material/MaterialScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { OfficeScreen } from '../screens/office/OfficeScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import type { TabParamList } from '../screens/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const { role } = useAccount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Week" getComponent={() => WeekScreen} />
      <Tabs.Screen name="Material" getComponent={() => MaterialScreen} />
      <Tabs.Screen name="Chat" getComponent={() => ChatScreen} />
      <Tabs.Screen name="Me" getComponent={() => MeScreen} />
      {role === 'office' && (
        <Tabs.Screen name="Office" getComponent={() => OfficeScreen} />
      )}
    </Tabs.Navigator>
  );
}
