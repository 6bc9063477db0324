import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../crew/ports';

/** The default cannot be read while the phone is locked, as it is for most of a watch. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, secret) =>
    secret === null
      ? SecureStore.deleteItemAsync(name, OPTIONS)
      : SecureStore.setItemAsync(name, secret, OPTIONS),
};
