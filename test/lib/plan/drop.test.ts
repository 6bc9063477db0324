import { fenceTypeOf, tackleSchema } from '../../../src/lib/fence/berth';
import { swingOf } from '../../../src/lib/fence/fence';
import { reachesBottom } from '../../../src/lib/fence/objections';
import { planWithGear } from '../../../src/lib/plan';
import { reassess, sideViewIn, tackleOf } from '../../../src/lib/plan/drop';
import { planSchema, recordOf } from '../../../src/lib/plan/record';
import { boat, input, kinds, plan, rode, twoOfEach } from './locker';

describe('what is really out', () => {
  test('too little names the length that cures it', () => {
    expect(reassess(plan(), [17])).toMatchObject({
      scope: 3.4,
      verdict: 'caution',
      warnings: [{ kind: 'shortScope', letOutToM: 20 }],
    });
  });

  test.each([
    [11.9, []],
    [12.1, ['steepPull']],
    [19.9, ['steepPull']],
    [20.1, ['liftsAnchor']],
  ])('a pull at %d° warns of %j', (angleDeg, expected) => {
    const allRope = plan({}, { rodes: [rode('warp', { chainM: 0, ropeM: 60 })] });
    const result = reassess(allRope, [5 / Math.sin((angleDeg * Math.PI) / 180)]);
    expect(kinds(result.warnings.filter((warning) => 'angleDeg' in warning))).toEqual(expected);
    expect(result.verdict).toBe(angleDeg > 20 ? 'inadequate' : 'caution');
  });

  test('no cure is offered that the rode cannot give', () => {
    expect(
      plan({ windKn: 46 }, { rodes: [rode('main', { chainM: 20, chainMm: 7 })] }).warnings,
    ).toMatchObject([{ kind: 'steepPull', letOutToM: null }]);
  });

  test('an anchor hanging clear holds nothing, and cannot be armed on', () => {
    expect(reassess(plan(), [4])).toMatchObject({
      verdict: 'inadequate',
      marginRatio: 0,
      marginEndsKn: null,
      swingRadiusM: null,
      straightWindKn: null,
      warnings: [{ kind: 'hangingClear', letOutToM: 20 }],
    });
    expect(reachesBottom(tackleOf(plan(), 'plan', [4]))).toBe(false);
  });

  test.each([
    [30, ['snubber', 'unloadWindlass']],
    [31, ['snubber', 'cleatRope', 'ropeOnRoller']],
    [45, ['noSnubber', 'cleatRope', 'ropeOnRoller']],
  ])('%d m of a rode with 30 m of chain is advised %j', (payoutM, expected) => {
    const mixed = plan({}, { rodes: [rode('main', { chainM: 30, ropeM: 40, shackledAnchorId: 'bower' })] });
    expect(kinds(reassess(mixed, [payoutM]).advice)).toEqual(expected);
  });

  test.each([61, -1, NaN])('%d m of a 60 m rode is refused', (payoutM) => {
    expect(reassess(plan(), [payoutM])).toMatchObject({
      verdict: 'invalid',
      warnings: [{ field: 'payoutM' }],
    });
    expect(tackleOf(plan(), 'plan', [payoutM])).toBeNull();
  });

  test('the drawing lifts at the straight-chain wind', () => {
    const result = plan({ storm: true, seaState: 'rough', tideRiseM: 1 }, twoOfEach);
    const regimes = result.rigs.flatMap((rig) =>
      [-0.01, 0.01].map((byKn) => sideViewIn(result, rig, rig.straightWindKn + byKn).regime),
    );
    expect(regimes).toEqual(['flat', 'lifted', 'flat', 'lifted']);
  });
});

describe('the tackle for the watch', () => {
  test('takes the pay-out as shown until one is reported', () => {
    const result = plan(
      { tideFallM: 1 },
      { boat: boat({ unit: 'marks' }), marks: [{ label: 'Red', distanceM: 30 }] },
    );
    const tackle = tackleOf(result, 'plan', []);
    expect(result.payoutM).toBe(20);
    expect(tackle).toEqual({
      boat: { id: 'tern', name: 'Tern' },
      planId: 'plan',
      gearIds: ['bower', 'main'],
      loaM: 10,
      mode: 'regular',
      storm: false,
      highHeightM: 5,
      lowHeightM: 4,
      rodes: [{ chainM: 30, ropeM: 0 }],
    });
    expect(reassess(result).swingRadiusM).toBe(swingOf(tackle, 0));
    expect(tackleOf(result, 'plan', [42]).rodes).toEqual([{ chainM: 42, ropeM: 0 }]);
  });

  test.each([
    [
      { storm: true },
      'corridor',
      [
        [25, 0],
        [10, 30],
      ],
      4,
    ],
    [{ mode: 'med', storm: true }, 'ring', [[25, 0]], 4],
    [{ mode: 'ball', pennantM: 6 }, 'ball', [[6, 0]], 0],
  ])('%j is a %s with one rode for each mark', (conditions, type, rodes, gearCount) => {
    const tackle = tackleSchema.parse(tackleOf(plan(conditions, twoOfEach), 'plan', [null, 40]));
    expect(fenceTypeOf(tackle)).toBe(type);
    expect(tackle.rodes.map(({ chainM, ropeM }) => [chainM, ropeM])).toEqual(rodes);
    expect(tackle.gearIds).toHaveLength(gearCount);
  });

  test.each([{ storm: true }, { mode: 'bahamian' }])(
    '%j on a single anchor is watched as a circle',
    (conditions) => {
      expect(fenceTypeOf(tackleOf(plan(conditions), 'plan', []))).toBe('circle');
    },
  );

  test('is null when nothing holds the boat', () => {
    const plans = [plan({}, { rodes: [] }), plan({ mode: 'ball' }), plan({ depthM: -1 })];
    expect(plans.map((each) => tackleOf(each, 'plan', []))).toEqual([null, null, null]);
  });
});

describe('the stored plan', () => {
  test('survives storage and gives the same result again', () => {
    const chosen = planWithGear(input({ storm: true, pennantM: 0 }, twoOfEach), [
      { anchorId: 'kedge', rodeId: 'main' },
    ]);
    const result = reassess(chosen, [22, 50]);
    const record = planSchema.parse(JSON.parse(JSON.stringify(recordOf(result, 'plan', 1000))));
    expect(record).toMatchObject({
      id: 'plan',
      boatId: 'tern',
      payoutsM: [22, 50],
      warnings: ['shortScope'],
    });
    const gear = record.anchorIds.map((anchorId, index) => ({ anchorId, rodeId: record.rodeIds[index] }));
    const again = reassess(planWithGear(input(record, twoOfEach), gear), record.payoutsM);
    expect(again.rigs).toEqual(result.rigs);
  });

  test('does not exist for a refused plan', () => {
    expect(recordOf(plan({ depthM: -1 }), 'plan', 1000)).toBeNull();
  });
});
