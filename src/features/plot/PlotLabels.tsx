import { StyleSheet, View } from 'react-native';

import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { formatDistance } from '../../i18n/format';
import type { Fence } from '../../lib/fence/fence';
import type { Point } from '../../lib/geo/plane';
import { projector, scaleBarM, type Camera } from '../../lib/plot/camera';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { Shape } from './useShape';

const LABEL = { width: 140, height: 16 };
/** A label hangs low enough for its ends to clear the curve. */
const HALF_TEXT = 36;
const LONGEST_BAR = 84;
/** Points of radius under which a circle has no room for its label. */
const LEAST_LABELLED = 70;

interface Props {
  fence: Fence;
  shape: Shape;
  camera: Camera;
  colour: Colour;
  /** Over imagery the words need a ground of their own. */
  backed: boolean;
}

export function PlotLabels({ fence, shape, camera, colour, backed }: Props) {
  const unit = useUnit();
  const { muted, water } = usePalette();
  const { radiusM, swingM } = fence.circles[0];
  const centre = projector(camera)({ x: 0, y: 0 });
  const barM = scaleBarM(LONGEST_BAR / camera.pointsPerM, unit);

  // Just inside the top of each circle. A lens has two radii, which the fence's sum gives instead.
  const under = (lengthM: number): Point => ({
    x: centre.x,
    y: centre.y - Math.sqrt(Math.max(0, (lengthM * camera.pointsPerM) ** 2 - HALF_TEXT ** 2)) + 2,
  });
  const roomy = shape.marks.length === 1 && radiusM * camera.pointsPerM >= LEAST_LABELLED;
  const apart = shape.swing.length > 0 && (radiusM - swingM) * camera.pointsPerM > LABEL.height + 8;
  const label = (key: 'fence' | 'swing', lengthM: number, { x, y }: Point, ink: Colour) => (
    <View style={[styles.label, { left: x - LABEL.width / 2, top: y }]}>
      <Text
        kind="small"
        colour={ink}
        allowFontScaling={false}
        style={backed && [styles.backing, { backgroundColor: water }]}
      >
        {t(`plot.${key}`, { length: formatDistance(lengthM, unit) })}
      </Text>
    </View>
  );

  return (
    <>
      {roomy && label('fence', radiusM, under(apart || fence.type === 'ring' ? radiusM : swingM), colour)}
      {roomy &&
        apart &&
        swingM * camera.pointsPerM >= LEAST_LABELLED &&
        label('swing', swingM, under(swingM), 'muted')}
      <Row align="flex-end" style={styles.scale}>
        <View style={[styles.bar, { width: barM * camera.pointsPerM, borderColor: muted }]} />
        <Text kind="small" colour="muted" allowFontScaling={false}>
          {formatDistance(barM, unit)}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL.width, alignItems: 'center' },
  backing: { paddingHorizontal: space.xs, borderRadius: space.xs },
  scale: { position: 'absolute', left: space.md, bottom: space.sm },
  bar: { height: 7, marginBottom: 3, borderWidth: 1.5, borderTopWidth: 0 },
});
