import { refusalOf, shortScope, trespassOf } from '../../../src/lib/fence/objections';
import { aBerth, ANCHOR, markAt } from '../../support/anchorage';

const rode = (chainM, ropeM = 0) => ({ chainM, ropeM });

describe('a rode must reach the bottom at high water', () => {
  test.each([
    [[rode(17)], { kind: 'rodeTooShort' }],
    [[rode(18.0005)], { kind: 'rodeTooShort' }],
    [[rode(0, 17.5)], { kind: 'rodeTooShort' }],
    [[rode(18.002)], null],
    [[rode(10, 9)], null],
  ])('%j from 18 m up', (rodes, refusal) => {
    expect(refusalOf(aBerth({ rodes }))).toEqual(refusal);
  });

  test('both rodes of a corridor', () => {
    const berth = aBerth({ mode: 'bahamian', rodes: [rode(60), rode(17)] });
    expect(refusalOf(berth)).toEqual({ kind: 'rodeTooShort' });
  });

  test.each(['ball', 'med', 'linesAshore'])('but depth means nothing to %s', (mode) => {
    const berth = aBerth({ mode, rodes: [rode(3)] });
    expect([refusalOf(berth), shortScope(berth)]).toEqual([null, null]);
  });
});

test('a scope under 3:1 is reported, with a millimetre of slack', () => {
  const scopeOn = (chainM) => shortScope(aBerth({ highHeightM: 10, rodes: [rode(chainM)] }));
  expect([25, 29.99, 29.9995, 30].map(scopeOn)).toEqual([2.5, expect.closeTo(2.999, 6), null, null]);
});

test.each([[[rode(34), rode(34)]], [[rode(34)]]])('two marks too far apart for %j are refused', (rodes) => {
  const refusalAt = (apartM) => refusalOf(aBerth({ storm: true, rodes, marks: [ANCHOR, markAt(apartM)] }));
  expect(refusalAt(70.0005)).toBeNull();
  expect(refusalAt(70.01)).toEqual({ kind: 'marksTooFar', apartM: expect.closeTo(70.01), mostM: 70 });
});

test('each mark is allowed the reach of its own rode', () => {
  const berth = aBerth({ storm: true, rodes: [rode(34), rode(20)], marks: [ANCHOR, markAt(60)] });
  expect(refusalOf(berth)).toMatchObject({ mostM: 52 });
});

test('a berth says first if the boat would be outside it, or in its sector', () => {
  const berth = aBerth({ sector: { fromDeg: 80, toDeg: 120 } });
  expect(trespassOf(berth, markAt(50.0005))).toBeNull();
  expect(trespassOf(berth, markAt(50.01, 100))).toEqual({ kind: 'outside', byM: expect.closeTo(0.01, 4) });
  expect(trespassOf(berth, markAt(49, 100))).toEqual({ kind: 'inSector' });
});
