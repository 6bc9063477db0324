import type { KeyValueStore } from '../../src/services/ports';

export function memoryStorage(items = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}
