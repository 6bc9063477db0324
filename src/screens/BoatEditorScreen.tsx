import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { BoatEditor } from '../features/boats/BoatEditor';
import { useBoatFile } from '../hooks/useFleet';
import { useNewId } from '../hooks/useNewId';
import type { BoatsRoutes } from '../navigation/routes/planning';

export function BoatEditorScreen({ navigation, route }: NativeStackScreenProps<BoatsRoutes, 'BoatEditor'>) {
  const newId = useNewId();
  const { boatId = newId, thenOpen } = route.params;
  const saved = useBoatFile(route.params.boatId)?.boat;
  const open = () => navigation.replace('BoatDetail', { boatId });
  return <BoatEditor id={boatId} saved={saved} onSaved={thenOpen ? open : undefined} />;
}
