import type { LogEntry } from './log';

/** The last time that this watch was not watching. */
export function lastGap(log: LogEntry[]): Extract<LogEntry, { kind: 'gap' }> | null {
  const entry = log.findLast(({ kind }) => kind === 'gap' || kind === 'armed');
  return entry?.kind === 'gap' ? entry : null;
}

/** The end of the last drag siren, if she came back with no edit to help her and none has been made since. */
export function sirenThatPassed(log: LogEntry[]): LogEntry | null {
  const [siren, passed] = log
    .filter((entry) => {
      if (entry.kind === 'siren' || entry.kind === 'passed') return entry.cause === 'drag';
      return entry.kind === 'edited' || entry.kind === 'armed';
    })
    .slice(-2);
  return passed?.kind === 'passed' && siren?.kind === 'siren' ? passed : null;
}
