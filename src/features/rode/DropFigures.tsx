import { useUnit } from '../../hooks/useApp';
import { t } from '../../i18n';
import { distanceFigure, formatScope } from '../../i18n/format';
import type { Berth } from '../../lib/fence/berth';
import { fenceOf } from '../../lib/fence/fence';
import { scaleOf } from '../../lib/plan/input';
import type { PlanResult } from '../../lib/plan/result';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { AdviceCard } from '../plan/AdviceCard';
import { SwingTile } from '../plan/FigureTiles';
import { Warnings } from '../plan/Warnings';

/** A second anchor that is still to be marked is taken to get as good a fix as the first. */
function widestFenceM(berth: Berth): number {
  const [first, second = first] = berth.marks;
  return Math.max(...fenceOf({ ...berth, marks: [first, second] }).circles.map(({ radiusM }) => radiusM));
}

/** What follows from the lengths that are really out. Of two anchors, the shorter scope and the wider fence. */
export function DropFigures({ dropped, preview }: { dropped: PlanResult; preview: Berth | null }) {
  const unit = useUnit();
  const { input, rigs } = dropped;
  const scope = rigs.length > 0 ? formatScope(Math.min(...rigs.map((rig) => rig.scope))) : null;
  const fenceM = preview && widestFenceM(preview);
  // The field says what is wrong with a length, and the arming cards speak for a mooring.
  const warnings = dropped.warnings.filter(({ kind }) => kind !== 'badInput' && kind !== 'mooringUnverified');
  return (
    <>
      <Row align="stretch">
        {input.conditions.mode !== 'ball' && (
          <Tile label={t('plan.tile.scope')} figure={scope ? { value: scope, unit: '' } : null} />
        )}
        <SwingTile plan={dropped} />
        <Tile label={t('plan.tile.fence')} figure={fenceM ? distanceFigure(fenceM, unit) : null} />
      </Row>
      <Warnings warnings={warnings} scale={scaleOf(input)} />
      <AdviceCard plan={dropped} />
    </>
  );
}
