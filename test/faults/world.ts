import { createHandset } from '../../dev/sim/handset';
import { launchWatch, settle } from '../../dev/sim/launchWatch';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { seededRandom } from '../../dev/sim/random';
import { receivesFixes } from '../../dev/sim/system';
import { ARMED_AT, fixAt } from '../support/anchorage';
import { createFailingServices } from './services';

const INSIDE = fixAt(0, 30);
const OUTSIDE = fixAt(0, 90);

/** The truth about one night. `second` is real time, which the phone's clock may disagree with. */
export function createWorld(seed) {
  const random = seededRandom(seed);
  const stored = new Map();
  const handset = createHandset(memoryStorage(stored), ARMED_AT);
  const agenda = [];
  let batch = [];

  const world = {
    handset,
    stored,
    second: 0,
    story: [],
    services: null,
    runner: null,
    outside: false,
    silent: false,
    batchS: 1,
    pulseWhileLocked: false,
    handedFixAtS: -Infinity,
    clockSetAtS: -Infinity,
    clockSetByS: 0,
    mutedAtS: -Infinity,
    disarmedAtS: Infinity,
    launchedAtS: 0,
    foundWatchStored: true,

    between: (least, most) => least + Math.floor(random() * (most - least + 1)),
    pick: (choices) => choices[world.between(0, choices.length - 1)],
    after: (seconds, what) => (agenda[world.second + seconds] ??= []).push(what),
    tell: (words) => world.story.push(`${world.second} s: ${words}`),

    launch() {
      world.launchedAtS = world.second;
      world.foundWatchStored = world.second === 0 || stored.has('rodestead/armed');
      world.runner = launchWatch(world.services.wrap(handset.launch()));
    },

    async advance() {
      world.second += 1;
      handset.setNow(handset.now() + 1000);
      for (const what of agenda[world.second] ?? []) {
        what();
        await settle();
      }
      if (!world.silent) batch.push({ ...(world.outside ? OUTSIDE : INSIDE), at: handset.now() });
      if (world.second % world.batchS === 0 && batch.length > 0) {
        if (receivesFixes(handset.system.getState())) world.handedFixAtS = world.second;
        handset.deliver(batch);
        batch = [];
      }
      if (world.pulseWhileLocked) handset.pulse();
      handset.tick();
      await settle();
    },
  };
  world.services = createFailingServices(world);
  return world;
}
