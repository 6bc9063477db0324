import type { Phone } from '../../src/services/ports';
import { createRuntime } from '../../src/services/runtime';
import { createWatchRunner, type WatchRunner } from '../../src/services/watch/runner';

/** The real runner with no screens, as the replay, the benchmark and the tests drive it. */
export function launchWatch(phone: Phone): WatchRunner {
  return createWatchRunner(createRuntime(phone, () => ({ unit: 'm', chimeVolume: 1 })));
}

/** Under Node, waits for every call that the simulated phone has already answered. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
