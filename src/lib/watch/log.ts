import { z } from 'zod';

import { CAUSES } from './watch';

const EDITS = ['fence', 'tolerance', 'mark', 'rode', 'sector'] as const;
export type Edit = (typeof EDITS)[number];

const at = z.number();
const cause = z.enum(CAUSES);

export const logEntrySchema = z.discriminatedUnion('kind', [
  z.object({ at, kind: z.literal('armed'), fenceM: z.number() }),
  z.object({ at, kind: z.literal('edited'), edit: z.enum(EDITS), fenceM: z.number() }),
  z.object({ at, kind: z.enum(['chime', 'siren', 'passed', 'muted']), cause }),
  z.object({ at, kind: z.literal('gap'), forMs: z.number() }),
  z.object({ at, kind: z.literal('disarmed') }),
]);
export type LogEntry = z.infer<typeof logEntrySchema>;

const MOST_ENTRIES = 500;

/** Presses of Fence − or + this close together are one change. */
const ONE_CHANGE_MS = 10_000;

const isFencePress = (entry: LogEntry) => entry.kind === 'edited' && entry.edit === 'fence';

function isOvertaken(entry: LogEntry, next: LogEntry | undefined): boolean {
  return !!next && isFencePress(entry) && isFencePress(next) && next.at - entry.at < ONE_CHANGE_MS;
}

/** A full log lets its chimes go first: a week of poor GPS must not push out the one siren. */
export function logged(log: LogEntry[], entries: LogEntry[]): LogEntry[] {
  const all = [...log, ...entries].filter((entry, index, each) => !isOvertaken(entry, each[index + 1]));
  while (all.length > MOST_ENTRIES) {
    const minor = all
      .slice(0, MOST_ENTRIES / 2)
      .findIndex(({ kind }) => kind === 'chime' || kind === 'passed');
    all.splice(Math.max(0, minor), 1);
  }
  return all;
}
