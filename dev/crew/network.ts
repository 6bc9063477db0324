import { isSameAlert, type PushAlert } from '../../src/lib/crew/alerts';
import { alertNotice } from '../../src/services/crew/alertNotice';
import type { CrewPorts, PushGateway, RelayChannel } from '../../src/services/crew/ports';
import type { KeyValueStore } from '../../src/services/ports';
import { createSignal, type Signal } from '../../src/services/runtime/signal';
import type { Handset } from '../sim/handset';
import { withoutNotice } from '../sim/system';
import { createLine } from './line';
import { createLocalRelay, type Relayed } from './localRelay';

interface Pushed {
  codeId: string;
  alert: PushAlert;
}

/** What all the simulated phones have in common. */
export interface Ether {
  storage: KeyValueStore;
  events: Signal<Relayed>;
  pushes: Signal<Pushed>;
}

/** One simulated phone's way to the local relay and gateway. Like a real push client, it outlives the app. */
export function createNetwork({ system, now }: Handset, { storage, events, pushes }: Ether) {
  const line = createLine();
  const relay = createLocalRelay(storage, 'relay', events);
  const shown: PushAlert[] = [];
  const missed: Pushed[] = [];
  let registered: string | null = null;
  let app: Signal<Pushed> | null = null;

  system.subscribe(({ running }) => {
    if (!running) app = null;
  });

  function notify(pushed: Pushed) {
    missed.push(pushed);
    const notice = { ...alertNotice(pushed.alert.kind), at: now() };
    system.setState((state) => ({ held: [...withoutNotice(state, notice.id).held, notice] }));
  }

  function deliver(pushed: Pushed) {
    // A slow link makes the boat send one alert several times.
    if (pushed.codeId !== registered || shown.some((alert) => isSameAlert(alert, pushed.alert))) return;
    shown.push(pushed.alert);
    if (app) app.emit(pushed);
    else notify(pushed);
  }
  pushes.on((pushed) => line.receive(() => deliver(pushed)));

  /** Adds the relay and gateway to a new run of the app. They go dead when it is killed. */
  function connect(ports: CrewPorts): CrewPorts {
    const own = (app = createSignal<Pushed>());
    const send: typeof line.send = (call) => (own === app ? line.send(call) : new Promise(() => undefined));
    const overLine = (channel: RelayChannel): RelayChannel => ({
      publish: (codeId, event) => send(() => channel.publish(codeId, event)),
      subscribe: (codeId, onEvent) =>
        channel.subscribe(codeId, (event) =>
          line.receive(() => {
            if (own === app) onEvent(event);
          }),
        ),
    });
    const gateway: PushGateway = {
      register: (codeId) => send(() => void (registered = codeId)),
      send: (codeId, alert) => send(() => pushes.emit({ codeId, alert })),
    };
    return {
      ...ports,
      relay: overLine(relay),
      cloud: ports.cloud && overLine(ports.cloud),
      gateway,
      onPush(listener) {
        for (const { codeId, alert } of missed.splice(0)) listener(codeId, alert, true);
        return own.on(({ codeId, alert }) => listener(codeId, alert, false));
      },
    };
  }

  return { link: line.link, second: line.second, connect };
}
