import { z } from 'zod';

import { BERTH_RANGES, MODES } from '../fence/berth';
import { within } from '../units/range';

export const SEABEDS = ['sand', 'mud', 'clay', 'weed', 'rock', 'shell', 'gravel'] as const;
export type Seabed = (typeof SEABEDS)[number];

export const SEA_STATES = ['calm', 'moderate', 'rough'] as const;
export type SeaState = (typeof SEA_STATES)[number];

/** A little over the world's greatest tide. */
const TIDE_RANGE = { min: 0, max: 20 };

export const CONDITION_RANGES = {
  depthM: BERTH_RANGES.depthM,
  tideRiseM: TIDE_RANGE,
  tideFallM: TIDE_RANGE,
  windKn: { min: 0, max: 150 },
  pennantM: BERTH_RANGES.pennantM,
};

export const conditionsSchema = z.object({
  /** As the sounder reads it. */
  depthM: within(CONDITION_RANGES.depthM),
  seabed: z.enum(SEABEDS),
  seaState: z.enum(SEA_STATES),
  /** Both are counted from the water's level now. */
  tideRiseM: within(CONDITION_RANGES.tideRiseM),
  tideFallM: within(CONDITION_RANGES.tideFallM),
  /** The highest gust expected. */
  windKn: within(CONDITION_RANGES.windKn),
  mode: z.enum(MODES),
  storm: z.boolean(),
  /** On a ball only: the pennant, plus how far the ball wanders. */
  pennantM: within(CONDITION_RANGES.pennantM).nullish(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export function anchorsNeeded({ mode, storm }: Pick<Conditions, 'mode' | 'storm'>): number {
  if (mode === 'ball') return 0;
  return mode === 'bahamian' || storm ? 2 : 1;
}
