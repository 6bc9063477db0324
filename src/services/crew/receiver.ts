import { unwrap } from '../../lib/crew/envelope';
import type { CrewEvent } from '../../lib/crew/event';
import { TARGETS, type Target } from '../../lib/crew/share';
import type { Clock, Stop } from '../ports';
import { answerTo } from '../runtime/answerTo';
import { isolated } from '../runtime/signal';
import type { Errands } from './errands';
import type { CrewPorts } from './ports';
import { openEvent, type Keys } from './sealing';
import type { Troubles } from './troubles';

export type FollowTrouble = Target | 'gateway' | 'cipher' | 'saving' | 'reading' | 'lost';

/** Listens on every target and opens what comes. `onEvent` gets null for an event that these keys do not open. */
export function createReceiver(
  clock: Clock,
  ports: CrewPorts,
  errands: Errands,
  troubles: Troubles<FollowTrouble>,
) {
  return (keys: Keys, onEvent: (event: CrewEvent | null) => void): Stop => {
    const stops: (Stop | undefined)[] = [];
    let stopped = false;
    const report = (failed: boolean, event?: CrewEvent | null) => {
      if (stopped) return;
      troubles.set('cipher', failed);
      if (event !== undefined) onEvent(event);
    };

    function take(envelope: unknown) {
      const sealed = unwrap(envelope);
      if (!sealed || stopped) return;
      answerTo(clock, () => openEvent(ports.cipher, keys, sealed)).then(
        (event) => report(false, event),
        () => report(true),
      );
    }

    for (const target of TARGETS) {
      const subscribe = () => Promise.resolve(stops.push(ports[target]?.subscribe(keys.code, take)));
      const errand = errands.open(subscribe, troubles.of(target));
      stops.push(errand.cancel);
      errand.run();
    }

    return () => {
      report(false);
      stopped = true;
      for (const stop of stops) isolated(() => stop?.());
    };
  };
}
