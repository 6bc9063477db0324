import { z } from 'zod';

import { conditionsSchema, type Conditions } from './conditions';

const typed = z.number().nullable();

/** The conditions as far as they are filled in. A number is null until typed, and NaN while it cannot be read. */
export const entriesSchema = conditionsSchema.extend({
  depthM: typed,
  tideRiseM: typed,
  tideFallM: typed,
  windKn: typed,
  pennantM: typed,
});
export type Entries = z.infer<typeof entriesSchema>;

/** A breezy night rather than a still one. The depth is never guessed. */
export const FIRST_ENTRIES: Entries = {
  depthM: null,
  seabed: 'sand',
  seaState: 'moderate',
  tideRiseM: null,
  tideFallM: null,
  windKn: 25,
  mode: 'regular',
  storm: false,
  pennantM: null,
};

/** An empty tide is no tide. An empty depth or wind is left for the planner to refuse. */
export function conditionsOf(entries: Entries): Conditions {
  return {
    ...entries,
    depthM: entries.depthM ?? NaN,
    windKn: entries.windKn ?? NaN,
    tideRiseM: entries.tideRiseM ?? 0,
    tideFallM: entries.tideFallM ?? 0,
  };
}

/** By now the tide has turned. */
const STALE_MS = 6 * 3_600_000;

/** The age of entries that belong to an earlier anchorage; null while they are tonight's. */
export function staleForMs(enteredAt: number | null, now: number): number | null {
  return enteredAt !== null && now - enteredAt > STALE_MS ? now - enteredAt : null;
}
