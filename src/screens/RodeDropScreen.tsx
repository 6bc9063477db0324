import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { BoatGone } from '../features/boats/BoatGone';
import { RodeDrop } from '../features/rode/RodeDrop';
import { useBoatFile } from '../hooks/useFleet';
import type { PlanRoutes } from '../navigation/routes/planning';
import type { TabRoutes } from '../navigation/routes/tabs';

export function RodeDropScreen({
  navigation,
  route,
}: NativeStackScreenProps<PlanRoutes & TabRoutes, 'RodeDrop'>) {
  const file = useBoatFile(route.params.boatId);
  const back = () => navigation.popTo('Planner');

  function showWatch() {
    back();
    navigation.navigate('Watch');
  }

  return file ? <RodeDrop file={file} onBack={back} onArmed={showWatch} /> : <BoatGone onBack={back} />;
}
