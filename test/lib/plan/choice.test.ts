import { choosing, planWithGear } from '../../../src/lib/plan';
import { anchor, input, kinds, plan, rode, twoOfEach } from './locker';

const listed = ({ alternatives }) =>
  alternatives.map(({ rig, reason }) => `${rig.anchorId} ${rig.rodeId} ${reason.kind}`);

describe('ranking', () => {
  test('lists every other pairing with its reason', () => {
    const result = plan({}, { ...twoOfEach, rodes: [rode('stub', { chainM: 15 }), ...twoOfEach.rodes] });
    expect(result).toMatchObject({ anchorIds: ['bower'], rodeIds: ['main'] });
    expect(listed(result)).toEqual([
      'bower warp needsMoreRode',
      'kedge main holdsLess',
      'kedge warp holdsLess',
      'bower stub rodeTooShort',
      'kedge stub rodeTooShort',
    ]);
  });

  const inWeed = (massKg) =>
    plan(
      { seabed: 'weed' },
      {
        anchors: [
          anchor('plow', { type: 'plow', massKg: 40 }),
          anchor('hook', { type: 'fisherman', massKg }),
        ],
      },
    );

  test('suiting the bottom comes before margin', () => {
    expect(inWeed(17)).toMatchObject({ anchorIds: ['hook'], verdict: 'thin' });
    expect(listed(inWeed(17))).toEqual(['plow main wrongBottom']);
  });

  test('an anchor that suits the bottom but cannot hold the boat loses to one that can', () => {
    const result = inWeed(3);
    expect(result).toMatchObject({
      anchorIds: ['plow'],
      marginRatio: expect.closeTo(1.8),
      verdict: 'caution',
    });
    expect(result.alternatives).toMatchObject([
      { rig: { marginRatio: expect.closeTo(0.18) }, reason: { kind: 'noMargin' } },
    ]);
  });

  test('shackled gear wins only while it is good', () => {
    const gear = { ...twoOfEach, rodes: [rode('main', { shackledAnchorId: 'kedge' })] };
    expect(listed(plan({}, gear))).toEqual(['bower main notShackled']);
    expect(plan({ windKn: 0 }, gear).anchorIds).toEqual(['kedge']);
    expect(listed(plan({ windKn: 25 }, gear))).toEqual(['kedge main thinMargin']);
  });

  test('a sound rode beats an overloaded one', () => {
    const rodes = [
      rode('cord', { chainM: 15, ropeM: 50, ropeMm: 6 }),
      rode('warp', { chainM: 10, ropeM: 50 }),
    ];
    expect(plan({}, { rodes }).rodeIds).toEqual(['warp']);
  });

  test('with no wind the stronger anchor still wins', () => {
    expect(plan({ windKn: 0 }, twoOfEach).anchorIds).toEqual(['bower']);
  });
});

describe("the skipper's choice", () => {
  const kedgeOnWarp = { anchorId: 'kedge', rodeId: 'warp' };

  test('is planned, and the recommendation is offered back', () => {
    const result = planWithGear(input({}, twoOfEach), choosing(plan({}, twoOfEach), kedgeOnWarp));
    expect(result).toMatchObject({ anchorIds: ['kedge'], payoutM: 30, marginRatio: 2.125 });
    expect(listed(result)[0]).toBe('bower main recommended');
  });

  test('gives way when the gear has left the boat', () => {
    expect(planWithGear(input(), [kedgeOnWarp]).anchorIds).toEqual(['bower']);
  });

  test('never puts one rode on two anchors', () => {
    const chosen = choosing(plan({ storm: true }, twoOfEach), { anchorId: 'bower', rodeId: 'warp' });
    expect(planWithGear(input({ storm: true }, twoOfEach), chosen)).toMatchObject({
      anchorIds: ['bower', 'kedge'],
      rodeIds: ['warp', 'main'],
    });
  });

  test('can replace the second anchor and keep the first', () => {
    const spare = { anchorId: 'spare', rodeId: 'warp' };
    expect(choosing(plan({ storm: true }, twoOfEach), spare, 1)).toEqual([
      { anchorId: 'bower', rodeId: 'main' },
      spare,
    ]);
  });
});

describe('ways of lying', () => {
  test.each([
    [{ storm: true }, [25, 35]],
    [{ mode: 'bahamian' }, [20, 30]],
    [{ mode: 'med', storm: true }, [25, 35]],
  ])('%j pays out %j and has the margin of the weaker anchor', (conditions, payoutsM) => {
    const result = plan(conditions, twoOfEach);
    expect(result).toMatchObject({
      anchorIds: ['bower', 'kedge'],
      rodeIds: ['main', 'warp'],
      marginRatio: 2.125,
    });
    expect(result.rigs.map((rig) => rig.payoutM)).toEqual(payoutsM);
  });

  test('two anchors report the wider swing', () => {
    expect(plan({ mode: 'bahamian' }, twoOfEach).swingRadiusM).toBeCloseTo(Math.sqrt(32 ** 2 - 25) + 10, 9);
  });

  test('a short second rode is named, without claiming that none reaches', () => {
    const result = plan(
      { storm: true },
      { ...twoOfEach, rodes: [rode('main'), rode('stub', { chainM: 22 })] },
    );
    expect(result.warnings).toMatchObject([{ kind: 'rodeTooShort', rode: { id: 'stub' }, shortByM: 3 }]);
  });

  test.each([
    [{}, { anchors: [] }, 1, 0, null],
    [{}, { rodes: [] }, 0, 1, null],
    [{ storm: true }, { anchors: [], rodes: [] }, 2, 2, null],
    [{ storm: true }, {}, 1, 1, 25],
    [{ mode: 'bahamian' }, { anchors: twoOfEach.anchors }, 0, 1, 20],
  ])('missing gear is counted (%#)', (conditions, gear, anchors, rodes, payoutM) => {
    expect(plan(conditions, gear)).toMatchObject({
      verdict: 'missingGear',
      payoutM,
      warnings: [{ kind: 'missingGear', anchors, rodes }],
      clearanceLowM: 2.5,
    });
  });

  test('a mooring needs no gear and gets no margin', () => {
    const result = plan({ mode: 'ball', storm: true, pennantM: 6 }, { anchors: [] });
    expect(result).toMatchObject({
      verdict: 'unverified',
      marginRatio: null,
      marginEndsKn: null,
      payoutM: null,
      swingRadiusM: 16,
      alternatives: [],
    });
    expect(kinds(result.warnings)).toEqual(['mooringUnverified']);
  });

  test('a mooring asks for its pennant, and nothing else minds it', () => {
    expect(plan({ mode: 'ball' })).toMatchObject({
      swingRadiusM: null,
      warnings: [{ kind: 'mooringUnverified' }, { kind: 'noPennant' }],
    });
    expect(plan({ pennantM: 0 }).verdict).toBe('good');
  });

  test.each(['med', 'linesAshore'])('%s keeps to the ring and says how far out to drop', (mode) => {
    const result = plan({ mode });
    expect(result).toMatchObject({ payoutM: 20, swingRadiusM: 10 });
    expect(result.advice.find(({ kind }) => kind === 'dropOff').fromSternM).toBeCloseTo(29.365, 3);
  });
});
