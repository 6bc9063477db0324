import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import { Planner } from '../features/plan/Planner';
import { usePlannedFile } from '../hooks/useFleet';
import { t } from '../i18n';
import type { PlanRoutes } from '../navigation/routes/planning';
import type { GearKind } from '../store/boatFile';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function PlanScreen({ navigation }: NativeStackScreenProps<PlanRoutes, 'Planner'>) {
  const file = usePlannedFile();
  const addGear = useCallback(
    (boatId: string, kind: GearKind) => navigation.navigate('GearEditor', { boatId, kind }),
    [navigation],
  );

  if (file) {
    const boatId = file.boat.id;
    return (
      <Planner
        key={boatId}
        file={file}
        onAddGear={addGear}
        onSet={() => navigation.navigate('RodeDrop', { boatId })}
      />
    );
  }
  return (
    <Screen
      title={t('plan.title')}
      footer={
        <Button icon="plus" label={t('boats.add')} onPress={() => navigation.navigate('BoatEditor', {})} />
      }
    >
      <EmptyState icon="ruler" title={t('plan.noBoat.title')} text={t('plan.noBoat.text')} />
    </Screen>
  );
}
