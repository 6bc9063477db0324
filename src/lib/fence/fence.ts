import { normalDeg } from '../geo/angle';
import { bearingDeg, distanceM, type Position } from '../geo/position';
import { fenceTypeOf, type Berth, type FenceType, type Mark, type Sector, type Tackle } from './berth';
import { swingRadiusM } from './swing';

/** A boat tied to a quay or the shore hardly moves, and GPS cannot judge much less than this. */
const RING_M = 10;
/** A phone that claims 3 m still wanders this far in a night. */
const LEAST_MARGIN_M = 10;

interface Circle {
  centre: Position;
  /** Also the least radius. */
  swingM: number;
  marginM: number;
  radiusM: number;
}

/** The water inside every circle. The judge and the plot both read this one shape. */
export interface Fence {
  type: FenceType;
  circles: [Circle, ...Circle[]];
  sector: Sector | null;
}

/** The swing radius round one of the marks. */
export function swingOf(tackle: Tackle, index: number): number {
  const type = fenceTypeOf(tackle);
  if (type === 'ring') return RING_M;
  const out = tackle.rodes[index] ?? tackle.rodes[0];
  return swingRadiusM(out, type === 'ball' ? 0 : tackle.lowHeightM, tackle.loaM);
}

/** Set once, by the marking fix: a fence that widened as GPS worsened would hide a drag. */
export function gpsMarginM(type: FenceType, accuracyM: number): number {
  return type === 'ring' ? 0 : Math.max(LEAST_MARGIN_M, 2 * accuracyM);
}

export function fenceOf(berth: Berth): Fence {
  const type = fenceTypeOf(berth);
  const circles = berth.marks.map((mark, index): Circle => {
    const swingM = swingOf(berth, index);
    const marginM = gpsMarginM(type, mark.accuracyM);
    const radiusM = swingM + Math.max(0, marginM + berth.toleranceM + berth.trimM);
    return { centre: mark, swingM, marginM, radiusM };
  });
  return { type, circles: circles as Fence['circles'], sector: berth.sector };
}

/** The trim at which every circle has come down to its swing. */
export function leastTrimM(berth: Berth): number {
  return -berth.toleranceM - Math.max(...fenceOf(berth).circles.map((circle) => circle.marginM));
}

/** Fence − and +. Presses past the least radius are not saved up against later ones. */
export function trimmed(berth: Berth, byM: number): Berth {
  const leastM = leastTrimM(berth);
  return { ...berth, trimM: Math.max(leastM, Math.max(leastM, berth.trimM) + byM) };
}

/** The distance left to the fence; negative beyond it. */
export function seaRoomM(fence: Fence, boat: Position): number {
  return Math.min(...fence.circles.map(({ centre, radiusM }) => radiusM - distanceM(centre, boat)));
}

export function sectorSpanDeg({ fromDeg, toDeg }: Sector): number {
  return normalDeg(toDeg - fromDeg);
}

export function isInSector({ circles: [{ centre }], sector }: Fence, boat: Mark): boolean {
  // So near the anchor, the bearing is noise.
  if (!sector || distanceM(centre, boat) < boat.accuracyM) return false;
  return normalDeg(bearingDeg(centre, boat) - sector.fromDeg) <= sectorSpanDeg(sector);
}
