import { createSoundTest } from '../../src/services/watch/soundTest';
import { aboard, atAnchor, hangs, rejects } from '../support/aboard';

test('without always-on location the screen is kept awake, until Disarm', async () => {
  const app = await atAnchor();
  expect(app.system().screenAwake).toBe(false);
  app.handset.setFacts({ alwaysOn: false });
  app.handset.returnToApp();
  await app.pass(1, 30);
  expect(app.system().screenAwake).toBe(true);
  app.runner.disarm();
  expect(app.system().screenAwake).toBe(false);
});

test('so it is when background updates will not start', async () => {
  const app = await atAnchor({}, { broken: { 'location.setMode': rejects } });
  expect([app.faults(), app.system().screenAwake]).toEqual([['location'], true]);
});

test('a setting that goes wrong in the night is announced, until it is put right', async () => {
  const app = await atAnchor();
  app.handset.setFacts({ volume: 0.1 });
  await app.pass(180, 30);
  expect(app.showing()).toMatchObject([{ title: 'The alarm may not wake you' }]);
  await app.runtime.readiness.repair('volume');
  expect(app.showing()).toEqual([]);
});

test('a phone that will not say how it is set hides no change, and does not disturb the receiver', async () => {
  const app = await atAnchor();
  app.calls = [];
  app.broken = { 'settings.read': rejects };
  await app.pass(60, 30);
  app.handset.setFacts({ volume: 0.1 });
  app.broken = {};
  await app.pass(60, 30);
  expect(app.showing()).toMatchObject([{ title: 'The alarm may not wake you' }]);
  expect(app.callsTo('location.setMode')).toEqual([]);
});

test('a check that never answers ends as unknown, so that arming is not kept waiting', async () => {
  const app = await aboard();
  app.broken = { 'settings.read': hangs };
  const done = jest.fn();
  app.runtime.readiness.refresh().then(done);
  await app.pass(15);
  expect(done).toHaveBeenCalled();
  expect(app.runtime.readiness.condition.getState().facts).toBeNull();
});

test('a battery that runs down rings within a minute', async () => {
  const app = await atAnchor();
  app.handset.system.setState({ battery: { level: 0.1, charging: false } });
  await app.pass(60, 30);
  expect([app.system().siren, app.status()]).toEqual([true, 'SAFE']);
});

test('the sound test rings for 8 s, with a notice that cannot pass for it', async () => {
  const app = await aboard();
  createSoundTest(app.runtime).set(true);
  await app.pass(7);
  expect(app.system()).toMatchObject({ siren: true, vibrating: true, tray: [{ tone: 'chime' }] });
  await app.pass(1);
  expect([app.system().siren, app.showing()]).toEqual([false, []]);
});

test('the end of a sound test does not silence a drag', async () => {
  const app = await atAnchor();
  await app.pass(8, 70);
  createSoundTest(app.runtime).set(true);
  await app.pass(10, 70);
  expect(app.system().siren).toBe(true);
});
