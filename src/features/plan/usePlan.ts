import { useMemo } from 'react';

import { useUnit } from '../../hooks/useApp';
import { planWithGear } from '../../lib/plan';
import { reassess } from '../../lib/plan/drop';
import { conditionsOf } from '../../lib/plan/entries';
import type { PlanResult } from '../../lib/plan/result';
import type { BoatFile } from '../../store/boatFile';

/** The plan for a boat as her file stands now, judged on the pay-out as shown. */
export function usePlan({ boat, anchors, rodes, marks, entries, chosen }: BoatFile): PlanResult {
  const lengthUnit = useUnit();
  return useMemo(() => {
    const input = { boat, anchors, rodes, marks, lengthUnit, conditions: conditionsOf(entries) };
    return reassess(planWithGear(input, chosen));
  }, [boat, anchors, rodes, marks, lengthUnit, entries, chosen]);
}
