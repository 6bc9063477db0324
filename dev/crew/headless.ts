import { hex, utf8 } from '@scure/base';

import { createCrew } from '../../src/services/crew';
import type { CrewPorts } from '../../src/services/crew/ports';
import { createRuntime } from '../../src/services/runtime';
import { createSignal } from '../../src/services/runtime/signal';
import { createWatchRunner } from '../../src/services/watch/runner';
import { createHandset } from '../sim/handset';
import { settle } from '../sim/launchWatch';
import { memoryStorage } from '../sim/memoryStorage';
import { createNetwork, type Ether } from './network';
import { finishWork, hasRealWork, realCipher } from './realWork';

// Phones with no screens, for the tests and the benchmark under Node.

const aesGcm =
  (use: 'encrypt' | 'decrypt') =>
  async (key: string, iv: Uint8Array, data: Uint8Array, boundTo: Uint8Array) => {
    const imported = await crypto.subtle.importKey('raw', hex.decode(key).slice(), 'AES-GCM', false, [use]);
    const options = { name: 'AES-GCM', iv: iv.slice(), additionalData: boundTo.slice() };
    return new Uint8Array(await crypto.subtle[use](options, imported, data.slice()));
  };
const NONCE_BYTES = 12;
const randomBytes = (count: number) => crypto.getRandomValues(new Uint8Array(count));

/** Real AES-GCM from WebCrypto, laid out as expo-crypto does, which cannot load here. */
export const webCipher = realCipher({
  randomBytes,
  sha256: async (text) =>
    hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', utf8.decode(text).slice()))),
  async seal(key, plain, boundTo) {
    const nonce = randomBytes(NONCE_BYTES);
    return Uint8Array.from([...nonce, ...(await aesGcm('encrypt')(key, nonce, plain, boundTo))]);
  },
  open: (key, sealed, boundTo) =>
    aesGcm('decrypt')(key, sealed.slice(0, NONCE_BYTES), sealed.slice(NONCE_BYTES), boundTo),
});

export function createEther(): Ether {
  return { storage: memoryStorage(), events: createSignal(), pushes: createSignal() };
}

export async function settleCrew(): Promise<void> {
  do {
    await finishWork();
    await settle();
  } while (hasRealWork());
}

export function createHeadlessPhone(ether: Ether, startAt: number, storage = memoryStorage()) {
  const handset = createHandset(storage, startAt);
  const network = createNetwork(handset, ether);
  const secrets = new Map<string, string>();
  const keychain = memoryStorage(secrets);
  const alone: CrewPorts = {
    cipher: webCipher,
    secrets: {
      get: keychain.getItem,
      set: (name, secret) => (secret === null ? keychain.removeItem(name) : keychain.setItem(name, secret)),
    },
    relay: null,
    cloud: null,
    gateway: null,
    onPush: null,
  };

  function launch(alter = (ports: CrewPorts) => ports) {
    const runtime = createRuntime(handset.launch(), () => ({ unit: 'm', chimeVolume: 1 }));
    const watch = createWatchRunner(runtime);
    return { runtime, watch, crew: createCrew(runtime, watch, alter(network.connect(alone))) };
  }

  return { handset, network, secrets, launch };
}
