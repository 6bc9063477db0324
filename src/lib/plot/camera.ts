import { degreesToRadians } from '@turf/helpers';

import type { Point } from '../geo/plane';
import { inUnit, toStored, UNITS, type LengthUnit } from '../units/units';

export const ZOOM = { min: 0.25, max: 8 };

export interface Size {
  width: number;
  height: number;
}

/** A view, with the points at its edges that the picture keeps clear of. */
export interface Viewport extends Size {
  clear: { top: number; right: number; bottom: number; left: number };
}

export interface Camera extends Size {
  /** What lies at the middle of the view, in metres from the plot's origin. */
  centre: Point;
  pointsPerM: number;
  /** The true bearing that points up the screen. */
  upDeg: number;
}

function turner(byDeg: number): (point: Point) => Point {
  const [sin, cos] = [Math.sin(degreesToRadians(byDeg)), Math.cos(degreesToRadians(byDeg))];
  return ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
}

/** Fits the points and the boat. Zooming in draws her towards the middle, so she never leaves the view. */
export function cameraOn(
  { clear, ...size }: Viewport,
  points: Point[],
  boat: Point | null,
  upDeg: number,
  zoom: number,
): Camera {
  const upright = [...points, ...(boat ? [boat] : [])].map(turner(-upDeg));
  const [xs, ys] = [upright.map(({ x }) => x), upright.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const fit = Math.min(
    Math.max(1, size.width - clear.left - clear.right) / Math.max(1, right - left),
    Math.max(1, size.height - clear.top - clear.bottom) / Math.max(1, bottom - top),
  );

  const middle = turner(upDeg)({
    x: (left + right + (clear.right - clear.left) / fit) / 2,
    y: (top + bottom + (clear.bottom - clear.top) / fit) / 2,
  });
  const goal = boat && zoom > 1 ? boat : middle;
  const centre = { x: goal.x + (middle.x - goal.x) / zoom ** 2, y: goal.y + (middle.y - goal.y) / zoom ** 2 };
  return { ...size, centre, pointsPerM: fit * zoom, upDeg };
}

export function projector({ width, height, centre, pointsPerM, upDeg }: Camera): (point: Point) => Point {
  const turn = turner(-upDeg);
  return (point) => {
    const { x, y } = turn({ x: point.x - centre.x, y: point.y - centre.y });
    return { x: width / 2 + x * pointsPerM, y: height / 2 + y * pointsPerM };
  };
}

export function unproject({ width, height, centre, pointsPerM, upDeg }: Camera, onScreen: Point): Point {
  const { x, y } = turner(upDeg)({ x: onScreen.x - width / 2, y: onScreen.y - height / 2 });
  return { x: centre.x + x / pointsPerM, y: centre.y + y / pointsPerM };
}

/** The longest round length (1, 2 or 5 of a power of ten) that is no longer than this. */
export function scaleBarM(mostM: number, lengthUnit: LengthUnit): number {
  const unit = mostM < UNITS.nm.size ? lengthUnit : 'nm';
  const most = Math.max(1, inUnit(mostM, unit));
  const power = 10 ** Math.floor(Math.log10(most));
  return toStored(power * ([5, 2].find((times) => times * power <= most) ?? 1), unit);
}
