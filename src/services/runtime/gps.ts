import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix, RawFix } from '../../lib/watch/fix';
import { isStale, markingFitness, validFix } from '../../lib/watch/intake';
import type { LocationMode, Phone, Stop } from '../ports';
import type { Outputs } from './outputs';
import { createSignal, listening } from './signal';

export interface Arrival {
  fix: Fix;
  arrivedAt: number;
}

/** The one receiver, shared by marking, the watch and the crew's arrow. It drops invalid and stale fixes. */
export interface Gps {
  /** Runs the receiver at least in this mode until stopped. */
  need: (mode: Exclude<LocationMode, 'off'>) => Stop;
  onFix: (listener: (fix: Fix) => void) => Stop;
  newest: StoreApi<Arrival | null>;
  /** The newest fix, unless it is too old to mark or arm by. */
  freshFix: () => Fix | null;
  /** Tells the system the mode again: after a long silence, a new permission or a launch. */
  restart: () => void;
}

export function createGps({ clock, location }: Phone, outputs: Outputs): Gps {
  const newest = createStore<Arrival | null>(() => null);
  const fixes = createSignal<Fix>();
  const receiver = outputs.open('location', location.setMode);
  const needs = new Set<{ mode: LocationMode }>();
  let previousAt: number | null = null;

  function setMode() {
    const isNeeded = (mode: LocationMode) => [...needs].some((need) => need.mode === mode);
    receiver.set((['background', 'foreground'] as const).find(isNeeded) ?? 'off');
  }

  function takeBatch(batch: RawFix[]) {
    for (const raw of batch) {
      const fix = validFix(raw);
      if (!fix) continue;
      const stale = isStale(fix, previousAt, clock.now());
      previousAt = fix.at;
      if (!stale) fixes.emit(fix);
    }
  }

  fixes.on((fix) => newest.setState({ fix, arrivedAt: clock.now() }, true));
  listening(() => location.onFixes(takeBatch));

  return {
    newest,
    onFix: fixes.on,
    freshFix() {
      const last = newest.getState();
      return last && markingFitness(last.fix, clock.now() - last.arrivedAt) !== 'old' ? last.fix : null;
    },
    need(mode) {
      const need = { mode };
      // A receiver that has been off opens with a cached fix.
      if (needs.size === 0) previousAt = null;
      needs.add(need);
      setMode();
      return () => {
        needs.delete(need);
        setMode();
      };
    },
    restart() {
      setMode();
      receiver.again();
    },
  };
}
