import { gearLacking } from '../boat/gear';
import { swingOf } from '../fence/fence';
import { reachesBottom } from '../fence/objections';
import { SLACK_M } from '../units/units';
import { adviceFor, type Advice } from './advice';
import { anchorsNeeded, type Conditions } from './conditions';
import type { PlanInput } from './input';
import type { Alternative } from './ranking';
import type { Rig } from './rig';
import { tackleFor } from './tackle';
import { verdictOf, worstFirst, type Verdict, type Warning } from './warnings';
import { isLoaded, windForKn, type Working } from './working';

/** Room for a swell, a wash or a tide below its prediction. */
const LEAST_CLEARANCE_M = 0.5;

/** Figures are unrounded, and null where they do not exist. */
export interface PlanResult {
  anchorIds: string[];
  rodeIds: string[];
  /** Pay-out and scope are the first anchor's. Each rig has its own. */
  payoutM: number | null;
  scope: number | null;
  /** Of the first chain to pull straight. */
  straightWindKn: number | null;
  peakLoadKg: number | null;
  /** The wider of two; at a quay or with lines ashore, the ring. */
  swingRadiusM: number | null;
  clearanceLowM: number | null;
  /** The margin, the holding and the gust that uses it all are the weaker anchor's. */
  marginRatio: number | null;
  holdingKg: number | null;
  marginEndsKn: number | null;
  /** Worst first. */
  warnings: Warning[];
  verdict: Verdict;
  advice: Advice[];
  /** One for each anchor that goes down. */
  rigs: Rig[];
  /** Every other pairing, best first. */
  alternatives: Alternative[];
  working: Working | null;
  input: PlanInput;
}

export function resultOf(
  input: PlanInput,
  working: Working,
  rigs: Rig[],
  alternatives: Alternative[],
): PlanResult {
  const warnings = worstFirst([
    ...clearanceWarnings(working.clearanceLowM),
    ...mooringWarnings(input.conditions),
    ...missingGear(input),
    ...rigs.flatMap((rig) => rig.warnings),
  ]);
  const tackle = tackleFor(input, working, rigs);
  const holdingKg = least(rigs.map((rig) => rig.holdingKg));
  return {
    anchorIds: rigs.map((rig) => rig.anchorId),
    rodeIds: rigs.map((rig) => rig.rodeId),
    payoutM: rigs[0]?.payoutM ?? null,
    scope: rigs[0]?.scope ?? null,
    straightWindKn: least(rigs.map((rig) => rig.straightWindKn)),
    peakLoadKg: working.peakLoadKg,
    swingRadiusM:
      tackle && reachesBottom(tackle) ? Math.max(...tackle.rodes.map((_, i) => swingOf(tackle, i))) : null,
    clearanceLowM: working.clearanceLowM,
    marginRatio: least(rigs.map((rig) => rig.marginRatio)),
    holdingKg,
    marginEndsKn: holdingKg ? windForKn(working, holdingKg) : null,
    warnings,
    verdict: verdictOf(warnings, isLoaded(working)),
    advice: rigs.flatMap((rig) => adviceFor(rig, input, working)),
    rigs,
    alternatives,
    working,
    input,
  };
}

/** Bad input gets no figures at all, since any of them might be believed. */
export function refused(input: PlanInput, warnings: Warning[]): PlanResult {
  return {
    anchorIds: [],
    rodeIds: [],
    payoutM: null,
    scope: null,
    straightWindKn: null,
    peakLoadKg: null,
    swingRadiusM: null,
    clearanceLowM: null,
    marginRatio: null,
    holdingKg: null,
    marginEndsKn: null,
    warnings,
    verdict: 'invalid',
    advice: [],
    rigs: [],
    alternatives: [],
    working: null,
    input,
  };
}

function least(figures: (number | null)[]): number | null {
  const existing = figures.filter((figure) => figure !== null);
  return existing.length > 0 ? Math.min(...existing) : null;
}

function clearanceWarnings(clearanceM: number): Warning[] {
  const deeperByM = LEAST_CLEARANCE_M - clearanceM;
  if (deeperByM <= SLACK_M) return [];
  return [{ kind: clearanceM <= SLACK_M ? 'aground' : 'lowClearance', clearanceM, deeperByM }];
}

function mooringWarnings({ mode, pennantM }: Conditions): Warning[] {
  if (mode !== 'ball') return [];
  return pennantM ? [{ kind: 'mooringUnverified' }] : [{ kind: 'mooringUnverified' }, { kind: 'noPennant' }];
}

function missingGear(input: PlanInput): Warning[] {
  const { anchors, rodes } = gearLacking(input, anchorsNeeded(input.conditions));
  return anchors + rodes > 0 ? [{ kind: 'missingGear', anchors, rodes }] : [];
}
