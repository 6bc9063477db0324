import { useState } from 'react';

import type { Boat } from '../../lib/boat/boat';
import type { GearKind } from '../../store/boatFile';
import { ConditionCards } from './ConditionCards';
import type { Wanted } from './EntryFields';
import { NextStepButton } from './NextStepButton';
import { PlanProvider } from './PlanContext';
import { PlanDetails } from './PlanDetails';
import { PlanLayout } from './PlanLayout';

interface Props {
  boat: Boat;
  onAddGear: (kind: GearKind) => void;
  onSet: () => void;
}

export function Planner({ boat, onAddGear, onSet }: Props) {
  const [wanted, setWanted] = useState<Wanted>(null);
  return (
    <PlanProvider boatId={boat.id}>
      <PlanLayout
        boat={boat}
        conditions={<ConditionCards boat={boat} wanted={wanted} />}
        details={<PlanDetails onAddGear={onAddGear} />}
        footer={<NextStepButton onAddGear={onAddGear} onWanted={setWanted} onSet={onSet} />}
      />
    </PlanProvider>
  );
}
