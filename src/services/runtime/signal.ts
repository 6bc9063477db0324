import type { Stop } from '../ports';

export interface Signal<T> {
  on: (listener: (value: T) => void) => Stop;
  emit: (value: T) => void;
}

/** Runs one piece of work so that its failure stops no other. */
export function isolated<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    console.error(error);
    return undefined;
  }
}

/** Subscribes to something on the phone, which may throw at either end. */
export function listening(subscribe: () => Stop): Stop {
  const stop = isolated(subscribe);
  return () => isolated(() => stop?.());
}

/** Calls back when it gains its first listener and loses its last. One that throws does not stop the others. */
export function createSignal<T = void>(onDemand?: (wanted: boolean) => void): Signal<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    on(listener) {
      const own = (value: T) => listener(value);
      if (listeners.add(own).size === 1) onDemand?.(true);
      return () => {
        if (listeners.delete(own) && listeners.size === 0) onDemand?.(false);
      };
    },
    emit(value) {
      for (const listener of listeners) isolated(() => listener(value));
    },
  };
}

/** Turns something that is started and stopped into a switch that may be set the same way twice. */
export function createSwitch(start: () => Stop): (on: boolean) => void {
  let stop: Stop | null = null;
  return (on) => {
    if (on) stop ??= start();
    else {
      stop?.();
      stop = null;
    }
  };
}

/** Turns a throw into a rejection. */
export async function attempt<T>(call: () => Promise<T>): Promise<T> {
  return call();
}
