import { fromPlane } from '../../../src/lib/geo/plane';
import { distanceM } from '../../../src/lib/geo/position';
import { extended, NO_TRACK, STEPS_PER_M } from '../../../src/lib/track/track';
import { ANCHOR, atS, markAt } from '../../support/anchorage';

const placesOn = (pieces) =>
  pieces.flatMap(({ origin, steps }) =>
    steps.map(([x, y]) => fromPlane(origin, { x: x / STEPS_PER_M, y: y / STEPS_PER_M })),
  );
const farthestM = (pieces) => Math.max(...placesOn(pieces).map((place) => distanceM(ANCHOR, place)));

/** She yaws 30 m from her anchor, with one surge to 60 m after ten minutes. */
function yawing(seconds, everyS = 5) {
  let track = NO_TRACK;
  for (let t = 0; t <= seconds; t += everyS) {
    track = extended(track, markAt(t === 600 ? 60 : 30, 180 + 40 * Math.sin(t / 17)), atS(t));
  }
  return track;
}

test('a move of under a metre adds nothing', () => {
  const track = extended(NO_TRACK, markAt(30), atS(0));
  expect(extended(track, markAt(30.9), atS(5))).toBe(track);
  expect(extended(track, markAt(31), atS(5)).open.steps).toEqual([
    [0, 0],
    [0, 10],
  ]);
});

test('after half an hour a piece closes, thinned but with its farthest point, and the next joins on', () => {
  expect(yawing(1795).closed).toEqual([]);
  const { closed, open } = yawing(1830);
  expect(closed).toHaveLength(1);
  expect(closed[0].steps.length).toBeLessThanOrEqual(80);
  expect(closed[0].steps.length).toBeGreaterThan(30);
  expect(farthestM(closed)).toBeCloseTo(60, 0);
  expect(distanceM(placesOn(closed).at(-1), open.origin)).toBeLessThan(0.1);
});

test('a clock set back does not hold a piece open', () => {
  expect(extended(yawing(100), markAt(10), atS(-86_400)).closed).toHaveLength(1);
});

test('a week keeps 72 pieces: the last day in detail, and the first surge', () => {
  const { closed, open } = yawing(7 * 86_400, 60);
  expect(closed).toHaveLength(72);
  expect(closed[0].startedAt).toBe(atS(0));
  expect(closed.at(-48).serial).toBe(open.serial - 48);
  expect(Math.max(...closed.map(({ steps }) => steps.length))).toBeLessThanOrEqual(80);
  expect(farthestM(closed)).toBeCloseTo(60, 0);
  expect(JSON.parse(JSON.stringify(closed))).toEqual(closed);
});
