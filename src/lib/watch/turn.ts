import type { LogEntry } from './log';
import { CAUSES, type Cause, type Watch } from './watch';

/** One run of the engine: its own copy of the watch to change, and what it has to report. */
export interface Turn {
  watch: Watch;
  entries: LogEntry[];
  now: number;
}

export function report(turn: Turn, kind: 'chime' | 'siren' | 'passed' | 'muted', cause: Cause): void {
  turn.entries.push({ at: turn.now, kind, cause });
}

/** Copies the watch. If the clock was set back its times go back too, so that no deadline moves away. */
export function beginTurn(before: Watch, now: number): Turn {
  const shiftMs = Math.min(0, now - before.awakeAt);
  const shifted = (time: number | null) => (time === null ? null : time + shiftMs);
  const watch: Watch = {
    ...before,
    awakeAt: now,
    armedAt: before.armedAt + shiftMs,
    lastFixAt: shifted(before.lastFixAt),
    silentFrom: before.silentFrom + shiftMs,
    sideSince: before.sideSince + shiftMs,
    alarms: {},
  };
  for (const cause of CAUSES) {
    const alarm = before.alarms[cause];
    if (!alarm) continue;
    watch.alarms[cause] = {
      since: alarm.since + shiftMs,
      passedAt: shifted(alarm.passedAt),
      mutedUntil: shifted(alarm.mutedUntil),
    };
  }
  return { watch, entries: [], now };
}
