import { round } from '@turf/helpers';

import type { Position } from '../geo/position';
import { BOAT_WORDS, eventSchema, type CrewEvent } from './event';

const tenths = (value: number) => round(value, 1);
/** Six decimals of a degree are 11 cm. */
const placed = ({ lat, lon }: Position) => [round(lat, 6), round(lon, 6)] as const;

/** Values by position and not by name, which halves the invite's QR code. */
function rowOf({ sequence, sentAt, word, name, loaM, fence, boat, fixAgeS, battery, alerts }: CrewEvent) {
  return [
    sequence,
    sentAt,
    BOAT_WORDS.indexOf(word),
    name,
    tenths(loaM),
    fence.type,
    fence.circles.map(
      ({ centre, swingM, marginM, radiusM }) =>
        [...placed(centre), tenths(swingM), tenths(marginM), tenths(radiusM)] as const,
    ),
    fence.sector && [tenths(fence.sector.fromDeg), tenths(fence.sector.toDeg)],
    boat && [...placed(boat), tenths(boat.accuracyM)],
    fixAgeS,
    battery && [round(battery.level, 2), Number(battery.charging)],
    alerts.map(({ kind, at, passedAt }) => [kind, at, passedAt] as const),
  ] as const;
}

function named(row: ReturnType<typeof rowOf>): Record<keyof CrewEvent, unknown> {
  const [sequence, sentAt, word, name, loaM, type, circles, sector, boat, fixAgeS, battery, alerts] = row;
  return {
    sequence,
    sentAt,
    word: BOAT_WORDS[word],
    name,
    loaM,
    fence: {
      type,
      circles: circles.map(([lat, lon, swingM, marginM, radiusM]) => ({
        centre: { lat, lon },
        swingM,
        marginM,
        radiusM,
      })),
      sector: sector && { fromDeg: sector[0], toDeg: sector[1] },
    },
    boat: boat && { lat: boat[0], lon: boat[1], accuracyM: boat[2] },
    fixAgeS,
    battery: battery && { level: battery[0], charging: battery[1] === 1 },
    alerts: alerts.map(([kind, at, passedAt]) => ({ kind, at, passedAt })),
  };
}

export function writeEvent(event: CrewEvent): string {
  return JSON.stringify(rowOf(event));
}

/** Null for anything but a whole event. */
export function readEvent(text: string): CrewEvent | null {
  try {
    return eventSchema.parse(named(JSON.parse(text) as ReturnType<typeof rowOf>));
  } catch {
    return null;
  }
}
