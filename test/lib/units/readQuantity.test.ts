import fc from 'fast-check';

import { readQuantity } from '../../../src/lib/units/readQuantity';

const read = (typed, unit = 'm', decimalMark = '.', range = { min: -1e7, max: 1e7 }) =>
  readQuantity(typed, { unit, range, decimalMark });

const FT = 0.3048;

test.each([
  [
    'm',
    4.5,
    ['4.5', '4,5', ' 4.5 m', '4,5m', '4.50 Metres', '+4.5', '04.5', '4½', '4 1/2', '4-1/2', '450 cm'],
  ],
  ['m', 4.5, ['４．５', '4.5\u00a0m', '\u200e4.5', '4.5 m.', '4.5\n', '٤٫٥', '۴٫۵']],
  ['m', 0.5, ['.5', ',5', '½', '0,500', '0.500']],
  ['m', 4, ['4.', '4,']],
  [
    'm',
    5.5 * FT,
    [`5'6"`, `5' 6"`, '5’6”', '5′6″', "5'6''", "5'6", `5'-6"`, '5 ft 6 in', '5ft6', '5 ft. 6 in.'],
  ],
  ['m', 66.5 * 0.0254, [`5' 6 1/2"`, `5'6.5"`, '5’ 6½”', '66.5"']],
  ['ft', 30 * FT, ['30', "30'", '30 ft', '30 FEET', '5 fathoms', '5fm']],
  ['ft', 12, ['12 m', '12 meters']],
  ['m', 180 * FT, ['2 shots', '2 shackles']],
  ['mm', 7.9375, ['5/16', '5/16"', '5/16 in', '7,9375 mm']],
  ['mm', 9.525, ['⅜', '0.375"']],
  ['kg', 12_500, ['12 500', '12\u202f500 kg', '12,500', '12.5 t', '12,500.0', '12.500,0']],
  ['kg', 45 * 0.45359237, ['45 lb', '45lbs', '45#']],
  ['kn', 10, ['10 kts', '10 knots', '18.52 km/h']],
  ['deg', 80, ['080', '80°', '80º', '080°T', '80 deg true']],
  ['m', -2, ['-2', '−2', '– 2']],
  ['m3', 0.12, ['120 l', '0.12 m³']],
])('a field in %s reads %d from %j', (unit, value, spellings) => {
  for (const typed of spellings) {
    expect({ typed, ...read(typed, unit) }).toEqual({ typed, value: expect.closeTo(value, 9) });
  }
});

test.each([
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500', '.', 1.5],
  ['1.500', ',', 1500],
  ['1,500,000', ',', 1_500_000],
  ['1,50', '.', 1.5],
])('%s where the decimal mark is "%s" is %d', (typed, decimalMark, value) => {
  expect(read(typed, 'kg', decimalMark)).toEqual({ value });
});

test.each([
  ['empty', ['', '  ', '\u200b']],
  [
    'notANumber',
    ['deep', '.', '-', '4..5', '4.5.6', '4,5,6', '4 5', '30-40', '1/0', `5'12"`, 'NaN', 'Infinity'],
  ],
  ['notANumber', ['~5', '--5', '9'.repeat(41)]],
  ['wrongUnit', ['5 kg', '1e3', '0x10', '3O', '4m50', '5:1']],
])('%s: %j', (fault, spellings) => {
  for (const typed of spellings) expect({ typed, ...read(typed) }).toEqual({ typed, fault });
});

test('a magnetic bearing is not taken for a true one', () => {
  expect(read('080°M', 'deg')).toEqual({ fault: 'wrongUnit' });
});

test('both ends of the range are allowed, and it is held in the stored unit', () => {
  const faultOf = (typed) => read(typed, 'm', '.', { min: 2, max: 100 }).fault;
  expect(['2', '100', '328 ft'].map(faultOf)).toEqual([undefined, undefined, undefined]);
  expect(['1.99', '100.01', '6 ft'].map(faultOf)).toEqual(Array(3).fill('outOfRange'));
});

test('minus zero is zero', () => {
  expect(read('-0')).toEqual({ value: 0 });
});

test('any text gives a fault or a number in range', () => {
  const keys = fc.constantFrom(...`0123456789.,-/ '"½mft`);
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })), (typed) => {
      const { value, fault } = read(typed, 'ft', ',', { min: 0, max: 600 });
      expect(fault !== undefined || (value >= 0 && value <= 600)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
