import { z } from 'zod';

import type { Berth, Mark } from '../../src/lib/fence/berth';
import { STATUSES } from '../../src/lib/watch/status';

const pair = z.tuple([z.number(), z.number()]);
const place = z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]);

export const caseSchema = z
  .object({
    name: z.string(),
    track: z.string(),
    fence: z.enum(['circle', 'corridor', 'ring', 'ball']),
    anchor: place,
    anchor2: place.optional(),
    swingM: z.number().positive(),
    toleranceM: z.number().min(0),
    accuracyM: z.number().min(0),
    sector: pair.optional(),
    actions: z
      .array(
        z.union([
          z.object({ t: z.number(), do: z.enum(['mute', 'restart']) }),
          z.object({ t: z.number(), do: z.literal('fence'), m: z.number() }),
        ]),
      )
      .default([]),
    endS: z.number().default(0),
    // Strict, so that a misspelt expectation cannot pass by being ignored.
    expect: z
      .strictObject({
        first: z.partialRecord(z.enum(STATUSES), pair.nullable()),
        siren: z.array(z.tuple([z.number(), z.boolean()])),
        chimes: z.array(z.number()),
        fenceM: z.number(),
      })
      .partial()
      .default({}),
  })
  .refine((each) => each.fence !== 'corridor' || each.anchor2, 'A corridor needs anchor2.');
export type Case = z.infer<typeof caseSchema>;

const MODE_OF = { circle: 'regular', corridor: 'bahamian', ring: 'med', ball: 'ball' } as const;

/** A boat of no length in no depth swings exactly her rode. */
export function berthOf({ fence, anchor, anchor2, swingM, toleranceM, accuracyM, sector }: Case): Berth {
  const mark = ([lat, lon]: [number, number]): Mark => ({ lat, lon, accuracyM });
  const rode = { chainM: swingM, ropeM: 0 };
  const second = fence === 'corridor' && anchor2;
  return {
    boat: null,
    planId: null,
    gearIds: [],
    loaM: 0,
    mode: MODE_OF[fence],
    storm: false,
    highHeightM: 0,
    lowHeightM: 0,
    rodes: second ? [rode, rode] : [rode],
    marks: second ? [mark(anchor), mark(second)] : [mark(anchor)],
    toleranceM,
    trimM: 0,
    sector: sector ? { fromDeg: sector[0], toDeg: sector[1] } : null,
  };
}
