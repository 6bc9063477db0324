import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Phone } from '../ports';
import { answerTo } from './answerTo';
import type { Output, Outputs } from './outputs';

/** A kind of stored record. A change that older records would not pass needs a new version and a migration. */
export interface RecordKind<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
}

interface Unreadable {
  key: string;
  name: string;
}

/** Saving never fails in the caller's hands: a write is shown as a fault and made again until it lands. */
export interface Records {
  /** Null when there is none, or it cannot be read. */
  load: <T>(kind: RecordKind<T>) => Promise<T | null>;
  /** Every readable record of a kind that is saved by id. */
  loadAll: <T>(kind: RecordKind<T>) => Promise<T[]>;
  save: <T>(kind: RecordKind<T>, data: T, id?: string) => void;
  remove: (kind: RecordKind<unknown>, id?: string) => void;
  unreadable: StoreApi<Unreadable[]>;
  /** Stops reporting the unreadable records. Their text stays on the phone. */
  setAside: () => void;
}

function keyOf({ name }: { name: string }, id?: string): string {
  return id === undefined ? `rodestead/${name}` : `rodestead/${name}/${id}`;
}

export function createRecords(
  { storage, clock }: Pick<Phone, 'storage' | 'clock'>,
  outputs: Outputs,
): Records {
  const unreadable = createStore<Unreadable[]>(() => []);
  const writers = new Map<string, Output<string | null>>();
  const unkept = new Set<string>();
  const garbled = new Set<string>();
  const textAt = (key: string) => answerTo(clock, () => storage.getItem(key));

  function report(key: string, name: string) {
    unkept.add(key);
    unreadable.setState((list) => [...list, { key, name }], true);
  }

  async function read<T>({ name, version, schema }: RecordKind<T>, key: string): Promise<T | null> {
    let text: string | null = null;
    try {
      text = await textAt(key);
      if (text === null) return null;
      return schema.parse(z.looseObject({ v: z.literal(version) }).parse(JSON.parse(text)).data);
    } catch {
      if (text !== null) garbled.add(key);
      report(key, name);
      return null;
    }
  }

  async function store(key: string, text: string | null) {
    if (unkept.has(key)) {
      const damaged = await textAt(key).catch(() => null);
      if (damaged !== null) await storage.setItem(`kept/${clock.now()}/${key}`, damaged);
      unkept.delete(key);
    }
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
  }

  function write(key: string, text: string | null) {
    const writer = writers.get(key) ?? outputs.open('storage', (next: string | null) => store(key, next));
    writers.set(key, writer);
    writer.set(text);
  }

  return {
    unreadable,
    load: (kind) => read(kind, keyOf(kind)),
    async loadAll(kind) {
      const prefix = keyOf(kind, '');
      const keys = await answerTo(clock, () => storage.getAllKeys()).catch(() => {
        report(prefix, kind.name);
        return [];
      });
      const all = await Promise.all(
        keys.filter((key) => key.startsWith(prefix)).map((key) => read(kind, key)),
      );
      return all.filter((data) => data !== null);
    },
    save: (kind, data, id) => write(keyOf(kind, id), JSON.stringify({ v: kind.version, data })),
    remove: (kind, id) => write(keyOf(kind, id), null),
    setAside() {
      // A key written since holds a good record now, and one that the store would not give up may do.
      for (const key of garbled) if (!writers.has(key)) write(key, null);
      unreadable.setState([], true);
    },
  };
}
