import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { distanceFigure, figure } from '../../i18n/format';
import { UNITS_WITH } from '../../lib/boat/sizes';
import { fenceTypeOf } from '../../lib/fence/berth';
import type { PlanResult } from '../../lib/plan/result';
import { space } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { roundedIn } from './words';

export function SwingTile({ plan: { input, swingRadiusM } }: { plan: PlanResult }) {
  const unit = useUnit();
  return (
    <Tile
      label={t(fenceTypeOf(input.conditions) === 'ring' ? 'plan.tile.ring' : 'plan.tile.swing')}
      figure={swingRadiusM === null ? null : distanceFigure(swingRadiusM, unit)}
    />
  );
}

export function FigureTiles({ plan }: { plan: PlanResult }) {
  const unit = useUnit();
  const { input, working, rigs, straightWindKn, warnings } = plan;
  if (!working) return null;
  const isShoal = warnings.some((warning) => 'clearanceM' in warning);
  const isAllRope = rigs.length > 0 && rigs.every(({ out }) => out.chainM === 0);
  return (
    <>
      <Row align="stretch">
        <SwingTile plan={plan} />
        <Tile
          label={t('plan.tile.clearance')}
          figure={figure(roundedIn('down', working.clearanceLowM, unit, 1), unit, 1)}
          colour={isShoal ? 'danger' : undefined}
        />
      </Row>
      <Row align="stretch">
        <Tile label={t('plan.tile.peak')} figure={figure(working.peakLoadKg, UNITS_WITH[unit].mass)} />
        {rigs.length > 0 && (
          <Tile
            label={t('plan.tile.straight')}
            figure={straightWindKn === null ? null : figure(roundedIn('down', straightWindKn, 'kn'), 'kn')}
          />
        )}
      </Row>
      <Text kind="caption" style={{ paddingHorizontal: space.xs }}>
        {t(fenceTypeOf(input.conditions) === 'ring' ? 'plan.tile.lowWaterRing' : 'plan.tile.lowWater')}
        {isAllRope && ` ${t('plan.tile.noChain')}`}
      </Text>
    </>
  );
}
