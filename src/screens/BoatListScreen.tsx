import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { BoatList } from '../features/boats/BoatList';
import { useBoats } from '../hooks/useFleet';
import { t } from '../i18n';
import type { BoatsRoutes } from '../navigation/routes/planning';
import type { TabRoutes } from '../navigation/routes/tabs';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function BoatListScreen({ navigation }: NativeStackScreenProps<BoatsRoutes & TabRoutes, 'BoatList'>) {
  const boats = useBoats();
  const hasBoats = boats.length > 0;
  const add = () => navigation.navigate('BoatEditor', { thenOpen: true });
  return (
    <Screen
      title={t('boats.title')}
      subtitle={hasBoats ? t('boats.count', { count: boats.length }) : undefined}
      footer={<Button icon="plus" label={t('boats.add')} onPress={add} />}
      scrollsItself={hasBoats}
    >
      {hasBoats ? (
        <BoatList boats={boats} onOpen={(boatId) => navigation.navigate('BoatDetail', { boatId })} />
      ) : (
        <EmptyState icon="sail-boat" title={t('boats.empty.title')} text={t('boats.empty.text')}>
          <Button
            small
            kind="plain"
            icon="anchor"
            label={t('boats.empty.watch')}
            onPress={() => navigation.navigate('Watch')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
