import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { WatchScreen } from '../screens/WatchScreen';
import type { TabRoutes } from './routes/tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Watch" component={WatchScreen} />
    </Tab.Navigator>
  );
}
