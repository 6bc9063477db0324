import { clamp } from '../units/range';
import { inUnit, toStored, type LengthUnit } from '../units/units';
import type { BoatFields, SuggestibleField } from './boat';
import { RODE_RANGES } from './gear';
import { sizeAtLeast } from './sizes';

type Hull = Pick<BoatFields, 'loaM' | 'draftM'>;

/** A hull this shallow for its length is mostly a motor boat or a multihull, and both stand tall. */
const SHALLOW_DRAFT_SHARE = 0.1;

function rounded(value: number): number {
  return Number(value.toPrecision(2));
}

/** Estimates for an ordinary cruising boat, to two figures so that none looks measured. */
export function suggestBoat({ loaM, draftM }: Hull): Pick<BoatFields, SuggestibleField> {
  return {
    beamM: rounded(0.75 * loaM ** (2 / 3)),
    dispKg: rounded(5 * loaM ** 3),
    windage: draftM < SHALLOW_DRAFT_SHARE * loaM ? 'high' : 'med',
    bowRollerM: rounded(0.4 + 0.08 * loaM),
    // The one choice that can never overstate the water under the keel.
    sounderRef: 'surface',
    sounderOffsetM: rounded(draftM / 4),
    // Roomy, so that a guess alone does not raise the locker warning.
    lockerM3: rounded(0.002 * loaM ** 2),
  };
}

/** Brings the fields that are still suggested up to date with length and draft. */
export function resuggested<T extends Hull & Pick<BoatFields, 'suggested'>>(boat: T): T {
  const suggestions = suggestBoat(boat);
  return { ...boat, ...Object.fromEntries(boat.suggested.map((field) => [field, suggestions[field]])) };
}

/** Sized so that a scoop in sand is good in a moderate sea with gusts of 34 kn, at medium windage. */
export function suggestGear(loaM: number, unit: LengthUnit) {
  const massUnit = unit === 'ft' ? 'lb' : 'kg';
  return {
    massKg: toStored(Math.ceil(inUnit(0.15 * loaM ** 2, massUnit)), massUnit),
    chainMm: clamp(sizeAtLeast('chain', 0.8 * loaM, unit).mm, RODE_RANGES.chainMm),
    ropeMm: clamp(sizeAtLeast('rope', 1.3 * loaM, unit).mm, RODE_RANGES.ropeMm),
  };
}
