import { createStore } from 'zustand/vanilla';

import type { Alert } from '../../lib/crew/alerts';
import { credentialsFrom, RANDOM_BYTES } from '../../lib/crew/code';
import { eventOf, type BoatWord } from '../../lib/crew/event';
import { newShare, reserving, sequenceAfterRestart, shareSchema } from '../../lib/crew/share';
import type { Share, Target } from '../../lib/crew/share';
import type { Watch } from '../../lib/watch/watch';
import type { Runtime } from '../runtime';
import type { Errands } from './errands';
import type { CrewPorts } from './ports';
import { keysFor, sealEvent, type Keys } from './sealing';
import type { Troubles } from './troubles';

const SHARE = { name: 'crewShare', version: 1, schema: shareSchema };
const SECRET = 'rodestead.passphrase';

export type ShareTrouble = Target | 'invite' | 'farewell' | 'saving' | 'reading' | 'lost';

export type ShareKeeper = ReturnType<typeof createShareKeeper>;

/** The boat's code, passphrase and sequence number, kept across restarts. It alone seals events. */
export function createShareKeeper(
  { records, phone: { clock } }: Runtime,
  { cipher, secrets }: CrewPorts,
  errands: Errands,
  troubles: Troubles<ShareTrouble>,
) {
  const state = createStore<{ share: Share | null; words: string[] | null }>(() => ({
    share: null,
    words: null,
  }));
  const setSecret = errands.setter((text: string | null) => secrets.set(SECRET, text), troubles.of('saving'));
  let sequence = 0;
  let keys: Keys | null = null;

  const reading = errands.open(async () => {
    const [code, ...words] = (await secrets.get(SECRET))?.split(' ') ?? [];
    if (!reading.isRunning()) return;
    if (code === state.getState().share?.code) state.setState({ words });
    else troubles.set('lost', true);
  }, troubles.of('reading'));

  function replace(share: Share | null, words: string[] | null) {
    reading.cancel();
    troubles.set('lost', false);
    sequence = 0;
    keys = null;
    setSecret(share && words && [share.code, ...words].join(' '));
    if (share) records.save(SHARE, share);
    else records.remove(SHARE);
    state.setState({ share, words });
  }

  function amend(changes: Partial<Share>) {
    const before = state.getState().share;
    if (!before) return;
    const share = { ...before, ...changes };
    records.save(SHARE, share);
    state.setState({ share });
  }

  return {
    state,
    amend,
    wipe: () => replace(null, null),

    create(watchId: string) {
      const { code, words } = credentialsFrom(cipher.randomBytes(RANDOM_BYTES));
      replace(newShare(watchId, code, clock.now()), words);
    },

    /** It does not wait for the secure store: alerts need only the code. */
    async restore() {
      const share = await records.load(SHARE);
      if (!share || state.getState().share) return;
      sequence = sequenceAfterRestart(share.reserved, clock.now());
      state.setState({ share });
      reading.run();
    },

    /** Numbers the picture as it is now, and gives the call that seals it, even once the share is wiped. */
    prepare(watch: Watch, alerts: Alert[], word?: BoatWord): () => Promise<string> {
      const { share, words } = state.getState();
      if (!share || !words) throw new Error('There is no passphrase to seal with.');
      sequence += 1;
      const reserved = reserving(share.reserved, sequence, clock.now());
      if (reserved !== share.reserved) amend({ reserved });
      const event = { ...eventOf(watch, alerts, sequence, clock.now()), ...(word && { word }) };
      const credentials = { code: share.code, words };
      const isCurrent = () => words === state.getState().words;
      return async () => {
        const own = (isCurrent() && keys) || (await keysFor(cipher, credentials));
        if (isCurrent()) keys = own;
        return sealEvent(cipher, own, event);
      };
    },
  };
}
