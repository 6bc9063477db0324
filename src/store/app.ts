import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import type { Crew } from '../services/crew';
import type { Runtime } from '../services/runtime';
import type { WatchRunner } from '../services/watch/runner';
import type { SoundTest } from '../services/watch/soundTest';
import type { Fleet } from './fleet';
import type { Overlays } from './overlays';
import type { Settings } from './settings';
import type { Setup } from './setup';
import type { Stored } from './stored';

/** One run of the app: its runners and stores. No state lives in a module, so a relaunch starts clean. */
export interface App {
  services: Services;
  runtime: Runtime;
  watch: WatchRunner;
  soundTest: SoundTest;
  settings: Stored<Settings>;
  setup: Stored<Setup>;
  fleet: Fleet;
  crew: Crew;
  overlays: StoreApi<Overlays>;
  /** Settles once everything stored has been read. */
  ready: Promise<void>;
}
