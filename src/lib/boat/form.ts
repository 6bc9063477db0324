import type { LengthUnit } from '../units/units';
import { boatFieldsSchema, SUGGESTIBLE_FIELDS, type BoatFields } from './boat';
import { suggestBoat } from './suggest';

/** A boat as her form holds her. A field is null until filled in, and a number is NaN while it cannot be read. */
export type BoatForm = Pick<BoatFields, 'name' | 'suggested'> & {
  [Field in Exclude<keyof BoatFields, 'name' | 'suggested'>]: BoatFields[Field] | null;
};

export const BLANK_BOAT: BoatForm = {
  name: '',
  loaM: null,
  draftM: null,
  beamM: null,
  dispKg: null,
  windage: null,
  bowRollerM: null,
  sounderRef: null,
  sounderOffsetM: null,
  lockerM3: null,
  unit: null,
  suggested: [...SUGGESTIBLE_FIELDS],
};

/** Suggests whatever was left blank, and touches nothing else. It needs a name, a length and a draft. */
export function completed(form: BoatForm, lengthUnit: LengthUnit): BoatFields {
  const suggestions = suggestBoat({ loaM: form.loaM ?? NaN, draftM: form.draftM ?? NaN });
  const blank = SUGGESTIBLE_FIELDS.filter((field) => form[field] === null || Number.isNaN(form[field]));
  return boatFieldsSchema.parse({
    ...form,
    ...Object.fromEntries(blank.map((field) => [field, suggestions[field]])),
    unit: form.unit ?? lengthUnit,
    suggested: [...new Set([...form.suggested, ...blank])],
  });
}
