import { aboard, atAnchor } from '../support/aboard';
import { aBerth, atS, fixAt } from '../support/anchorage';

const takenAt = (app) => app.view().recent.map(({ at }) => at);

test('the watch takes one 1 Hz fix in five, while marking sees the newest', async () => {
  const app = await atAnchor();
  expect(takenAt(app)).toEqual([atS(1), atS(6)]);
  expect(app.runtime.gps.newest.getState().fix.at).toBe(atS(10));
});

test('a batch is taken in order, and aged from its arrival', async () => {
  const app = await atAnchor();
  app.handset.system.setState({ locked: true });
  await app.pass(65);
  app.handset.deliver([15, 20, 25].map((seconds) => fixAt(seconds, 70)).concat(fixAt(30, 30)));
  expect(app.system().siren).toBe(true);
  expect(app.view().watch.lastFixAt).toBe(atS(75));
  expect(app.view().log.map(({ cause }) => cause)).not.toContain('noGps');
});

test('one fix stamped in the future costs one fix', async () => {
  const app = await atAnchor();
  app.handset.deliver([fixAt(86_400)]);
  await app.pass(12, 70);
  expect(app.system().siren).toBe(true);
});

test.each([-86_400, 86_400])('a clock set by %d s does not blind the watch', async (byS) => {
  const app = await atAnchor();
  app.handset.setNow(atS(byS));
  await app.pass(12, 70);
  expect(app.status()).toBe('DRAGGING');
});

test('a cached first fix is dropped, even after a straggler came in once the receiver was off', async () => {
  let deliver;
  const app = await aboard({
    broken: { 'location.onFixes': (call, listener) => ((deliver ??= listener), call()) },
  });
  deliver([fixAt(0)]);
  await app.pass(600);
  app.runner.arm(aBerth());
  app.handset.deliver([fixAt(1)]);
  expect(app.status()).toBe('NO GPS');
});

test('updates that the system ended without a word are started again', async () => {
  const app = await atAnchor();
  app.handset.system.setState({ locationMode: 'off' });
  await app.pass(60, 30);
  expect(app.status()).toBe('SAFE');
});

test('the receiver runs in the strongest mode that anyone needs', async () => {
  const app = await atAnchor();
  const stopMarking = app.runtime.gps.need('foreground');
  expect(app.system().locationMode).toBe('background');
  app.runner.disarm();
  expect(app.system().locationMode).toBe('foreground');
  stopMarking();
  expect(app.system().locationMode).toBe('off');
});
