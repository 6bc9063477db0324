import type { Berth } from '../../src/lib/fence/berth';
import { travel } from '../../src/lib/geo/position';

export const ARMED_AT = Date.UTC(2027, 0, 1, 20);
export const ANCHOR = { lat: 50.6, lon: -1.9, accuracyM: 5 };

/** The clock, so many seconds after arming. */
export const atS = (seconds) => ARMED_AT + Math.round(seconds * 1000);

/** 34 m of chain from 16 m up reaches 30 m, so this 10 m boat swings 40 m inside a 50 m fence. */
export function aBerth(changes = {}): Berth {
  return {
    boat: null,
    planId: null,
    gearIds: [],
    loaM: 10,
    mode: 'regular',
    storm: false,
    highHeightM: 18,
    lowHeightM: 16,
    rodes: [{ chainM: 34, ropeM: 0 }],
    marks: [ANCHOR],
    toleranceM: 0,
    trimM: 0,
    sector: null,
    ...changes,
  };
}

/** A place by range and bearing from the anchor. */
export function markAt(rangeM, bearingDeg = 180, accuracyM = 5) {
  return { ...travel(ANCHOR, bearingDeg, rangeM), accuracyM };
}

export function fixAt(seconds, rangeM = 30, bearingDeg = 180, accuracyM = 5) {
  return { ...markAt(rangeM, bearingDeg, accuracyM), headingDeg: null, at: atS(seconds) };
}
