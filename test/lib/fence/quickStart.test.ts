import { swingOf } from '../../../src/lib/fence/fence';
import { answersOf, BLANK_RODE, quickStartSchema, quickTackle } from '../../../src/lib/fence/quickStart';

const ANSWERS = {
  boatId: null,
  mode: 'regular',
  storm: false,
  loaM: 10,
  depthM: 16,
  pennantM: null,
  rodes: [{ outM: 34, ropeM: null }, BLANK_RODE],
};
const tackle = (changes) => quickTackle({ ...ANSWERS, ...changes }, null);

test('three numbers give the swing, with no plan', () => {
  expect(swingOf(tackle({}), 0)).toBe(40);
  expect(tackle({}).planId).toBeNull();
});

test('rope is part of the rode out, and stretches', () => {
  const mixed = tackle({ rodes: [{ outM: 33, ropeM: 10 }, BLANK_RODE] });
  expect(mixed.rodes).toEqual([{ chainM: 23, ropeM: 10 }]);
  expect(swingOf(mixed, 0)).toBe(40);
  expect(quickTackle(answersOf(mixed), null)).toEqual(mixed);
});

test('a ball needs only its pennant, and a ring only the boat', () => {
  expect(swingOf(tackle({ mode: 'ball', depthM: NaN, pennantM: 6 }), 0)).toBe(16);
  expect(swingOf(tackle({ mode: 'med', depthM: null, rodes: [BLANK_RODE, BLANK_RODE] }), 0)).toBe(10);
});

test.each([
  { loaM: null },
  { loaM: NaN },
  { depthM: null },
  { depthM: NaN },
  { rodes: [{ outM: 34, ropeM: NaN }, BLANK_RODE] },
  { rodes: [{ outM: 34, ropeM: 35 }, BLANK_RODE] },
  { mode: 'bahamian' },
  { storm: true },
  { mode: 'ball' },
])('there is no tackle with %o', (changes) => {
  expect(tackle(changes)).toBeNull();
});

test('two rodes and a saved boat come back from their stored answers', () => {
  const boat = { id: 'tern', name: 'Tern' };
  const rodes = [
    { outM: 34, ropeM: null },
    { outM: 40, ropeM: 30 },
  ];
  const answers = { ...ANSWERS, boatId: 'tern', mode: 'bahamian', pennantM: 34, rodes };
  expect(quickStartSchema.parse(answersOf(quickTackle(answers, boat)))).toEqual(answers);
});
