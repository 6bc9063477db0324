import { getLocales } from 'expo-localization';

import type { Services } from '../services';
import { createCrew } from '../services/crew';
import { createRuntime } from '../services/runtime';
import { createWatchRunner } from '../services/watch/runner';
import { createSoundTest } from '../services/watch/soundTest';
import type { App } from '../store/app';
import { createFleet } from '../store/fleet';
import { createOverlays } from '../store/overlays';
import { createSettings } from '../store/settings';
import { createSetup } from '../store/setup';

/** Wires the runners to the stores. A stored watch is running again before any screen is drawn. */
export function createApp(services: Services): App {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser names no measurement system.
  const usesFeet = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';

  const runtime = createRuntime(services.phone, () => settings.getState());
  const settings = createSettings(runtime.records, usesFeet ? 'ft' : 'm');
  const watch = createWatchRunner(runtime);
  const setup = createSetup(runtime, watch);
  const fleet = createFleet(runtime, watch);
  const crew = createCrew(runtime, watch, services.crew);

  const ready = Promise.all([settings.ready, watch.ready, setup.ready, fleet.ready, crew.ready]).then(() => {
    // Ends any location session that an earlier run left with the system.
    if (!watch.view.getState().watch) runtime.gps.restart();
  });
  return {
    services,
    runtime,
    watch,
    settings,
    setup,
    fleet,
    crew,
    ready,
    soundTest: createSoundTest(runtime),
    overlays: createOverlays(),
  };
}
