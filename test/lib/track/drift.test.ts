import { driftOf, withRecent } from '../../../src/lib/track/drift';
import { fixAt } from '../../support/anchorage';

test('drift is the course and speed made good from the first recent fix to the last', () => {
  const recent = [fixAt(0, 0), fixAt(30, 90, 10), fixAt(60, 1852 / 60, 200)];
  expect(driftOf(recent)).toEqual({ towardDeg: expect.closeTo(200), speedKn: expect.closeTo(1) });
});

test('it takes two fixes', () => {
  expect([driftOf([]), driftOf([fixAt(0)])]).toEqual([null, null]);
});

test('recent fixes go back one minute', () => {
  expect(withRecent([fixAt(0), fixAt(1)], fixAt(61))).toEqual([fixAt(1), fixAt(61)]);
});

test('fixes not stamped before the newest are let go, so a speed is never negative or infinite', () => {
  expect(withRecent([fixAt(5), fixAt(9000)], fixAt(5, 40))).toEqual([fixAt(5, 40)]);
});
