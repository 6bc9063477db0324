import fc from 'fast-check';

import { BOAT_RANGES, RODE_UNITS, SOUNDER_REFS, WINDAGES } from '../../../src/lib/boat/boat';
import { ANCHOR_RANGES, ANCHOR_TYPES, RODE_RANGES, rodeSchema } from '../../../src/lib/boat/gear';
import { MODES } from '../../../src/lib/fence/berth';
import { planAnchorage } from '../../../src/lib/plan';
import { CONDITION_RANGES, SEA_STATES, SEABEDS } from '../../../src/lib/plan/conditions';
import { reassess, sideViewIn, tackleOf } from '../../../src/lib/plan/drop';
import table from '../../../src/lib/plan/holdingTable.json';
import { scaleOf } from '../../../src/lib/plan/input';
import { roundedUp } from '../../../src/lib/rode/lengths';
import { anchor, boat, kinds, rode } from './locker';

const evenly = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const oneOf = (list) => fc.constantFrom(...list);
// Doubles crowd at the ends of a range and near zero, which is where a NaN would come from.
const extremes = (ranges) =>
  Object.fromEntries(
    Object.entries(ranges).map(([field, range]) => [field, fc.double({ ...range, noNaN: true })]),
  );

const inputs = (fields, gearCount) =>
  fc.record({
    boat: fc
      .record({
        windage: oneOf(WINDAGES),
        sounderRef: oneOf(SOUNDER_REFS),
        unit: oneOf(RODE_UNITS),
        ...fields.boat,
      })
      .map(boat),
    anchors: fc
      .array(fc.record({ type: oneOf(ANCHOR_TYPES), ...fields.anchor }), gearCount)
      .map((list) => list.map((each, i) => anchor(`a${i}`, each))),
    rodes: fc
      .array(
        fc
          .record({ shackledAnchorId: oneOf([null, 'a0', 'a1']), ...fields.rode })
          .filter((each) => rodeSchema.safeParse(rode('r', each)).success),
        gearCount,
      )
      .map((list) => list.map((each, i) => rode(`r${i}`, each))),
    marks: fc.array(fc.record({ label: fc.constant('Red'), distanceM: evenly(1, 100) }), { maxLength: 4 }),
    conditions: fc.record({
      seabed: oneOf(SEABEDS),
      seaState: oneOf(SEA_STATES),
      storm: fc.boolean(),
      mode: oneOf(MODES),
      ...fields.conditions,
    }),
  });

const likely = {
  boat: { loaM: evenly(5, 16), bowRollerM: evenly(0, 2), lockerM3: evenly(0.25, 1) },
  anchor: { massKg: evenly(2, 80) },
  rode: {
    chainM: fc.oneof(fc.constant(0), evenly(1, 100)),
    chainMm: evenly(6, 13),
    ropeM: fc.oneof(fc.constant(0), evenly(1, 150)),
    ropeMm: evenly(8, 24),
  },
  conditions: {
    depthM: evenly(1, 20),
    tideRiseM: evenly(0, 4),
    tideFallM: evenly(0, 4),
    windKn: evenly(1, 60),
    mode: oneOf(MODES.filter((mode) => mode !== 'ball')),
  },
};
const oneRig = inputs(likely, { minLength: 1, maxLength: 1 });
const lockers = inputs(likely, { minLength: 1, maxLength: 4 });
const anything = inputs(
  {
    boat: extremes(BOAT_RANGES),
    anchor: extremes(ANCHOR_RANGES),
    rode: extremes(RODE_RANGES),
    conditions: extremes(CONDITION_RANGES),
  },
  { maxLength: 3 },
);

const holds = (...args) => fc.assert(fc.property(...args), { numRuns: 500 });
const planIn = (input, changes) =>
  planAnchorage({ ...input, conditions: { ...input.conditions, ...changes } });
const numbersIn = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(numbersIn)
    : typeof value === 'number'
      ? [value]
      : [];

test('more wind never raises the margin', () => {
  holds(oneRig, evenly(0, 40), (input, moreKn) => {
    expect(planIn(input, { windKn: input.conditions.windKn + moreKn }).marginRatio).toBeLessThanOrEqual(
      planAnchorage(input).marginRatio,
    );
  });
});

