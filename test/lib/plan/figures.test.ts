import { ANCHOR_TYPES } from '../../../src/lib/boat/gear';
import { SEABEDS } from '../../../src/lib/plan/conditions';
import { holdingRow } from '../../../src/lib/plan/holding';
import { anchor, boat, ft, kinds, plan, rode } from './locker';

const inFeet = (rodes) =>
  plan({ depthM: ft(8), windKn: 15 }, { boat: boat({ bowRollerM: ft(6), unit: 'ft' }), rodes });

describe('acceptance', () => {
  test('check 1: 56 ft of chain only, at 4:1', () => {
    const result = inFeet([rode('main', { chainM: ft(100), ropeM: ft(150), shackledAnchorId: 'bower' })]);
    expect(result).toMatchObject({ payoutM: expect.closeTo(ft(56), 9), scope: 4, verdict: 'good' });
    expect(result.rigs[0]).toMatchObject({ planned: { amount: 56, unit: 'ft' }, out: { ropeM: 0 } });
    expect(kinds(result.advice)).toEqual(['snubber', 'unloadWindlass']);
  });

  test('check 3: a short chain takes 6.322:1, with rope on the roller', () => {
    const result = inFeet([rode('main', { chainM: ft(20), ropeM: ft(150) })]);
    expect(result.scope).toBeCloseTo(6.322, 3);
    expect(result.payoutM / ft(1)).toBeCloseTo(88.51, 2);
    expect(result.rigs[0].planned.amount).toBe(89);
    expect(kinds(result.advice)).toEqual(['shackle', 'noSnubber', 'cleatRope', 'ropeOnRoller']);
  });

  test('check 4: when no rode reaches, all of the longest goes out', () => {
    const result = inFeet([
      rode('chain', { chainM: ft(45), shackledAnchorId: 'bower' }),
      rode('longest', { chainM: ft(20), ropeM: ft(50) }),
    ]);
    expect(result).toMatchObject({
      rodeIds: ['longest'],
      payoutM: expect.closeTo(ft(70)),
      scope: expect.closeTo(5),
      verdict: 'caution',
    });
    expect(result.warnings).toMatchObject([
      { kind: 'noRodeReaches', rode: { name: 'longest' }, shortByM: expect.closeTo(ft(18.51)) },
    ]);
  });

  test('check 5: a fluke is wrong for rock, whatever its margin', () => {
    const result = plan({ seabed: 'rock', windKn: 2 }, { anchors: [anchor('fluke', { type: 'fluke' })] });
    expect(result.warnings).toMatchObject([{ kind: 'wrongBottom', betterTypes: ['fisherman', 'claw'] }]);
    expect(result).toMatchObject({ marginRatio: expect.closeTo(5), verdict: 'caution' });
  });
});

describe('depth', () => {
  test.each([
    ['surface', 28, 1.5],
    ['keel', 34, 3],
    ['transducer', 29.6, 1.9],
  ])('a sounder that reads from the %s', (sounderRef, payoutM, clearanceM) => {
    const result = plan({ tideRiseM: 2, tideFallM: 1 }, { boat: boat({ sounderRef, sounderOffsetM: 0.4 }) });
    expect(result.payoutM).toBeCloseTo(payoutM, 9);
    expect(result.clearanceLowM).toBeCloseTo(clearanceM, 9);
  });

  test.each([
    [2, []],
    [2.01, ['lowClearance']],
    [2.49, ['lowClearance']],
    [2.5, ['aground']],
  ])('a fall of %d m warns of %j', (tideFallM, expected) =>
    expect(kinds(plan({ tideFallM }).warnings)).toEqual(expected),
  );

  test('a tide that dries is not good, and the roller stays above the seabed', () => {
    const result = plan({ tideFallM: 12 });
    expect(result.warnings).toEqual([{ kind: 'aground', clearanceM: -9.5, deeperByM: 10 }]);
    expect(result.verdict).toBe('inadequate');
    expect(result.swingRadiusM).toBeCloseTo(Math.sqrt(400 - 1) + 10, 9);
  });

  test.each([
    ['depthM', -3],
    ['depthM', NaN],
    ['windKn', Infinity],
    ['tideRiseM', -1],
  ])('%s of %d is named, and gets no figures', (field, value) => {
    const result = plan({ [field]: value });
    expect(result).toMatchObject({ verdict: 'invalid', payoutM: null, clearanceLowM: null, rigs: [] });
    expect(result.warnings).toMatchObject([{ kind: 'badInput', field, range: { max: expect.any(Number) } }]);
  });
});

