import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { AddGearButton, nextToAdd } from '../features/boats/AddGearButton';
import { BoatGone } from '../features/boats/BoatGone';
import { DeleteButton } from '../features/boats/DeleteButton';
import { GearCards } from '../features/boats/GearCards';
import { HullCards } from '../features/boats/HullCards';
import { useApp } from '../hooks/useApp';
import { useBoatFile } from '../hooks/useFleet';
import { t } from '../i18n';
import type { BoatsRoutes } from '../navigation/routes/planning';
import type { TabRoutes } from '../navigation/routes/tabs';
import type { GearKind } from '../store/boatFile';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

type Props = NativeStackScreenProps<BoatsRoutes & TabRoutes, 'BoatDetail'>;

export function BoatDetailScreen({ navigation, route }: Props) {
  const { boatId } = route.params;
  const { fleet } = useApp();
  const file = useBoatFile(boatId);
  const back = () => navigation.popTo('BoatList');
  if (!file) return <BoatGone onBack={back} />;

  const next = nextToAdd(file, 1);
  const openGear = (kind: GearKind, id?: string) => navigation.navigate('GearEditor', { boatId, kind, id });

  function plan() {
    fleet.planning.setState({ boatId });
    navigation.navigate('Plan', { screen: 'Planner', pop: true });
  }

  return (
    <Screen
      title={file.boat.name}
      onBack={back}
      footer={
        next ? (
          <AddGearButton kind={next} onAdd={openGear} />
        ) : (
          <Button icon="ruler" label={t('boats.plan')} onPress={plan} />
        )
      }
    >
      <HullCards boat={file.boat} onEdit={() => navigation.navigate('BoatEditor', { boatId })} />
      <GearCards file={file} onOpen={openGear} />
      <DeleteButton
        what="boat"
        id={boatId}
        name={file.boat.name}
        remove={() => fleet.removeBoat(boatId)}
        onDeleted={back}
      />
    </Screen>
  );
}
