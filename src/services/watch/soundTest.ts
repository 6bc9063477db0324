import { createStore, type StoreApi } from 'zustand/vanilla';

import { t } from '../../i18n';
import type { Runtime } from '../runtime';
import { createSwitch, listening } from '../runtime/signal';

const TEST_NOTICE = 'watch.test';
const TEST_MS = 8_000;

export interface SoundTest {
  ringing: StoreApi<boolean>;
  set: (on: boolean) => void;
}

/** Rings the real siren, and stops by itself. */
export function createSoundTest({ phone, alerts, heartbeat, noticeSlot }: Runtime): SoundTest {
  const ringing = createStore(() => false);
  const notice = noticeSlot(TEST_NOTICE);
  const set = (on: boolean) => ringing.setState(on);

  ringing.subscribe(
    createSwitch(() => {
      const startedAt = phone.clock.now();
      const stops = [alerts.holdSiren(), heartbeat((now) => set(Math.abs(now - startedAt) < TEST_MS))];
      const words = { title: t('alarm.test.title'), body: t('alarm.test.body') };
      // Its notice only chimes: a siren from there would pass the test for a player that cannot be heard.
      notice(startedAt, () => ({ ...words, tone: 'chime', at: null, mutable: true }));
      return () => {
        stops.forEach((stop) => stop());
        notice(null);
      };
    }),
  );
  listening(() =>
    phone.notices.onMute((id) => {
      if (id === TEST_NOTICE) set(false);
    }),
  );
  return { ringing, set };
}
