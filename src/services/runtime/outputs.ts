import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '../ports';
import { attempt, createSwitch, listening } from './signal';

/** A call that has not answered in this time has failed, and a failed one is made again this often. */
export const RETRY_MS = 5_000;

type Fault = 'location' | 'sound' | 'notices' | 'storage' | 'pulse' | 'vibration' | 'screen';

/** Something on the phone that is kept in the state asked for, whatever its calls do. */
export interface Output<T> {
  set: (value: T) => void;
  /** Asks for the same state again, in case the system has undone it. */
  again: () => void;
}

export interface Outputs {
  open: <T>(fault: Fault, apply: (value: T) => Promise<void>) => Output<T>;
  /** Makes overdue calls again. A timer does this too, but a locked phone runs no timers. */
  retry: () => void;
  /** What is failing now. */
  faults: StoreApi<Fault[]>;
}

interface Call {
  fault: Fault;
  madeAt: number;
  failed: boolean;
  make: () => void;
}

export function createOutputs(clock: Clock): Outputs {
  const faults = createStore<Fault[]>(() => []);
  const unsettled = new Set<Call>();
  const setTimer = createSwitch(() => listening(() => clock.everySecond(retry)));

  function review() {
    setTimer(unsettled.size > 0);
    const failing = [...new Set([...unsettled].filter((call) => call.failed).map((call) => call.fault))];
    if (!shallow(failing, faults.getState())) faults.setState(failing, true);
  }

  function retry() {
    for (const call of unsettled) {
      if (Math.abs(clock.now() - call.madeAt) < RETRY_MS) continue;
      call.failed = true;
      call.make();
      review();
    }
  }

  function open<T>(fault: Fault, apply: (value: T) => Promise<void>): Output<T> {
    let wanted: { value: T } | null = null;
    let oldCallsEnded = 0;
    const call: Call = { fault, madeAt: 0, failed: false, make };

    function make() {
      const asked = wanted;
      if (!asked) return;
      call.madeAt = clock.now();
      unsettled.add(call);
      setTimer(true);
      const endedBefore = oldCallsEnded;
      // An old call that ends after a newer one began may have undone it, say by starting a muted siren.
      const finish = (failed: boolean) => {
        if (asked !== wanted) {
          oldCallsEnded += 1;
          if (!unsettled.has(call)) make();
        } else if (!failed && oldCallsEnded > endedBefore) {
          make();
        } else {
          call.failed = failed;
          if (failed) unsettled.add(call);
          else unsettled.delete(call);
          review();
        }
      };
      attempt(() => apply(asked.value)).then(
        () => finish(false),
        () => finish(true),
      );
    }

    return {
      set(value) {
        if (wanted && wanted.value === value) return;
        wanted = { value };
        make();
      },
      again() {
        if (!unsettled.has(call)) make();
      },
    };
  }

  return { open, retry, faults };
}
