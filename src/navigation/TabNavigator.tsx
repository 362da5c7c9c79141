import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BoardsScreen } from '../features/boards/BoardsScreen';
import { ExchangeScreen } from '../features/exchange/ExchangeScreen';
import { useIncomingFiles } from '../features/exchange/useIncomingFiles';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useAppLinks } from '../features/widget/useAppLinks';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useAppLinks();
  useIncomingFiles();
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
