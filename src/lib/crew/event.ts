import { z } from 'zod';

import { markSchema, sectorSchema } from '../fence/berth';
import { fenceOf, type Fence } from '../fence/fence';
import { positionSchema } from '../geo/position';
import { fixAgeMs, STATUSES, statusOf } from '../watch/status';
import { batterySchema, type Watch } from '../watch/watch';
import { alertSchema, timeSchema, type Alert, type AlertKind } from './alerts';

/** The wire carries a word's place in this list, so the order is part of the format. */
export const BOAT_WORDS = [...STATUSES, 'DISARMED', 'STOPPED'] as const;
export type BoatWord = (typeof BOAT_WORDS)[number];

export const ALERT_WORDS: Record<AlertKind, BoatWord> = {
  drag: 'DRAGGING',
  swing: 'SWING',
  blind: 'NO GPS',
  noGps: 'NO GPS',
  disarmed: 'DISARMED',
  stopped: 'STOPPED',
};

/** A longer name would crowd the invite's QR code. */
const NAME_CHARACTERS = 30;

const metres = z.number().min(0);
const circleSchema = z.object({ centre: positionSchema, swingM: metres, marginM: metres, radiusM: metres });
const fenceSchema: z.ZodType<Fence> = z.object({
  type: z.enum(['circle', 'corridor', 'ring', 'ball']),
  circles: z.tuple([circleSchema], circleSchema),
  sector: sectorSchema.nullable(),
});

/** The whole picture, so that a late joiner needs only one. Its times are the boat's clock. */
export const eventSchema = z.object({
  sequence: z.int().min(0),
  sentAt: timeSchema,
  word: z.enum(BOAT_WORDS),
  name: z.string().nullable(),
  loaM: metres,
  fence: fenceSchema,
  boat: markSchema.nullable(),
  fixAgeS: z.number().min(0).nullable(),
  battery: batterySchema.nullable(),
  alerts: z.array(alertSchema),
});
export type CrewEvent = z.infer<typeof eventSchema>;

function shortened(name: string): string {
  const characters = Array.from(name);
  return characters.length > NAME_CHARACTERS ? `${characters.slice(0, NAME_CHARACTERS - 1).join('')}…` : name;
}

export function eventOf(watch: Watch, alerts: Alert[], sequence: number, now: number): CrewEvent {
  const { berth, fix, lastFixAt, battery } = watch;
  return {
    sequence,
    sentAt: now,
    word: statusOf(watch, now),
    name: berth.boat && shortened(berth.boat.name),
    loaM: berth.loaM,
    fence: fenceOf(berth),
    boat: fix,
    fixAgeS: lastFixAt === null ? null : Math.round(fixAgeMs(watch, now) / 1000),
    battery,
    alerts,
  };
}