describe('scope', () => {
  test.each([
    ['calm', false, 60, 4],
    ['moderate', false, 60, 5],
    ['rough', false, 60, 7],
    ['rough', true, 60, 8],
    ['calm', false, 10, 6],
    ['calm', true, 10, 7],
    ['calm', true, 22, 5],
    ['rough', false, 22, 7],
  ])('%s, storm %s, %d m of chain: %d:1', (seaState, storm, chainM, scope) => {
    expect(plan({ seaState, storm }, { rodes: [rode('main', { chainM, ropeM: 60 })] }).scope).toBe(scope);
  });

  test('a chain of exactly the length needed is enough', () => {
    expect(inFeet([rode('main', { chainM: ft(56) - 0.0005 })])).toMatchObject({ scope: 4, warnings: [] });
  });

  test('all rope takes 7:1 and has no straight-chain wind', () => {
    const result = plan({}, { rodes: [rode('warp', { chainM: 0, chainMm: 0, ropeM: 60 })] });
    expect(result).toMatchObject({ scope: 7, straightWindKn: null, verdict: 'good' });
    expect(result.swingRadiusM).toBeCloseTo(Math.sqrt(38.5 ** 2 - 25) + 10, 9);
  });
});

describe('load and holding', () => {
  test.each([
    ['low', 'calm', 64],
    ['med', 'moderate', 112],
    ['high', 'rough', 240],
  ])('%s windage in a %s sea peaks at %d kg', (windage, seaState, peakKg) =>
    expect(plan({ seaState }, { boat: boat({ windage }) }).peakLoadKg).toBeCloseTo(peakKg, 9),
  );

  test('the chain pulls straight at w(L² − h²) / 2h', () => {
    const liftKg = (2.25 * 0.87 * (400 - 25)) / 10;
    expect(plan().straightWindKn).toBeCloseTo(Math.sqrt(liftKg / 0.2), 6);
  });

  test.each([
    [7.5, 'good'],
    [7.49, 'thin'],
    [5, 'thin'],
    [4.99, 'inadequate'],
  ])('a plow of %d kg is %s', (massKg, verdict) => {
    const result = plan({}, { anchors: [anchor('plow', { type: 'plow', massKg })] });
    expect(result).toMatchObject({ verdict, marginRatio: expect.closeTo(massKg / 5, 9) });
  });

  test('the winds and the mass that a thin margin names give what they promise', () => {
    const light = { anchors: [anchor('light', { massKg: 3 })] };
    const { marginEndsKn, warnings } = plan({}, light);
    expect(plan({ windKn: marginEndsKn }, light).marginRatio).toBeCloseTo(1, 9);
    expect(plan({ windKn: warnings[0].goodToKn }, light).marginRatio).toBeCloseTo(1.5, 9);
    expect(
      plan({}, { anchors: [anchor('new', { massKg: warnings[0].neededMassKg })] }).marginRatio,
    ).toBeCloseTo(1.5, 9);
  });

  test('no wind is no load, not an endless margin', () => {
    expect(plan({ windKn: 0 })).toMatchObject({
      verdict: 'noLoad',
      marginRatio: null,
      peakLoadKg: 0,
      marginEndsKn: plan().marginEndsKn,
    });
  });

  test('only what is out carries the load', () => {
    const withChain = (chainM, ropeMm) => plan({}, { rodes: [rode('main', { chainM, ropeM: 50, ropeMm })] });
    expect(withChain(20, 6).warnings).toEqual([]);
    expect(withChain(10, 6).warnings).toMatchObject([
      {
        kind: 'overWorkingLoad',
        part: 'rope',
        workingLoadKg: expect.closeTo(72.04),
        neededMm: expect.closeTo(6.32),
      },
    ]);
  });

  test('a rode that would part is inadequate, however well the anchor holds', () => {
    const result = plan({ windKn: 40 }, { rodes: [rode('cord', { chainM: 10, ropeM: 50, ropeMm: 4 })] });
    expect(result.marginRatio).toBeGreaterThan(2);
    expect(result).toMatchObject({ verdict: 'inadequate', warnings: [{ kind: 'overBreakingLoad' }] });
  });

  test('the locker must take the whole rode', () => {
    const rodes = [rode('main', { ropeM: 50 })];
    expect(plan({}, { rodes, boat: boat({ lockerM3: 0.092 }) }).warnings).toEqual([]);
    expect(plan({}, { rodes, boat: boat({ lockerM3: 0.091 }) }).warnings).toMatchObject([
      { kind: 'lockerTooSmall', stowedM3: expect.closeTo(0.0916, 9) },
    ]);
  });

  test('the table covers every anchor in every bottom, and its 8 tested figures name sources', () => {
    const rows = ANCHOR_TYPES.flatMap((type) => SEABEDS.map((seabed) => holdingRow(type, seabed)));
    const tested = rows.filter((row) => row.basis === 'tested');
    expect([rows.length, tested.length]).toEqual([42, 8]);
    expect(rows.filter((row) => row.sources[0]?.title)).toEqual(tested);
  });
});
