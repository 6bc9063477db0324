import type { Stop } from '../ports';

export interface Signal<T> {
  on: (listener: (value: T) => void) => Stop;
  emit: (value: T) => void;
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
      for (const listener of listeners) {
        try {
          listener(value);
        } catch (error) {
          console.error(error);
        }
      }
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
