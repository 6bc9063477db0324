import { t } from '../../i18n';
import { formatClock } from '../../i18n/format';
import type { AlertKind } from '../../lib/crew/alerts';
import type { Hearing } from '../../lib/crew/follow';
import { hasEnded, isEnding, lastHeard, ringingAlert } from '../../lib/crew/status';
import { unpassed, type CrewSubscription } from '../../lib/crew/subscription';
import type { Stop } from '../ports';
import type { Runtime } from '../runtime';
import { REPEAT_MS } from '../runtime/alerts';
import { createSwitch } from '../runtime/signal';
import { alertNotice, CREW_CHIME_NOTICE, CREW_SIREN_NOTICE } from './alertNotice';

type Cry = (subscription: CrewSubscription | null, chime: Hearing['chime']) => void;

// The siren and chime withdraw only notices that they posted: one from the gateway may not have been seen yet.

function createSiren({ alerts, noticeSlot }: Runtime): Cry {
  const notice = noticeSlot(CREW_SIREN_NOTICE);
  const setRinging = createSwitch(() => {
    const release = alerts.holdSiren();
    return () => {
      release();
      notice(null);
    };
  });
  return (subscription) => {
    const kind = ringingAlert(subscription);
    setRinging(kind !== null);
    if (!subscription || !kind) return;
    const since = subscription.history.find(({ ringing }) => ringing)?.heardAt ?? 0;
    notice(`${kind} ${Math.floor((subscription.awakeAt - since) / REPEAT_MS)}`, () => alertNotice(kind));
  };
}

function stillHolds(subscription: CrewSubscription, kind: AlertKind): boolean {
  return kind === 'noGps' ? !!unpassed(subscription, kind) : isEnding(lastHeard(subscription)?.word);
}

function createChime({ alerts, noticeSlot }: Runtime): Cry {
  const notice = noticeSlot(CREW_CHIME_NOTICE);
  let chimed: { kind: AlertKind; stop: Stop } | null = null;
  return (subscription, kind) => {
    if (kind && kind !== 'noLink') {
      chimed?.stop();
      chimed = { kind, stop: alerts.warn((now) => notice(`${kind} ${now}`, () => alertNotice(kind))) };
    } else if (chimed && !(subscription && stillHolds(subscription, chimed.kind))) {
      chimed.stop();
      chimed = null;
      notice(null);
    }
  };
}

function noLinkNotice(subscription: CrewSubscription, tone: 'chime' | 'quiet') {
  const heard = lastHeard(subscription);
  const body =
    heard && heard.word !== 'SAFE'
      ? t('crew.noLink.lastHeard', { word: t(`crew.word.${heard.word}`), time: formatClock(heard.at) })
      : t('crew.noLink.quiet');
  return { title: t('crew.noLink.title'), body, tone, at: null, mutable: false };
}

function createLinkWarning({ alerts, noticeSlot }: Runtime): Cry {
  const notice = noticeSlot('crew.noLink');
  let stopChime: Stop | null = null;
  return (subscription, chime) => {
    if (!subscription || hasEnded(subscription) || !unpassed(subscription, 'noLink')) {
      stopChime?.();
      stopChime = null;
      notice(null);
    } else if (chime === 'noLink') {
      stopChime?.();
      stopChime = alerts.warn((now) => notice(now, () => noLinkNotice(subscription, 'chime')));
    } else if (!stopChime) {
      // The link has dropped again within 5 minutes of a chime.
      notice('quiet', () => noLinkNotice(subscription, 'quiet'));
    }
  };
}

/** Sounds the crew phone's sirens and chimes, and posts their notices. */
export function createCrier(runtime: Runtime): Cry {
  const ways = [createSiren(runtime), createChime(runtime), createLinkWarning(runtime)];
  return (subscription, chime) => ways.forEach((way) => way(subscription, chime));
}
