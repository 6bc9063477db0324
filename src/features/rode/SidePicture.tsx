import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { formatDistance, formatNumber, formatQuantity } from '../../i18n/format';
import { sideViewIn } from '../../lib/plan/drop';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import type { Rig } from '../../lib/plan/rig';
import { STEEP_DEG } from '../../lib/plan/rodeCheck';
import { depthsOf } from '../../lib/plan/working';
import { scaleBarM } from '../../lib/plot/camera';
import type { RodeScale } from '../../lib/rode/lengths';
import type { SideView } from '../../lib/rode/sideView';
import { stageOf } from '../../lib/rode/stage';
import { usePalette } from '../../theme/context';
import type { Colour } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { Fill, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { dotted } from '../boats/words';
import { SideScene } from './SideScene';
import { formatRode } from './words';

const LONGEST_BAR = 64;

function captionOf(view: SideView | null, scale: RodeScale): { title: string; detail: string; ink: Colour } {
  switch (view?.regime) {
    case undefined:
      return { title: t('rode.state.unknown'), detail: '', ink: 'muted' };
    case 'flat':
      return {
        title: t(view.chain.length > 0 ? 'rode.state.flat' : 'rode.state.flatRope'),
        detail: t('rode.onBottom', { length: formatRode(view.groundedM, scale) }),
        ink: 'good',
      };
    case 'lifted':
      return {
        title: t('rode.state.lifted'),
        detail: t('rode.pullsUp', { angle: formatNumber(Math.max(1, view.anchorAngleDeg)) }),
        ink: view.anchorAngleDeg > STEEP_DEG ? 'warn' : 'accent',
      };
    case 'hanging':
      return {
        title: t('rode.state.hanging'),
        detail: t('rode.offBottom', { length: formatQuantity(view.anchor.yM, scale.lengthUnit, 1) }),
        ink: 'danger',
      };
  }
}

interface Props {
  plan: PlanResult;
  rig: Rig;
  windKn: number;
  showsRode: boolean;
}

/** The side view at high water, with its words. */
export function SidePicture({ plan, rig, windKn, showsRode }: Props) {
  const { text } = usePalette();
  const { wide, short } = useFrame();
  const [width, setWidth] = useState(0);
  const size = { width, height: short ? 170 : wide ? 270 : 210 };

  const { boat, conditions } = plan.input;
  const scale = scaleOf(plan.input);
  const { highWaterM: waterM, highHeightM: heightM } = depthsOf(boat, conditions);
  const view = sideViewIn(plan, rig, windKn);
  const stage = stageOf(size, { payoutM: rig.payoutM, waterM, heightM, loaM: boat.loaM });
  const { title, detail, ink } = captionOf(showsRode ? view : null, scale);
  const depth = t('rode.highWater', { depth: formatQuantity(waterM, scale.lengthUnit, 1) });
  const barM = width > 0 ? scaleBarM(LONGEST_BAR / stage.pointsPerM, scale.lengthUnit) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={dotted(title, detail, depth)}
      style={{ height: size.height }}
      // A screen that is hidden measures nothing, and should come back as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <SideScene
            size={size}
            stage={stage}
            boat={boat}
            view={view}
            windKn={windKn}
            showsRode={showsRode}
          />
          <Text
            kind={width < 320 ? 'strong' : 'heading'}
            colour={ink}
            maxFontSizeMultiplier={1.2}
            style={[styles.words, { top: space.md }]}
          >
            {title}
          </Text>
          {/* Over the water, unless deep water has brought that up to the title. */}
          <Text
            kind="small"
            colour="muted"
            allowFontScaling={false}
            style={[
              styles.words,
              { top: stage.surfaceY > 58 ? stage.surfaceY - 20 : Math.max(38, stage.surfaceY + 6) },
            ]}
          >
            {depth}
          </Text>
          <Row style={[styles.words, styles.foot]}>
            <Fill>
              <Text kind="small" allowFontScaling={false}>
                {detail}
              </Text>
            </Fill>
            <View style={[styles.bar, { width: barM * stage.pointsPerM, borderColor: text }]} />
            <Text kind="small" allowFontScaling={false}>
              {formatDistance(barM, scale.lengthUnit)}
            </Text>
          </Row>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { position: 'absolute', left: space.lg },
  foot: { right: space.lg, bottom: space.sm },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0 },
});
