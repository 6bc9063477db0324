import { SLACK_M } from '../units/units';
import { checkAnchor } from './anchorCheck';
import type { PlanInput } from './input';
import { isSameGear, rigOf, sharesGear, type Pairing, type Rig } from './rig';
import { checkRode, type RodeCheck } from './rodeCheck';
import { severityOf, type Warning } from './warnings';
import type { Working } from './working';

/** Why an alternative ranks where it does: its worst warning, or how it differs from the best. */
export type Reason =
  | Warning
  /** The planner's own choice, which the skipper has set aside. */
  | { kind: 'recommended' }
  | { kind: 'holdsLess'; byKg: number }
  | { kind: 'notShackled' }
  | { kind: 'needsMoreRode'; byM: number }
  | { kind: 'asGood' };

export interface Alternative {
  rig: Rig;
  reason: Reason;
}

/** Higher wins, and the first difference decides. */
function meritsOf(rig: Rig, { warnings: rodeWarnings }: RodeCheck): number[] {
  return [
    Number(rig.isShackled && rig.warnings.length === 0),
    Number(rig.reaches),
    rig.reaches ? 0 : Math.round(rig.payoutM / SLACK_M),
    // Else a dinghy's grapnel that suits weed, and is sure to drag, would beat a bower that can hold.
    Number(!rig.warnings.some(({ kind }) => kind === 'noMargin')),
    Number(rig.suitsBottom),
    // The same order as the margin, and it still stands with no wind.
    rig.holdingKg,
    Number(!rodeWarnings.some((warning) => severityOf(warning) === 'inadequate')),
    -rodeWarnings.length,
    Number(rig.isShackled),
    Number(rig.rode.shackledAnchorId === null),
    -rig.payoutM,
  ];
}

function byMerits(a: number[], b: number[]): number {
  for (let i = 0; i < a.length; i++) {
    if (a[i] !== b[i]) return (b[i] ?? 0) - (a[i] ?? 0);
  }
  return 0;
}

/** Every anchor on every rode, best first. Each rode's catenary is solved once. */
export function rankRigs(input: PlanInput, working: Working): Rig[] {
  const rodeChecks = input.rodes.map((rode) => checkRode(rode, input, working));
  return input.anchors
    .map((anchor) => checkAnchor(anchor, input.conditions.seabed, working))
    .flatMap((anchorCheck) =>
      rodeChecks.map((rodeCheck) => {
        const rig = rigOf(anchorCheck, rodeCheck);
        return { rig, merits: meritsOf(rig, rodeCheck) };
      }),
    )
    .sort((a, b) => byMerits(a.merits, b.merits))
    .map(({ rig }) => rig);
}

/** Up to `count` rigs that share no gear: those chosen that are still aboard, then the best of the rest. */
export function pickRigs(ranked: Rig[], count: number, chosen: readonly Pairing[] = []): Rig[] {
  const wanted = chosen.flatMap((pairing) => ranked.find((rig) => isSameGear(rig, pairing)) ?? []);
  const picked: Rig[] = [];
  for (const rig of wanted.concat(ranked)) {
    if (picked.length === count) break;
    if (!picked.some((other) => sharesGear(rig, other))) picked.push(rig);
  }
  return picked;
}

export function alternativesTo(picked: Rig[], ranked: Rig[]): Alternative[] {
  const recommended = pickRigs(ranked, picked.length);
  const [best] = recommended;
  if (!best) return [];
  return ranked
    .filter((rig) => !picked.includes(rig))
    .map((rig) => ({
      rig,
      reason:
        rig.warnings[0] ?? (recommended.includes(rig) ? { kind: 'recommended' } : differenceOf(rig, best)),
    }));
}

function differenceOf(rig: Rig, best: Rig): Reason {
  if (rig.holdingKg < best.holdingKg) return { kind: 'holdsLess', byKg: best.holdingKg - rig.holdingKg };
  if (best.isShackled && !rig.isShackled) return { kind: 'notShackled' };
  const byM = rig.payoutM - best.payoutM;
  return byM > SLACK_M ? { kind: 'needsMoreRode', byM } : { kind: 'asGood' };
}
