import { z } from 'zod';

import { LENGTH_UNITS, type LengthUnit } from '../lib/units/units';
import type { Records } from '../services/runtime/records';
import { createStored, type Stored } from './stored';

const schema = z.object({
  unit: z.enum(LENGTH_UNITS),
  night: z.boolean(),
  satellite: z.boolean(),
  headsUp: z.boolean(),
  chimeVolume: z.number().min(0).max(1),
  /** "Will it wake me?" opens unasked on the first night only. */
  readinessSeen: z.boolean(),
});
export type Settings = z.infer<typeof schema>;

export function createSettings(records: Records, unit: LengthUnit): Stored<Settings> {
  return createStored(
    records,
    { name: 'settings', version: 1, schema },
    { unit, night: false, satellite: false, headsUp: false, chimeVolume: 0.7, readinessSeen: false },
  );
}
