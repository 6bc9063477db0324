import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordKind, Records } from '../services/runtime/records';

export type Stored<T> = StoreApi<T> & { ready: Promise<void> };

/** A store that is one record: read once at launch, and saved on every change after that. */
export function createStored<T>(records: Records, kind: RecordKind<T>, initial: T): Stored<T> {
  const store = createStore<T>(() => initial);
  const ready = records.load(kind).then((saved) => {
    if (saved) store.setState(saved, true);
    store.subscribe((state) => records.save(kind, state));
  });
  return { ...store, ready };
}
