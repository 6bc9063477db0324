import { changeOf } from '../../../src/lib/fence/change';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';

test('an edit that leaves the fence where it is, is no change', () => {
  expect(changeOf(aBerth(), aBerth({ toleranceM: 0.4, sector: { fromDeg: 0, toDeg: 90 } }))).toBeNull();
});

test.each([
  [{ toleranceM: 0.5 }, { toRadiusM: 50.5, drastic: false }],
  [{ toleranceM: 25 }, { fromRadiusM: 50, toRadiusM: 75, drastic: false }],
  [{ toleranceM: 26 }, { drastic: true }],
  [{ trimM: -10 }, { toRadiusM: 40, drastic: false }],
  [{ marks: [markAt(12)] }, { movedM: expect.closeTo(12), drastic: false }],
  [{ marks: [markAt(30)] }, { drastic: true }],
])('%j comes to %j', (changes, change) => {
  expect(changeOf(aBerth(), aBerth(changes))).toMatchObject(change);
});

test('of two anchors, the one that changes more is told', () => {
  const twin = (marks) => aBerth({ mode: 'bahamian', marks });
  const before = twin([ANCHOR, markAt(40)]);
  expect(changeOf(before, twin([markAt(2), markAt(47)])).movedM).toBeCloseTo(7);
  expect(changeOf(before, twin([markAt(9), markAt(47)])).movedM).toBeCloseTo(9);
});
