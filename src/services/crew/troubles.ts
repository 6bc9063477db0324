import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Progress } from './errands';

export interface Troubles<Name> {
  /** What is failing now. */
  failing: StoreApi<Name[]>;
  set: (name: Name, isFailing: boolean) => void;
  /** Reports an errand under this name for as long as it fails. */
  of: (name: Name) => (progress: Progress) => void;
}

export function createTroubles<Name>(): Troubles<Name> {
  const failing = createStore<Name[]>(() => []);
  function set(name: Name, isFailing: boolean) {
    const names = failing.getState();
    if (names.includes(name) === isFailing) return;
    failing.setState(isFailing ? [...names, name] : names.filter((each) => each !== name), true);
  }
  return { failing, set, of: (name) => (progress) => set(name, progress === 'failed') };
}
