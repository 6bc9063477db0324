import { z } from 'zod';

import { idSchema } from '../boat/boat';
import type { AnchorCheck } from './anchorCheck';
import type { RodeCheck } from './rodeCheck';
import { verdictOf, worstFirst, type Verdict } from './warnings';

/** A choice of gear, fit to store. */
export const pairingSchema = z.object({ anchorId: idSchema, rodeId: idSchema });
export type Pairing = z.infer<typeof pairingSchema>;

/** One anchor on one rode, with every figure of both. */
export interface Rig extends Pairing, AnchorCheck, RodeCheck {
  isShackled: boolean;
  /** Of this gear alone: the water under the keel is not in it. */
  verdict: Verdict;
}

export function rigOf(anchorCheck: AnchorCheck, rodeCheck: RodeCheck): Rig {
  const held = rodeCheck.catenary.regime === 'hanging' ? offTheBottom(anchorCheck) : anchorCheck;
  const warnings = worstFirst(rodeCheck.warnings.concat(held.warnings));
  // Spelt out, since spreading both checks into each of 400 pairings was a third of the planner's time.
  const { rode, need, reaches, planned, payoutM, out, scope, catenary, straightWindKn, strengths, stowedM3 } =
    rodeCheck;
  const { anchor, holding, suitsBottom, holdingKg, marginRatio } = held;
  return {
    rode,
    need,
    reaches,
    planned,
    payoutM,
    out,
    scope,
    catenary,
    straightWindKn,
    strengths,
    stowedM3,
    anchor,
    holding,
    suitsBottom,
    holdingKg,
    marginRatio,
    anchorId: anchor.id,
    rodeId: rode.id,
    isShackled: rode.shackledAnchorId === anchor.id,
    warnings,
    verdict: verdictOf(warnings, marginRatio !== null),
  };
}

/** The table's figure is for an anchor that is dug in. One in mid-water holds nothing, however heavy. */
function offTheBottom(check: AnchorCheck): AnchorCheck {
  return {
    ...check,
    holdingKg: 0,
    marginRatio: check.marginRatio === null ? null : 0,
    warnings: check.warnings.filter(({ kind }) => kind === 'wrongBottom'),
  };
}

export function isSameGear(a: Pairing, b: Pairing): boolean {
  return a.anchorId === b.anchorId && a.rodeId === b.rodeId;
}

export function sharesGear(a: Pairing, b: Pairing): boolean {
  return a.anchorId === b.anchorId || a.rodeId === b.rodeId;
}
