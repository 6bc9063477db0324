import type { Rode } from '../boat/gear';
import type { RodePart } from '../boat/sizes';
import type { RodeOut } from '../fence/swing';
import { SLACK_M } from '../units/units';

/** Chain at the anchor's end and nylon at the boat's: a whole rode, or the part of one that is out. */
export type Makeup = Pick<Rode, 'chainM' | 'chainMm' | 'ropeM' | 'ropeMm'>;

export const N_PER_KG = 9.80665;

/** Grade 30 chain and nylon, for each mm² of the diameter squared. */
const MATERIALS = {
  chain: { breakingN: 500, safetyFactor: 4, stowedM3PerM: 1.1e-5 },
  rope: { breakingN: 157, safetyFactor: 8, stowedM3PerM: 2e-6 },
};
const CHAIN_KG_PER_M = 0.0225;
/** The water carries the rest. */
const WET_SHARE = 0.87;

export function lengthOfM({ chainM, ropeM }: RodeOut): number {
  return chainM + ropeM;
}

/** The first `lengthM` of a rode: chain, then rope, and no more than there is. */
export function paidOut(rode: Makeup, lengthM: number): Makeup {
  const pastChainM = lengthM - rode.chainM;
  return {
    chainM: Math.min(lengthM, rode.chainM),
    chainMm: rode.chainMm,
    ropeM: pastChainM > SLACK_M ? Math.min(pastChainM, rode.ropeM) : 0,
    ropeMm: rode.ropeMm,
  };
}

export function wetChainNPerM(chainMm: number): number {
  return CHAIN_KG_PER_M * chainMm ** 2 * WET_SHARE * N_PER_KG;
}

export interface Strength {
  part: RodePart;
  sizeMm: number;
  workingLoadKg: number;
  breakingLoadKg: number;
}

function strengthOf(part: RodePart, sizeMm: number): Strength {
  const { breakingN, safetyFactor } = MATERIALS[part];
  const breakingLoadKg = (breakingN * sizeMm ** 2) / N_PER_KG;
  return { part, sizeMm, workingLoadKg: breakingLoadKg / safetyFactor, breakingLoadKg };
}

/** Each part that has any length, weakest first. Rope still in the locker carries nothing. */
export function strengthsOf(out: Makeup): Strength[] {
  return [
    ...(out.chainM > 0 ? [strengthOf('chain', out.chainMm)] : []),
    ...(out.ropeM > 0 ? [strengthOf('rope', out.ropeMm)] : []),
  ].sort((a, b) => a.workingLoadKg - b.workingLoadKg);
}

/** The diameter whose working load is this load. */
export function sizeForLoadMm(part: RodePart, loadKg: number): number {
  return Math.sqrt(loadKg / strengthOf(part, 1).workingLoadKg);
}

export function stowedM3({ chainM, chainMm, ropeM, ropeMm }: Makeup): number {
  return (
    MATERIALS.chain.stowedM3PerM * chainM * chainMm ** 2 + MATERIALS.rope.stowedM3PerM * ropeM * ropeMm ** 2
  );
}
