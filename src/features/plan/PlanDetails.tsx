import { memo } from 'react';

import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useOpenSheet } from '../../hooks/useApp';
import { t } from '../../i18n';
import { anchorsNeeded } from '../../lib/plan/conditions';
import { scaleOf } from '../../lib/plan/input';
import type { GearKind } from '../../store/boatFile';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { AddGearButton, nextToAdd } from '../boats/AddGearButton';
import { AdviceCard } from './AdviceCard';
import { Alternatives } from './Alternatives';
import { FigureTiles } from './FigureTiles';
import { MarginCard } from './MarginCard';
import { usePlanned, type Planned } from './PlanContext';
import { Warnings } from './Warnings';
import { WorkingSheet } from './WorkingSheet';

interface Props {
  onAddGear: (kind: GearKind) => void;
}

const Details = memo(function Details({ file, plan, onAddGear }: Props & Planned) {
  const openSheet = useOpenSheet();
  const { input, working, warnings, rigs } = plan;
  if (!working) return null;
  const lacking = nextToAdd(input, anchorsNeeded(input.conditions));
  return (
    <>
      <Warnings
        warnings={warnings}
        scale={scaleOf(input)}
        addGear={lacking && rigs.length > 0 && <AddGearButton small kind={lacking} onAdd={onAddGear} />}
      />
      <MarginCard plan={plan} />
      <FigureTiles plan={plan} />
      <AdviceCard plan={plan} />
      {rigs.length > 0 && <Alternatives plan={plan} isOwnChoice={file.chosen.length > 0} />}
      <Card flush>
        <ListRow
          icon="calculator-variant-outline"
          title={t('plan.working.title')}
          detail={t('plan.working.estimate')}
          onPress={() => void openSheet(() => <WorkingSheet plan={plan} />)}
        />
      </Card>
    </>
  );
});

/** All that stands behind the answer, the worst news first. It is drawn just after, so typing never waits for it. */
export function PlanDetails({ onAddGear }: Props) {
  return <Details {...useAfterPaint(usePlanned())} onAddGear={onAddGear} />;
}
