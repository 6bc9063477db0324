import { fenceOf, isInSector } from '../../../src/lib/fence/fence';
import { distanceM } from '../../../src/lib/geo/position';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';

const guards = (fromDeg, toDeg, boat) => isInSector(fenceOf(aBerth({ sector: { fromDeg, toDeg } })), boat);

test.each([
  [80, 120, [80.1, 100, 119.9], [79.9, 120.1, 280]],
  [350, 10, [350.1, 0, 9.9], [349.9, 10.1, 180]],
  [120, 80, [120.1, 0, 79.9], [80.1, 119.9]],
  [270, 360, [270.1, 359.9], [0.1, 269.9]],
])('the sector runs clockwise from %d° to %d°', (fromDeg, toDeg, within, without) => {
  const guarded = [...within, ...without].filter((deg) => guards(fromDeg, toDeg, markAt(30, deg)));
  expect(guarded).toEqual(within);
});

test('both its edges are in it', () => {
  const dueNorth = { ...ANCHOR, lat: ANCHOR.lat + 0.0002 };
  expect([guards(0, 40, dueNorth), guards(320, 0, dueNorth)]).toEqual([true, true]);
});

test('a fix nearer the anchor than its own accuracy is not in it', () => {
  const boat = markAt(8, 100);
  const rangeM = distanceM(ANCHOR, boat);
  expect(guards(80, 120, { ...boat, accuracyM: rangeM })).toBe(true);
  expect(guards(80, 120, { ...boat, accuracyM: rangeM + 0.01 })).toBe(false);
});

test('with no sector nothing is in it', () => {
  expect(isInSector(fenceOf(aBerth()), markAt(30))).toBe(false);
});
