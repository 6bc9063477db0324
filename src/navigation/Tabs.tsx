import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useApp } from '../hooks/useApp';
import { CrewScreen } from '../screens/CrewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WatchScreen } from '../screens/WatchScreen';
import type { App } from '../store/app';
import { BoatsStack } from './BoatsStack';
import { InviteLinks } from './InviteLinks';
import { PlanStack } from './PlanStack';
import type { TabRoutes } from './routes/tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function firstTab({ watch, setup, crew }: App): keyof TabRoutes {
  if (watch.view.getState().watch || setup.getState().marks.length > 0) return 'Watch';
  return crew.isFollowing() ? 'Crew' : 'Boats';
}

export function Tabs() {
  return (
    <>
      <Tab.Navigator
        initialRouteName={firstTab(useApp())}
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Boats" component={BoatsStack} />
        <Tab.Screen name="Plan" component={PlanStack} />
        <Tab.Screen name="Watch" component={WatchScreen} />
        <Tab.Screen name="Crew" component={CrewScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <InviteLinks />
    </>
  );
}
