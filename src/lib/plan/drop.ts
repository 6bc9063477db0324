import type { Tackle } from '../fence/berth';
import { payoutRange } from '../rode/lengths';
import { sideView, type SideView } from '../rode/sideView';
import { within } from '../units/range';
import { checkAnchor } from './anchorCheck';
import { refused, resultOf, type PlanResult } from './result';
import { rigOf, type Rig } from './rig';
import { checkRode } from './rodeCheck';
import { tackleFor } from './tackle';
import type { Warning } from './warnings';
import { depthsOf, loadOf, pullN } from './working';

/** What is out on each rig. Where nothing is reported, it is the planned pay-out as shown, rounded up. */
export type PayoutsM = readonly (number | null | undefined)[];

/** The same gear, judged on the lengths that really go out. */
export function reassess(plan: PlanResult, payoutsM: PayoutsM = []): PlanResult {
  const { input, working, alternatives } = plan;
  if (!working) return plan;
  const faults = plan.rigs.flatMap(({ rode }, index): Warning[] => {
    const range = payoutRange(rode);
    const { success } = within(range).nullish().safeParse(payoutsM[index]);
    return success ? [] : [{ kind: 'badInput', field: 'payoutM', range }];
  });
  if (faults.length > 0) return refused(input, faults);
  const rigs = plan.rigs.map(({ anchor, rode, planned }, index) =>
    rigOf(
      checkAnchor(anchor, input.conditions.seabed, working),
      checkRode(rode, input, working, payoutsM[index] ?? planned.lengthM),
    ),
  );
  return resultOf(input, working, rigs, alternatives);
}

/** What the watch is armed on. Null with no gear, no pennant or bad input. */
export function tackleOf(plan: PlanResult, planId: string, payoutsM: PayoutsM): Tackle | null {
  const { input, working, rigs } = reassess(plan, payoutsM);
  const tackle = working && tackleFor(input, working, rigs);
  return tackle && { ...tackle, planId };
}

/** A rig's rode at high water, in any wind. */
export function sideViewIn({ input: { boat, conditions } }: PlanResult, rig: Rig, windKn: number): SideView {
  const load = loadOf(boat, { ...conditions, windKn });
  return sideView(rig.out, depthsOf(boat, conditions).highHeightM, pullN(load));
}
