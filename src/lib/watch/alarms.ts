import {
  BATTERY_PERCENTS,
  BATTERY_WOBBLE_PERCENT,
  BEYOND_SIREN_MS,
  DRAG_COUNT,
  MUTE_MS,
  NO_GPS_MS,
  NO_GPS_SIREN_MS,
  SETTLED_INSIDE_MS,
} from './limits';
import { fixAgeMs } from './status';
import { report, type Turn } from './turn';
import { CAUSES, type Battery, type Cause } from './watch';

function ring(turn: Turn, cause: Cause, since: number): void {
  turn.watch.alarms[cause] = { since, passedAt: null, mutedUntil: null };
  report(turn, 'siren', cause);
}

function forget({ watch }: Turn, cause: Cause): void {
  const { [cause]: forgotten, ...others } = watch.alarms;
  watch.alarms = others;
}

/** Brings one cause's siren in line with whether the cause holds. A siren outlasts its cause, until Mute. */
function follow(turn: Turn, cause: Cause, holds: boolean): void {
  const { watch, now } = turn;
  const alarm = watch.alarms[cause];
  if (!alarm) {
    if (holds) ring(turn, cause, now);
    return;
  }

  if (holds) {
    if (alarm.passedAt !== null && alarm.mutedUntil === null) report(turn, 'siren', cause);
    alarm.passedAt = null;
  } else if (alarm.passedAt === null) {
    alarm.passedAt = now;
    // GPS coming back is reported whether or not it had come to a siren.
    if (cause !== 'noGps') report(turn, 'passed', cause);
  }

  if (alarm.mutedUntil === null || now < alarm.mutedUntil) return;
  if (holds) ring(turn, cause, alarm.since);
  else forget(turn, cause);
}

/** A muted drag is over once the boat has settled inside, so that its mute cannot swallow the next one. */
export function closeSettledDrag(turn: Turn): void {
  const { alarms, beyond, sideSince } = turn.watch;
  const settled = !beyond && turn.now - sideSince >= SETTLED_INSIDE_MS;
  if (settled && alarms.drag?.mutedUntil) forget(turn, 'drag');
}

/** Checks every deadline. It runs after each event, since a locked phone may deliver fixes but no ticks. */
export function settleAlarms(turn: Turn): void {
  const { watch, now } = turn;
  const gpsLost = fixAgeMs(watch, now) >= NO_GPS_MS;
  if (gpsLost !== watch.gpsLost) report(turn, gpsLost ? 'chime' : 'passed', 'noGps');
  watch.gpsLost = gpsLost;

  const longBeyond = watch.beyond && now - watch.sideSince >= BEYOND_SIREN_MS;
  follow(turn, 'drag', watch.outsideCount >= DRAG_COUNT || longBeyond);
  closeSettledDrag(turn);
  follow(turn, 'swing', watch.inSector);
  // A relaunch starts the 5 minutes again, but only a fix ends a silence that has already rung.
  const stillSilent = gpsLost && watch.alarms.noGps?.passedAt === null;
  follow(turn, 'noGps', stillSilent || now - watch.silentFrom >= NO_GPS_SIREN_MS);
}

export function muteRinging(turn: Turn): void {
  for (const cause of CAUSES) {
    const alarm = turn.watch.alarms[cause];
    if (alarm?.mutedUntil !== null) continue;
    alarm.mutedUntil = turn.now + MUTE_MS;
    report(turn, 'muted', cause);
  }
  // Each battery level rings once, and muting 10 % must not swallow 5 %.
  forget(turn, 'battery');
}

export function takeBattery(turn: Turn, battery: Battery): void {
  const { watch } = turn;
  watch.battery = battery;
  if (battery.charging) {
    // Unlike a drag, this leaves nothing behind to look at, so its siren need not be heard.
    if (watch.alarms.battery) report(turn, 'passed', 'battery');
    forget(turn, 'battery');
    watch.batteryWarnings = 0;
    return;
  }
  // Phones report single-precision levels: 20 % arrives as 0.20000000298.
  const percent = Math.round(battery.level * 100);
  const dueAt = (left: number) => BATTERY_PERCENTS.filter((level) => left <= level).length;
  // It may have been charged while the app was not running.
  watch.batteryWarnings = Math.min(watch.batteryWarnings, dueAt(percent - BATTERY_WOBBLE_PERCENT));
  const due = dueAt(percent);
  if (due <= watch.batteryWarnings) return;
  watch.batteryWarnings = due;
  if (due === 1) report(turn, 'chime', 'battery');
  else ring(turn, 'battery', turn.now);
}
