import fc from 'fast-check';

import { onMercatorMap } from '../../../dev/mercator';
import { fenceOf, seaRoomM } from '../../../src/lib/fence/fence';
import { fromPlane, polar } from '../../../src/lib/geo/plane';
import { cameraOn, projector, scaleBarM, unproject } from '../../../src/lib/plot/camera';
import { areaOf, mapViewOf } from '../../../src/lib/plot/mapView';
import { arc, outlineOf } from '../../../src/lib/plot/outline';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';
import { between } from '../../support/globe';

const VIEW = { width: 390, height: 460, clear: { top: 50, right: 72, bottom: 28, left: 20 } };
const circle = (radius) => arc({ centre: { x: 0, y: 0 }, radius }, 0, 360);
const anyZoom = between(0.25, 8);

function expectInView({ x, y }) {
  const gaps = [x - 20, 390 - 72 - x, y - 50, 460 - 28 - y];
  expect(Math.min(...gaps)).toBeGreaterThan(-0.01);
}

test('the boat is in view and clear of the buttons, wherever she is and at any zoom and heading', () => {
  fc.assert(
    fc.property(between(0, 360), between(0, 50_000), between(0, 360), anyZoom, (deg, rangeM, upDeg, zoom) => {
      const boat = polar(deg, rangeM);
      expectInView(projector(cameraOn(VIEW, circle(50), boat, upDeg, zoom))(boat));
    }),
  );
});

test('unzoomed, the whole fence fits and fills the view', () => {
  const camera = cameraOn(VIEW, circle(50), polar(200, 30), 33, 1);
  circle(50).map(projector(camera)).forEach(expectInView);
  expect(camera.pointsPerM).toBeCloseTo(2.98);
});

test('with east up, north is to the left, and a touch finds the same place again', () => {
  const camera = { width: 200, height: 200, centre: { x: 0, y: 0 }, pointsPerM: 2, upDeg: 90 };
  const north = projector(camera)(polar(0, 10));
  expect(north).toEqual({ x: expect.closeTo(80), y: expect.closeTo(100) });
  expect(unproject(camera, north)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-10) });
});

test('the drawn edge of a corridor is the edge that is judged', () => {
  fc.assert(
    fc.property(between(0, 50), between(0, 360), between(20, 120), (apartM, deg, chainM) => {
      const rodes = [
        { chainM: 34, ropeM: 0 },
        { chainM, ropeM: 0 },
      ];
      const fence = fenceOf(aBerth({ mode: 'bahamian', rodes, marks: [ANCHOR, markAt(apartM, deg)] }));
      const edge = outlineOf(fence, 'radiusM');
      expect(edge.length).toBeGreaterThan(20);
      expect(
        Math.max(...edge.map((point) => Math.abs(seaRoomM(fence, fromPlane(ANCHOR, point))))),
      ).toBeLessThan(0.01);
    }),
    { examples: [[0, 0, 34]] },
  );
});

test.each([
  [28, 'm', 20],
  [99, 'm', 50],
  [28, 'ft', 15.24],
  [4000, 'm', 3704],
])('the scale bar for %d m in %s is %d m', (mostM, unit, barM) => {
  expect(scaleBarM(mostM, unit)).toBeCloseTo(barM);
});

describe('the map under the plot', () => {
  test('is in register to a point at every zoom, latitude and heading', () => {
    const place = fc.record({
      lat: between(-84, 84),
      lon: fc.oneof(between(-180, 180), fc.constant(179.9999)),
    });
    fc.assert(
      fc.property(place, between(10, 300), between(0, 360), anyZoom, (origin, radiusM, upDeg, zoom) => {
        const camera = cameraOn(VIEW, circle(radiusM), polar(225, radiusM * 0.8), upDeg, zoom);
        const view = mapViewOf(camera, origin);
        for (const corner of [
          { x: 0, y: 0 },
          { x: 390, y: 0 },
          { x: 390, y: 460 },
        ]) {
          const { x, y } = onMercatorMap(view, fromPlane(origin, unproject(camera, corner)));
          expect(Math.hypot(195 + x - corner.x, 230 + y - corner.y)).toBeLessThan(1);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('is left out beyond the end of Web Mercator, and when the boat is a sea away', () => {
    expect(mapViewOf(cameraOn(VIEW, circle(50), null, 0, 1), { lat: 86, lon: 0 })).toBeNull();
    expect(mapViewOf(cameraOn(VIEW, circle(50), polar(0, 500_000), 0, 1), ANCHOR)).toBeNull();
  });

  test('names an area that covers the view', () => {
    const camera = cameraOn(VIEW, circle(50), null, 0, 1);
    const area = areaOf(mapViewOf(camera, { lat: 50.6485, lon: -1.9399 }), camera);
    expect(area).toEqual({ north: 50.65, south: 50.64, east: -1.93, west: -1.95, zoom: 17 });
  });
});
