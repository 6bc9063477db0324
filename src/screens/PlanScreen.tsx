import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { Planner } from '../features/plan/Planner';
import { usePlannedBoat } from '../hooks/useFleet';
import { t } from '../i18n';
import type { PlanRoutes } from '../navigation/routes/planning';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function PlanScreen({ navigation }: NativeStackScreenProps<PlanRoutes, 'Planner'>) {
  const boat = usePlannedBoat();
  if (boat) {
    return (
      <Planner
        key={boat.id}
        boat={boat}
        onAddGear={(kind) => navigation.navigate('GearEditor', { boatId: boat.id, kind })}
        onSet={() => navigation.navigate('RodeDrop', { boatId: boat.id })}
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
