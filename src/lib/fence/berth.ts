import { z } from 'zod';

import { positionSchema } from '../geo/position';

export const MODES = ['regular', 'ball', 'bahamian', 'med', 'linesAshore'] as const;

export type FenceType = 'circle' | 'corridor' | 'ring' | 'ball';

/** What a skipper may type for each length, in metres. */
export const BERTH_RANGES = {
  loaM: { min: 2, max: 100 },
  depthM: { min: 0.1, max: 150 },
  rodeM: { min: 1, max: 600 },
  pennantM: { min: 0.5, max: 100 },
  toleranceM: { min: 0, max: 200 },
  bearingDeg: { min: 0, max: 360 },
};

const metres = z.number().min(0);

/** An anchor, a mooring ball or the phone's place, with the accuracy of the fix that marked it. */
export const markSchema = positionSchema.extend({ accuracyM: metres });
export type Mark = z.infer<typeof markSchema>;

/** Water to keep out of: clockwise from one true bearing to the other, seen from the first mark. */
export const sectorSchema = z.object({ fromDeg: z.number(), toDeg: z.number() });
export type Sector = z.infer<typeof sectorSchema>;

/** What is paid out to one mark. A pennant counts as chain, since it is not allowed any stretch. */
const rodeOutSchema = z.object({ chainM: metres, ropeM: metres });

/** How the boat is made fast, before anything is marked: what a quick start or a plan supplies. */
export const tackleSchema = z.object({
  /** Null for a quick start with no saved boat. */
  boat: z.object({ id: z.string(), name: z.string() }).nullable(),
  planId: z.string().nullable(),
  /** The anchors and rodes in use, which cannot be deleted while the watch is armed. */
  gearIds: z.array(z.string()),
  loaM: metres,
  mode: z.enum(MODES),
  storm: z.boolean(),
  /** Roller to seabed at high and at low water. A ball and a ring ignore both. */
  highHeightM: metres,
  lowHeightM: metres,
  /** One for each mark. */
  rodes: z.tuple([rodeOutSchema], rodeOutSchema),
});
export type Tackle = z.infer<typeof tackleSchema>;

/** Everything the fence is worked out from. It copies the boat's figures, so editing her never moves it. */
export const berthSchema = tackleSchema.extend({
  marks: z.tuple([markSchema], markSchema),
  toleranceM: metres,
  /** What Fence − and + have added. */
  trimM: z.number(),
  sector: sectorSchema.nullable(),
});
export type Berth = z.infer<typeof berthSchema>;

export function fenceTypeOf({ mode, storm }: Pick<Tackle, 'mode' | 'storm'>): FenceType {
  if (mode === 'ball') return 'ball';
  if (mode === 'med' || mode === 'linesAshore') return 'ring';
  return mode === 'bahamian' || storm ? 'corridor' : 'circle';
}
