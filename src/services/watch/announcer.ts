import { t } from '../../i18n';
import { describeCause } from '../../i18n/describeCause';
import type { LogEntry } from '../../lib/watch/log';
import { ringingCauses } from '../../lib/watch/status';
import type { Cause, Watch } from '../../lib/watch/watch';
import type { Stop } from '../ports';
import type { Runtime } from '../runtime';
import { REPEAT_MS } from '../runtime/alerts';
import { createSwitch } from '../runtime/signal';

export const SIREN_NOTICE = 'watch.siren';

function stillWarns(watch: Watch, cause: Cause): boolean {
  if (cause === 'noGps') return watch.gpsLost;
  return cause === 'battery' ? watch.batteryWarnings > 0 : watch.outsideCount > 0;
}

/** Sends chimes and sirens out by every way at once. */
export function createAnnouncer({ alerts, noticeSlot, preferences }: Runtime) {
  const setSiren = createSwitch(alerts.holdSiren);
  const sirenNotice = noticeSlot(SIREN_NOTICE);
  const chimeNotice = noticeSlot('watch.chime');
  const chimes = new Map<Cause, Stop>();
  let chimedFor: Cause | null = null;

  function content(tone: 'chime' | 'siren', cause: Cause, watch: Watch) {
    const body = describeCause(cause, watch, preferences().unit);
    return { title: t(`alarm.${tone}.${cause}`), body, tone, at: null, mutable: tone === 'siren' };
  }

  function chime(cause: Cause, watch: Watch) {
    chimes.get(cause)?.();
    const stop = alerts.warn((now) => {
      chimedFor = cause;
      chimeNotice(`${cause} ${now}`, () => content('chime', cause, watch));
    });
    chimes.set(cause, stop);
  }

  return (watch: Watch | null, entries: LogEntry[]) => {
    const [worst] = watch ? ringingCauses(watch) : [];
    setSiren(worst !== undefined);
    if (watch && worst) {
      const round = Math.floor((watch.awakeAt - (watch.alarms[worst]?.since ?? 0)) / REPEAT_MS);
      sirenNotice(`${worst} ${round}`, () => content('siren', worst, watch));
    } else sirenNotice(null);

    for (const entry of entries) if (watch && entry.kind === 'chime') chime(entry.cause, watch);
    for (const [cause, stop] of chimes) if (!watch || !stillWarns(watch, cause)) stop();
    if (!watch || !chimedFor || !stillWarns(watch, chimedFor)) chimeNotice(null);
  };
}
