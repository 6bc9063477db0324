import { fenceOf, leastTrimM, seaRoomM, trimmed } from '../../../src/lib/fence/fence';
import { swingRadiusM } from '../../../src/lib/fence/swing';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';

const radii = (berth) => fenceOf(berth).circles.map((circle) => circle.radiusM);
const chain = (chainM) => ({ chainM, ropeM: 0 });

describe('the swing radius', () => {
  test('is the taut rode over the ground, plus the boat', () => {
    expect(swingRadiusM(chain(13), 5, 9)).toBe(21);
  });

  test('stretches rope by a tenth, and chain not at all', () => {
    expect(swingRadiusM({ chainM: 2, ropeM: 10 }, 5, 9)).toBeCloseTo(21, 9);
  });

  test('is the boat alone when the rode hangs straight down', () => {
    expect(swingRadiusM(chain(4), 5, 9)).toBe(9);
  });
});

describe('each way of lying', () => {
  test.each([
    ['regular', false, 'circle'],
    ['regular', true, 'corridor'],
    ['bahamian', false, 'corridor'],
    ['ball', true, 'ball'],
    ['med', false, 'ring'],
    ['med', true, 'ring'],
    ['linesAshore', true, 'ring'],
  ])('%s, storm %s, has a %s', (mode, storm, type) => {
    expect(fenceOf(aBerth({ mode, storm })).type).toBe(type);
  });

  test('a circle is the swing at low water, the GPS margin and the tolerance', () => {
    expect(fenceOf(aBerth({ toleranceM: 7 })).circles).toEqual([
      { centre: ANCHOR, swingM: 40, marginM: 10, radiusM: 57 },
    ]);
  });

  test('a ball swings pennant and boat, whatever the depth', () => {
    const { circles } = fenceOf(aBerth({ mode: 'ball', rodes: [chain(6)] }));
    expect(circles).toMatchObject([{ swingM: 16, radiusM: 26 }]);
  });

  test('a ring is 10 m and the tolerance, with no GPS margin', () => {
    expect(radii(aBerth({ mode: 'med', toleranceM: 3, marks: [markAt(0, 0, 14)] }))).toEqual([13]);
  });

  test('a corridor is where both circles overlap, each with its own rode and margin', () => {
    const marks = [ANCHOR, markAt(60, 90, 8)];
    const berth = aBerth({ mode: 'bahamian', marks, rodes: [chain(34), chain(20)] });
    expect(radii(berth)).toEqual([50, 38]);
    const roomAt = (rangeM) => seaRoomM(fenceOf(berth), markAt(rangeM, 90));
    expect([10, 30, 45, 60].map(roomAt)).toEqual([-12, 8, 5, -10].map((m) => expect.closeTo(m)));
  });
});

test.each([
  [1, 10],
  [5, 10],
  [5.5, 11],
  [40, 80],
])('a mark good to %d m has a GPS margin of %d m', (accuracyM, marginM) => {
  expect(radii(aBerth({ marks: [{ ...ANCHOR, accuracyM }] }))).toEqual([40 + marginM]);
});

describe('Fence − and +', () => {
  test('add up', () => {
    expect(radii(trimmed(trimmed(aBerth(), 5), -2))).toEqual([53]);
  });

  test('stop at the swing, and at 10 m for a ring', () => {
    expect(radii(trimmed(aBerth({ toleranceM: 5 }), -14))).toEqual([41]);
    expect(radii(trimmed(aBerth({ toleranceM: 5 }), -16))).toEqual([40]);
    expect(radii(trimmed(aBerth({ mode: 'med', toleranceM: 5 }), -99))).toEqual([10]);
  });

  test('do not save up presses past the least radius', () => {
    const least = trimmed(aBerth({ toleranceM: 20 }), -99);
    expect(least.trimM).toBe(-30);
    expect(radii(trimmed(least, 5))).toEqual([45]);
    expect(radii({ ...least, toleranceM: 0 })).toEqual([40]);
    expect(radii(trimmed({ ...least, toleranceM: 0 }, 5))).toEqual([45]);
  });

  test('bring each circle of a corridor down to its own swing', () => {
    const berth = aBerth({ mode: 'bahamian', marks: [ANCHOR, markAt(50, 90, 8)] });
    expect(leastTrimM(berth)).toBe(-16);
    expect(radii(trimmed(berth, -12))).toEqual([40, 44]);
    expect(radii(trimmed(berth, -99))).toEqual([40, 40]);
  });
});
