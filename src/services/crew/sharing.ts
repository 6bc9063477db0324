import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Alert, Ending } from '../../lib/crew/alerts';
import { writeInvite } from '../../lib/crew/invite';
import { isShared, TARGETS, type Target } from '../../lib/crew/share';
import type { Watch } from '../../lib/watch/watch';
import type { Runtime } from '../runtime';
import { createSwitch, isolated } from '../runtime/signal';
import type { WatchRunner } from '../watch/runner';
import { createBroadcast } from './broadcast';
import { createErrands } from './errands';
import { createOutbox, type Queued } from './outbox';
import type { CrewPorts } from './ports';
import { createShareKeeper, type ShareKeeper, type ShareTrouble } from './shareKeeper';
import { createTroubles } from './troubles';

export interface Sharing {
  view: ShareKeeper['state'];
  invite: StoreApi<string | null>;
  /** The last watch was shared, and its crew have not been invited to another. */
  lapsed: StoreApi<boolean>;
  queue: StoreApi<Queued[]>;
  troubles: StoreApi<ShareTrouble[]>;
  ready: Promise<void>;
  /** Seals an invite to the fence as it is now, making a code if this watch has none. It sends nothing. */
  makeInvite: () => void;
  setTarget: (target: Target, on: boolean) => void;
  /** Ends the share and starts another, which shuts out everyone who has the old passphrase. */
  renew: () => void;
  /** Stops trying to tell the crew of a watch that is over. */
  giveUpFarewells: () => void;
}

/** The boat's side. It follows the watch's view, which is set only once the alarm has been carried out. */
export function createSharing(runtime: Runtime, runner: WatchRunner, ports: CrewPorts): Sharing {
  const { clock } = runtime.phone;
  const armed = () => runner.view.getState().watch;
  const errands = createErrands(clock);
  const troubles = createTroubles<ShareTrouble>();
  const keeper = createShareKeeper(runtime, ports, errands, troubles);
  const outbox = createOutbox(runtime.records, errands, ports);
  const broadcast = createBroadcast({ clock, ports, errands, keeper, outbox, troubles, armed });
  const invite = createStore<string | null>(() => null);

  const lapsed = createStore(() => false);

  const inviting = errands.open(async () => {
    const watch = armed();
    if (!watch) return;
    if (!keeper.state.getState().share) keeper.create(watch.id);
    setFollowing(true);
    const { share, words } = keeper.state.getState();
    const envelope = await keeper.prepare(watch, [])();
    if (!share || !words || words !== keeper.state.getState().words) return;
    invite.setState(writeInvite({ code: share.code, words }, envelope));
  }, troubles.of('invite'));

  const setFollowing = createSwitch(() =>
    runner.view.subscribe((_now, before) => isolated(() => follow(before.watch))),
  );

  function follow(previous: Watch | null) {
    const { share } = keeper.state.getState();
    const watch = armed();
    if (!share) return;
    if (watch?.id !== share.watchId) finish('disarmed', previous);
    else if (isShared(share)) broadcast.keepUp(share, watch);
  }

  function finish(ending: Ending, watch: Watch | null) {
    const { share } = keeper.state.getState();
    for (const target of TARGETS) if (share?.on[target]) broadcast.end(share, target, ending, watch);
    if (ending === 'disarmed' && isShared(share)) lapsed.setState(true);
    setFollowing(false);
    inviting.cancel();
    invite.setState(null);
    keeper.wipe();
  }

  async function restore() {
    await Promise.all([runner.ready, keeper.restore(), outbox.restore()]);
    const { share } = keeper.state.getState();
    if (!share) return;
    // A switch for something that this build lacks would pretend that crew are covered.
    keeper.amend({ on: { relay: share.on.relay && !!ports.relay, cloud: share.on.cloud && !!ports.cloud } });
    setFollowing(true);
    follow(null);
  }

  return {
    view: keeper.state,
    invite,
    lapsed,
    queue: outbox.queue,
    troubles: troubles.failing,
    ready: restore(),
    makeInvite() {
      invite.setState(null);
      inviting.run();
    },
    giveUpFarewells: broadcast.giveUpFarewells,

    setTarget(target, on) {
      const { share } = keeper.state.getState();
      if (!share || !ports[target] || share.on[target] === on) return;
      lapsed.setState(false);
      if (on) broadcast.begin(share, target);
      else broadcast.end(share, target, 'stopped', armed());
      const switches = { on: { ...share.on, [target]: on } };
      // Crew were not told of what passed while their switch was off, and with both off the list goes stale.
      const isKept = ({ passedAt }: Alert) => isShared(switches) && (target === 'cloud' || passedAt === null);
      keeper.amend({ ...switches, alerts: share.alerts.filter(isKept) });
      follow(null);
    },

    renew() {
      finish('stopped', armed());
      inviting.run();
    },
  };
}
