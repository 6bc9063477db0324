import type { RawFix } from '../../lib/watch/fix';
import type { LocationMode, LocationSource } from '../ports';
import { createListeners } from './listeners';

/** One system's way of entering a mode.  */
export type LocationDriver = (deliver: (batch: RawFix[]) => void) => (mode: LocationMode) => Promise<void>;

/** A change that has hung must not keep GPS from ever starting again. */
const LONGEST_TURN_MS = 20_000;

export function createLocation(driver: LocationDriver): LocationSource {
  const listeners = createListeners<[RawFix[]]>();
  const enter = driver(listeners.tell);
  let newest = Promise.resolve();
  let enteredAt = 0;

  return {
    setMode(mode) {
      // Changes take turns, or a slow stop could undo a later start. One overtaken while it waits is skipped.
      const change: Promise<void> = Promise.allSettled(
        Math.abs(Date.now() - enteredAt) < LONGEST_TURN_MS ? [newest] : [],
      ).then(async () => {
        if (newest !== change) return;
        enteredAt = Date.now();
        await enter(mode);
      });
      newest = change;
      return change;
    },
    onFixes: listeners.add,
  };
}
