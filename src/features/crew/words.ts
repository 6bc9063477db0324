import { t } from '../../i18n';
import { formatClock, formatDuration } from '../../i18n/format';
import type { CrewEvent } from '../../lib/crew/event';
import { mistimedByMs, newsAgeMs } from '../../lib/crew/news';
import { isEnding, lastHeard, ringingAlert, type CrewWord } from '../../lib/crew/status';
import type { CrewSubscription, Entry } from '../../lib/crew/subscription';

export function boatName(event: CrewEvent | null): string {
  return event?.name ?? t('crew.theBoat');
}

/** What to call the end of an entry's trouble; null for entries that have no end. */
export function passedWords({ kind }: Entry): string | null {
  return kind === 'joined' || kind === 'disarmed' ? null : t(`crew.history.passed.${kind}`);
}

/** The line under the status word. */
export function crewDetail(word: CrewWord, subscription: CrewSubscription, now: number): string {
  const name = boatName(subscription.event);
  const heard = lastHeard(subscription);
  const age = formatDuration(heard ? now - heard.at : newsAgeMs(subscription, now));
  const kind = ringingAlert(subscription);
  const alert = subscription.history.findLast((entry) => entry.kind === kind);
  if (alert) {
    const time = formatClock(alert.passedAt ?? alert.at);
    const passed = alert.passedAt !== null && passedWords(alert);
    return passed ? t('crew.detail.passed', { passed, time }) : t('crew.detail.alerted', { age, time });
  }
  if (isEnding(word)) return t(`crew.detail.${word}`);

  if (word === heard?.word) return t('crew.detail.heard', { name, age });
  if (heard && heard.word !== 'SAFE')
    return t('crew.detail.lastHeard', { word: t(`crew.word.${heard.word}`), age });
  if (word === 'NOT LIVE') return t('crew.detail.invited', { name, age });
  if (word === 'WAITING') return t('crew.detail.waiting', { name });
  return t(mistimedByMs(subscription, now) === null ? 'crew.detail.quiet' : 'crew.detail.mistimed', {
    name,
    age,
  });
}
