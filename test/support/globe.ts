import fc from 'fast-check';

const EARTH_RADIUS_M = 6_371_008.8;

/** Spread evenly, in thousandths. fc.double would crowd round zero. */
export const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);

/** Anywhere, with the poles and the date line more often than chance would have them. */
export const anyPlace = fc.record({
  lat: fc.oneof(between(-90, 90), between(-70, 70), fc.constantFrom(-90, -89.9999, 0, 89.9999, 90)),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(-180, -179.9999, 0, 179.9999, 180)),
});

function vector({ lat, lon }) {
  const [north, east] = [lat, lon].map((deg) => (deg * Math.PI) / 180);
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The straight line through the Earth: a measure that shares no code with the app's. */
export function chordM(from, to) {
  const [a, b] = [vector(from), vector(to)];
  return EARTH_RADIUS_M * Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}
