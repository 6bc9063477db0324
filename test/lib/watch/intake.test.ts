import { fenceOf } from '../../../src/lib/fence/fence';
import { verdictOn } from '../../../src/lib/watch/fix';
import { isDue, isStale, markingFitness, validFix } from '../../../src/lib/watch/intake';
import { aBerth, atS, fixAt } from '../../support/anchorage';

const raw = (changes) => ({ ...fixAt(0), ...changes });

test.each([
  { lat: NaN },
  { lon: NaN },
  { lon: Infinity },
  { lat: 90.001 },
  { lat: -90.001 },
  { lon: -180.001 },
  { lat: 0, lon: 0 },
  { accuracyM: -1 },
  { accuracyM: NaN },
  { accuracyM: Infinity },
  { at: NaN },
])('a fix with %p is invalid', (changes) => {
  expect(validFix(raw(changes))).toBeNull();
});

test.each([
  { lat: 90 },
  { lat: -90 },
  { lon: 180 },
  { lat: 0 },
  { lon: 0 },
  { headingDeg: 0 },
  { headingDeg: 360 },
])('a fix with %p is kept as it is', (changes) => expect(validFix(raw(changes))).toEqual(raw(changes)));

test.each([null, 0])('an accuracy of %p counts as 5 m', (accuracyM) => {
  expect(validFix(raw({ accuracyM })).accuracyM).toBe(5);
});

test.each([-1, 361, NaN])('a course of %p is no course', (headingDeg) => {
  expect(validFix(raw({ headingDeg })).headingDeg).toBeNull();
});

test('the first fix is stale when stamped over 10 s from the clock, either way', () => {
  const stale = [-10.001, -10, 10, 10.001].map((stampS) => isStale(fixAt(stampS), null, atS(0)));
  expect(stale).toEqual([true, false, false, true]);
});

test('a later fix is stale when stamped no later than the one before, whatever the clock says', () => {
  const stale = [4, 5, 5.001].map((stampS) => isStale(fixAt(stampS), atS(5), atS(9000)));
  expect(stale).toEqual([true, true, false]);
});

test('a fix is due 4.5 s from the last one taken, either way in time', () => {
  const due = [-4.5, -4.499, 4.499, 4.5].map((stampS) => isDue(fixAt(stampS), atS(0)));
  expect(due).toEqual([true, false, false, true]);
  expect(isDue(raw({ at: 0 }), null)).toBe(true);
});

test.each([
  [15, 9_999, 'good'],
  [15.1, 0, 'poor'],
  [5, 10_000, 'old'],
  [5, -10_000, 'old'],
])('for marking, a fix of %d m that is %d ms old is %s', (accuracyM, ageMs, fitness) => {
  expect(markingFitness(raw({ accuracyM }), ageMs)).toBe(fitness);
});

test.each([
  [50.0005, 5, 'inside'],
  [50.002, 5, 'doubtful'],
  [55.0005, 5, 'doubtful'],
  [55.002, 5, 'outside'],
  [30, 50, 'inside'],
  [30, 50.1, 'vague'],
  [129, 80, 'vague'],
  [131, 80, 'outside'],
])('against a 50 m fence, %d m ± %d m is %s', (rangeM, accuracyM, verdict) => {
  expect(verdictOn(fenceOf(aBerth()), fixAt(0, rangeM, 180, accuracyM))).toBe(verdict);
});

test('nothing is inside a fence that is not a number', () => {
  expect(verdictOn(fenceOf(aBerth({ toleranceM: NaN })), fixAt(0))).toBe('doubtful');
});
