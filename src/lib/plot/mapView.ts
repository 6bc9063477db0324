import { degreesToRadians, earthRadius } from '@turf/helpers';

import { fromPlane } from '../geo/plane';
import { bearingDeg, travel, type Position } from '../geo/position';
import { unproject, type Camera } from './camera';

/** MapLibre's world is this many points wide at zoom 0, whatever the size of its tiles. */
const WORLD_POINTS = 512;
/** Web Mercator ends here. */
const MOST_LAT = 85;
/** Wider than zoom 9, Mercator bends away from the plot by more than a line's width. */
export const MAP_ZOOM = { min: 9, max: 25 };

export interface MapView {
  centre: Position;
  zoom: number;
  bearingDeg: number;
}

export interface Area {
  north: number;
  south: number;
  east: number;
  west: number;
  zoom: number;
}

/** The map camera that lies in register under the plot's, or null where no map can. */
export function mapViewOf(camera: Camera, origin: Position): MapView | null {
  const centre = fromPlane(origin, camera.centre);
  // The plot measures on the mean Earth. Mercator's own equatorial radius would put it 0.1 % out.
  const parallelM = 2 * Math.PI * earthRadius * Math.cos(degreesToRadians(centre.lat));
  const zoom = Math.log2((parallelM * camera.pointsPerM) / WORLD_POINTS);
  if (Math.abs(centre.lat) > MOST_LAT || zoom < MAP_ZOOM.min || zoom > MAP_ZOOM.max) return null;
  // North at the view's centre is not quite north at the anchor.
  const above = fromPlane(origin, unproject(camera, { x: camera.width / 2, y: 0 }));
  return { centre, zoom, bearingDeg: bearingDeg(centre, above) };
}

/** What is on show at any heading, rounded outwards so that it seldom changes. */
export function areaOf({ centre, zoom }: MapView, { width, height, pointsPerM }: Camera): Area {
  const edge = (towardDeg: number) => travel(centre, towardDeg, Math.hypot(width, height) / 2 / pointsPerM);
  const up = (deg: number) => Math.ceil(deg * 100) / 100;
  return {
    north: up(edge(0).lat),
    east: up(edge(90).lon),
    south: -up(-edge(180).lat),
    west: -up(-edge(270).lon),
    zoom: Math.round(zoom),
  };
}
