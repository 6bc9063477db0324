import { atAnchor, rejects } from '../support/aboard';
import { atS } from '../support/anchorage';

const STOPPED = 'Anchor watch has stopped';

/** The seconds from now at which the system delivers notices of this title, over ten minutes. */
async function deliveries(app, title) {
  const from = app.handset.now();
  await app.pass(600);
  const delivered = app.system().tray.filter((notice) => notice.title === title);
  return delivered.map(({ deliveredAt }) => (deliveredAt - from) / 1000).reverse();
}

test('a living watch lets no held notice fall due', async () => {
  const app = await atAnchor();
  await app.pass(900, 30);
  expect(app.system().tray).toEqual([]);
});

test.each([
  [30, 90],
  [59, 61],
])('killed at %d s, the app is said to have stopped %d s later, six times over', async (killedS, firstS) => {
  const app = await atAnchor();
  await app.pass(killedS - 10, 30);
  app.handset.kill();
  expect(await deliveries(app, STOPPED)).toEqual([0, 30, 60, 90, 120, 150].map((s) => firstS + s));
  expect(app.showing().find(({ title }) => title === STOPPED).tone).toBe('siren');
});

test('a clock set back does not put the stopped notice off', async () => {
  const app = await atAnchor();
  app.handset.setNow(atS(-3600));
  await app.pass(1, 30);
  app.handset.kill();
  expect((await deliveries(app, STOPPED))[0]).toBeLessThanOrEqual(90);
});

test.each([
  ['NO GPS', 85],
  ['NO GPS for 5 minutes', 325],
])('a frozen app with no fixes still says %s', async (title, afterS) => {
  const app = await atAnchor();
  app.handset.system.setState({ locked: true });
  expect(await deliveries(app, title)).toEqual([afterS]);
});

test('the end of a mute outlives the app', async () => {
  const app = await atAnchor();
  await app.pass(15, 70);
  app.runner.mute();
  app.handset.kill();
  expect(await deliveries(app, 'Mute is over')).toEqual([305]);
});

test('a relaunch that finds no watch, because the store never took it, lets the stopped notice come', async () => {
  const app = await atAnchor({}, { broken: { 'storage.setItem': rejects } });
  await app.launch();
  expect(app.view().watch).toBeNull();
  expect((await deliveries(app, STOPPED))[0]).toBe(80);
});

test('a skipper who sleeps through the first notices is called again for an hour', async () => {
  const app = await atAnchor();
  app.handset.kill();
  await app.pass(3600);
  expect((await deliveries(app, STOPPED)).slice(6)).toEqual([-2410, -1810, -1210, -610, -10, 590]);
});

test('a siren that dies with the app is taken up by the system within 20 s', async () => {
  const app = await atAnchor();
  await app.pass(60, 70);
  app.handset.kill();
  expect(await deliveries(app, 'Alarm cut off')).toEqual([20]);
});

test.each(['notifications', 'exactAlarms'])(
  'held notices are posted again once %s is granted',
  async (leave) => {
    const app = await atAnchor();
    app.handset.setFacts({ [leave]: false });
    await app.runtime.readiness.refresh();
    app.calls = [];
    await app.runtime.readiness.repair(leave);
    const ids = (notices) => notices.map(({ id }) => id).sort();
    expect(ids(app.callsTo('notices.post').flat())).toEqual(ids(app.system().held));
    expect(app.system().held).toHaveLength(14);
  },
);
