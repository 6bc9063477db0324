import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Credentials } from '../../lib/crew/code';
import type { CrewEvent } from '../../lib/crew/event';
import { readInvite } from '../../lib/crew/invite';
import type { Runtime } from '../runtime';
import { answerTo } from '../runtime/answerTo';
import type { WatchRunner } from '../watch/runner';
import { createFollowing, type Following } from './following';
import type { CrewPorts } from './ports';
import { keysFor, openEvent, type Keys } from './sealing';
import { createSharing, type Sharing } from './sharing';

/** One phone can share its own watch and follow another's. The two sides have no state in common. */
export interface Crew {
  sharing: Sharing;
  following: Following;
  ready: Promise<void>;
  isFollowing: () => boolean;
  /** The screen in front has a Silence button of its own. */
  ownSilence: StoreApi<boolean>;
  /** These two change nothing, and reject if the cipher is failing. */
  keysFor: (credentials: Credentials) => Promise<Keys>;
  openInvite: (text: string) => Promise<{ keys: Keys; event: CrewEvent } | null>;
}

export function createCrew(runtime: Runtime, watch: WatchRunner, ports: CrewPorts): Crew {
  const { clock } = runtime.phone;
  const sharing = createSharing(runtime, watch, ports);
  const following = createFollowing(runtime, ports);

  async function openInvite(text: string) {
    const invite = readInvite(text);
    if (!invite) return null;
    const keys = await keysFor(ports.cipher, invite);
    const event = await openEvent(ports.cipher, keys, invite.sealed);
    return event && { keys, event };
  }

  return {
    sharing,
    following,
    ready: Promise.all([sharing.ready, following.ready]).then(() => undefined),
    isFollowing: () => following.view.getState().subscription !== null,
    ownSilence: createStore(() => false),
    keysFor: (credentials) => answerTo(clock, () => keysFor(ports.cipher, credentials)),
    openInvite: (text) => answerTo(clock, () => openInvite(text)),
  };
}
