import type { RawFix } from '../../lib/watch/fix';
import type { LocationMode, LocationSource } from '../ports';
import { createListeners } from './listeners';

/** One system's way of entering a mode. It is never asked for two at once. */
export type LocationDriver = (deliver: (batch: RawFix[]) => void) => (mode: LocationMode) => Promise<void>;

export function createLocation(driver: LocationDriver): LocationSource {
  const listeners = createListeners<[RawFix[]]>();
  const enter = driver(listeners.tell);
  let newest = Promise.resolve();

  return {
    setMode(mode) {
      // Changes take turns, or a slow stop could undo a later start. One overtaken while it waits is skipped.
      const change: Promise<void> = Promise.allSettled([newest]).then(async () => {
        if (newest === change) await enter(mode);
      });
      newest = change;
      return change;
    },
    onFixes: listeners.add,
  };
}
