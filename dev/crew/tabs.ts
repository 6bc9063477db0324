import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from '../../src/services/ports';
import { createSignal, type Signal } from '../../src/services/runtime/signal';

// Each browser tab is one simulated phone. On a device there is only the one.

export const hasTabs = Platform.OS === 'web' && isSecureContext;
export const isCrewPhone = hasTabs && new URLSearchParams(location.search).has('crew');

/** One channel for every topic, so that what a phone sent in a second arrives before that second's end does. */
const channel = hasTabs ? new BroadcastChannel('trial') : null;

/** A signal that is heard in this tab and in all the others. */
export function acrossTabs<T>(topic: string): Signal<T> {
  const signal = createSignal<T>();
  channel?.addEventListener('message', ({ data }: MessageEvent<[string, T]>) => {
    if (data[0] === topic) signal.emit(data[1]);
  });
  return {
    on: signal.on,
    emit(value) {
      channel?.postMessage([topic, value]);
      signal.emit(value);
    },
  };
}

/** With an invite, the new phone opens as if its camera had just scanned it. */
export function openCrewPhone(invite: string | null): void {
  open(`${location.pathname}?crew${invite === null ? '' : `#${invite}`}`, '_blank', 'noopener');
}

// A phone hands a link over once, where a browser would again at every relaunch.
if (hasTabs)
  addEventListener('pointerup', () => history.replaceState(null, '', location.pathname + location.search), {
    once: true,
  });

const CREW_PREFIX = 'crew-phone/';
const ownKey = (key: string) => (isCrewPhone ? CREW_PREFIX + key : key);

/** Tabs share AsyncStorage, so the crew phone keeps to keys of its own. */
export const ownStorage: KeyValueStore = {
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(CREW_PREFIX) === isCrewPhone)
      .map((key) => key.slice(ownKey('').length)),
  getItem: (key) => AsyncStorage.getItem(ownKey(key)),
  setItem: (key, value) => AsyncStorage.setItem(ownKey(key), value),
  removeItem: (key) => AsyncStorage.removeItem(ownKey(key)),
};
