import { distanceM } from '../geo/position';
import type { Mark, Tackle } from './berth';
import { swingOf } from './fence';
import { shortScope, swingsToAnchor } from './objections';

/** More than this is likelier a slipped digit than a storm. */
const LONG_SCOPE = 20;
/** Two fixes taken on one spot fall this far apart. */
const SAME_SPOT_M = 5;
/** In this time the anchor may have been up and down again. */
const OLD_MARK_MS = 3_600_000;

/** Something that is allowed, but is more often a mistake. */
export type Doubt =
  | { kind: 'oldMark'; ageMs: number }
  | { kind: 'rodeChanged' | 'sameSpot' }
  | { kind: 'shortScope' | 'longScope'; scope: number };

export function scopeDoubt(tackle: Tackle): Doubt | null {
  const short = shortScope(tackle);
  if (short !== null) return { kind: 'shortScope', scope: short };
  const scope = Math.max(...tackle.rodes.map(({ chainM, ropeM }) => chainM + ropeM)) / tackle.highHeightM;
  return swingsToAnchor(tackle) && scope > LONG_SCOPE ? { kind: 'longScope', scope } : null;
}

interface Marked {
  marks: Mark[];
  ageMs: number;
  /** For each mark, the swing that its distance from the boat was worked out from; null if it was not. */
  assumedSwingsM: (number | null)[];
}

export function markDoubt({ marks, ageMs, assumedSwingsM }: Marked, tackle: Tackle | null): Doubt | null {
  const [first, second] = marks;
  if (first && ageMs > OLD_MARK_MS) return { kind: 'oldMark', ageMs };
  if (first && second && distanceM(first, second) < SAME_SPOT_M) return { kind: 'sameSpot' };
  const misplaced = marks.some((_, index) => {
    const assumedM = assumedSwingsM[index];
    return tackle && assumedM && Math.abs(swingOf(tackle, index) - assumedM) > SAME_SPOT_M;
  });
  return misplaced ? { kind: 'rodeChanged' } : null;
}
