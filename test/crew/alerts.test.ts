import { hangs, throws } from '../support/aboard';
import { IN_SECTOR, NO_FIX, OUTSIDE, sharedWatch } from '../support/ashore';
import { createPushStandIn } from '../support/pushStandIn';

const kinds = (crew) => crew.subscription().history.map(({ kind }) => kind);
const queued = (boat) => boat.sharing.queue.getState().map(({ failed }) => (failed ? 'failed' : 'pending'));

test.each([
  ['DRAGGING', OUTSIDE],
  ['SWING', IN_SECTOR],
])('%s wakes a locked crew phone once, though it comes by relay and gateway', async (word, place) => {
  const { boat, crew, pass } = await sharedWatch();
  [boat, crew].forEach(({ handset }) => handset.system.setState({ locked: true }));
  await pass(16, place);
  expect([crew.word(), crew.system().siren]).toEqual([word, true]);
  crew.handset.pressMute('crew.siren');
  await pass(120, place);
  expect([crew.word(), crew.system().siren, boat.system().siren]).toEqual([word, false, true]);
  expect(crew.notices()).toEqual([`siren: Crew alert: ${word}`]);
});

test.each(['relay', 'gateway'])('a drag gets through when the %s hangs', async (broken) => {
  const { boat, crew, pass } = await sharedWatch();
  await boat.launch(() => ({ [broken]: { publish: hangs, send: hangs } }));
  await pass(16, OUTSIDE);
  expect(crew.system().siren).toBe(true);
  crew.following.silence();
  expect(await pass(60, OUTSIDE)).not.toContain('SAFE');
});

test('an alert that the closed app missed is known on opening it, and does not sound twice', async () => {
  const { crew, pass } = await sharedWatch();
  crew.handset.kill();
  await pass(16, OUTSIDE);
  crew.setLink('cut');
  await crew.launch();
  expect(crew.word()).toBe('DRAGGING');
  crew.setLink('good');
  await pass(20, OUTSIDE);
  expect(crew.system()).toMatchObject({
    siren: false,
    tray: [{ title: 'Crew alert: DRAGGING', showing: true }],
  });
});

test('GPS silence chimes after a minute and rings after five', async () => {
  const { crew, pass } = await sharedWatch();
  await pass(61, NO_FIX);
  expect([crew.word(), crew.system().chimes, crew.system().siren]).toEqual(['NO GPS', 1, false]);
  await pass(240, NO_FIX);
  expect(crew.system().siren).toBe(true);
});

test('with nobody aboard to mute, a second drag rings again but a yaw does not', async () => {
  const { crew, pass } = await sharedWatch();
  await pass(16, OUTSIDE);
  crew.following.silence();
  await pass(5);
  await pass(16, OUTSIDE);
  expect(crew.system().siren).toBe(false);
  await pass(60);
  await pass(16, OUTSIDE);
  expect([crew.system().siren, kinds(crew)]).toEqual([true, ['joined', 'drag', 'drag']]);
});

test('a drag that came and went in an outage rings, and goes on ringing after a restart', async () => {
  const { crew, pass } = await sharedWatch({ crew: { changes: () => ({ onPush: null }) } });
  crew.setLink('cut');
  await pass(16, OUTSIDE);
  await pass(30);
  crew.setLink('good');
  await pass(1);
  await crew.launch();
  expect([crew.word(), crew.system().siren]).toEqual(['DRAGGING', true]);
});

test('a late joiner is woken by a drag that holds, and only told of one that is over', async () => {
  const { boat, crew, pass, join } = await sharedWatch();
  await pass(16, OUTSIDE);
  crew.following.leave();
  await join();
  expect(crew.system().siren).toBe(true);
  crew.following.leave();
  boat.watch.mute();
  await pass(40);
  await join();
  expect([crew.system().siren, kinds(crew)]).toEqual([false, ['joined', 'drag']]);
});

