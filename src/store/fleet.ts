import type { Runtime } from '../services/runtime';
import type { WatchRunner } from '../services/watch/runner';

export interface Fleet {
  ready: Promise<void>;
}

export function createFleet(_runtime: Runtime, watch: WatchRunner): Fleet {
  return { ready: watch.ready };
}
