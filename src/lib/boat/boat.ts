import { z } from 'zod';

import { BERTH_RANGES } from '../fence/berth';
import { within } from '../units/range';

export const WINDAGES = ['low', 'med', 'high'] as const;
export type Windage = (typeof WINDAGES)[number];

/** Where the sounder measures from. */
export const SOUNDER_REFS = ['surface', 'keel', 'transducer'] as const;
export type SounderRef = (typeof SOUNDER_REFS)[number];

export const RODE_UNITS = ['ft', 'm', 'fathom', 'shot', 'marks'] as const;
export type RodeUnit = (typeof RODE_UNITS)[number];

export const BOAT_RANGES = {
  loaM: BERTH_RANGES.loaM,
  beamM: { min: 0.5, max: 30 },
  draftM: { min: 0.05, max: 10 },
  dispKg: { min: 10, max: 5_000_000 },
  bowRollerM: { min: 0, max: 15 },
  sounderOffsetM: { min: 0, max: 10 },
  lockerM3: { min: 0.001, max: 50 },
};

export const LONGEST_NAME = 60;
export const nameSchema = z.string().trim().min(1).max(LONGEST_NAME);
export const idSchema = z.string().min(1);

/** The fields that can be guessed from length and draft. */
export const SUGGESTIBLE_FIELDS = [
  'beamM',
  'dispKg',
  'windage',
  'bowRollerM',
  'sounderRef',
  'sounderOffsetM',
  'lockerM3',
] as const;
export type SuggestibleField = (typeof SUGGESTIBLE_FIELDS)[number];

/** What the boat's form edits. */
export const boatFieldsSchema = z.object({
  name: nameSchema,
  loaM: within(BOAT_RANGES.loaM),
  beamM: within(BOAT_RANGES.beamM),
  draftM: within(BOAT_RANGES.draftM),
  dispKg: within(BOAT_RANGES.dispKg),
  windage: z.enum(WINDAGES),
  /** Above the water. */
  bowRollerM: within(BOAT_RANGES.bowRollerM),
  sounderRef: z.enum(SOUNDER_REFS),
  /** The transducer's depth. It counts only when the sounder measures from there. */
  sounderOffsetM: within(BOAT_RANGES.sounderOffsetM),
  lockerM3: within(BOAT_RANGES.lockerM3),
  unit: z.enum(RODE_UNITS),
  /** The fields that still hold our guess and not the skipper's figure. */
  suggested: z.array(z.enum(SUGGESTIBLE_FIELDS)),
});
export type BoatFields = z.infer<typeof boatFieldsSchema>;

export const boatSchema = boatFieldsSchema.extend({ id: idSchema, createdAt: z.number() });
export type Boat = z.infer<typeof boatSchema>;
