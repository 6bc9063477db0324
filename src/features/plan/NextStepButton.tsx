import { useMemo } from 'react';

import { t } from '../../i18n';
import type { GearKind } from '../../store/boatFile';
import { Button } from '../../ui/Button';
import { AddGearButton } from '../boats/AddGearButton';
import { essentialGear } from './AnswerCard';
import { usePlanned } from './PlanContext';

interface Props {
  onAddGear: (kind: GearKind) => void;
  /** A field must be put right first. */
  onWanted: (wanted: { field: string }) => void;
  onSet: () => void;
}

export function NextStepButton({ onAddGear, onWanted, onSet }: Props) {
  const { file, plan } = usePlanned();
  const lacking = essentialGear(file);

  const [field] = plan.warnings.flatMap((warning) =>
    warning.kind === 'badInput' ? [warning.field] : warning.kind === 'noPennant' ? ['pennantM'] : [],
  );
  const label = t(file.entries.mode === 'ball' ? 'plan.takeMooring' : 'plan.setAnchor');
  return useMemo(
    () =>
      lacking ? (
        <AddGearButton kind={lacking} onAdd={onAddGear} />
      ) : (
        <Button icon="anchor" label={label} onPress={field ? () => onWanted({ field }) : onSet} />
      ),
    [lacking, field, label, onAddGear, onWanted, onSet],
  );
}
