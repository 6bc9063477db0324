import { FlatList, StyleSheet, View } from 'react-native';

import { useApp, useUnit } from '../../hooks/useApp';
import { useLive } from '../../hooks/useLive';
import { t } from '../../i18n';
import type { Boat } from '../../lib/boat/boat';
import { usePalette } from '../../theme/context';
import { radius, space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { pageStyles } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { PictureRow } from './PictureRow';
import { useBoatSearch } from './useBoatSearch';
import { describeHull, dotted } from './words';

function BoatCard({ boat, onPress }: { boat: Boat; onPress: () => void }) {
  const unit = useUnit();
  const { accentWash } = usePalette();
  const { anchors = 0, rodes = 0 } = useLive(useApp().fleet.files, ({ [boat.id]: file }) => ({
    anchors: file?.anchors.length,
    rodes: file?.rodes.length,
  }));
  const badge = (
    <View style={[styles.badge, { backgroundColor: accentWash }]}>
      <Icon name="sail-boat" size={30} colour="accent" />
    </View>
  );
  return (
    <Card flush>
      <PictureRow picture={badge} title={boat.name} onPress={onPress}>
        <Text>{describeHull(boat, unit)}</Text>
        <Text kind="caption">
          {anchors + rodes === 0
            ? t('boats.noGear')
            : dotted(t('boats.anchors.count', { count: anchors }), t('boats.rodes.count', { count: rodes }))}
        </Text>
      </PictureRow>
    </Card>
  );
}

export function BoatList({ boats, onOpen }: { boats: Boat[]; onOpen: (boatId: string) => void }) {
  const { field, found } = useBoatSearch(boats);
  return (
    <FlatList
      data={found}
      renderItem={({ item }) => <BoatCard boat={item} onPress={() => onOpen(item.id)} />}
      ListHeaderComponent={field}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.column, pageStyles.body]}
    />
  );
}

const styles = StyleSheet.create({ badge: { padding: space.md, borderRadius: radius.sm } });
