import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../../src/services';
import { createSound } from '../../src/services/phone/sound';
import type { Phone } from '../../src/services/ports';
import { startApp } from '../../src/shell/startApp';
import { createHandset } from '../sim/handset';
import { createSea } from './sea';
import { connectSpeaker } from './speaker';
import { keepTime, runSeconds } from './timekeeper';

/** How far fast-forwarding has put the simulated clock ahead, so that a reload does not set it back. */
const AHEAD_KEY = 'trial/aheadMs';

export type Trial = Awaited<ReturnType<typeof createTrial>>;

/** The simulated phone, the sea round it and the app running on it. */
export async function createTrial(servicesFor: (phone: Phone) => Services) {
  let aheadMs = Number(await AsyncStorage.getItem(AHEAD_KEY)) || 0;
  const handset = createHandset(AsyncStorage, Date.now() + aheadMs);
  const sea = createSea(handset);
  const state = createStore(() => ({ speed: 1, run: launch() }));

  function launch() {
    const run = startApp(servicesFor(handset.launch()));
    void run.app.ready.then(() => {
      run.app.watch.view.subscribe(({ watch }, before) => {
        if (watch && watch.id !== before.watch?.id) sea.makeFast(watch.berth);
      });
    });
    return run;
  }

  function second() {
    handset.setNow(handset.now() + 1000);
    sea.second();
    handset.tick();
  }

  const app = () => state.getState().run.app;
  await app().ready;
  const { berth, watch } = app().watch.view.getState();
  if (berth) {
    // After a reload she lies where the stored watch last saw her.
    sea.steer(() => ({ position: watch?.fix ?? berth.marks[0] }));
    sea.makeFast(berth);
  }

  connectSpeaker(handset, createSound(), () => app().settings.getState().chimeVolume);
  keepTime(() => state.getState().speed, second);
  setInterval(() => {
    if (handset.now() - Date.now() < aheadMs + 2_000) return;
    aheadMs = handset.now() - Date.now();
    void AsyncStorage.setItem(AHEAD_KEY, String(aheadMs));
  }, 250);

  return {
    state,
    handset,
    sea,
    app,
    relaunch: () => state.setState({ run: launch() }),
    skip: (seconds: number) => runSeconds(seconds, second),
  };
}
