import { createHandset } from '../../dev/sim/handset';
import { settle } from '../../dev/sim/launchWatch';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { statusOf } from '../../src/lib/watch/status';
import { createRuntime } from '../../src/services/runtime';
import { createWatchRunner } from '../../src/services/watch/runner';
import { aBerth, ARMED_AT, fixAt } from './anchorage';

export const rejects = () => Promise.reject(new Error('refused'));
export const hangs = () => new Promise(() => undefined);
export function throws() {
  throw new Error('broken');
}

/** The same phone with every call, named as in 'storage.setItem', passed through `around`. */
export function intercepted(phone, around, prefix = '') {
  const wrap = (name, part) =>
    typeof part === 'function'
      ? (...args) => around(name, () => part(...args), args)
      : intercepted(part, around, `${name}.`);
  return Object.fromEntries(Object.entries(phone).map(([key, part]) => [key, wrap(prefix + key, part)]));
}

/** The real runner on a simulated phone. A function in `broken` stands in for the call of that name. */
export async function aboard({ stored = new Map(), broken = {}, now = ARMED_AT } = {}) {
  const handset = createHandset(memoryStorage(stored), now);
  const app = {
    handset,
    stored,
    broken,
    calls: [],
    runtime: null,
    runner: null,
    preferences: () => ({ unit: 'm', chimeVolume: 0.5 }),
    system: handset.system.getState,
    view: () => app.runner.view.getState(),
    status: () => statusOf(app.view().watch, handset.now()),
    faults: () => app.runtime.outputs.faults.getState(),
    showing: () => app.system().tray.filter((notice) => notice.showing),
    callsTo: (name) => app.calls.filter((call) => call.name === name).map((call) => call.args),

    async launch() {
      const phone = intercepted(handset.launch(), (name, call, args) => {
        if (name !== 'clock.now') app.calls.push({ name, args });
        return app.broken[name] ? app.broken[name](call, ...args) : call();
      });
      app.runtime = createRuntime(phone, () => app.preferences());
      app.runner = createWatchRunner(app.runtime);
      await settle();
    },

    /** Time goes by with a fix each second at this range, bearing and accuracy, or with none. */
    async pass(seconds, ...place) {
      for (let second = 0; second < seconds; second += 1) {
        handset.setNow(handset.now() + 1000);
        if (place.length > 0) handset.deliver([{ ...fixAt(0, ...place), at: handset.now() }]);
        handset.tick();
        await settle();
      }
    },
  };
  await app.launch();
  return app;
}

/** Armed, and lying safely inside for the last 10 s. */
export async function atAnchor(berthChanges = {}, options = {}) {
  const app = await aboard(options);
  app.runner.arm(aBerth(berthChanges));
  await app.pass(10, 30);
  return app;
}
