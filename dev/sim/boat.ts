import { fenceTypeOf, type Berth } from '../../src/lib/fence/berth';
import { swingOf } from '../../src/lib/fence/fence';
import { normalDeg, signedDeg } from '../../src/lib/geo/angle';
import { fromPlane } from '../../src/lib/geo/plane';
import { bearingDeg, distanceM, travel, type Position } from '../../src/lib/geo/position';
import { clamp } from '../../src/lib/units/range';
import { inUnit } from '../../src/lib/units/units';
import type { RawFix } from '../../src/lib/watch/fix';

export interface Boat {
  position: Position;
  /** Her anchors as they really lie. With none she holds her place under engine. */
  tethers: { at: Position; reachM: number }[];
  windFromDeg: number;
  windComingToDeg: number;
  dragKn: number;
  seconds: number;
  gpsError: { x: number; y: number };
  spikeSeconds: number;
}

export function boatAt(position: Position): Boat {
  const calm = { dragKn: 0, seconds: 0, gpsError: { x: 0, y: 0 }, spikeSeconds: 0 };
  return { ...calm, position, tethers: [], windFromDeg: 40, windComingToDeg: 40 };
}

/** Puts her anchors where the skipper marked them. The phone is taken to be amidships. */
export function madeFast(boat: Boat, berth: Berth): Boat {
  const reachM = (index: number) =>
    fenceTypeOf(berth) === 'ring' ? 2 : swingOf(berth, index) - berth.loaM / 2;
  return { ...boat, dragKn: 0, tethers: berth.marks.map((at, index) => ({ at, reachM: reachM(index) })) };
}

function wave({ seconds }: Boat, periodS: number): number {
  return Math.sin((2 * Math.PI * seconds) / periodS);
}

function windNowDeg(boat: Boat): number {
  return boat.windFromDeg + 22 * wave(boat, 3_100) + 30 * wave(boat, 17_000);
}

export function headingDeg(boat: Boat): number {
  return normalDeg(windNowDeg(boat) - 18 * wave(boat, 110));
}

/** A second later. The wind pushes her, she sails from side to side, and the rode brings her up. */
export function sailed(boat: Boat, random: () => number): Boat {
  const downwindDeg = windNowDeg(boat) + 180;
  const dragM = inUnit(boat.dragKn, 'mps');
  const tethers = boat.tethers.map((each) => ({ ...each, at: travel(each.at, downwindDeg, dragM) }));

  let { position } = boat;
  if (tethers.length > 0) {
    const sheerDeg = (48 + 16 * wave(boat, 470)) * wave(boat, 110);
    position = travel(travel(position, downwindDeg, dragM), downwindDeg + sheerDeg, 0.4);
  }
  // Gusts lift the chain and lulls let it pull her forward.
  const tautness = 0.83 + 0.05 * wave(boat, 55) + 0.07 * wave(boat, 730);
  for (const { at, reachM } of tethers) {
    const mostM = reachM * tautness;
    if (distanceM(at, position) > mostM) position = travel(at, bearingDeg(at, position), mostM);
  }

  const wander = (errorM: number) => 0.96 * errorM + 0.8 * (random() - 0.5);
  return {
    ...boat,
    position,
    tethers,
    windFromDeg:
      boat.windFromDeg + clamp(signedDeg(boat.windComingToDeg - boat.windFromDeg), { min: -1, max: 1 }),
    seconds: boat.seconds + 1,
    gpsError: { x: wander(boat.gpsError.x), y: wander(boat.gpsError.y) },
    spikeSeconds: Math.max(0, boat.spikeSeconds - 1),
  };
}

export function fixOn(boat: Boat, at: number): RawFix {
  const seen = fromPlane(boat.position, boat.gpsError);
  const position = boat.spikeSeconds > 0 ? travel(seen, boat.windFromDeg + 170, 60) : seen;
  return { ...position, accuracyM: Math.round(5 + wave(boat, 300)), headingDeg: null, at };
}
