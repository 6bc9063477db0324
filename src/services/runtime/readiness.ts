import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { failedChecks, findingsOn, type Check, type PhoneFacts } from '../../lib/watch/readiness';
import type { Battery } from '../../lib/watch/watch';
import type { Phone, PhoneSettings } from '../ports';
import { answerTo } from './answerTo';
import type { Gps } from './gps';
import { attempt, listening } from './signal';

export interface PhoneCondition {
  /** Null until the phone has answered. */
  facts: PhoneFacts | null;
  battery: Battery | null;
}

/** "Will it wake me?" */
export interface Readiness {
  condition: StoreApi<PhoneCondition>;
  refresh: () => Promise<void>;
  repair: PhoneSettings['repair'];
}

export function failingIn({ facts, battery }: PhoneCondition): Check[] {
  return facts ? failedChecks(findingsOn(facts, battery)) : [];
}

export function createReadiness({ clock, settings, readBattery }: Phone, gps: Gps): Readiness {
  const condition = createStore<PhoneCondition>(() => ({ facts: null, battery: null }));

  async function update<Key extends keyof PhoneCondition>(
    key: Key,
    read: () => Promise<PhoneCondition[Key]>,
  ) {
    // A phone that will not say is unknown, which no screen shows as ready.
    const value = await answerTo(clock, read).catch(() => null);
    if (!shallow(value, condition.getState()[key])) condition.setState({ [key]: value });
  }

  function refresh() {
    void update('battery', readBattery);
    return update('facts', settings.read);
  }

  const access = ({ facts }: PhoneCondition) => [facts?.location, facts?.locationOn, facts?.alwaysOn];
  condition.subscribe((now, before) => {
    if (before.facts && now.facts && !shallow(access(now), access(before))) gps.restart();
  });
  listening(() => settings.onReturn(() => void refresh()));
  void refresh();

  return {
    condition,
    refresh,
    async repair(check) {
      // If the system refuses, the check simply stays failed and on show.
      await attempt(() => settings.repair(check)).catch(() => undefined);
      await refresh();
    },
  };
}
