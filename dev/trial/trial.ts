import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { travel } from '../../src/lib/geo/position';
import type { Services } from '../../src/services';
import { createSound } from '../../src/services/phone/sound';
import type { Phone } from '../../src/services/ports';
import { startApp } from '../../src/shell/startApp';
import { createNetwork } from '../crew/network';
import { acrossTabs, isCrewPhone, ownStorage } from '../crew/tabs';
import { createHandset } from '../sim/handset';
import { createSea, HOME } from './sea';
import { connectSpeaker } from './speaker';
import { keepTime, runningClock } from './timekeeper';

/** How far fast-forwarding has put the simulated clock ahead, so that a reload does not set it back. */
const AHEAD_KEY = 'trial/aheadMs';
/** The beach, where the crew phone is. */
const ASHORE = travel(HOME, 230, 450);
const NO_RELAY = { relay: null, cloud: null, gateway: null, onPush: null };

export type Trial = Awaited<ReturnType<typeof createTrial>>;

/** The simulated phone, the sea round it and the app running on it. */
export async function createTrial(servicesFor: (phone: Phone) => Services) {
  let aheadMs = Number(await AsyncStorage.getItem(AHEAD_KEY)) || 0;
  const clock = await runningClock();
  const handset = createHandset(ownStorage, clock?.now ?? Date.now() + aheadMs);
  const network = createNetwork(handset, {
    storage: AsyncStorage,
    events: acrossTabs('event'),
    pushes: acrossTabs('push'),
  });
  const sea = createSea(handset);
  const state = createStore(() => ({ speed: clock?.speed ?? 1, relayed: true, run: launch(true) }));

  function launch(relayed: boolean) {
    const { crew, ...services } = servicesFor(handset.launch());
    const run = startApp({ ...services, crew: relayed ? network.connect(crew) : { ...crew, ...NO_RELAY } });
    run.app.watch.onArmed((berth) => sea.makeFast(berth));
    return run;
  }

  function second() {
    handset.setNow(handset.now() + 1000);
    sea.second();
    network.second();
    handset.tick();
  }

  const app = () => state.getState().run.app;
  await app().ready;
  const { berth, watch } = app().watch.view.getState();
  if (berth) {
    // After a reload she lies where the stored watch last saw her, adrift if that was outside.
    sea.steer(() => ({ position: watch?.fix ?? berth.marks[0] }));
    if (!watch?.beyond) sea.makeFast(berth);
  } else if (isCrewPhone) sea.steer(() => ({ position: ASHORE }));

  const crewClosings = acrossTabs<null>('closing');
  if (isCrewPhone) crewClosings.on(handset.kill);

  connectSpeaker(handset, createSound(), () => app().settings.getState().chimeVolume);
  const skip = keepTime({ now: handset.now, second, state }, clock);
  setInterval(() => {
    if (handset.now() - Date.now() < aheadMs + 2_000) return;
    aheadMs = handset.now() - Date.now();
    void AsyncStorage.setItem(AHEAD_KEY, String(aheadMs));
  }, 250);

  return {
    state,
    handset,
    sea,
    network,
    app,
    relaunch: () => state.setState({ run: launch(state.getState().relayed) }),
    closeCrewApp: () => crewClosings.emit(null),
    skip,
  };
}
