import type { Anchor, Rode } from '../boat/gear';
import { fenceTypeOf } from '../fence/berth';
import { sizeForLoadMm } from '../rode/makeup';
import { clamp } from '../units/range';
import type { PlanInput } from './input';
import type { Rig } from './rig';
import { isLoaded, type Working } from './working';

/** About a boat's length of nylon takes the snatch out of chain. Our estimate. */
const SNUBBER_RANGE_M = { min: 5, max: 15 };

export type Advice = { rode: Rode } & (
  | { kind: 'shackle'; anchor: Anchor }
  /** Stern-to or lines ashore: how far out the anchor must go for this pay-out to come taut. */
  | { kind: 'dropOff'; fromSternM: number }
  /** The size is the least whose working load takes the peak; null with no load. */
  | { kind: 'snubber'; lengthM: number; leastRopeMm: number | null }
  /** The rope that is out gives the stretch. */
  | { kind: 'noSnubber' }
  /** Chain is at the bow: a stopper or the snubber takes the load, not the windlass. */
  | { kind: 'unloadWindlass' }
  /** Rope is at the bow: it goes on a cleat, not the windlass. */
  | { kind: 'cleatRope' }
  | { kind: 'ropeOnRoller'; ropeM: number }
);

/** For what is out on this rig, in the order that the work is done. */
export function adviceFor(rig: Rig, { boat, conditions }: PlanInput, working: Working): Advice[] {
  const { anchor, rode, payoutM } = rig;
  const { ropeM } = rig.out;
  const advice: Advice[] = rig.isShackled ? [] : [{ kind: 'shackle', rode, anchor }];
  if (rig.catenary.regime === 'hanging') return advice;

  if (fenceTypeOf(conditions) === 'ring') {
    const fromSternM = Math.sqrt(payoutM ** 2 - working.highHeightM ** 2) + boat.loaM;
    advice.push({ kind: 'dropOff', rode, fromSternM });
  }
  const lengthM = clamp(boat.loaM, SNUBBER_RANGE_M);
  const leastRopeMm = isLoaded(working) ? sizeForLoadMm('rope', working.peakLoadKg) : null;
  advice.push(
    ropeM < lengthM ? { kind: 'snubber', rode, lengthM, leastRopeMm } : { kind: 'noSnubber', rode },
  );
  if (ropeM > 0) advice.push({ kind: 'cleatRope', rode }, { kind: 'ropeOnRoller', rode, ropeM });
  else advice.push({ kind: 'unloadWindlass', rode });
  return advice;
}
