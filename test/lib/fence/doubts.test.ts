import { markDoubt, scopeDoubt } from '../../../src/lib/fence/doubts';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';

const rodes = (...lengths) => lengths.map((outM) => ({ chainM: outM - 4, ropeM: 4 }));

test.each([
  [{ rodes: rodes(14) }, { kind: 'shortScope', scope: 2.8 }],
  [{ rodes: rodes(100) }, null],
  [{ rodes: rodes(350) }, { kind: 'longScope', scope: 70 }],
  [
    { rodes: rodes(35, 101), mode: 'bahamian' },
    { kind: 'longScope', scope: 20.2 },
  ],
  [{ rodes: rodes(6), mode: 'ball', highHeightM: 0 }, null],
])('the scope of %j is doubted as %j', (changes, doubt) => {
  expect(scopeDoubt(aBerth({ highHeightM: 5, ...changes }))).toEqual(doubt);
});

test.each([
  [{}, undefined],
  [{ ageMs: 3_600_000 }, undefined],
  [{ ageMs: 3_600_001 }, 'oldMark'],
  [{ ageMs: 3_600_001, marks: [] }, undefined],
  [{ marks: [ANCHOR, markAt(4.9)] }, 'sameSpot'],
  [{ marks: [ANCHOR, markAt(5.1)] }, undefined],
  [{ assumedSwingsM: [35] }, undefined],
  [{ assumedSwingsM: [34] }, 'rodeChanged'],
  [{ marks: [ANCHOR, markAt(30)], assumedSwingsM: [null, 46] }, 'rodeChanged'],
])('marks with %j are doubted as %s', (changes, kind) => {
  expect(markDoubt({ marks: [ANCHOR], ageMs: 0, assumedSwingsM: [null], ...changes }, aBerth())?.kind).toBe(
    kind,
  );
});

test('a mark is not doubted while the rode is being retyped', () => {
  expect(markDoubt({ marks: [ANCHOR], ageMs: 0, assumedSwingsM: [12] }, null)).toBeNull();
});
