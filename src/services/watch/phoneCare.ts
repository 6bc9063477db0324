import { t } from '../../i18n';
import type { Check } from '../../lib/watch/readiness';
import type { Battery } from '../../lib/watch/watch';
import type { Stop } from '../ports';
import type { Runtime } from '../runtime';
import { failingIn } from '../runtime/readiness';
import { listening } from '../runtime/signal';

const RECHECK_MS = 60_000;

/** True when a locked phone cannot be relied on to keep the watch. */
function runsOnlyWhileOpen({ readiness, outputs }: Runtime): boolean {
  return !readiness.condition.getState().facts?.alwaysOn || outputs.faults.getState().includes('location');
}

/** Looks after the phone while armed: its battery, its screen, and settings that change in the night. */
export function createPhoneCare(runtime: Runtime, onBattery: (battery: Battery) => void): () => Stop {
  const { phone, outputs, readiness, heartbeat, noticeSlot } = runtime;
  const screen = outputs.open('screen', phone.keepScreenAwake);
  const unready = noticeSlot('watch.unready');
  const holdScreen = () => screen.set(runsOnlyWhileOpen(runtime));

  return () => {
    let checkedAt = phone.clock.now();
    let announced: Check | null = null;
    let known = readiness.condition.getState();
    const stops = [
      outputs.faults.subscribe(holdScreen),
      listening(() => phone.settings.onReturn(screen.again)),
      readiness.condition.subscribe((condition, before) => {
        holdScreen();
        if (condition.battery && condition.battery !== before.battery) onBattery(condition.battery);
        // A setting that changes while the phone will not answer is still news once it does.
        if (!condition.facts) return;
        const failedBefore = failingIn(known.facts ? known : condition);
        known = condition;
        // The battery has warnings of its own.
        const failing = failingIn(condition).filter((check) => check !== 'charge');
        const fresh = failing.find((check) => !failedBefore.includes(check));
        announced = fresh ?? failing.find((check) => check === announced) ?? null;
        unready(announced, (check) => ({
          title: t('alarm.unready'),
          body: t(`ready.${check}.fault`),
          tone: 'chime',
          at: null,
          mutable: false,
        }));
      }),
      heartbeat((now) => {
        if (Math.abs(now - checkedAt) < RECHECK_MS) return;
        checkedAt = now;
        void readiness.refresh();
      }),
    ];
    holdScreen();
    void readiness.refresh();
    return () => {
      stops.forEach((stop) => stop());
      screen.set(false);
      unready(null);
    };
  };
}
