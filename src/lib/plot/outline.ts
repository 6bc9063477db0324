import { radiansToDegrees } from '@turf/helpers';

import type { Fence } from '../fence/fence';
import { directionDeg, polar, toPlane, type Point } from '../geo/plane';
import { clamp } from '../units/range';

/** Fine enough to pass for a curve at full zoom. */
const STEP_DEG = 3;

interface Disc {
  centre: Point;
  radius: number;
}

/** Clockwise from a bearing, both ends included. */
export function arc({ centre, radius }: Disc, fromDeg: number, spanDeg: number): Point[] {
  const steps = Math.max(1, Math.ceil(spanDeg / STEP_DEG));
  return Array.from({ length: steps + 1 }, (_, index) => {
    const { x, y } = polar(fromDeg + (spanDeg * index) / steps, radius);
    return { x: centre.x + x, y: centre.y + y };
  });
}

function arcWithin(disc: Disc, other: Disc): Point[] {
  const toward = { x: other.centre.x - disc.centre.x, y: other.centre.y - disc.centre.y };
  const apart = Math.max(1e-6, Math.hypot(toward.x, toward.y));
  const cosine = (disc.radius ** 2 + apart ** 2 - other.radius ** 2) / (2 * disc.radius * apart);
  const halfDeg = radiansToDegrees(Math.acos(clamp(cosine, { min: -1, max: 1 })));
  return halfDeg > 0 ? arc(disc, directionDeg(toward) - halfDeg, 2 * halfDeg) : [];
}

/** The edge of the fence or of the swing, in metres from the first mark: a circle, or the lens of two. */
export function outlineOf({ circles: [first, second] }: Fence, which: 'radiusM' | 'swingM'): Point[] {
  const own = { centre: { x: 0, y: 0 }, radius: first[which] };
  if (!second) return arc(own, 0, 360);
  const { x, y } = toPlane(first.centre, second.centre);
  // Two marks on one spot have no direction between them; a hair's breadth gives them one.
  const other = { centre: { x: x || 1e-6, y }, radius: second[which] };
  return [...arcWithin(own, other), ...arcWithin(other, own)];
}
