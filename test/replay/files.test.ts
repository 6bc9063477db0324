import { caseSchema } from '../../dev/replay/cases';
import { missesOf } from '../../dev/replay/misses';
import { replay } from '../../dev/replay/run';
import { readTrack } from '../../dev/replay/trackFile';

const HEADER = 't_s,lat,lon,accuracy_m\n';
const CASE = {
  name: 'a',
  track: 'a.csv',
  fence: 'circle',
  anchor: [1, 1],
  swingM: 40,
  accuracyM: 5,
  toleranceM: 0,
};

test.each([
  `${HEADER}1.250,50.6,-1.9,`,
  '\ufefft_s;lat;lon;accuracy_m\r\n1,250;50,6;−1,9;\r\n;;;\r\n',
  'Studland Bay\n\nLON\tLAT\tnote\tT_S\tACCURACY_M\n -1.9 \t"50.6"\tcalm\t1.25\t\n',
])('the track %j is read', (text) => {
  expect(readTrack(text)).toEqual([{ stampS: 1.25, lat: 50.6, lon: -1.9, accuracyM: null }]);
});

test.each([
  ['', 'columns t_s, lat, lon, accuracy_m'],
  [`${HEADER}\n0,n/a,-1.9,5`, 'Line 3: lat is "n/a"'],
  [`${HEADER}0,50,6,-1,9,5`, 'Line 2 has more cells'],
  [`${HEADER}"1,200",50.6,-1.9,5`, 'Line 2: t_s is "1,200". Use "." for decimals'],
  ['t_s;lat;lon;accuracy_m\n1.200;50,6;-1,9;5', 'Line 2: t_s is "1.200". Use "," for decimals'],
])('the track %j is refused: %s', (text, message) => {
  expect(() => readTrack(text)).toThrow(message);
});

test('a case with nothing to play does not pass as safe', async () => {
  await expect(replay(caseSchema.parse(CASE), [])).rejects.toThrow('no rows');
});

test.each([
  [{ expect: { sirens: [] } }, 'sirens'],
  [{ fence: 'corridor' }, 'anchor2'],
])('a case with %j is refused', (changes, message) => {
  expect(() => caseSchema.parse({ ...CASE, ...changes })).toThrow(message);
});

test.each([
  [{ first: { DRAGGING: [15, 15], SWING: null }, siren: [[14, false]], chimes: [], fenceM: 50 }, []],
  [{ first: { DRAGGING: null } }, ['DRAGGING first at 15, expected never']],
  [{ first: { SWING: [1, 2] } }, ['SWING first at never, expected 1 to 2']],
  [{ siren: [[15, false]] }, ['siren on at 15']],
  [{ chimes: [5] }, ['chimes at [], not [5]']],
  [{ fenceM: 51 }, ['fence 50 m, expected 51 m']],
])('expecting %j of a drag at 15 s misses %j', (expected, misses) => {
  const events = [{ t: 15, status: 'DRAGGING', siren: true, chime: false }];
  expect(missesOf(expected, { name: 'a', fenceM: 50, events })).toEqual(misses);
});
