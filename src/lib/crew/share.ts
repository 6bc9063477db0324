import { z } from 'zod';

import { alertSchema } from './alerts';

/** The crew's relay and the user's own cloud. */
export const TARGETS = ['relay', 'cloud'] as const;
export type Target = (typeof TARGETS)[number];

/** Sequence numbers are reserved this many at a time, so that an event costs no write. */
const SEQUENCE_BLOCK = 2_000;

/** One watch's sharing, as the boat stores it. The passphrase is in the secure store. */
export const shareSchema = z.object({
  watchId: z.string(),
  code: z.string(),
  on: z.record(z.enum(TARGETS), z.boolean()),
  /** No event has a sequence number above `upTo`. */
  reserved: z.object({ upTo: z.int(), at: z.number() }),
  alerts: z.array(alertSchema),
});
export type Share = z.infer<typeof shareSchema>;
type Reserved = Share['reserved'];

export function newShare(watchId: string, code: string, now: number): Share {
  return { watchId, code, on: { relay: false, cloud: false }, reserved: { upTo: 0, at: now }, alerts: [] };
}

/** Renewed at half way, so that the write has landed long before the block runs out. */
export function reserving(reserved: Reserved, sequence: number, now: number): Reserved {
  return reserved.upTo - sequence > SEQUENCE_BLOCK / 2
    ? reserved
    : { upTo: sequence + SEQUENCE_BLOCK, at: now };
}

/** The seconds since count too, which outrun the events of a run whose writes all failed. */
export function sequenceAfterRestart({ upTo, at }: Reserved, now: number): number {
  return upTo + Math.max(0, Math.ceil((now - at) / 1000));
}

export function isShared(share: Pick<Share, 'on'> | null): boolean {
  return TARGETS.some((target) => share?.on[target]);
}
