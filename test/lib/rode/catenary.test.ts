import { lengthForAngleM, liftOffPullN, solveCatenary } from '../../../src/lib/rode/catenary';
import { paidOut } from '../../../src/lib/rode/makeup';
import { sideView } from '../../../src/lib/rode/sideView';
import reference from './catenary.json';

const out = (chainM, ropeM = 0) => ({ chainM, chainMm: 10, ropeM, ropeMm: 16 });
const WET_N_PER_M = 2.25 * 0.87 * 9.80665;

test('there are 60 reference cases', () => expect(reference.cases).toHaveLength(60));

test.each(reference.cases)(
  '$chainM m of $chainMm mm and $ropeM m of rope, $heightM m up, at $pullN N',
  (known) => {
    const solved = solveCatenary(known, known.heightM, known.pullN);
    expect(Math.abs(solved.reachM - known.reachM)).toBeLessThan(0.01);
    expect(Math.abs(solved.groundedM - known.groundedM)).toBeLessThan(0.01);
    expect(Math.abs(solved.anchorAngleDeg - known.anchorAngleDeg)).toBeLessThan(0.05);
    expect(solved.topTensionN / known.topTensionN).toBeCloseTo(1, 4);
    expect(solved.regime).toBe(known.groundedM > 0 ? 'flat' : 'lifted');
  },
);

describe('1 cm either side of', () => {
  const regimes = (solveAt) => [-0.01, 0.01].map((byM) => solveAt(byM).regime);

  test('the length at which all chain lifts', () => {
    const lengthM = Math.sqrt(25 + (2 * 5 * 1000) / WET_N_PER_M);
    expect(regimes((byM) => solveCatenary(out(lengthM + byM), 5, 1000))).toEqual(['lifted', 'flat']);
    expect(liftOffPullN(out(lengthM), 5)).toBeCloseTo(1000, 6);
  });

  test('the length at which a mixed rode lifts', () => {
    const pullN = liftOffPullN(out(10, 20), 5);
    expect(regimes((byM) => solveCatenary(out(10, 20 + byM), 5, pullN))).toEqual(['lifted', 'flat']);
  });

  test.each([
    [5, 0],
    [2, 3],
    [0, 5],
  ])('the depth that %d m of chain and %d m of rope just reach', (chainM, ropeM) => {
    expect(regimes((byM) => solveCatenary(out(chainM, ropeM), 5 + byM, 500))).toEqual(['lifted', 'hanging']);
    expect(regimes((byM) => solveCatenary(out(chainM, ropeM), 5 + byM, 0))).toEqual(['flat', 'hanging']);
  });
});

test('with no pull the chain hangs up and down, as it does with next to none', () => {
  for (const pullN of [0, 0.002]) {
    expect(solveCatenary(out(30), 5, pullN)).toMatchObject({
      reachM: expect.closeTo(25),
      groundedM: expect.closeTo(25),
      anchorAngleDeg: 0,
      topTensionN: expect.closeTo(5 * WET_N_PER_M),
    });
  }
});

test('all rope is a straight line', () => {
  expect(solveCatenary(out(0, 13), 5, 1200)).toMatchObject({
    regime: 'lifted',
    reachM: 12,
    anchorAngleDeg: expect.closeTo(22.62),
    topTensionN: expect.closeTo(1300),
  });
});

test('nothing lifts off without chain on the bottom', () => {
  expect([liftOffPullN(out(0, 30), 5), liftOffPullN(out(4), 5)]).toEqual([null, null]);
});

test.each([100, 8, 0])('the length for an angle gives that angle, with %d m of chain', (chainM) => {
  const rode = out(chainM, 100);
  const lengthM = lengthForAngleM(rode, 6, 4000, 12);
  expect(solveCatenary(paidOut(rode, lengthM), 6, 4000).anchorAngleDeg).toBeCloseTo(12, 6);
});

describe.each([0, 5, 300, 20_000])('the side view at %d N', (pullN) => {
  const drawnM = (points) =>
    points
      .slice(1)
      .reduce((sumM, { xM, yM }, i) => sumM + Math.hypot(xM - points[i].xM, yM - points[i].yM), 0);

  test.each([
    [30, 0],
    [10, 20],
    [20, 2],
    [0, 30],
    [4, 0],
    [1, 2],
    [0, 3],
  ])('draws %d m of chain and %d m of rope to scale', (chainM, ropeM) => {
    const { anchor, roller, chain, rope, reachM } = sideView(out(chainM, ropeM), 5, pullN);
    const points = [...chain, ...rope];
    expect(drawnM(chain)).toBeCloseTo(chainM, 2);
    expect(drawnM(rope)).toBeCloseTo(ropeM, 2);
    expect(drawnM([anchor, ...points, roller])).toBeCloseTo(chainM + ropeM, 2);
    expect(anchor).toEqual({ xM: 0, yM: Math.max(0, 5 - chainM - ropeM) });
    expect(roller).toEqual({ xM: reachM, yM: 5 });
    expect(points.filter(({ yM }) => yM < 0)).toEqual([]);
  });
});
