import type { Anchor, AnchorType, Rode } from '../boat/gear';
import type { Strength } from '../rode/makeup';
import type { Range } from '../units/range';
import type { Conditions, Seabed } from './conditions';

/** The cure is the whole length to have out, not yet rounded. Null when the rode is too short for it. */
interface LetOut {
  rode: Rode;
  letOutToM: number | null;
}

export type Warning =
  | { kind: 'badInput'; field: keyof Conditions | 'payoutM'; range: Range | null }
  /** How many more of each are needed. */
  | { kind: 'missingGear'; anchors: number; rodes: number }
  | { kind: 'mooringUnverified' }
  | { kind: 'noPennant' }
  | { kind: 'aground' | 'lowClearance'; clearanceM: number; deeperByM: number }
  | { kind: 'wrongBottom'; anchor: Anchor; seabed: Seabed; setProbability: number; betterTypes: AnchorType[] }
  | {
      kind: 'thinMargin' | 'noMargin';
      anchor: Anchor;
      marginRatio: number;
      goodToKn: number;
      neededMassKg: number;
    }
  /** The first names the longest rode when none reaches; the second, any other short rode. */
  | { kind: 'noRodeReaches' | 'rodeTooShort'; rode: Rode; neededM: number; shortByM: number }
  | ({ kind: 'hangingClear'; heightM: number } & LetOut)
  | ({ kind: 'shortScope'; scope: number; neededScope: number } & LetOut)
  | ({ kind: 'steepPull' | 'liftsAnchor'; angleDeg: number } & LetOut)
  | ({
      kind: 'overWorkingLoad' | 'overBreakingLoad';
      rode: Rode;
      peakLoadKg: number;
      neededMm: number;
    } & Strength)
  | { kind: 'lockerTooSmall'; rode: Rode; stowedM3: number; lockerM3: number };

/** Worst first. `caution` is a margin that would do, with something else amiss. */
const VERDICTS = [
  'invalid',
  'inadequate',
  'missingGear',
  'unverified',
  'thin',
  'caution',
  'noLoad',
  'good',
] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The best that a plan with each warning can be called. */
const CEILINGS: Record<Warning['kind'], Verdict> = {
  badInput: 'invalid',
  aground: 'inadequate',
  hangingClear: 'inadequate',
  noMargin: 'inadequate',
  liftsAnchor: 'inadequate',
  overBreakingLoad: 'inadequate',
  missingGear: 'missingGear',
  mooringUnverified: 'unverified',
  thinMargin: 'thin',
  lowClearance: 'caution',
  noPennant: 'caution',
  wrongBottom: 'caution',
  noRodeReaches: 'caution',
  rodeTooShort: 'caution',
  shortScope: 'caution',
  steepPull: 'caution',
  overWorkingLoad: 'caution',
  lockerTooSmall: 'caution',
};

export function severityOf({ kind }: Warning): Verdict {
  return CEILINGS[kind];
}

export function worstFirst(warnings: readonly Warning[]): Warning[] {
  return [...warnings].sort((a, b) => VERDICTS.indexOf(severityOf(a)) - VERDICTS.indexOf(severityOf(b)));
}

/** Only the absence of every warning is good. */
export function verdictOf(warnings: readonly Warning[], isLoaded: boolean): Verdict {
  const worst = worstFirst(warnings)[0];
  if (worst) return severityOf(worst);
  return isLoaded ? 'good' : 'noLoad';
}
