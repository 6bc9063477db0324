import type { Rode } from '../boat/gear';
import { lengthForAngleM, liftOffPullN, solveCatenary, type Catenary } from '../rode/catenary';
import { roundedUp, type RodeLength } from '../rode/lengths';
import {
  lengthOfM,
  N_PER_KG,
  paidOut,
  sizeForLoadMm,
  stowedM3,
  strengthsOf,
  type Makeup,
  type Strength,
} from '../rode/makeup';
import { SLACK_M } from '../units/units';
import { scaleOf, type PlanInput } from './input';
import { needOf, type Need } from './scope';
import type { Warning } from './warnings';
import { pullN, windForKn, type Working } from './working';

/** Holding falls off as the pull rises past the first angle, and from the second it works the anchor out. */
export const STEEP_DEG = 12;
const LIFTING_DEG = 20;

interface RodeFigures {
  rode: Rode;
  need: Need;
  /** Whether the whole rode is as long as the need. */
  reaches: boolean;
  /** The planned pay-out as the skipper is told it: rounded up, in the boat's unit. */
  planned: RodeLength;
  /** The length that every figure below is for. */
  payoutM: number;
  out: Makeup;
  scope: number;
  /** At high water, in the highest gust. */
  catenary: Catenary;
  straightWindKn: number | null;
  strengths: Strength[];
  /** Of the whole rode. */
  stowedM3: number;
}

/** One rode in this depth and wind, whatever anchor is on it. */
export type RodeCheck = RodeFigures & { warnings: Warning[] };

/** With `reportedM` out, or else as much of the need as the rode has. */
export function checkRode(rode: Rode, input: PlanInput, working: Working, reportedM?: number): RodeCheck {
  const heightM = working.highHeightM;
  const need = needOf(rode.chainM, heightM, input.conditions);
  const reaches = isLongEnough(rode, need.lengthM);
  const plannedM = reaches ? need.lengthM : lengthOfM(rode);
  const payoutM = reportedM ?? plannedM;
  const out = paidOut(rode, payoutM);
  const liftOffN = liftOffPullN(out, heightM);
  const figures: RodeFigures = {
    rode,
    need,
    reaches,
    planned: roundedUp(plannedM, rode, scaleOf(input)),
    payoutM,
    out,
    scope: Math.abs(payoutM - need.lengthM) <= SLACK_M ? need.scope : payoutM / heightM,
    catenary: solveCatenary(out, heightM, pullN(working)),
    straightWindKn: liftOffN === null ? null : windForKn(working, liftOffN / N_PER_KG),
    strengths: strengthsOf(out),
    stowedM3: stowedM3(rode),
  };
  const warnings = [
    ...reachWarnings(figures, input, heightM),
    ...payoutWarnings(figures, plannedM, heightM),
    ...angleWarnings(figures, plannedM, working),
    ...strengthWarnings(figures, working),
    ...lockerWarnings(figures, input.boat.lockerM3),
  ];
  return { ...figures, warnings };
}

function isLongEnough(rode: Rode, lengthM: number): boolean {
  return lengthM - lengthOfM(rode) <= SLACK_M;
}

function reachWarnings({ rode, need, reaches }: RodeFigures, input: PlanInput, heightM: number): Warning[] {
  if (reaches) return [];
  const doesBetter = (other: Rode) =>
    !isLongEnough(rode, lengthOfM(other)) ||
    isLongEnough(other, needOf(other.chainM, heightM, input.conditions).lengthM);
  const kind = input.rodes.some(doesBetter) ? 'rodeTooShort' : 'noRodeReaches';
  return [{ kind, rode, neededM: need.lengthM, shortByM: need.lengthM - lengthOfM(rode) }];
}

function payoutWarnings(figures: RodeFigures, plannedM: number, heightM: number): Warning[] {
  const { rode, need, payoutM, scope, catenary } = figures;
  const wouldHelp = plannedM - Math.max(payoutM, heightM) > SLACK_M;
  const letOutToM = wouldHelp ? plannedM : null;
  if (catenary.regime === 'hanging') return [{ kind: 'hangingClear', rode, heightM, letOutToM }];
  return wouldHelp ? [{ kind: 'shortScope', rode, scope, neededScope: need.scope, letOutToM }] : [];
}

function angleWarnings({ rode, catenary }: RodeFigures, plannedM: number, working: Working): Warning[] {
  const angleDeg = catenary.anchorAngleDeg;
  if (catenary.regime === 'hanging' || angleDeg <= STEEP_DEG) return [];
  // Rounding may fall short by the slack, and the cure must still cure.
  const cureM = lengthForAngleM(rode, working.highHeightM, pullN(working), STEEP_DEG) + 2 * SLACK_M;
  const letOutToM = isLongEnough(rode, cureM) ? Math.max(cureM, plannedM) : null;
  return [{ kind: angleDeg < LIFTING_DEG ? 'steepPull' : 'liftsAnchor', rode, angleDeg, letOutToM }];
}

function strengthWarnings({ rode, strengths }: RodeFigures, { peakLoadKg }: Working): Warning[] {
  return strengths
    .filter((strength) => peakLoadKg > strength.workingLoadKg)
    .map((strength) => ({
      ...strength,
      kind: peakLoadKg > strength.breakingLoadKg ? 'overBreakingLoad' : 'overWorkingLoad',
      rode,
      peakLoadKg,
      neededMm: sizeForLoadMm(strength.part, peakLoadKg),
    }));
}

function lockerWarnings({ rode, stowedM3 }: RodeFigures, lockerM3: number): Warning[] {
  return stowedM3 > lockerM3 ? [{ kind: 'lockerTooSmall', rode, stowedM3, lockerM3 }] : [];
}
