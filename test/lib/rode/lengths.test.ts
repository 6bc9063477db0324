import { payoutRange, rodeLength, roundedUp, steppedM } from '../../../src/lib/rode/lengths';
import { paidOut } from '../../../src/lib/rode/makeup';

const rode = { chainM: 45.5, chainMm: 8, ropeM: 30, ropeMm: 14 };
const marks = [
  { label: 'Blue', distanceM: 30 },
  { label: 'Red', distanceM: 10 },
  { label: 'White', distanceM: 20 },
  { label: 'Far', distanceM: 100 },
];
const scale = (unit, lengthUnit = 'm') => ({ unit, marks, lengthUnit });

test.each([
  [20, 20, 0],
  [45.5005, 45.5, 0],
  [50, 45.5, 4.5],
  [99, 45.5, 30],
])('%d m out is %d of chain and %d of rope', (lengthM, chainM, ropeM) => {
  expect(paidOut(rode, lengthM)).toMatchObject({ chainM, ropeM });
});

describe('rounding up', () => {
  test.each([
    ['m', 17.01, 18],
    ['m', 17.0005, 17],
    ['ft', 4 * (8 * 0.3048 + 6 * 0.3048), 56],
    ['ft', 17.08, 57],
    ['fathom', 17, 9.5],
    ['shot', 17, 0.7],
  ])('in %s, %d m is %d', (unit, lengthM, amount) => {
    expect(roundedUp(lengthM, rode, scale(unit))).toMatchObject({ amount, unit });
  });

  test('goes to the next mark, with its length', () => {
    expect(roundedUp(10.5, rode, scale('marks', 'ft'))).toEqual({
      lengthM: 20,
      amount: 65.6,
      unit: 'ft',
      mark: 'White',
      all: null,
    });
    expect(roundedUp(10, rode, scale('marks')).mark).toBe('Red');
  });

  test("past the rode's last mark, or with none, goes by the unit in Settings", () => {
    expect(roundedUp(31, rode, scale('marks', 'ft'))).toMatchObject({ amount: 102, unit: 'ft', mark: null });
    expect(roundedUp(10.5, rode, { ...scale('marks'), marks: [] }).lengthM).toBe(11);
  });

  test("stops at the chain's end and at the rode's", () => {
    expect(roundedUp(45.2, rode, scale('m'))).toMatchObject({ lengthM: 45.5, all: 'chain' });
    expect(roundedUp(75.2, rode, scale('m'))).toMatchObject({ lengthM: 75.5, all: 'rode' });
    expect(roundedUp(90, rode, scale('marks'))).toMatchObject({ lengthM: 75.5, all: 'rode' });
  });
});

test('a reported length is shown as it stands', () => {
  expect(rodeLength(20, rode, scale('shot'))).toMatchObject({ lengthM: 20, amount: 0.73, mark: 'White' });
});

test.each([
  ['m', 20, 19, 21],
  ['m', 20.4, 20, 21],
  ['m', 1, 1, 2],
  ['m', 46, 45.5, 47],
  ['m', 75.5, 75, 75.5],
  ['marks', 20, 10, 30],
  ['marks', 30, 20, 31],
  ['marks', 31, 30, 32],
])('in %s, − and + take %d m to %d and %d', (unit, lengthM, lessM, moreM) => {
  expect([-1, 1].map((way) => steppedM(lengthM, way, rode, scale(unit)))).toEqual([lessM, moreM]);
});

test('the whole rode can be reported, and no more', () => {
  expect(payoutRange(rode).max).toBeGreaterThan(75.5);
  expect(payoutRange(rode).max).toBeLessThan(75.51);
});
