import { t } from '../../i18n';
import type { Runtime } from '../runtime';
import { createSwitch } from '../runtime/signal';
import { ARMED } from './archive';

/** Tells the skipper of an armed watch that could not be read, until it is set aside or another is armed. */
export function createLostWatch({ alerts, noticeSlot, records }: Runtime) {
  const notice = noticeSlot('watch.lost');
  const words = { title: t('alarm.lost.title'), body: t('alarm.lost.body') };
  const setWarning = createSwitch(() =>
    alerts.warn((now) => notice(now, () => ({ ...words, tone: 'siren', at: null, mutable: false }))),
  );
  const isLost = () => records.unreadable.getState().some(({ name }) => name === ARMED.name);

  function announce(on: boolean) {
    setWarning(on);
    if (!on) notice(null);
  }

  records.unreadable.subscribe(() => {
    if (!isLost()) announce(false);
  });
  return { isLost, announce };
}
