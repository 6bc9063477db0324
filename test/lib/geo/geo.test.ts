import fc from 'fast-check';

import { normalDeg, signedDeg } from '../../../src/lib/geo/angle';
import { directionDeg, fromPlane, polar, toPlane } from '../../../src/lib/geo/plane';
import { bearingDeg, distanceM, positionSchema, travel } from '../../../src/lib/geo/position';
import { anyPlace, between, chordM } from '../../support/globe';

test.each([
  [0, 0, 0],
  [360, 0, 0],
  [-10, 350, -10],
  [179, 179, 179],
  [180, 180, -180],
  [725, 5, 5],
])('%d° is %d° on the compass and %d° the short way', (deg, normal, signed) => {
  expect([normalDeg(deg), signedDeg(deg)]).toEqual([normal, signed]);
});

test('a minute of latitude is a nautical mile', () => {
  expect(distanceM({ lat: 50, lon: 0 }, { lat: 50 + 1 / 60, lon: 0 })).toBeCloseTo(1853, 0);
});

test('the date line is no wall', () => {
  const [west, east] = [179.9999, -179.9999].map((lon) => ({ lat: 0, lon }));
  expect(distanceM(west, east)).toBeCloseTo(22.24, 2);
  expect(bearingDeg(west, east)).toBeCloseTo(90);
  expect(bearingDeg(east, west)).toBeCloseTo(270);
  expect(travel(west, 90, 22.239).lon).toBeCloseTo(east.lon, 6);
});

test('the far side of the world is half a great circle away', () => {
  fc.assert(
    fc.property(anyPlace, ({ lat, lon }) => {
      const farM = distanceM({ lat, lon }, { lat: -lat, lon: signedDeg(lon + 180) });
      expect(farM).toBeCloseTo(20_015_114, -1);
    }),
  );
});

test('travel ends on the globe, as far away as was asked', () => {
  fc.assert(
    fc.property(anyPlace, between(0, 360), between(0, 2000), (from, towardDeg, lengthM) => {
      const reached = positionSchema.parse(travel(from, towardDeg, lengthM));
      expect(Math.abs(chordM(from, reached) - lengthM)).toBeLessThan(0.2);
      expect(distanceM(from, reached)).toBeCloseTo(chordM(from, reached), 3);
    }),
    { numRuns: 1000 },
  );
});

test('the flat chart has east to the right and north up', () => {
  const origin = { lat: 60, lon: 10 };
  const place = travel(origin, 30, 100);
  expect(toPlane(origin, place)).toEqual({ x: expect.closeTo(50), y: expect.closeTo(-86.6) });
  expect(distanceM(fromPlane(origin, toPlane(origin, place)), place)).toBeCloseTo(0);
  expect(directionDeg(polar(290, 7))).toBeCloseTo(290);
});
