import { createStore } from 'zustand/vanilla';

import type { RawFix } from '../../src/lib/watch/fix';
import type { PhoneFacts } from '../../src/lib/watch/readiness';
import type { KeyValueStore, Phone } from '../../src/services/ports';
import { createSignal } from '../../src/services/runtime/signal';
import { APP_GONE, receivesFixes, SETTINGS, WELL_SET_PHONE, withDueNotices, withoutNotice } from './system';
import type { System } from './system';

const APPROXIMATE_M = 2_000;

function createProcess() {
  return {
    timer: createSignal(),
    pulse: createSignal(),
    fixes: createSignal<RawFix[]>(),
    heading: createSignal<number | null>(),
    mute: createSignal<string>(),
    returned: createSignal(),
  };
}

export type Handset = ReturnType<typeof createHandset>;

/** A simulated phone with a clock that moves only when told to. It outlives each run of the app on it. */
export function createHandset(storage: KeyValueStore, startAt: number) {
  const system = createStore<System>(() => WELL_SET_PHONE);
  let now = startAt;
  let ids = 0;
  let process: ReturnType<typeof createProcess> | null = null;

  function deliverNotices() {
    const changes = withDueNotices(system.getState(), now);
    if (changes) system.setState(changes);
  }

  function kill() {
    process = null;
    system.setState(APP_GONE);
  }

  /** The services for a new run of the app. Those of the run before go dead. */
  function launch(): Phone {
    kill();
    const own = (process = createProcess());
    system.setState({ running: true });
    const alive =
      <Args extends unknown[], Result>(call: (...args: Args) => Result | Promise<Result>) =>
      (...args: Args) =>
        new Promise<Result>((resolve) => {
          if (own === process) resolve(call(...args));
        });

    return {
      clock: { now: () => now, everySecond: own.timer.on },
      pulse: { setOn: alive((pulsing) => system.setState({ pulsing })), onTick: own.pulse.on },
      location: {
        setMode: alive((locationMode) => system.setState({ locationMode })),
        onFixes: own.fixes.on,
      },
      compass: { watch: own.heading.on },
      sound: {
        setSiren: alive((siren) => system.setState({ siren })),
        chime: alive(() => system.setState(({ chimes }) => ({ chimes: chimes + 1 }))),
      },
      notices: {
        post: alive((notice) => {
          system.setState((state) => ({ held: [...withoutNotice(state, notice.id).held, notice] }));
          deliverNotices();
        }),
        cancel: alive((id) => system.setState((state) => withoutNotice(state, id))),
        onMute: own.mute.on,
      },
      settings: {
        read: alive(() => system.getState().facts),
        repair: alive((check) => setFacts(SETTINGS[check].repaired)),
        onReturn: own.returned.on,
      },
      storage: {
        getAllKeys: alive(storage.getAllKeys),
        getItem: alive(storage.getItem),
        setItem: alive(storage.setItem),
        removeItem: alive(storage.removeItem),
      },
      setVibrating: alive((vibrating) => system.setState({ vibrating })),
      keepScreenAwake: alive((screenAwake) => system.setState({ screenAwake })),
      readBattery: alive(() => system.getState().battery),
      newId: () => `${Math.round(now)}-${(ids += 1)}`,
    };
  }

  function setFacts(changes: Partial<PhoneFacts>) {
    system.setState(({ facts }) => ({ facts: { ...facts, ...changes } }));
  }

  return {
    system,
    launch,
    kill,
    setFacts,
    now: () => now,
    /** Moves the clock, either way, without running any timer. */
    setNow(time: number) {
      now = time;
    },
    /** What the system does once a second. */
    tick() {
      const { locked, pulsing } = system.getState();
      if (!locked && pulsing) process?.pulse.emit();
      if (!locked) process?.timer.emit();
      deliverNotices();
    },
    /** The pulse alone, as on a locked Android phone that lets the silent loop play. */
    pulse() {
      if (system.getState().pulsing) process?.pulse.emit();
    },
    deliver(batch: RawFix[]) {
      const state = system.getState();
      if (!receivesFixes(state)) return;
      const blurred = state.facts.location === 'approximate';
      process?.fixes.emit(blurred ? batch.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_M })) : batch);
    },
    point: (headingDeg: number | null) => process?.heading.emit(headingDeg),
    pressMute: (noticeId: string) => process?.mute.emit(noticeId),
    returnToApp: () => process?.returned.emit(),
  };
}
