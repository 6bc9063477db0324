/** Nylon is a tenth longer under a storm load. */
const ROPE_STRETCH = 1.1;

export interface RodeOut {
  chainM: number;
  ropeM: number;
}

/** How far the bow can get from the anchor with the rode bar-tight. Height is roller to seabed. */
export function tautReachM({ chainM, ropeM }: RodeOut, heightM: number): number {
  return Math.sqrt(Math.max(0, (chainM + ROPE_STRETCH * ropeM) ** 2 - heightM ** 2));
}

/** The farthest any part of the boat gets from the anchor, which is at low water. */
export function swingRadiusM(out: RodeOut, lowHeightM: number, loaM: number): number {
  return tautReachM(out, lowHeightM) + loaM;
}
