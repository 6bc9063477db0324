import { arm, step } from '../../src/lib/watch/engine';
import { ringingCauses, stateOf, statusOf } from '../../src/lib/watch/status';
import { aBerth, ARMED_AT, atS, fixAt } from './anchorage';

/** Drives the bare engine by seconds from arming. No fix has come yet. */
export function justArmed(berthChanges = {}) {
  const { watch, entries } = arm('watch', aBerth(berthChanges), ARMED_AT);
  const night = {
    watch,
    log: entries,
    send(seconds, event) {
      const outcome = step(night.watch, event, atS(seconds));
      night.watch = outcome.watch;
      night.log = [...night.log, ...outcome.entries];
      return night;
    },
    fix: (seconds, ...place) => night.send(seconds, { type: 'fix', fix: fixAt(seconds, ...place) }),
    /** One every 5 s, both ends included. */
    fixes(fromS, toS, ...place) {
      for (let seconds = fromS; seconds <= toS; seconds += 5) night.fix(seconds, ...place);
      return night;
    },
    tick: (seconds) => night.send(seconds, { type: 'tick' }),
    mute: (seconds) => night.send(seconds, { type: 'mute' }),
    relaunch: (seconds) => night.send(seconds, { type: 'relaunch' }),
    battery: (seconds, level, charging = false) =>
      night.send(seconds, { type: 'battery', battery: { level, charging } }),
    edit: (seconds, edit, changes) =>
      night.send(seconds, { type: 'edit', edit, berth: { ...night.watch.berth, ...changes } }),
    status: () => statusOf(night.watch, night.watch.awakeAt),
    state: () => stateOf(night.watch, night.watch.awakeAt),
    ringing: () => ringingCauses(night.watch),
    /** The chimes, sirens, passings and mutes so far, as in "15 siren drag". */
    story: () =>
      night.log.flatMap(({ at, kind, cause }) => (cause ? `${(at - ARMED_AT) / 1000} ${kind} ${cause}` : [])),
  };
  return night;
}

/** Lying 30 m from the anchor, inside the 50 m fence, at 0 s. */
export const watching = (berthChanges = {}) => justArmed(berthChanges).fix(0, 30);

/** The drag siren has rung since 15 s. */
export const dragging = (berthChanges = {}) => watching(berthChanges).fixes(5, 15, 70);
