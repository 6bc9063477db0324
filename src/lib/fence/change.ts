import { distanceM } from '../geo/position';
import type { Berth } from './berth';
import { fenceOf } from './fence';

/** Less than this does not show in whole metres. */
export const NOTICED_M = 0.5;

export interface Change {
  movedM: number;
  fromRadiusM: number;
  toRadiusM: number;
  /** It lets her go half as far again before the alarm, as a slipped digit would. */
  drastic: boolean;
}

/** What an edit does to the circle that it changes most; null if it changes none. */
export function changeOf(before: Berth, after: Berth): Change | null {
  const old = fenceOf(before).circles;
  let largest: Change | null = null;
  let largestM = NOTICED_M;
  for (const [index, { centre, radiusM: toRadiusM }] of fenceOf(after).circles.entries()) {
    const { centre: oldCentre, radiusM: fromRadiusM } = old[index] ?? old[0];
    const movedM = distanceM(oldCentre, centre);
    const sizeM = Math.max(movedM, Math.abs(toRadiusM - fromRadiusM));
    if (sizeM < largestM) continue;
    largestM = sizeM;
    largest = { movedM, fromRadiusM, toRadiusM, drastic: movedM + toRadiusM > 1.5 * fromRadiusM };
  }
  return largest;
}
