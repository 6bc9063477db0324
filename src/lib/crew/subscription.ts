import { z } from 'zod';

import { ALERT_KINDS } from './alerts';
import { eventSchema } from './event';

const entrySchema = z.object({
  kind: z.enum([...ALERT_KINDS, 'joined', 'noLink']),
  /** An alert keeps the boat's own times. */
  at: z.number(),
  passedAt: z.number().nullable(),
  heardAt: z.number(),
  /** Its siren has not been silenced on this phone. */
  ringing: z.boolean(),
});
export type Entry = z.infer<typeof entrySchema>;

/** What a crew phone knows of the watch that it follows. Its times are this phone's clock. */
export const subscriptionSchema = z.object({
  code: z.string(),
  /** A hash of the key. It opens nothing, and tells whether the secure store holds the right key. */
  keyHash: z.string(),
  joinedAt: z.number(),
  awakeAt: z.number(),
  event: eventSchema.nullable(),
  /** When that event was true, as near as this phone can tell: its arrival, less any lateness. */
  lastEventAt: z.number().nullable(),
  /** When a relay last brought an event, and first did in this run of the app. */
  arrivedAt: z.number().nullable(),
  firstArrivedAt: z.number().nullable(),
  /** How far ahead of this one the boat's clock is known to be. */
  leadMs: z.number(),
  noLinkChimedAt: z.number().nullable(),
  silencedAt: z.number().nullable(),
  history: z.array(entrySchema),
});
export type CrewSubscription = z.infer<typeof subscriptionSchema>;

export function subscribed(code: string, keyHash: string, now: number): CrewSubscription {
  return {
    code,
    keyHash,
    joinedAt: now,
    awakeAt: now,
    event: null,
    lastEventAt: null,
    arrivedAt: null,
    firstArrivedAt: null,
    leadMs: 0,
    noLinkChimedAt: null,
    silencedAt: null,
    history: [{ kind: 'joined', at: now, passedAt: null, heardAt: now, ringing: false }],
  };
}

/** The entry for a trouble of this kind that is not yet over. */
export function unpassed({ history }: CrewSubscription, kind: Entry['kind']): Entry | undefined {
  return history.find((entry) => entry.kind === kind && entry.passedAt === null);
}
