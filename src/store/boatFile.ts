import { z } from 'zod';

import { boatSchema, idSchema, type Boat } from '../lib/boat/boat';
import { anchorSchema, rodeMarkSchema, rodeSchema } from '../lib/boat/gear';
import { entriesSchema, FIRST_ENTRIES } from '../lib/plan/entries';
import { planSchema } from '../lib/plan/record';
import { pairingSchema } from '../lib/plan/rig';

export const boatFileSchema = z.object({
  boat: boatSchema,
  anchors: z.array(anchorSchema),
  rodes: z.array(rodeSchema),
  /** In order from the anchor. */
  marks: z.array(rodeMarkSchema),
  entries: entriesSchema,
  enteredAt: z.number().nullable(),
  /** Gear that the skipper has picked over the planner's choice. */
  chosen: z.array(pairingSchema),
  /** Reported but not yet armed on, by rode. Null is a field left empty. */
  paidOutM: z.record(idSchema, z.number().nullable()),
  /** Those that a watch was armed on, oldest first. */
  plans: z.array(planSchema),
});

/** All that is kept about one boat. It is one record, so that an unreadable boat costs no other. */
export type BoatFile = z.infer<typeof boatFileSchema>;

export type GearKind = 'anchors' | 'rodes' | 'marks';
export type Gear<Kind extends GearKind = GearKind> = BoatFile[Kind][number];

export function newFile(boat: Boat): BoatFile {
  const planning = { entries: FIRST_ENTRIES, enteredAt: null, chosen: [], paidOutM: {}, plans: [] };
  return { boat, anchors: [], rodes: [], marks: [], ...planning };
}

/** Adds the item, or replaces it where it stands. It throws rather than make a file that would not open. */
export function withGear<Kind extends GearKind>(file: BoatFile, kind: Kind, item: Gear<Kind>): BoatFile {
  const byId = new Map([...file[kind], item].map((each) => [each.id, each]));
  const next: BoatFile = { ...file, [kind]: boatFileSchema.shape[kind].parse([...byId.values()]) };
  return { ...next, marks: [...next.marks].sort((a, b) => a.distanceM - b.distanceM) };
}

/** Takes the item away, with everything that points at it. Past plans are history, and stay as they were. */
export function withoutGear(file: BoatFile, id: string): BoatFile {
  const isOther = (item: Gear) => item.id !== id;
  const { [id]: _gone, ...paidOutM } = file.paidOutM;
  return {
    ...file,
    anchors: file.anchors.filter(isOther),
    rodes: file.rodes
      .filter(isOther)
      .map((rode) => (rode.shackledAnchorId === id ? { ...rode, shackledAnchorId: null } : rode)),
    marks: file.marks.filter(isOther),
    chosen: file.chosen.filter(({ anchorId, rodeId }) => anchorId !== id && rodeId !== id),
    paidOutM,
  };
}
