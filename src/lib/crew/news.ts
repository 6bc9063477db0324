import { setBackSince } from '../watch/setBack';
import type { CrewEvent } from './event';
import type { CrewSubscription } from './subscription';

// News travels one way, so a late event and a wrong clock look alike. Every doubt counts as age.

export const NO_LINK_MS = 60_000;
/** What a relay had stored comes in a burst. An event this long after the first was sent while we listened. */
const BURST_MS = 3_000;

/** A clock that is set back makes no news younger. */
export function atTime(before: CrewSubscription, now: number): CrewSubscription {
  const shifted = setBackSince(before.awakeAt, now);
  return {
    ...before,
    awakeAt: now,
    joinedAt: shifted(before.joinedAt),
    lastEventAt: shifted(before.lastEventAt),
    arrivedAt: shifted(before.arrivedAt),
    firstArrivedAt: shifted(before.firstArrivedAt),
    noLinkChimedAt: shifted(before.noLinkChimedAt),
    silencedAt: shifted(before.silencedAt),
  };
}

export function isNews({ event: last }: CrewSubscription, event: CrewEvent): boolean {
  return !last || event.sequence > last.sequence;
}

export function withRelayed(before: CrewSubscription, event: CrewEvent, now: number): CrewSubscription {
  const boatClockWentBack = event.sentAt < (before.event?.sentAt ?? 0);
  const leadMs = Math.max(boatClockWentBack ? 0 : before.leadMs, event.sentAt - now);
  const firstArrivedAt = before.firstArrivedAt ?? now;
  return { ...before, event, leadMs, lastEventAt: event.sentAt - leadMs, arrivedAt: now, firstArrivedAt };
}

/** An invite may have lain in a message for hours, so it never shows that the boat is still there. */
export function withInvited(before: CrewSubscription, event: CrewEvent, now: number): CrewSubscription {
  return { ...before, event, lastEventAt: Math.min(now, event.sentAt - before.leadMs), firstArrivedAt: null };
}

/** Before any news, how long this phone has waited for it. */
export function newsAgeMs({ awakeAt, lastEventAt, joinedAt }: CrewSubscription, now: number): number {
  return Math.max(now, awakeAt) - (lastEventAt ?? joinedAt);
}

export function isLinkLost(subscription: CrewSubscription, now: number): boolean {
  return Math.max(newsAgeMs(subscription, now), subscription.leadMs) >= NO_LINK_MS;
}

/** A stamp alone proves nothing: a dead boat's last event looks fresh if her clock was ahead. */
export function isHeardLive({ arrivedAt, firstArrivedAt }: CrewSubscription): boolean {
  return arrivedAt !== null && firstArrivedAt !== null && arrivedAt - firstArrivedAt >= BURST_MS;
}

/** How far out the events are that still arrive, when that is why they are not trusted. */
export function mistimedByMs(subscription: CrewSubscription, now: number): number | null {
  const { arrivedAt, lastEventAt, leadMs } = subscription;
  if (arrivedAt === null || lastEventAt === null || !isHeardLive(subscription)) return null;
  const outMs = Math.max(leadMs, arrivedAt - lastEventAt);
  return outMs >= NO_LINK_MS && now - arrivedAt < NO_LINK_MS ? outMs : null;
}
