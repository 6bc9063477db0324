import { z } from 'zod';

import { BERTH_RANGES } from '../fence/berth';
import { within } from '../units/range';
import { idSchema, nameSchema } from './boat';

export const ANCHOR_TYPES = ['plow', 'scoop', 'claw', 'fluke', 'fisherman', 'mushroom'] as const;
export type AnchorType = (typeof ANCHOR_TYPES)[number];

export const ANCHOR_RANGES = {
  massKg: { min: 0.5, max: 2000 },
  sizeIndex: { min: 0, max: 10_000 },
};

export const RODE_RANGES = {
  chainM: { min: 0, max: BERTH_RANGES.rodeM.max },
  chainMm: { min: 3, max: 50 },
  ropeM: { min: 0, max: BERTH_RANGES.rodeM.max },
  ropeMm: { min: 4, max: 100 },
};

export const RODE_MARK_RANGES = { distanceM: BERTH_RANGES.rodeM };

const aboard = { id: idSchema, boatId: idSchema };

export const anchorSchema = z.object({
  ...aboard,
  name: nameSchema,
  type: z.enum(ANCHOR_TYPES),
  massKg: within(ANCHOR_RANGES.massKg),
  /** The maker's size number, or 0. No figure depends on it. */
  sizeIndex: within(ANCHOR_RANGES.sizeIndex),
});
export type Anchor = z.infer<typeof anchorSchema>;

/** A part of no length needs no size. The errors are keys for the form to word. */
export const rodeSchema = z
  .object({
    ...aboard,
    name: nameSchema,
    chainM: within(RODE_RANGES.chainM),
    chainMm: within(RODE_RANGES.chainMm).or(z.literal(0)),
    ropeM: within(RODE_RANGES.ropeM),
    ropeMm: within(RODE_RANGES.ropeMm).or(z.literal(0)),
    shackledAnchorId: idSchema.nullable(),
  })
  .refine((rode) => rode.chainM + rode.ropeM >= BERTH_RANGES.rodeM.min, {
    path: ['chainM'],
    error: 'noLength',
  })
  .refine((rode) => rode.chainM === 0 || rode.chainMm > 0, { path: ['chainMm'], error: 'noSize' })
  .refine((rode) => rode.ropeM === 0 || rode.ropeMm > 0, { path: ['ropeMm'], error: 'noSize' });
export type Rode = z.infer<typeof rodeSchema>;

export const rodeMarkSchema = z.object({
  ...aboard,
  label: nameSchema,
  /** From the anchor. */
  distanceM: within(RODE_MARK_RANGES.distanceM),
});
export type RodeMark = z.infer<typeof rodeMarkSchema>;

/** How many more of each it takes to lay this many anchors. */
export function gearLacking(gear: { anchors: readonly Anchor[]; rodes: readonly Rode[] }, needed: number) {
  return {
    anchors: Math.max(0, needed - gear.anchors.length),
    rodes: Math.max(0, needed - gear.rodes.length),
  };
}
