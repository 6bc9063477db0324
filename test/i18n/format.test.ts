import * as format from '../../src/i18n/format';
import { readQuantity } from '../../src/lib/units/readQuantity';
import { toStored, UNITS } from '../../src/lib/units/units';

const plain = (text) => text.replace(format.decimalMark, '.').replace(/\s/g, ' ');

test.each([
  ['formatNumber', [12345.678, 1], '12345.7'],
  ['formatNumber', [4, 2], '4'],
  ['formatNumber', [-2.5, 1], '−2.5'],
  ['formatNumber', [-0.04, 1], '0'],
  ['formatQuantity', [17.0688, 'ft'], '56 ft'],
  ['formatDistance', [49.6, 'm'], '50 m'],
  ['formatDistance', [1851, 'ft'], '6073 ft'],
  ['formatDistance', [1852, 'ft'], '1 NM'],
  ['formatDistance', [2778, 'm'], '1.5 NM'],
  ['formatDistance', [186_000, 'm'], '100 NM'],
  ['formatBearing', [5], '005°T'],
  ['formatBearing', [359.6], '000°T'],
  ['formatBearing', [-10], '350°T'],
  ['formatScope', [2.99], '2.9:1'],
  ['formatScope', [0.3 / 0.1], '3:1'],
  ['formatPercent', [Math.fround(0.2)], '20 %'],
  ['formatDuration', [-5], '0 s'],
  ['formatDuration', [119_999], '119 s'],
  ['formatDuration', [120_000], '2 min'],
  ['formatDuration', [7_140_000], '119 min'],
  ['formatDuration', [7_200_000], '2 h'],
  ['formatDuration', [169_200_000], '47 h'],
  ['formatDuration', [172_800_000], '2 days'],
])('%s of %j is %s', (name, args, text) => {
  expect(plain(format[name](...args))).toBe(text);
});

test('times are local, to the minute, and days change at local midnight', () => {
  const local = (...time) => new Date(2027, 5, 9, ...time).getTime();
  expect(format.formatClock(local(3, 12, 59))).toBe(format.formatClock(local(3, 12)));
  expect(format.formatClock(local(3, 12))).toContain((12).toLocaleString());
  expect(format.formatDay(local(23, 59))).toBe(format.formatDay(local(0, 0)));
  expect(format.formatDay(local(24, 0))).not.toBe(format.formatDay(local(0, 0)));
});

test.each(Object.keys(UNITS))('what is shown in %s can be typed back', (unit) => {
  const stored = toStored(1234.125, unit);
  const options = { unit, range: { min: 0, max: 1e9 }, decimalMark: format.decimalMark };
  expect(readQuantity(format.formatQuantity(stored, unit, 3), options)).toEqual({ value: stored });
});
