import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { fenceTypeOf } from '../../lib/fence/berth';
import { reassess, tackleOf } from '../../lib/plan/drop';
import { recordOf } from '../../lib/plan/record';
import { pairingSchema } from '../../lib/plan/rig';
import type { BoatFile } from '../../store/boatFile';
import { useConfirm } from '../../ui/useConfirm';
import { useArming } from '../arming/useArming';
import { useCrewCaveat } from '../crew/useCrewCaveat';
import { usePlan } from '../plan/usePlan';

/** From a boat's plan and what she has really paid out to an armed watch. */
export function useDrop(file: BoatFile, onArmed: () => void) {
  const { fleet, watch, runtime } = useApp();
  const confirm = useConfirm();
  const withCaveat = useCrewCaveat();
  const planId = useNewId();
  const [refusals, setRefusals] = useState(0);
  const plan = usePlan(file);

  const { asPlanned, tackle, dropped } = useMemo(() => {
    // An emptied field is no length at all, rather than the planned one.
    const payoutsM = plan.rigs.map(({ rodeId }) =>
      file.paidOutM[rodeId] === null ? NaN : file.paidOutM[rodeId],
    );
    return {
      asPlanned: tackleOf(plan, planId, []),
      tackle: tackleOf(plan, planId, payoutsM),
      dropped: reassess(plan, payoutsM),
    };
  }, [plan, planId, file.paidOutM]);

  const arming = useArming({
    type: fenceTypeOf(asPlanned ?? file.entries),
    tackle,
    onIncomplete: () => setRefusals(refusals + 1),
  });

  // Once the anchor is down, a change of conditions must not swap the gear that she lies to.
  const isDown = arming.marks.length > 0 || Object.keys(file.paidOutM).length > 0;
  const keepGear = useEffectEvent(() =>
    fleet.choose(
      file.boat.id,
      plan.rigs.map((rig) => pairingSchema.parse(rig)),
    ),
  );
  useEffect(() => {
    if (isDown) keepGear();
  }, [isDown]);

  const finish = useEffectEvent(() => {
    const record = recordOf(dropped, planId, runtime.phone.clock.now());
    if (record) fleet.keepPlan(record);
    onArmed();
  });
  useEffect(
    () =>
      watch.onArmed((berth) => {
        if (berth.planId === planId) finish();
      }),
    [watch, planId],
  );

  async function proceed() {
    const replaces = !arming.toMark && tackle !== null && watch.view.getState().watch !== null;
    const question = {
      title: t('rode.replace.title'),
      text: withCaveat(t('rode.replace.text')),
      yes: t('rode.replace.yes'),
    };
    if (!replaces || (await confirm(question))) arming.proceed();
  }

  return {
    plan,
    dropped,
    refusals,
    canArm: asPlanned !== null,
    arming: { ...arming, proceed: () => void proceed() },
  };
}
