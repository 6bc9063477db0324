import type { LogEntry } from './log';
import { setBackSince } from './setBack';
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
  const shifted = setBackSince(before.awakeAt, now);
  const watch: Watch = {
    ...before,
    awakeAt: now,
    armedAt: shifted(before.armedAt),
    lastFixAt: shifted(before.lastFixAt),
    silentFrom: shifted(before.silentFrom),
    sideSince: shifted(before.sideSince),
    alarms: {},
  };
  for (const cause of CAUSES) {
    const alarm = before.alarms[cause];
    if (!alarm) continue;
    watch.alarms[cause] = {
      since: shifted(alarm.since),
      passedAt: shifted(alarm.passedAt),
      mutedUntil: shifted(alarm.mutedUntil),
    };
  }
  return { watch, entries: [], now };
}
