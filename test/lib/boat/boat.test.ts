import fc from 'fast-check';

import { BOAT_RANGES, boatSchema, SUGGESTIBLE_FIELDS } from '../../../src/lib/boat/boat';
import { BLANK_BOAT, completed } from '../../../src/lib/boat/form';
import { anchorSchema, RODE_RANGES, rodeMarkSchema, rodeSchema } from '../../../src/lib/boat/gear';
import { COMMON_SIZES, sizeAtLeast, sizeOf } from '../../../src/lib/boat/sizes';
import { suggestBoat, suggestGear, suggestMarkM } from '../../../src/lib/boat/suggest';
import { readQuantity } from '../../../src/lib/units/readQuantity';
import { anchor, boat, plan, rode } from '../plan/locker';

const faults = (schema, record) => schema.safeParse(record).error?.issues.map(({ path }) => path[0]) ?? [];

describe('records', () => {
  test('each fault is on its own field', () => {
    expect(faults(boatSchema, boat({ name: ' ', draftM: -1, suggested: [] }))).toEqual(['name', 'draftM']);
    expect(faults(anchorSchema, anchor('a', { massKg: 0 }))).toEqual(['massKg']);
    expect(faults(rodeMarkSchema, { id: 'm', boatId: 'b', label: 'Red', distanceM: NaN })).toEqual([
      'distanceM',
    ]);
  });

  test.each([
    [{ ropeMm: 0 }, []],
    [{ chainM: 0, chainMm: 0, ropeM: 30 }, []],
    [{ chainM: 0 }, ['chainM']],
    [{ chainMm: 0 }, ['chainMm']],
    [{ chainMm: 1 }, ['chainMm']],
    [{ ropeM: 30, ropeMm: 0 }, ['ropeMm']],
  ])('a rode with %j is faulted on %j', (fields, expected) => {
    expect(faults(rodeSchema, rode('main', fields))).toEqual(expected);
  });
});

describe('suggestions', () => {
  test('any length and draft make a boat and gear that can be saved', () => {
    const hulls = fc.record({
      loaM: fc.double({ ...BOAT_RANGES.loaM, noNaN: true }),
      draftM: fc.double({ ...BOAT_RANGES.draftM, noNaN: true }),
    });
    fc.assert(
      fc.property(hulls, fc.constantFrom('m', 'ft'), (hull, unit) => {
        const gear = suggestGear(hull.loaM, unit);
        expect(
          faults(boatSchema, boat({ ...hull, ...suggestBoat(hull), suggested: SUGGESTIBLE_FIELDS })),
        ).toEqual([]);
        expect(faults(anchorSchema, anchor('a', gear))).toEqual([]);
        expect(faults(rodeSchema, rode('r', gear))).toEqual([]);
      }),
    );
  });

  test('a shallow hull is taken to stand tall', () => {
    expect([1.8, 1].map((draftM) => suggestBoat({ loaM: 12, draftM }).windage)).toEqual(['med', 'high']);
  });

  test("what is left blank is suggested, and none of the skipper's own figures", () => {
    const form = {
      ...BLANK_BOAT,
      name: ' Tern ',
      loaM: 15,
      draftM: 2,
      bowRollerM: 0,
      sounderOffsetM: NaN,
      suggested: [],
    };
    const fields = completed(form, 'ft');
    expect(fields).toMatchObject({
      name: 'Tern',
      beamM: 4.6,
      bowRollerM: 0,
      sounderOffsetM: 0.5,
      unit: 'ft',
    });
    expect(fields.suggested).toEqual(SUGGESTIBLE_FIELDS.filter((field) => field !== 'bowRollerM'));
    expect(completed({ ...fields, beamM: 4 }, 'm')).toEqual({ ...fields, beamM: 4 });
  });

  test('the next mark keeps the spacing of the last two', () => {
    const after = (...marksM) =>
      suggestMarkM(
        marksM.map((distanceM) => ({ distanceM })),
        'm',
      );
    expect([after(), after(5), after(10, 25), after(20, 20), after(600)]).toEqual([10, 10, 40, 30, 600]);
  });

  test.each([6, 10, 12, 18])('the gear suggested for %d m is good in sand at 34 kn', (loaM) => {
    const gear = suggestGear(loaM, 'm');
    const aboard = {
      boat: boat({ loaM, ...suggestBoat({ loaM, draftM: 2 }) }),
      anchors: [anchor('a', gear)],
      rodes: [rode('r', { ...gear, chainM: 20, ropeM: 60 })],
    };
    expect(plan({ windKn: 34, seaState: 'moderate' }, aboard).verdict).toBe('good');
  });
});

describe('sizes', () => {
  test.each(['chain', 'rope'])('each inch size of %s reads back as itself', (part) => {
    for (const size of COMMON_SIZES[part].ft) {
      const { value } = readQuantity(`${size.inches}"`, {
        unit: 'mm',
        range: RODE_RANGES[`${part}Mm`],
        decimalMark: '.',
      });
      expect(sizeOf(part, value)).toEqual(size);
    }
  });

  test('8 mm is not 5/16"', () => {
    expect([8, 7.9375].map((mm) => sizeOf('chain', mm).inches)).toEqual([null, '5/16']);
  });

  test('a size is only ever rounded up', () => {
    expect([8, 8.1, 17.2].map((mm) => sizeAtLeast('chain', mm, 'm').mm)).toEqual([8, 10, 18]);
    expect([12, 25, 26].map((mm) => sizeAtLeast('rope', mm, 'ft').inches)).toEqual(['1/2', '1', '1 1/4']);
  });
});
