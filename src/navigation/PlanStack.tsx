import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BoatEditorScreen } from '../screens/BoatEditorScreen';
import { GearEditorScreen } from '../screens/GearEditorScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { RodeDropScreen } from '../screens/RodeDropScreen';
import type { PlanRoutes } from './routes/planning';

const Stack = createNativeStackNavigator<PlanRoutes>();

export function PlanStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Planner" component={PlanScreen} />
      {/* Only from the edge, or a drag on the wind slider would swipe back. */}
      <Stack.Screen
        name="RodeDrop"
        component={RodeDropScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="BoatEditor" component={BoatEditorScreen} />
      <Stack.Screen name="GearEditor" component={GearEditorScreen} />
    </Stack.Navigator>
  );
}