test('a slow alert is pending, is tried every 5 s, and is done when the first try lands', async () => {
  const gateway = Object.assign(createPushStandIn(), { delay: true });
  const { boat, pass } = await sharedWatch({ boat: { changes: () => ({ gateway }) } });
  await pass(5, IN_SECTOR);
  expect([queued(boat), gateway.tries, boat.system().siren]).toEqual([['pending'], 1, true]);
  await pass(10, IN_SECTOR);
  expect([queued(boat), gateway.tries]).toEqual([['pending'], 3]);
  await pass(20, IN_SECTOR);
  expect(queued(boat)).toEqual(['failed']);
  gateway.release();
  await pass(10, IN_SECTOR);
  expect([queued(boat), gateway.sent.length]).toEqual([[], 1]);
});

test.each(['fail', 'refuse'])('an alert that meets "%s" stays queued across a restart', async (fault) => {
  const gateway = Object.assign(createPushStandIn(), { [fault]: true });
  const { boat, pass, credentials } = await sharedWatch({ boat: { changes: () => ({ gateway }) } });
  await pass(16, OUTSIDE);
  await boat.launch();
  expect([queued(boat), boat.system().siren]).toEqual([['failed'], true]);
  gateway[fault] = false;
  await pass(5, OUTSIDE);
  expect(gateway.sent).toEqual([{ codeId: credentials().code, kind: 'drag', at: expect.any(Number) }]);
  expect(queued(boat)).toEqual([]);
});

test('switching off tells the crew, and switching on carries on under the same code', async () => {
  const { boat, crew, pass } = await sharedWatch();
  boat.sharing.setTarget('relay', false);
  expect(new Set(await pass(120))).toEqual(new Set(['STOPPED']));
  expect(crew.notices()).toEqual(['chime: The skipper has stopped sharing']);
  expect(crew.system()).toMatchObject({ locationMode: 'off', pulsing: false, held: [] });
  boat.sharing.setTarget('relay', true);
  await pass(1);
  expect([crew.word(), crew.system().locationMode]).toEqual(['SAFE', 'background']);
});

test('a disarm reaches the crew after a cut link and a restart, and the next watch has a new code', async () => {
  const { boat, crew, pass, credentials } = await sharedWatch();
  const first = credentials();
  boat.setLink('cut');
  boat.watch.disarm();
  await pass(2);
  await boat.launch();
  expect([queued(boat), boat.secrets.size]).toEqual([['failed', 'failed'], 0]);
  boat.setLink('good');
  await pass(6);
  expect([crew.word(), crew.notices()]).toEqual(['DISARMED', ['chime: The skipper has disarmed']]);
  boat.watch.rearm();
  boat.sharing.makeInvite();
  expect(credentials().code).not.toBe(first.code);
  expect(boat.sharing.view.getState().share.on).toEqual({ relay: false, cloud: false });
});

test('silencing a crew alert leaves the same phone’s own siren ringing', async () => {
  const { boat, pass } = await sharedWatch({
    boat: { changes: () => ({ gateway: { send: throws, register: throws } }) },
  });
  await boat.takeInvite(boat.sharing.invite.getState());
  await pass(16, OUTSIDE);
  boat.following.silence();
  await pass(1, OUTSIDE);
  expect([boat.word(), boat.system().siren]).toEqual(['DRAGGING', true]);
  boat.watch.mute();
  await pass(1, OUTSIDE);
  expect(boat.system().siren).toBe(false);
});

test('a silenced drag rings again after five minutes, unless she is back inside', async () => {
  const { crew, pass } = await sharedWatch();
  await pass(16, OUTSIDE);
  crew.following.silence();
  await pass(299, OUTSIDE);
  expect(crew.system().siren).toBe(false);
  await pass(12, OUTSIDE);
  expect(crew.system().siren).toBe(true);
  crew.following.silence();
  await pass(400);
  expect(crew.system().siren).toBe(false);
});

test('sharing that is switched back on is told in the history', async () => {
  const { boat, crew, pass } = await sharedWatch();
  boat.sharing.setTarget('relay', false);
  await pass(30);
  boat.sharing.setTarget('relay', true);
  await pass(2);
  const { kind, at, passedAt } = crew.subscription().history.at(-1);
  expect([kind, passedAt - at]).toEqual(['stopped', 30_000]);
});
