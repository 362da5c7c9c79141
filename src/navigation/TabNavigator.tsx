import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BoardsScreen } from '../features/boards/BoardsScreen';
import { ExchangeScreen } from '../features/exchange/ExchangeScreen';
import { useIncomingFiles } from '../features/exchange/useIncomingFiles';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { useEntitlementSync } from '../features/paywall/useEntitlementSync';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useAppLinks } from '../features/widget/useAppLinks';
import { useHasRecovered } from '../startup/useHasRecovered';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  // The link or file that launched the app may be what caused the error.
  const isLaunch = !useHasRecovered();
  useAppLinks(isLaunch);
  useIncomingFiles(isLaunch);
  useEntitlementSync();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Boards" component={BoardsScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Exchange" component={ExchangeScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
