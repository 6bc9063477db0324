import type { SecretStore } from '../../src/services/crew/ports';
import { real } from './realWork';
import { isCrewPhone } from './tabs';

const store = () => caches.open(isCrewPhone ? 'crew-phone-secrets' : 'secrets');

/** A browser has no keychain. Cache storage is no safer, but it outlasts a reload and is apart from AsyncStorage. */
export const browserSecrets: SecretStore = {
  get: real(async (name) => (await (await store()).match(`/${name}`))?.text() ?? null),
  set: real(async (name, secret) => {
    const cache = await store();
    await (secret === null ? cache.delete(`/${name}`) : cache.put(`/${name}`, new Response(secret)));
  }),
};
