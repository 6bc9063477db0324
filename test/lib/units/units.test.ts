import { clamp, within } from '../../../src/lib/units/range';
import { inUnit, toStored } from '../../../src/lib/units/units';

test.each([
  ['ft', 12, 'in'],
  ['in', 2.54, 'cm'],
  ['fathom', 6, 'ft'],
  ['shot', 15, 'fathom'],
  ['nm', 1852, 'm'],
  ['gaugeIn', 25.4, 'mm'],
  ['t', 2204.6226, 'lb'],
  ['kn', 1.852, 'kmh'],
  ['mps', 2.2369, 'mph'],
  ['ft3', 28.3168, 'l'],
])('one %s is %d %s', (unit, amount, other) => {
  expect(inUnit(toStored(1, unit), other)).toBeCloseTo(amount, 3);
});

test('a range includes its ends', () => {
  const range = { min: 1, max: 5 };
  const allowed = [0.9, 1, 5, 5.1, NaN].filter((value) => within(range).safeParse(value).success);
  expect(allowed).toEqual([1, 5]);
  expect([0, 3, 9].map((value) => clamp(value, range))).toEqual([1, 3, 5]);
});
