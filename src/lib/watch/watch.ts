import { z } from 'zod';

import { berthSchema } from '../fence/berth';
import { fixSchema } from './fix';

/** Worst first. */
export const CAUSES = ['drag', 'swing', 'noGps', 'battery'] as const;
export type Cause = (typeof CAUSES)[number];

export const batterySchema = z.object({ level: z.number(), charging: z.boolean() });
export type Battery = z.infer<typeof batterySchema>;

/** One cause's siren, from when it first rings until it has passed, been heard and its mute is over. */
const alarmSchema = z.object({
  since: z.number(),
  /** Null while the cause holds. */
  passedAt: z.number().nullable(),
  /** Null while it rings. */
  mutedUntil: z.number().nullable(),
});

/** An armed watch. Every time is the phone's clock in milliseconds, taken when the thing arrived. */
export const watchSchema = z.object({
  id: z.string(),
  berth: berthSchema,
  armedAt: z.number(),
  /** When the engine last ran. */
  awakeAt: z.number(),
  /** The last fix that said where the boat is. */
  fix: fixSchema.nullable(),
  /** Arrival of the last fix that was not vague; null until there is one. */
  lastFixAt: z.number().nullable(),
  /** Accuracy of the newest fix when that was vague. */
  vagueM: z.number().nullable(),
  /** The no-GPS siren counts from here: the last fix, or a relaunch. */
  silentFrom: z.number(),
  gpsLost: z.boolean(),
  outsideCount: z.number(),
  /** Which side of the fence the fixes have been on, and since when. */
  beyond: z.boolean(),
  sideSince: z.number(),
  inSector: z.boolean(),
  battery: batterySchema.nullable(),
  /** How many of the battery's warnings have been given since it last charged. */
  batteryWarnings: z.number(),
  alarms: z.partialRecord(z.enum(CAUSES), alarmSchema),
});
export type Watch = z.infer<typeof watchSchema>;
