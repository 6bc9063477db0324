import { distanceM } from '../geo/position';
import { SLACK_M } from '../units/units';
import { fenceTypeOf, type Berth, type Mark, type Tackle } from './berth';
import { fenceOf, isInSector, seaRoomM } from './fence';
import { tautReachM } from './swing';

/** Few anchors hold on less. */
const SHORT_SCOPE = 3;

/** True where the fence is worked out from the rode: not on a ball, nor at a quay. */
export function swingsToAnchor(tackle: Pick<Tackle, 'mode' | 'storm'>): boolean {
  const type = fenceTypeOf(tackle);
  return type === 'circle' || type === 'corridor';
}

function shortestRodeM({ rodes }: Tackle): number {
  return Math.min(...rodes.map(({ chainM, ropeM }) => chainM + ropeM));
}

/** A rode that only just touches at high water leaves the anchor standing on its crown. */
export function reachesBottom(tackle: Tackle): boolean {
  return !swingsToAnchor(tackle) || shortestRodeM(tackle) - tackle.highHeightM > SLACK_M;
}

/** The scope at high water when it is under 3:1, else null. */
export function shortScope(tackle: Tackle): number | null {
  const rodeM = shortestRodeM(tackle);
  const isShort = swingsToAnchor(tackle) && SHORT_SCOPE * tackle.highHeightM - rodeM > SLACK_M;
  return isShort ? rodeM / tackle.highHeightM : null;
}

export type Refusal = { kind: 'rodeTooShort' } | { kind: 'marksTooFar'; apartM: number; mostM: number };

/** Why this berth cannot be armed on, or null. */
export function refusalOf(berth: Berth): Refusal | null {
  if (!reachesBottom(berth)) return { kind: 'rodeTooShort' };
  const [first, second] = berth.marks;
  if (!second) return null;
  const apartM = distanceM(first, second);
  const [rode, otherRode = rode] = berth.rodes;
  // The boat's length allows for a stern anchor, and for where aboard the marks were taken.
  const mostM = tautReachM(rode, berth.lowHeightM) + tautReachM(otherRode, berth.lowHeightM) + berth.loaM;
  return apartM - mostM > SLACK_M ? { kind: 'marksTooFar', apartM, mostM } : null;
}

export type Trespass = { kind: 'outside'; byM: number } | { kind: 'inSector' };

/** What the skipper must be told before this berth starts to guard the boat, or null. */
export function trespassOf(berth: Berth, boat: Mark): Trespass | null {
  const fence = fenceOf(berth);
  const byM = -seaRoomM(fence, boat);
  if (byM > SLACK_M) return { kind: 'outside', byM };
  return isInSector(fence, boat) ? { kind: 'inSector' } : null;
}
