import { signedDeg } from '../src/lib/geo/angle';
import type { Point } from '../src/lib/geo/plane';
import type { Position } from '../src/lib/geo/position';
import type { MapView } from '../src/lib/plot/mapView';

const RADIANS = Math.PI / 180;
const northing = (lat: number) => Math.log(Math.tan(Math.PI / 4 + (lat * RADIANS) / 2)) / (2 * Math.PI);

/** Points from the middle of a Web Mercator map, by Mercator's own formulas and none of the plot's. */
export function onMercatorMap({ centre, zoom, bearingDeg }: MapView, { lat, lon }: Position): Point {
  const world = 512 * 2 ** zoom;
  const x = (world * signedDeg(lon - centre.lon)) / 360;
  const y = world * (northing(centre.lat) - northing(lat));
  const [sin, cos] = [Math.sin(bearingDeg * RADIANS), Math.cos(bearingDeg * RADIANS)];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}
