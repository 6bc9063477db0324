import type { CrewEvent } from '../../lib/crew/event';
import type { CrewSubscription } from '../../lib/crew/subscription';
import type { Clock, Stop } from '../ports';
import { createErrands, type Errand } from './errands';
import type { CrewPorts } from './ports';
import { createReceiver, type FollowTrouble } from './receiver';
import { keysWith, type Keys } from './sealing';
import { createTroubles } from './troubles';

const SECRET = 'rodestead.crewKey';

/** Keeps the secure store, the gateway and the relay all set to the one watch that this phone follows. */
export function createTuner(clock: Clock, ports: CrewPorts, onEvent: (event: CrewEvent | null) => void) {
  const { cipher, secrets, gateway } = ports;
  const errands = createErrands(clock);
  const troubles = createTroubles<FollowTrouble>();
  const listen = createReceiver(clock, ports, errands, troubles);
  const setSecret = errands.setter((key: string | null) => secrets.set(SECRET, key), troubles.of('saving'));
  const register = errands.setter(
    async (code: string | null) => gateway?.register(code),
    troubles.of('gateway'),
  );
  let stopListening: Stop | null = null;
  let reading: Errand | null = null;

  function listenWith(keys: Keys | null) {
    reading?.cancel();
    troubles.set('lost', false);
    stopListening?.();
    stopListening = keys && listen(keys, onEvent);
  }

  return {
    troubles: troubles.failing,
    retry: errands.retry,

    /** Null wipes the key and stops listening. */
    tune(keys: Keys | null) {
      setSecret(keys && keys.key);
      register(keys && keys.code);
      listenWith(keys);
    },

    resume({ code, keyHash }: CrewSubscription) {
      register(code);
      const errand = errands.open(async () => {
        const key = await secrets.get(SECRET);
        const keys = key === null ? null : await keysWith(cipher, code, key);
        if (!errand.isRunning()) return;
        if (keys?.keyHash === keyHash) listenWith(keys);
        else troubles.set('lost', true);
      }, troubles.of('reading'));
      reading = errand;
      errand.run();
    },
  };
}
