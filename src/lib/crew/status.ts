import { ALERT_KINDS, isSameAlert, type AlertKind } from './alerts';
import { ALERT_WORDS, type BoatWord } from './event';
import { isHeardLive, isLinkLost, NO_LINK_MS } from './news';
import type { CrewSubscription, Entry } from './subscription';

export type CrewWord = BoatWord | 'NO LINK' | 'WAITING' | 'NOT LIVE';

/** The worst alert that has not been silenced. */
export function ringingAlert(subscription: CrewSubscription | null): AlertKind | null {
  const rings = (kind: AlertKind) =>
    subscription?.history.some((entry) => entry.ringing && entry.kind === kind);
  return ALERT_KINDS.find(rings) ?? null;
}

/** The newest that is known of the boat, however old. An alert by the gateway can be ahead of the relay. */
export function lastHeard({
  event,
  lastEventAt,
  history,
}: CrewSubscription): { word: BoatWord; at: number } | null {
  const told = event && lastEventAt !== null ? { word: event.word, at: lastEventAt } : null;
  const isAhead = (entry: Entry) =>
    !event ||
    !told ||
    (entry.at >= event.sentAt &&
      entry.heardAt > told.at - NO_LINK_MS &&
      !event.alerts.some((alert) => isSameAlert(alert, entry)));
  const ahead = history.filter(isAhead);
  // Anyone who knows the code can push, so a push may make the word worse but never better.
  for (const kind of ALERT_KINDS) {
    if (ALERT_WORDS[kind] === told?.word) break;
    const pushed = ahead.findLast((entry) => entry.kind === kind);
    if (pushed) return { word: ALERT_WORDS[kind], at: Math.min(pushed.at, pushed.heardAt) };
  }
  return told;
}

export function isEnding(word: CrewWord | undefined): word is 'DISARMED' | 'STOPPED' {
  return word === 'DISARMED' || word === 'STOPPED';
}

/** The boat has said, under seal, that no more news will come. A push alone is not proof enough. */
export function hasEnded(subscription: CrewSubscription): boolean {
  return isEnding(subscription.event?.word) && isEnding(lastHeard(subscription)?.word);
}

/** Old news is never SAFE. It takes the time, so that a stalled follower does not read SAFE either. */
export function crewWordOf(subscription: CrewSubscription, hasRelay: boolean, now: number): CrewWord {
  const ringing = ringingAlert(subscription);
  if (ringing) return ALERT_WORDS[ringing];
  const word = lastHeard(subscription)?.word ?? 'WAITING';
  if (hasEnded(subscription)) return word;
  if (!hasRelay) return 'NOT LIVE';
  if (isLinkLost(subscription, now)) return 'NO LINK';
  return word === 'SAFE' && !isHeardLive(subscription) ? 'WAITING' : word;
}
