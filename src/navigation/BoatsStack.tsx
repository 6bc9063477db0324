import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BoatDetailScreen } from '../screens/BoatDetailScreen';
import { BoatEditorScreen } from '../screens/BoatEditorScreen';
import { BoatListScreen } from '../screens/BoatListScreen';
import { GearEditorScreen } from '../screens/GearEditorScreen';
import type { BoatsRoutes } from './routes/planning';

const Stack = createNativeStackNavigator<BoatsRoutes>();

export function BoatsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BoatList" component={BoatListScreen} />
      <Stack.Screen name="BoatDetail" component={BoatDetailScreen} />
      <Stack.Screen name="BoatEditor" component={BoatEditorScreen} />
      <Stack.Screen name="GearEditor" component={GearEditorScreen} />
    </Stack.Navigator>
  );
}
