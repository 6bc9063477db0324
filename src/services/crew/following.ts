import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { pushAlertSchema } from '../../lib/crew/alerts';
import type { CrewEvent } from '../../lib/crew/event';
import { hear, type Hearing, type Tidings } from '../../lib/crew/follow';
import { hasEnded } from '../../lib/crew/status';
import { subscribed, subscriptionSchema, type CrewSubscription } from '../../lib/crew/subscription';
import { extended, NO_TRACK, type Track } from '../../lib/track/track';
import type { Runtime } from '../runtime';
import { isolated, listening } from '../runtime/signal';
import { CREW_SIREN_NOTICE } from './alertNotice';
import { createCrier } from './crier';
import type { CrewPorts } from './ports';
import type { FollowTrouble } from './receiver';
import type { Keys } from './sealing';
import { createTuner } from './tuner';
import { createVigil } from './vigil';

const SUBSCRIPTION = { name: 'crewSubscription', version: 1, schema: subscriptionSchema };
const QUIET_SAVE_MS = 120_000;

interface FollowView {
  /** A new object every second, so select its parts. */
  subscription: CrewSubscription | null;
  /** Where the boat has been since this run of the app began to listen. */
  track: Track;
  /** Events come under this code, and the key has never opened one. */
  keyRefused: boolean;
}

export interface Following {
  view: StoreApi<FollowView>;
  troubles: StoreApi<FollowTrouble[]>;
  /** False when only an invite can bring news. */
  hasRelay: boolean;
  ready: Promise<void>;
  /** Follows this watch in place of any other. The event is an invite's. */
  join: (keys: Keys, event?: CrewEvent) => void;
  silence: () => void;
  leave: () => void;
}

const NOT_FOLLOWING: FollowView = { subscription: null, track: NO_TRACK, keyRefused: false };

/** What a restart must not get wrong. */
function gistOf({ history, event, leadMs, noLinkChimedAt, arrivedAt }: CrewSubscription) {
  const saveRound = arrivedAt && Math.floor(arrivedAt / QUIET_SAVE_MS);
  return [history, event?.word, Math.round(leadMs / 1000), noLinkChimedAt, saveRound];
}

/** The crew's side: sound first, then storage and the screen. Nothing here can reach the boat. */
export function createFollowing(runtime: Runtime, ports: CrewPorts): Following {
  const { phone, records } = runtime;
  const view = createStore(() => NOT_FOLLOWING);
  const hasRelay = ports.relay !== null || ports.cloud !== null;
  const cry = createCrier(runtime);
  const tuner = createTuner(phone.clock, ports, (event) => {
    if (event) take({ type: 'relay', event });
    else if (!view.getState().subscription?.event) view.setState({ keyRefused: true });
  });
  const setVigil = createVigil(runtime, (settling) => {
    take({ type: 'tick', settling });
    tuner.retry();
  });

  function carryOut({ subscription, chime }: Hearing, mustSave = false) {
    isolated(() => cry(subscription, chime));
    const { subscription: before, track, keyRefused } = view.getState();
    if (mustSave || !before || !shallow(gistOf(before), gistOf(subscription))) {
      records.save(SUBSCRIPTION, subscription);
    }
    const { event, awakeAt } = subscription;
    view.setState({
      subscription,
      track: event?.boat && event !== before?.event ? extended(track, event.boat, awakeAt) : track,
      keyRefused: keyRefused && !event,
    });
    setVigil(hasRelay && !hasEnded(subscription));
  }

  function take(tidings: Tidings) {
    const { subscription } = view.getState();
    if (subscription) carryOut(hear(subscription, tidings, phone.clock.now()), tidings.type === 'invite');
  }

  function takePush(code: string, payload: unknown, sounded: boolean) {
    const { data: alert } = pushAlertSchema.safeParse(payload);
    if (alert && code === view.getState().subscription?.code) take({ type: 'push', alert, sounded });
  }

  function silence() {
    const { subscription } = view.getState();
    if (!subscription) return;
    const history = subscription.history.map((entry) => ({ ...entry, ringing: false }));
    carryOut({ subscription: { ...subscription, history, silencedAt: phone.clock.now() }, chime: null });
  }

  const ready = records.load(SUBSCRIPTION).then((stored) => {
    if (!stored || view.getState().subscription) return;
    carryOut({ subscription: { ...stored, firstArrivedAt: null }, chime: null });
    tuner.resume(stored);
  });
  // A push may be what launched the app.
  listening(() => ports.onPush?.((...push) => void ready.then(() => takePush(...push))) ?? (() => undefined));
  listening(() => phone.notices.onMute((id) => id === CREW_SIREN_NOTICE && silence()));

  return {
    view,
    troubles: tuner.troubles,
    hasRelay,
    ready,
    silence,

    join(keys, event) {
      if (keys.keyHash !== view.getState().subscription?.keyHash) {
        view.setState(NOT_FOLLOWING);
        setVigil(false);
        carryOut({ subscription: subscribed(keys.code, keys.keyHash, phone.clock.now()), chime: null });
      }
      if (event) take({ type: 'invite', event });
      tuner.tune(keys);
    },

    leave() {
      cry(null, null);
      setVigil(false);
      tuner.tune(null);
      records.remove(SUBSCRIPTION);
      view.setState(NOT_FOLLOWING);
    },
  };
}
