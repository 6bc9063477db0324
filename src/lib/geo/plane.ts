import { degreesToRadians, radiansToDegrees } from '@turf/helpers';

import { normalDeg } from './angle';
import { bearingDeg, distanceM, travel, type Position } from './position';

/** A place on a flat chart: x runs east and y south, as on a screen. */
export interface Point {
  x: number;
  y: number;
}

export function polar(towardDeg: number, length: number): Point {
  const angle = degreesToRadians(towardDeg);
  return { x: length * Math.sin(angle), y: -length * Math.cos(angle) };
}

export function directionDeg({ x, y }: Point): number {
  return normalDeg(radiansToDegrees(Math.atan2(x, -y)));
}

/** Metres from the origin, by the same range and bearing that the watch judges. */
export function toPlane(origin: Position, position: Position): Point {
  return polar(bearingDeg(origin, position), distanceM(origin, position));
}

export function fromPlane(origin: Position, point: Point): Position {
  return travel(origin, directionDeg(point), Math.hypot(point.x, point.y));
}
