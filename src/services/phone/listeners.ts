import type { Stop } from '../ports';

interface Listeners<Args extends unknown[]> {
  add: (listener: (...args: Args) => void) => Stop;
  tell: (...args: Args) => void;
  count: () => number;
}

export function createListeners<Args extends unknown[] = []>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tell: (...args) => [...listeners].forEach((listener) => listener(...args)),
    count: () => listeners.size,
  };
}
