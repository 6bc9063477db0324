import { aBerth } from '../support/anchorage';
import { BEFORE_ARMING, disarm, LONGEST_SPELL_S, MISHAPS } from './mishaps';
import { createOracle } from './oracle';
import { createWorld } from './world';

const RUNS = Number(process.env.RUNS ?? 300);
const FIRST_SEED = Number(process.env.SEED ?? 0);
const MISHAPS_WITHIN_S = 500;
const RECOVERY_S = 130;

async function playNight(seed, tally) {
  const world = createWorld(seed);
  world.endS = MISHAPS_WITHIN_S + LONGEST_SPELL_S + RECOVERY_S;
  world.launch();
  await world.runner.ready;
  world.pick(BEFORE_ARMING)(world);
  world.runner.arm(aBerth());

  const mishaps = Array.from({ length: world.between(2, 20) }, () => world.pick(MISHAPS));
  if (seed % 4 === 0) mishaps.push(disarm);
  for (const mishap of mishaps) world.after(world.between(1, MISHAPS_WITHIN_S), () => mishap(world));

  const judge = createOracle(world, tally);
  while (world.second < world.endS) {
    await world.advance();
    const broken = judge();
    if (broken)
      return [`SEED=${seed} RUNS=1 fails at ${world.second} s: ${broken}`, ...world.story].join('\n');
  }
  return null;
}

test(
  `the watch keeps its promises through ${RUNS} nights of faults`,
  async () => {
    const tally = { unwatched: 0, outside: 0, seenOutside: 0, blind: 0, disarmed: 0, excused: 0 };
    const failures = [];
    for (let run = 0; run < RUNS; run += 1) failures.push(await playNight(FIRST_SEED + run, tally));
    if (process.env.RUNS) console.log(tally);
    expect(failures.filter(Boolean)).toEqual([]);

    // A simulation that never gets into trouble, or excuses it all, would prove nothing.
    const { excused, ...tried } = tally;
    for (const count of Object.values(tried)) expect(count).toBeGreaterThanOrEqual(Math.floor(RUNS / 20));
    expect(excused).toBeLessThanOrEqual(2 + RUNS / 5);
  },
  60_000 + RUNS * 1000,
);
