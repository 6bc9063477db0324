import type { Mark } from '../fence/berth';
import { bearingDeg, distanceM } from '../geo/position';
import type { CrewEvent } from './event';

/** To the boat, or to her anchor when she has had no fix. There is no bearing within the two fixes' error. */
export function wayHome(
  from: Mark,
  { boat, fence }: CrewEvent,
): { distanceM: number; towardDeg: number | null } {
  const to = boat ?? fence.circles[0].centre;
  const lengthM = distanceM(from, to);
  const isNoise = lengthM <= from.accuracyM + (boat?.accuracyM ?? 0);
  return { distanceM: lengthM, towardDeg: isNoise ? null : bearingDeg(from, to) };
}