test('more depth, tide or sea never lowers the length needed', () => {
  holds(oneRig, evenly(0, 10), (input, moreM) => {
    const { depthM, tideRiseM, seaState } = input.conditions;
    const [before] = planAnchorage(input).rigs;
    const rougher = seaState === 'calm' ? 'moderate' : 'rough';
    for (const worse of [
      { depthM: depthM + moreM },
      { tideRiseM: tideRiseM + moreM },
      { seaState: rougher },
      { storm: true },
    ]) {
      const [after] = planIn(input, worse).rigs;
      expect(after.need.lengthM).toBeGreaterThanOrEqual(before.need.lengthM);
      expect(after.planned.lengthM).toBeGreaterThanOrEqual(before.planned.lengthM);
    }
  });
});

test('the unit never changes the answer', () => {
  holds(lockers, oneOf(RODE_UNITS), (given, unit) => {
    const { input, rigs, alternatives, ...answer } = planAnchorage(given);
    expect(planAnchorage({ ...given, boat: { ...given.boat, unit } })).toMatchObject(answer);
  });
});

test('every figure is finite, to the ends of every range', () => {
  holds(fc.oneof(anything, lockers), (input) => {
    const result = planAnchorage(input);
    const views = result.rigs.map((rig) => sideViewIn(result, rig, input.conditions.windKn));
    const figures = numbersIn([result, reassess(result), tackleOf(result, 'plan', []), views]);
    expect(result.verdict).not.toBe('invalid');
    expect(figures.filter((figure) => !Number.isFinite(figure))).toEqual([]);
  });
});

test('poor gear is never called good', () => {
  let goodCount = 0;
  holds(lockers, (input) => {
    const { verdict, rigs, peakLoadKg, warnings } = planAnchorage(input);
    if (verdict !== 'good') return;
    goodCount++;
    const { seabed, seaState, storm, mode } = input.conditions;
    expect(warnings).toEqual([]);
    expect(new Set(rigs.flatMap((rig) => [rig.anchorId, rig.rodeId])).size).toBe(
      storm || mode === 'bahamian' ? 4 : 2,
    );
    for (const { anchor, out, scope, catenary } of rigs) {
      const row = table.rows.find((each) => each.anchorType === anchor.type && each.seabed === seabed);
      expect(row.setProbability).toBeGreaterThanOrEqual(0.5);
      expect(anchor.massKg * row.holdKgPerKgMass * row.setProbability).toBeGreaterThanOrEqual(
        1.5 * peakLoadKg,
      );
      expect(scope).toBeGreaterThanOrEqual({ calm: 4, moderate: 5, rough: 7 }[seaState] + Number(storm));
      expect(catenary.anchorAngleDeg).toBeLessThanOrEqual(12);
      if (out.chainM > 0) expect((500 * out.chainMm ** 2) / 4).toBeGreaterThan(9.8 * peakLoadKg);
      if (out.ropeM > 0) expect((157 * out.ropeMm ** 2) / 8).toBeGreaterThan(9.8 * peakLoadKg);
    }
  });
  expect(goodCount).toBeGreaterThan(10);
});

test('paying out what is shown brings no new warning, and no rope that was not planned', () => {
  holds(lockers, (input) => {
    const planned = planAnchorage(input);
    const shown = reassess(planned);
    expect(shown.warnings.length).toBeLessThanOrEqual(planned.warnings.length);
    expect(kinds(shown.warnings)).not.toContain('shortScope');
    expect(shown.rigs.map(({ out }) => out.ropeM > 0)).toEqual(planned.rigs.map(({ out }) => out.ropeM > 0));
  });
});

test('letting out what a warning asks for ends that warning', () => {
  const cured = new Set();
  holds(oneRig, evenly(0.1, 1), (input, share) => {
    const planned = planAnchorage(input);
    const { warnings } = reassess(planned, [share * planned.payoutM]);
    for (const { kind, letOutToM, rode } of warnings.filter((warning) => warning.letOutToM)) {
      const { lengthM } = roundedUp(letOutToM, rode, scaleOf(input));
      expect(kinds(reassess(planned, [lengthM]).warnings)).not.toContain(kind);
      cured.add(kind);
    }
  });
  expect(cured).toEqual(new Set(['hangingClear', 'shortScope', 'steepPull', 'liftsAnchor']));
});
