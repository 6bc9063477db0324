import { SETTINGS } from '../../dev/sim/system';
import { isRinging } from '../../src/lib/watch/status';
import { fixAt } from '../support/anchorage';
import { FAILURES, SERVICES } from './services';

export const LONGEST_SPELL_S = 450;

function spell(world, words, set) {
  const seconds = world.between(1, world.pick([10, 150, LONGEST_SPELL_S]));
  world.tell(`${words} for ${seconds} s`);
  set(true);
  world.after(seconds, () => set(false));
}

function drag(world) {
  spell(world, 'outside', (on) => (world.outside = on));
}

function loseGps(world) {
  spell(world, 'GPS silent', (on) => (world.silent = on));
}

function kill(world) {
  spell(world, 'killed', (on) => (on ? world.handset.kill() : world.launch()));
}

function freeze(world) {
  world.pulseWhileLocked = world.pick([true, false]);
  const words = `timers frozen ${world.pulseWhileLocked ? 'with' : 'without'} a pulse`;
  spell(world, words, (locked) => world.handset.system.setState({ locked }));
}

function batchFixes(world) {
  const batchS = world.between(2, 180);
  spell(world, `batches of ${batchS} s`, (on) => (world.batchS = on ? batchS : 1));
}

function setClock(world) {
  const byS = world.pick([-1, 1]) * world.between(1, world.pick([60, 600, 86_400]));
  world.tell(`clock set by ${byS} s`);
  world.clockSetByS = byS + (world.clockSetAtS === world.second ? world.clockSetByS : 0);
  world.clockSetAtS = world.second;
  world.handset.setNow(world.handset.now() + byS * 1000);
}

function revoke(world, check = world.pick(['location', 'locationOn', 'precise', 'alwaysOn'])) {
  spell(world, `${check} revoked`, (on) =>
    world.handset.setFacts(SETTINGS[check][on ? 'broken' : 'repaired']),
  );
}

function fail(world, service = world.pick(SERVICES)) {
  const failure = world.pick(FAILURES);
  spell(world, `${service} ${failure}`, (on) => (world.services.failing[service] = on ? failure : null));
}

function undo(world) {
  const change = world.pick([{ siren: false }, { locationMode: 'off' }, { pulsing: false }]);
  world.tell(`the system sets ${JSON.stringify(change)}`);
  if ('pulsing' in change) world.services.failedAtS.pulse = world.second;
  world.handset.system.setState(change);
}

function stampInFuture({ handset, tell }) {
  tell('one fix stamped tomorrow');
  handset.deliver([{ ...fixAt(0, 30, 180, 80), at: handset.now() + 86_400_000 }]);
}

function mute(world) {
  if (!world.handset.system.getState().running || !isRinging(world.runner.view.getState().watch)) return;
  world.tell('Mute');
  world.mutedAtS = world.second;
  world.runner.mute();
}

export function disarm(world) {
  if (!world.handset.system.getState().running || !world.runner.view.getState().watch) return;
  world.tell('Disarm');
  world.disarmedAtS = world.second;
  world.runner.disarm();
}

/** What bears most on the alarm is listed more than once. */
export const MISHAPS = [
  ...[drag, drag, loseGps, kill, kill, freeze, freeze, batchFixes, setClock, setClock],
  ...[revoke, fail, fail, undo, stampInFuture, mute, mute, mute],
  (world) => revoke(world, 'notifications'),
  ...['sound', 'notices', 'reads', 'writes'].map((service) => (world) => fail(world, service)),
];

/** Half the nights have only one way to make a sound, so that neither can cover for the other. */
export const BEFORE_ARMING = [
  () => undefined,
  fail,
  ({ handset, tell }) => {
    tell('notifications denied');
    handset.setFacts({ notifications: false });
  },
  ({ services, tell }) => {
    tell('sound rejects');
    services.failing.sound = 'rejects';
  },
];
