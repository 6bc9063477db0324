import { z } from 'zod';

import { SETTLED_INSIDE_MS } from '../watch/limits';
import type { Watch } from '../watch/watch';

/** Worst first. `blind` is a GPS silence that has come to a siren. */
const DANGERS = ['drag', 'swing', 'blind', 'noGps'] as const;
export const ALERT_KINDS = [...DANGERS, 'disarmed', 'stopped'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
export type Ending = Exclude<AlertKind, (typeof DANGERS)[number]>;

/** Within the dates that `Intl` will print. */
export const timeSchema = z.number().min(0).max(8e15);

/** All that a gateway is told. The two together name the alert, by whichever way it comes. */
export const pushAlertSchema = z.object({ kind: z.enum(ALERT_KINDS), at: timeSchema });
export type PushAlert = z.infer<typeof pushAlertSchema>;

export const alertSchema = pushAlertSchema.extend({ passedAt: timeSchema.nullable() });
export type Alert = z.infer<typeof alertSchema>;

const RECENT_ALERTS = 6;

export function isSameAlert(a: { kind: string; at: number }, b: { kind: string; at: number }): boolean {
  return a.kind === b.kind && a.at === b.at;
}

/** What rings on the boat rings ashore, since a chime wakes nobody. */
export function wakes(kind: string): boolean {
  return kind === 'drag' || kind === 'swing' || kind === 'blind';
}

function holds({ alarms, gpsLost }: Watch, kind: (typeof DANGERS)[number]): boolean {
  return kind === 'noGps' ? gpsLost : alarms[kind === 'blind' ? 'noGps' : kind]?.passedAt === null;
}

/**
 * The recent alerts, brought up to date; the same list if nothing has changed. They follow the causes and not
 * the siren: with nobody aboard to mute it, a second drag starts no new siren.
 */
export function alertsOn(watch: Watch, before: Alert[], now: number): Alert[] {
  let alerts = before;
  for (const kind of DANGERS) {
    const last = alerts.findLast((alert) => alert.kind === kind);
    const amended = (passedAt: number | null) =>
      alerts.map((alert) => (alert === last ? { ...alert, passedAt } : alert));
    if (last?.passedAt === null) {
      if (!holds(watch, kind)) alerts = amended(now);
    } else if (holds(watch, kind)) {
      const isYawing = last && Math.abs(now - last.passedAt) < SETTLED_INSIDE_MS;
      alerts = isYawing ? amended(null) : [...alerts, { kind, at: now, passedAt: null }];
    }
  }
  if (alerts === before) return before;
  return alerts.filter(({ passedAt }, index) => passedAt === null || index >= alerts.length - RECENT_ALERTS);
}
