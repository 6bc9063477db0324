import { bearingDeg, distanceM } from '../geo/position';
import { toStored } from '../units/units';
import type { Fix } from '../watch/fix';

/** Long enough that GPS noise does not pass for a slow drag. */
const DRIFT_MS = 60_000;

export interface Drift {
  towardDeg: number;
  speedKn: number;
}

/** The fixes of the last minute, ending with this one. */
export function withRecent(recent: Fix[], fix: Fix): Fix[] {
  return [...recent.filter(({ at }) => at < fix.at && fix.at - at <= DRIFT_MS), fix];
}

/** Course and speed made good; null until two fixes are in. */
export function driftOf(recent: Fix[]): Drift | null {
  const first = recent[0];
  const last = recent.at(-1);
  if (!first || !last || first === last) return null;
  const metresPerSecond = (1000 * distanceM(first, last)) / (last.at - first.at);
  return { towardDeg: bearingDeg(first, last), speedKn: toStored(metresPerSecond, 'mps') };
}
