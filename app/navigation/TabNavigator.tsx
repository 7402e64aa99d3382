import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { EventListScreen } from '@/app/events/EventListScreen';
import { EventMapScreen } from '@/app/events/EventMapScreen';
import { InfoScreen } from '@/app/info/InfoScreen';
import { NewsScreen } from '@/app/news/NewsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TabBar } from '@/src/components/navigation/TabBar';
import type { TabParamList } from '@/src/types/navigation.types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={EventMapScreen} />
      <Tab.Screen name="List" component={EventListScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Info" component={InfoScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
