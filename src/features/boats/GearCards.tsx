import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRodeScale } from '../../hooks/useFleet';
import { t } from '../../i18n';
import type { BoatFile, GearKind } from '../../store/boatFile';
import { space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatRode } from '../rode/words';
import { AnchorPicture } from './AnchorPicture';
import { PictureRow } from './PictureRow';
import { RodePicture } from './RodePicture';
import { describeAnchor, describeRode } from './words';

interface Props {
  file: BoatFile;
  /** With no id, a new one. */
  onOpen: (kind: GearKind, id?: string) => void;
}

function GearCard({
  kind,
  onOpen,
  children,
}: Pick<Props, 'onOpen'> & { kind: GearKind; children: ReactNode[] }) {
  return (
    <Card flush label={t(`boats.${kind}.title`)}>
      <Rows>
        {children}
        {children.length === 0 && (
          <Text colour="muted" style={styles.empty}>
            {t(`boats.${kind}.none`)}
          </Text>
        )}
        <Touchable onPress={() => onOpen(kind)} style={styles.add}>
          <Icon name="plus" colour="accent" />
          <Text kind="strong" colour="accent">
            {t(`boats.${kind}.new`)}
          </Text>
        </Touchable>
      </Rows>
    </Card>
  );
}

export function GearCards({ file: { boat, anchors, rodes, marks }, onOpen }: Props) {
  const scale = useRodeScale(boat.id);
  return (
    <>
      <GearCard kind="anchors" onOpen={onOpen}>
        {anchors.map((anchor) => (
          <PictureRow
            key={anchor.id}
            picture={<AnchorPicture type={anchor.type} ink="text" />}
            title={anchor.name}
            onPress={() => onOpen('anchors', anchor.id)}
          >
            <Text kind="caption">{describeAnchor(anchor, scale.lengthUnit)}</Text>
          </PictureRow>
        ))}
      </GearCard>
      <GearCard kind="rodes" onOpen={onOpen}>
        {rodes.map((rode) => {
          const anchor = anchors.find(({ id }) => id === rode.shackledAnchorId);
          return (
            <PictureRow
              key={rode.id}
              picture={<RodePicture rode={rode} />}
              title={rode.name}
              onPress={() => onOpen('rodes', rode.id)}
            >
              <Text kind="caption">{describeRode(rode, scale)}</Text>
              {anchor && <Text kind="caption">{t('boats.rodes.on', { anchor: anchor.name })}</Text>}
            </PictureRow>
          );
        })}
      </GearCard>
      <GearCard kind="marks" onOpen={onOpen}>
        {marks.map(({ id, label, distanceM }) => (
          <ListRow
            key={id}
            icon="tag-outline"
            title={label}
            end={<Text colour="muted">{formatRode(distanceM, scale)}</Text>}
            onPress={() => onOpen('marks', id)}
          />
        ))}
      </GearCard>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  add: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
});
