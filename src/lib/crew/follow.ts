import { MUTE_MS } from '../watch/limits';
import { isSameAlert, wakes, type Alert, type AlertKind, type PushAlert } from './alerts';
import type { CrewEvent } from './event';
import { atTime, isLinkLost, isNews, withInvited, withRelayed } from './news';
import { hasEnded, isEnding } from './status';
import { unpassed, type CrewSubscription, type Entry } from './subscription';

const NO_LINK_REPEAT_MS = 300_000;
const MOST_ENTRIES = 60;

export type Tidings =
  | { type: 'relay' | 'invite'; event: CrewEvent }
  /** `sounded` when the system showed it while the app was closed. */
  | { type: 'push'; alert: PushAlert; sounded: boolean }
  /** `settling` while a phone that has just begun to listen gives the relay a moment to answer. */
  | { type: 'tick'; settling: boolean };

export interface Hearing {
  subscription: CrewSubscription;
  /** What to chime for, once. Sirens are in the history, since they outlast a restart. */
  chime: AlertKind | 'noLink' | null;
}

/** A full history lets its lost links go first: a night of poor signal must not push out the one drag. */
function withEntry(history: Entry[], entry: Entry): Entry[] {
  if (history.length < MOST_ENTRIES) return [...history, entry];
  const dropped = history.find(({ kind }) => kind === 'noLink') ?? history.find(({ ringing }) => !ringing);
  return [...history.filter((each) => each !== (dropped ?? history[0])), entry];
}

function takeAlerts(
  subscription: CrewSubscription,
  alerts: Alert[],
  isQuiet: (alert: Alert) => boolean,
): Hearing {
  let { history } = subscription;
  let chime: Hearing['chime'] = null;
  for (const alert of alerts) {
    const { kind, passedAt } = alert;
    const known = history.find((entry) => isSameAlert(entry, alert));
    if (!known) {
      const ringing = wakes(kind) && !isQuiet(alert);
      history = withEntry(history, { ...alert, heardAt: subscription.awakeAt, ringing });
      if (!wakes(kind) && passedAt === null && !isQuiet(alert)) chime = kind;
    } else if (known.passedAt !== passedAt) {
      history = history.map((entry) => (entry === known ? { ...entry, passedAt } : entry));
    }
  }
  return { subscription: { ...subscription, history }, chime };
}

function checkLink(subscription: CrewSubscription, now: number): Hearing {
  const lost = isLinkLost(subscription, now) && !hasEnded(subscription);
  const open = unpassed(subscription, 'noLink');
  let { history, noLinkChimedAt } = subscription;
  if (lost && !open) {
    history = withEntry(history, { kind: 'noLink', at: now, passedAt: null, heardAt: now, ringing: false });
  } else if (open && !lost) {
    history = history.map((entry) => (entry === open ? { ...entry, passedAt: now } : entry));
  }
  const isDue = lost && now - (noLinkChimedAt ?? -Infinity) >= NO_LINK_REPEAT_MS;
  if (isDue) noLinkChimedAt = now;
  return { subscription: { ...subscription, history, noLinkChimedAt }, chime: isDue ? 'noLink' : null };
}

/** Fresh news ends a pause in sharing, and a silence that has run its time while the danger still holds. */
function reopened(subscription: CrewSubscription, event: CrewEvent): CrewSubscription {
  if (isEnding(event.word)) return subscription;
  const { awakeAt, silencedAt } = subscription;
  const paused = unpassed(subscription, 'stopped');
  const isOver = silencedAt !== null && awakeAt - silencedAt >= MUTE_MS;
  if (!paused && !isOver) return subscription;

  const holds = (entry: Entry) =>
    event.alerts.some((alert) => isSameAlert(alert, entry) && alert.passedAt === null);
  const history = subscription.history.map((entry) => {
    if (entry === paused && event.sentAt >= entry.at) return { ...entry, passedAt: event.sentAt };
    return isOver && wakes(entry.kind) && holds(entry) ? { ...entry, ringing: true } : entry;
  });
  return { ...subscription, history, silencedAt: isOver ? null : silencedAt };
}

/** The crew phone's engine: a pure function of what it knew, what has come and the time. */
export function hear(before: CrewSubscription, tidings: Tidings, now: number): Hearing {
  const subscription = atTime(before, now);
  const unmoved = { subscription, chime: null };
  if (tidings.type === 'tick') return tidings.settling ? unmoved : checkLink(subscription, now);
  if (tidings.type === 'push') {
    const isKnown = subscription.history.some((entry) => isSameAlert(entry, tidings.alert));
    return isKnown
      ? unmoved
      : takeAlerts(subscription, [{ ...tidings.alert, passedAt: null }], () => tidings.sounded);
  }
  const { type, event } = tidings;
  if (!isNews(subscription, event)) return unmoved;
  if (type === 'invite') return { subscription: withInvited(subscription, event, now), chime: null };
  const wasOverOnJoining = ({ passedAt }: Alert) =>
    subscription.arrivedAt === null && passedAt !== null && passedAt < subscription.joinedAt;
  return takeAlerts(reopened(withRelayed(subscription, event, now), event), event.alerts, wasOverOnJoining);
}
