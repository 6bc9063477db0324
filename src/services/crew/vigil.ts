import { t } from '../../i18n';
import { blocksArming } from '../../lib/watch/readiness';
import type { Runtime } from '../runtime';
import { failingIn } from '../runtime/readiness';
import { createSwitch } from '../runtime/signal';

const ROUND_MS = 30_000;
const STOPPED_AHEAD_MS = 90_000;
/** Time for a relay to connect, so that opening the app on old news does not chime. */
const SETTLING_MS = 15_000;

/** Keeps a crew phone following while it is locked, and leaves word with the system in case it is stopped. */
export function createVigil(
  { phone, gps, heartbeat, readiness, noticeSlot }: Runtime,
  onBeat: (settling: boolean) => void,
): (on: boolean) => void {
  const stopped = noticeSlot('crew.stopped');
  // A running receiver is what lets an app stay awake.
  const setLocating = createSwitch(() => gps.need('background'));

  function locateIfAllowed() {
    const condition = readiness.condition.getState();
    if (condition.facts) setLocating(!failingIn(condition).some(blocksArming));
  }

  function holdNotice(now: number) {
    stopped(Math.floor(now / ROUND_MS), () => {
      const words = { title: t('crew.appStopped.title'), body: t('crew.appStopped.body') };
      return { ...words, tone: 'quiet', at: now + STOPPED_AHEAD_MS, mutable: false };
    });
  }

  return createSwitch(() => {
    const startedAt = phone.clock.now();
    holdNotice(startedAt);
    locateIfAllowed();
    const stops = [
      readiness.condition.subscribe(locateIfAllowed),
      heartbeat((now) => {
        holdNotice(now);
        onBeat(Math.abs(now - startedAt) < SETTLING_MS);
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      setLocating(false);
      stopped(null);
    };
  });
}
