import { settle } from '../../dev/sim/launchWatch';
import { aboard, atAnchor } from '../support/aboard';
import { aBerth, markAt } from '../support/anchorage';

test('arming chirps, runs GPS in the background and takes the fix that marked the anchor', async () => {
  const app = await aboard();
  app.runtime.gps.need('foreground');
  await app.pass(1, 30);
  await app.pass(9);
  app.runner.arm(aBerth());
  expect(app.system()).toMatchObject({ chimes: 1, locationMode: 'background', pulsing: true });
  expect(app.status()).toBe('SAFE');
});

test('arming does not take a fix that is 10 s old', async () => {
  const app = await atAnchor();
  app.runner.disarm();
  await app.pass(10);
  app.runner.rearm();
  expect(app.status()).toBe('NO GPS');
});

test('a chime goes by speaker and notice, and the notice leaves when she is back inside', async () => {
  const app = await atAnchor();
  await app.pass(5, 70);
  expect(app.system().chimes).toBe(2);
  expect(app.showing()).toMatchObject([{ tone: 'chime', mutable: false }]);
  await app.pass(5, 30);
  expect(app.showing()).toEqual([]);
});

test('a siren goes by every way at once, and its notice repeats each 30 s', async () => {
  const app = await atAnchor();
  await app.pass(75, 70);
  expect(app.system()).toMatchObject({ siren: true, vibrating: true });
  const sirens = app.showing().filter(({ tone }) => tone === 'siren');
  expect(sirens).toMatchObject(Array(3).fill({ title: 'DRAGGING', mutable: true }));
});

test('only the Mute button of its own notice silences it', async () => {
  const app = await atAnchor();
  await app.pass(15, 70);
  app.handset.pressMute('crew.alert');
  expect(app.system().siren).toBe(true);
  app.handset.pressMute(app.showing()[0].id);
  expect(app.system()).toMatchObject({ siren: false, vibrating: false });
});

test('a player that the system paused is started again', async () => {
  const app = await atAnchor();
  await app.pass(15, 70);
  app.handset.system.setState({ siren: false });
  await app.pass(1, 70);
  expect(app.system().siren).toBe(true);
});

test('Disarm stops GPS, sound and every notice', async () => {
  const app = await atAnchor();
  await app.pass(15, 70);
  app.runner.disarm();
  await settle();
  const quiet = { siren: false, vibrating: false, pulsing: false, locationMode: 'off', held: [] };
  expect(app.system()).toMatchObject(quiet);
  expect(app.showing()).toEqual([]);
});

test('an edit and a re-arm keep the track, and a new berth starts another', async () => {
  const app = await atAnchor({ sector: { fromDeg: 80, toDeg: 120 } });
  await app.pass(5, 35);
  const { track } = app.view();
  const moved = { ...app.view().berth, marks: [markAt(3)] };
  app.runner.edit('mark', moved);
  app.runner.disarm();
  await app.pass(60);
  app.runner.rearm();
  expect(app.view()).toMatchObject({ track, watch: { berth: moved } });
  app.runner.arm(aBerth());
  expect(app.view().track.open).toBeNull();
});

test('speed does not disarm', async () => {
  const app = await atAnchor();
  for (let rangeM = 50; rangeM < 900; rangeM += 15) await app.pass(5, rangeM);
  expect([app.status(), app.system().siren]).toEqual(['DRAGGING', true]);
});

test('on a locked phone with no fixes, the pulse alone brings the siren', async () => {
  const app = await atAnchor();
  app.handset.system.setState({ locked: true });
  await app.pass(300);
  expect(app.system().siren).toBe(false);
  app.handset.pulse();
  expect(app.system().siren).toBe(true);
});
