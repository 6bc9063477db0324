import { NO_GPS_MS } from './limits';
import { CAUSES, type Cause, type Watch } from './watch';

/** Worst first. */
export const STATUSES = ['DRAGGING', 'SWING', 'NO GPS', 'CAUTION', 'SAFE'] as const;
export type Status = (typeof STATUSES)[number];

export type WatchState = 'disarmed' | 'armed' | 'warning' | 'alarm' | 'muted' | 'lost';

/** Before the first fix, how long the watch has waited for it. A clock set back makes no fix younger. */
export function fixAgeMs(watch: Watch, now: number): number {
  return Math.max(now, watch.awakeAt) - (watch.lastFixAt ?? watch.armedAt);
}

export function ringingCauses(watch: Watch): Cause[] {
  return CAUSES.filter((cause) => watch.alarms[cause]?.mutedUntil === null);
}

export function isRinging(watch: Watch | null): boolean {
  return watch !== null && ringingCauses(watch).length > 0;
}

/** A cause keeps its word while it holds, and for as long as its siren goes unheard. */
function shows(watch: Watch, cause: Cause): boolean {
  const alarm = watch.alarms[cause];
  return alarm?.passedAt === null || alarm?.mutedUntil === null;
}

/** It takes the time, so that a watch whose engine has stalled still never reads SAFE. */
export function statusOf(watch: Watch, now: number): Status {
  if (shows(watch, 'drag')) return 'DRAGGING';
  if (shows(watch, 'swing')) return 'SWING';
  if (shows(watch, 'noGps') || watch.lastFixAt === null || fixAgeMs(watch, now) >= NO_GPS_MS) return 'NO GPS';
  return watch.beyond ? 'CAUTION' : 'SAFE';
}

/** When the first muted cause that still holds will ring again, or null. */
export function ringsAgainAt(watch: Watch): number | null {
  const times = Object.values(watch.alarms).flatMap(({ passedAt, mutedUntil }) =>
    passedAt === null && mutedUntil !== null ? [mutedUntil] : [],
  );
  return times.length > 0 ? Math.min(...times) : null;
}

export function stateOf(watch: Watch | null, now: number): WatchState {
  if (!watch) return 'disarmed';
  if (isRinging(watch)) return 'alarm';
  if (ringsAgainAt(watch) !== null) return 'muted';
  const status = statusOf(watch, now);
  if (status === 'NO GPS') return 'lost';
  return status === 'CAUTION' ? 'warning' : 'armed';
}
