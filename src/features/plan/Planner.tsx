import { useCallback, useDeferredValue, useState } from 'react';

import { t } from '../../i18n';
import type { BoatFile, GearKind } from '../../store/boatFile';
import { Button } from '../../ui/Button';
import { AddGearButton } from '../boats/AddGearButton';
import { essentialGear } from './AnswerCard';
import { ConditionCards } from './ConditionCards';
import type { Wanted } from './EntryFields';
import { PlanDetails } from './PlanDetails';
import { PlanLayout } from './PlanLayout';
import { usePlan } from './usePlan';

interface Props {
  file: BoatFile;
  onAddGear: (boatId: string, kind: GearKind) => void;
  onSet: () => void;
}

export function Planner({ file, onAddGear, onSet }: Props) {
  const { boat, entries, chosen } = file;
  const plan = usePlan(file);
  // The answer is drawn with the key press, and the long page under it just after.
  const detailed = useDeferredValue(plan);
  const [wanted, setWanted] = useState<Wanted>(null);
  const addGear = useCallback((kind: GearKind) => onAddGear(boat.id, kind), [onAddGear, boat.id]);
  const lacking = essentialGear(file);

  function goOn() {
    const [field] = plan.warnings.flatMap((warning) =>
      warning.kind === 'badInput' ? [warning.field] : warning.kind === 'noPennant' ? ['pennantM'] : [],
    );
    setWanted(field ? { field } : null);
    if (!field) onSet();
  }

  const label = t(entries.mode === 'ball' ? 'plan.takeMooring' : 'plan.setAnchor');
  return (
    <PlanLayout
      file={file}
      plan={plan}
      conditions={<ConditionCards boat={boat} wanted={wanted} />}
      details={<PlanDetails plan={detailed} isOwnChoice={chosen.length > 0} onAddGear={addGear} />}
      footer={
        lacking ? (
          <AddGearButton kind={lacking} onAdd={addGear} />
        ) : (
          <Button icon="anchor" label={label} onPress={goOn} />
        )
      }
    />
  );
}
