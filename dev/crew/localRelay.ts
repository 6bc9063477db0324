import type { RelayChannel } from '../../src/services/crew/ports';
import type { KeyValueStore } from '../../src/services/ports';
import { createSignal, type Signal } from '../../src/services/runtime/signal';

export interface Relayed {
  codeId: string;
  event: string;
}

/** Keeps each code's newest event on the device, and passes new ones to whoever shares the `air`. */
export function createLocalRelay(
  storage: KeyValueStore,
  name: string,
  air: Signal<Relayed> = createSignal(),
): RelayChannel {
  const keyOf = (codeId: string) => `trial/${name}/${codeId}`;
  return {
    async publish(codeId, event) {
      await storage.setItem(keyOf(codeId), event);
      air.emit({ codeId, event });
    },

    subscribe(codeId, onEvent) {
      let wantsStored = true;
      void storage.getItem(keyOf(codeId)).then((event) => {
        if (wantsStored && event !== null) onEvent(event);
      });
      const stop = air.on((relayed) => {
        if (relayed.codeId !== codeId) return;
        wantsStored = false;
        onEvent(relayed.event);
      });
      return () => {
        wantsStored = false;
        stop();
      };
    },
  };
}
