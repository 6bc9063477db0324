import { clamp } from '../units/range';
import { inUnit, toStored, type LengthUnit } from '../units/units';
import type { BoatFields, SuggestibleField } from './boat';
import { RODE_MARK_RANGES, RODE_RANGES } from './gear';
import { sizeAtLeast, UNITS_WITH } from './sizes';

type Hull = Pick<BoatFields, 'loaM' | 'draftM'>;

/** A hull this shallow for its length is mostly a motor boat or a multihull, and both stand tall. */
const SHALLOW_DRAFT_SHARE = 0.1;

export function isShallow({ loaM, draftM }: Hull): boolean {
  return draftM < SHALLOW_DRAFT_SHARE * loaM;
}

/** Chain is sold, and marked, in round lengths. */
const ROUND_LENGTH_M = { m: 10, ft: toStored(25, 'ft') };

function rounded(value: number): number {
  return Number(value.toPrecision(2));
}

/** Estimates for an ordinary cruising boat, to two figures so that none looks measured. */
export function suggestBoat({ loaM, draftM }: Hull): Pick<BoatFields, SuggestibleField> {
  return {
    beamM: rounded(0.75 * loaM ** (2 / 3)),
    dispKg: rounded(5 * loaM ** 3),
    windage: isShallow({ loaM, draftM }) ? 'high' : 'med',
    bowRollerM: rounded(0.4 + 0.08 * loaM),
    // The one choice that can never overstate the water under the keel.
    sounderRef: 'surface',
    sounderOffsetM: rounded(draftM / 4),
    // Roomy, so that a guess alone does not raise the locker warning.
    lockerM3: rounded(0.002 * loaM ** 2),
  };
}

/** Sized so that a scoop in sand is good in a moderate sea with gusts of 34 kn, at medium windage. */
export function suggestGear(loaM: number, unit: LengthUnit) {
  const massUnit = UNITS_WITH[unit].mass;
  return {
    massKg: toStored(Math.ceil(inUnit(0.15 * loaM ** 2, massUnit)), massUnit),
    chainM: Math.ceil((4 * loaM) / ROUND_LENGTH_M[unit]) * ROUND_LENGTH_M[unit],
    chainMm: clamp(sizeAtLeast('chain', 0.8 * loaM, unit).mm, RODE_RANGES.chainMm),
    ropeMm: clamp(sizeAtLeast('rope', 1.3 * loaM, unit).mm, RODE_RANGES.ropeMm),
  };
}

/** The next mark keeps the spacing of the last two. The marks are in order from the anchor. */
export function suggestMarkM(marks: readonly { distanceM: number }[], unit: LengthUnit): number {
  const lastM = marks.at(-1)?.distanceM ?? 0;
  const spacingM = lastM - (marks.at(-2)?.distanceM ?? 0);
  return clamp(lastM + (spacingM || ROUND_LENGTH_M[unit]), RODE_MARK_RANGES.distanceM);
}
