import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useDeferredValue} from 'react';
import {CertificatesScreen} from '../screens/Certificates/CertificatesScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TimelineScreen} from '../screens/Timeline/TimelineScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = ({state, navigation}: BottomTabBarProps) => (
  <TabBar {...{state, navigation}} />
);

export function Tabs() {
  // Home is drawn first, and the other tabs in the background just after it.
  const lazy = useDeferredValue(false, true);
  return (
    <Tab.Navigator screenOptions={{headerShown: false, lazy}} tabBar={tabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Certificates" component={CertificatesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
