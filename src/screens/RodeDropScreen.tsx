import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { BoatGone } from '../features/boats/BoatGone';
import { RodeDrop } from '../features/rode/RodeDrop';
import { useBoatFile } from '../hooks/useFleet';
import type { PlanRoutes } from '../navigation/routes/planning';

export function RodeDropScreen({ navigation, route }: NativeStackScreenProps<PlanRoutes, 'RodeDrop'>) {
  const file = useBoatFile(route.params.boatId);
  const back = () => navigation.popTo('Planner');

  return file ? <RodeDrop file={file} onBack={back} /> : <BoatGone onBack={back} />;
}
