import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Berth } from '../../lib/fence/berth';
import { withRecent } from '../../lib/track/drift';
import { extended, NO_TRACK, rejoined, type Track } from '../../lib/track/track';
import { arm, step, type Outcome, type WatchEvent } from '../../lib/watch/engine';
import type { Fix } from '../../lib/watch/fix';
import { isDue } from '../../lib/watch/intake';
import { NO_GPS_MS } from '../../lib/watch/limits';
import { logged, type Edit, type LogEntry } from '../../lib/watch/log';
import { fixAgeMs } from '../../lib/watch/status';
import type { Watch } from '../../lib/watch/watch';
import type { Stop } from '../ports';
import type { Runtime } from '../runtime';
import { createSignal, createSwitch, isolated, listening } from '../runtime/signal';
import { createAnnouncer, SIREN_NOTICE } from './announcer';
import { createArchive } from './archive';
import { createHeldNotices } from './heldNotices';
import { createLostWatch } from './lostWatch';
import { createPhoneCare } from './phoneCare';

export interface WatchView {
  /** Null while disarmed. A new object every second, so select its parts. */
  watch: Watch | null;
  /** The armed berth, or the last one, kept for re-arming. */
  berth: Berth | null;
  track: Track;
  /** The last minute's fixes. */
  recent: Fix[];
  log: LogEntry[];
}

export interface WatchRunner {
  view: StoreApi<WatchView>;
  /** Settles once all that was stored is back. A stored watch is running before then. */
  ready: Promise<void>;
  /** Starts a watch, and a track, at a new berth. */
  arm: (berth: Berth) => void;
  rearm: () => void;
  /** The skipper has armed or re-armed. A watch that comes back at launch does not count. */
  onArmed: (listener: (berth: Berth) => void) => Stop;
  edit: (edit: Edit, berth: Berth) => void;
  mute: () => void;
  disarm: () => void;
  /** Hands the engine a fix that has already passed the checks and the pace. */
  take: (fix: Fix) => void;
}

/** Feeds the engine and carries out what it decides: sound first, then notices, storage and the screen. */
export function createWatchRunner(runtime: Runtime): WatchRunner {
  const { phone, gps, heartbeat, readiness, records } = runtime;
  const view = createStore<WatchView>(() => ({
    watch: null,
    berth: null,
    track: NO_TRACK,
    recent: [],
    log: [],
  }));
  const archive = createArchive(records);
  const announce = createAnnouncer(runtime);
  const holdNotices = createHeldNotices(runtime);
  const careForPhone = createPhoneCare(runtime, (battery) => send({ type: 'battery', battery }));
  const lostWatch = createLostWatch(runtime);
  const take = (fix: Fix) => send({ type: 'fix', fix });
  const armings = createSignal<Berth>();
  let takenAt: number | null = null;
  let silentMinutes = 0;
  let historyIsBack = false;
  let armedSinceLaunch = false;

  const setWatching = createSwitch(() => {
    takenAt = null;
    const stops = [gps.onFix(pace), gps.need('background'), heartbeat(beat), careForPhone()];
    return () => stops.forEach((stop) => stop());
  });

  function pace(fix: Fix) {
    if (!isDue(fix, takenAt)) return;
    takenAt = fix.at;
    take(fix);
  }

  function beat(now: number) {
    send({ type: 'tick' });
    const { watch } = view.getState();
    const minutes = watch ? Math.floor(fixAgeMs(watch, now) / NO_GPS_MS) : 0;
    // The system can end location updates without a word.
    if (minutes > silentMinutes) gps.restart();
    silentMinutes = minutes;
  }

  function carryOut(watch: Watch | null, entries: LogEntry[], changes: Partial<WatchView>) {
    isolated(() => announce(watch, entries));
    isolated(() => holdNotices(watch));
    setWatching(watch !== null);

    const before = view.getState();
    const log = entries.length > 0 ? logged(before.log, entries) : before.log;
    const after = { ...before, ...changes, watch, berth: watch?.berth ?? before.berth, log };
    archive.keepPieces(after.track.closed, before.track.closed);
    if (watch) archive.keepArmed(watch, after.track.open, entries.length > 0);
    else if (after.berth) archive.keepDisarmed(after.berth, after.track.open);
    if (entries.length > 0 && historyIsBack) archive.keepLog(log);
    isolated(() => view.setState(after, true));
  }

  function send(event: WatchEvent) {
    const { watch: before, track, recent } = view.getState();
    if (!before) return;
    const { watch, entries } = step(before, event, phone.clock.now());
    const placed = watch.fix === before.fix ? null : watch.fix;
    const moved = placed && {
      track: extended(track, placed, watch.awakeAt),
      recent: withRecent(recent, placed),
    };
    carryOut(watch, entries, moved ?? {});
  }

  function begin({ watch, entries }: Outcome, track: Track) {
    lostWatch.announce(false);
    carryOut(watch, entries, { track, recent: [] });
    const { battery } = readiness.condition.getState();
    if (battery) send({ type: 'battery', battery });
    const fix = gps.freshFix();
    if (fix) pace(fix);
  }

  function armAt(berth: Berth, track: Track) {
    // The skipper hears that it is armed, and how loud the phone is.
    runtime.alerts.chime();
    takenAt = null;
    armedSinceLaunch = true;
    const now = phone.clock.now();
    begin(arm(isolated(phone.newId) ?? String(now), berth, now), track);
    armings.emit(berth);
  }

  async function restoreWatch() {
    const armed = await archive.loadArmed();
    // The skipper has been quicker than the store, and the newer watch stands.
    if (armedSinceLaunch) return;
    if (armed) {
      const track = { closed: [], open: armed.openPiece };
      begin(step(armed.watch, { type: 'relaunch' }, phone.clock.now()), track);
      return;
    }
    // Held notices are left to fall due: they are all that remains of a watch that the store never took.
    lostWatch.announce(lostWatch.isLost());
  }

  async function restoreHistory() {
    const { disarmed, closed, log } = await archive.loadHistory();
    const { berth, track, log: sinceLaunch } = view.getState();
    const whole = armedSinceLaunch
      ? track
      : rejoined(closed, berth ? track : { closed: [], open: disarmed?.openPiece ?? null });
    archive.keepPieces(whole.closed, [...closed, ...track.closed]);
    const history = { berth: berth ?? disarmed?.berth ?? null, track: whole, log: logged(log, sinceLaunch) };
    historyIsBack = true;
    if (sinceLaunch.length > 0) archive.keepLog(history.log);
    isolated(() => view.setState(history));
  }

  listening(() =>
    phone.notices.onMute((id) => {
      if (id === SIREN_NOTICE) send({ type: 'mute' });
    }),
  );

  return {
    view,
    ready: restoreWatch().then(restoreHistory),
    take,
    onArmed: armings.on,
    arm: (berth) => armAt(berth, NO_TRACK),
    rearm() {
      const { watch, berth, track } = view.getState();
      if (berth && !watch) armAt(berth, track);
    },
    edit: (edit, berth) => send({ type: 'edit', edit, berth }),
    mute: () => send({ type: 'mute' }),
    disarm() {
      if (view.getState().watch) carryOut(null, [{ at: phone.clock.now(), kind: 'disarmed' }], {});
    },
  };
}
