import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { z } from 'zod';

import { normalDeg, signedDeg } from './angle';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

const IN_METRES = { units: 'meters' } as const;

export function distanceM(from: Position, to: Position): number {
  const metres = distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
  // Rounding takes the haversine past 1 at the exact antipode.
  return Number.isNaN(metres) ? distance([0, -90], [0, 90], IN_METRES) : metres;
}

/** Degrees true, 0 up to 360. */
export function bearingDeg(from: Position, to: Position): number {
  return normalDeg(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

export function travel(from: Position, towardDeg: number, lengthM: number): Position {
  const reached = destination([from.lon, from.lat], lengthM, towardDeg, IN_METRES);
  const [lon, lat] = reached.geometry.coordinates as [number, number];
  return { lat, lon: signedDeg(lon) };
}
