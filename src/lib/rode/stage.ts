import type { Size } from '../plot/camera';
import type { Point } from './sideView';

/** The masthead above the water, as a share of the boat's length. */
export const MAST_SHARE = 1.1;

/** Points kept clear: sky over the mast, the anchor's own length, and a band of seabed for the labels. */
const CLEAR = { top: 8, left: 38, right: 16, bottom: 40 };

interface Scene {
  payoutM: number;
  waterM: number;
  heightM: number;
  loaM: number;
}

export interface Stage {
  /** The same across and up. */
  pointsPerM: number;
  seabedY: number;
  surfaceY: number;
  place: (point: Point) => { x: number; y: number };
}

/** Fits a side view to its frame with the rode bar-tight, so that the scale holds still as the wind changes. */
export function stageOf({ width, height }: Size, { payoutM, waterM, heightM, loaM }: Scene): Stage {
  const acrossM = Math.sqrt(Math.max(0, payoutM ** 2 - heightM ** 2)) + loaM;
  const upM = Math.max(heightM, waterM + MAST_SHARE * loaM);
  const seabedY = height - CLEAR.bottom;
  const pointsPerM = Math.min((width - CLEAR.left - CLEAR.right) / acrossM, (seabedY - CLEAR.top) / upM);
  // She keeps to the right, which leaves the sky on the left for the words.
  const anchorX = width - CLEAR.right - acrossM * pointsPerM;
  return {
    pointsPerM,
    seabedY,
    surfaceY: seabedY - waterM * pointsPerM,
    place: ({ xM, yM }) => ({ x: anchorX + xM * pointsPerM, y: seabedY - yM * pointsPerM }),
  };
}
