import { settle } from '../../dev/sim/launchWatch';
import { seededRandom } from '../../dev/sim/random';
import { atAnchor } from '../support/aboard';
import { aBerth, atS, fixAt } from '../support/anchorage';

/** She is anywhere in her circle at each fix, which is the hardest track to thin. */
async function wander(app, seconds, everyS) {
  const random = seededRandom(seconds);
  for (let passed = 0; passed < seconds; passed += everyS) {
    app.handset.setNow(app.handset.now() + everyS * 1000);
    app.handset.deliver([{ ...fixAt(0, 45 * random(), 360 * random()), at: app.handset.now() }]);
    await settle();
  }
}

test('the watch comes back whole: fence, mute, siren, track and log', async () => {
  const app = await atAnchor({ toleranceM: 3 });
  await wander(app, 4000, 20);
  app.runner.edit('sector', aBerth({ trimM: 5, sector: { fromDeg: 80, toDeg: 120 } }));
  await app.pass(5, 30, 100);
  app.runner.mute();
  await app.pass(15, 90, 100);
  const { watch, track, log } = app.view();
  await app.launch();
  expect(track.closed).toHaveLength(2);
  expect(app.view()).toMatchObject({ watch, track, log: [...log, { kind: 'gap' }] });
  expect(app.system().siren).toBe(true);
});

test('it says for how long it was not watching, overstating by 40 s at most', async () => {
  const app = await atAnchor();
  await app.pass(100, 30);
  app.handset.kill();
  await app.pass(600);
  await app.launch();
  const { forMs } = app.view().log.find(({ kind }) => kind === 'gap');
  expect(forMs).toBeGreaterThanOrEqual(600_000);
  expect(forMs).toBeLessThanOrEqual(640_000);
  expect(app.status()).toBe('NO GPS');
});

test('an app that dies after every fix still counts to three', async () => {
  const app = await atAnchor();
  for (let fix = 0; fix < 3; fix += 1) {
    await app.pass(1, 70);
    await app.launch();
  }
  expect(app.system().siren).toBe(true);
});

test('a clock set back just before a kill does not lengthen a mute', async () => {
  const app = await atAnchor();
  await app.pass(15, 70);
  app.runner.mute();
  await app.pass(35, 70);
  app.handset.setNow(atS(30));
  await app.pass(1, 70);
  await app.launch();
  await app.pass(265, 70);
  expect(app.system().siren).toBe(true);
});

test('a kill just as a piece of track closes does not double the piece', async () => {
  const app = await atAnchor();
  await wander(app, 1780, 20);
  await wander(app, 15, 5);
  expect(app.view().track.closed).toHaveLength(1);
  await app.launch();
  await wander(app, 60, 5);
  expect(app.view().track.closed.map(({ serial }) => serial)).toEqual([0]);
});

test('after Disarm the berth, track and log come back, and nothing is armed', async () => {
  const app = await atAnchor();
  await wander(app, 2000, 20);
  app.runner.disarm();
  const { berth, track, log } = app.view();
  await app.launch();
  expect(app.view()).toEqual({ watch: null, berth, track, log, recent: [] });
});

test('a new berth clears the old track from the store', async () => {
  const app = await atAnchor();
  await wander(app, 2000, 20);
  app.runner.arm(aBerth());
  await app.launch();
  expect(app.view().track.closed).toEqual([]);
});
