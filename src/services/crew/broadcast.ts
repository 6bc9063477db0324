import { alertsOn, isSameAlert, type Alert, type Ending } from '../../lib/crew/alerts';
import { ALERT_WORDS } from '../../lib/crew/event';
import { TARGETS, type Share, type Target } from '../../lib/crew/share';
import { statusOf } from '../../lib/watch/status';
import type { Watch } from '../../lib/watch/watch';
import type { Clock } from '../ports';
import type { Errands } from './errands';
import type { Outbox } from './outbox';
import type { CrewPorts } from './ports';
import { createPublisher } from './publisher';
import type { ShareKeeper, ShareTrouble } from './shareKeeper';
import type { Troubles } from './troubles';

interface Parts {
  clock: Clock;
  ports: CrewPorts;
  errands: Errands;
  keeper: ShareKeeper;
  outbox: Outbox;
  troubles: Troubles<ShareTrouble>;
  armed: () => Watch | null;
}

/** Everything that leaves the boat's phone. It only sends: the boat listens to no relay. */
export function createBroadcast({ clock, ports, errands, keeper, outbox, troubles, armed }: Parts) {
  function publisherTo(target: Target) {
    async function publish(isWanted: () => boolean) {
      const { share } = keeper.state.getState();
      const watch = armed();
      if (!share || !watch) return;
      const envelope = await keeper.prepare(watch, share.alerts)();
      if (isWanted()) await ports[target]?.publish(share.code, envelope);
    }
    return createPublisher(errands, publish, troubles.of(target));
  }
  const publishers = { relay: publisherTo('relay'), cloud: publisherTo('cloud') };
  const unsealed = new Set<() => void>();

  function push(code: string, { kind, at }: Alert) {
    if (ports.gateway) outbox.add({ to: 'gateway', code, alert: { kind, at } });
  }

  /** Whatever still waits to go that way would contradict what is about to. */
  function clearWay(code: string, target: Target) {
    outbox.withdraw((parcel) => parcel.code === code && (parcel.to === 'cloud') === (target === 'cloud'));
  }

  return {
    keepUp(share: Share, watch: Watch) {
      const now = clock.now();
      const alerts = alertsOn(watch, share.alerts, now);
      if (alerts !== share.alerts) {
        const raised = alerts.filter((alert) => !share.alerts.some((old) => isSameAlert(old, alert)));
        if (share.on.relay) raised.forEach((alert) => push(share.code, alert));
        keeper.amend({ alerts });
      }
      if (keeper.state.getState().words) {
        const headlines = [statusOf(watch, now), watch.berth, alerts];
        for (const target of TARGETS) if (share.on[target]) publishers[target].keepUp(headlines, now);
      }
      errands.retry();
    },

    begin({ code, alerts }: Share, target: Target) {
      clearWay(code, target);
      if (target !== 'relay') return;
      for (const alert of alerts) if (alert.passedAt === null) push(code, alert);
    },

    end({ code, alerts }: Share, target: Target, kind: Ending, watch: Watch | null) {
      publishers[target].stop();
      clearWay(code, target);
      const alert = { kind, at: clock.now(), passedAt: null };
      if (target === 'relay') push(code, alert);
      if (!watch || !keeper.state.getState().words) return;
      const seal = keeper.prepare(watch, [...alerts, alert], ALERT_WORDS[kind]);
      const sealing = errands.open(async () => {
        const envelope = await seal();
        if (unsealed.delete(sealing.cancel)) outbox.add({ to: target, code, envelope });
      }, troubles.of('farewell'));
      unsealed.add(sealing.cancel);
      sealing.run();
    },

    giveUpFarewells: () => {
      unsealed.forEach((cancel) => cancel());
      unsealed.clear();
      outbox.withdraw(({ code }) => code !== keeper.state.getState().share?.code);
    },
  };
}
