import { createCrew } from '../../src/services/crew';
import { atAnchor, hangs, intercepted, rejects, throws } from '../support/aboard';
import { NO_RELAY, OUTSIDE, sharedWatch, twoPhones } from '../support/ashore';

/** A function in `broken` stands in for the call of that name. */
const breakable = (broken) => ({
  changes: ({ relay, gateway, cipher, secrets }) =>
    intercepted({ relay, gateway, cipher, secrets }, (name, call) => (broken[name] ?? call)()),
});

describe.each([[throws], [rejects], [hangs]])('a call that %p', (fault) => {
  test.each([
    ['boat', 'relay.publish', 'relay'],
    ['boat', 'cipher.seal', 'relay'],
    ['boat', 'secrets.get', 'reading'],
    ['crew', 'gateway.register', 'gateway'],
    ['crew', 'cipher.open', 'cipher'],
    ['crew', 'secrets.get', 'reading'],
  ])('in the %s’s %s is shown, stops no siren, and is tried until it works', async (side, call, trouble) => {
    const broken = {};
    const night = await sharedWatch({ [side]: breakable(broken) });
    const { boat, crew, pass } = night;
    const troubles = () => (side === 'boat' ? boat.sharing : crew.following).troubles.getState();
    broken[call] = fault;
    await night[side].launch();
    await night[side].ready;
    await pass(35, OUTSIDE);
    expect([troubles(), boat.system().siren, crew.system().siren]).toEqual([[trouble], true, true]);
    delete broken[call];
    await pass(20, OUTSIDE);
    expect([troubles(), crew.subscription().event.word]).toEqual([[], 'DRAGGING']);
  });

  test('in wiping the key is shown, and tried until the key is gone', async () => {
    const broken = {};
    const { crew, pass } = await sharedWatch({ crew: breakable(broken) });
    broken['secrets.set'] = fault;
    crew.following.leave();
    await pass(31);
    expect([crew.following.troubles.getState(), crew.secrets.size]).toEqual([['saving'], 1]);
    delete broken['secrets.set'];
    await pass(5);
    expect([crew.following.troubles.getState(), crew.secrets.size]).toEqual([[], 0]);
  });

  test('in sealing the invite is shown', async () => {
    const { boat, pass } = await twoPhones({ boat: breakable({ 'cipher.sha256': fault }) });
    await pass(31);
    expect([boat.sharing.troubles.getState(), boat.sharing.invite.getState()]).toEqual([['invite'], null]);
  });
});

test('a relay that will not subscribe is shown, and tried again', async () => {
  const broken = { 'relay.subscribe': throws };
  const { crew, pass } = await sharedWatch({ crew: breakable(broken) });
  expect(crew.following.troubles.getState()).toEqual(['relay']);
  delete broken['relay.subscribe'];
  await pass(25);
  expect([crew.following.troubles.getState(), crew.word()]).toEqual([[], 'SAFE']);
});

test('a secret that has gone is shown on either phone, and a new code mends it', async () => {
  const { boat, crew, pass, join } = await sharedWatch();
  for (const phone of [boat, crew]) {
    phone.secrets.clear();
    await phone.launch();
  }
  const troubles = () => [boat.sharing, crew.following].flatMap((side) => side.troubles.getState());
  expect(troubles()).toEqual(['lost', 'lost']);
  boat.sharing.renew();
  boat.sharing.setTarget('relay', true);
  await join();
  await pass(15);
  expect([troubles(), crew.word()]).toEqual([[], 'SAFE']);
});

test('with nothing shared or followed, the crew code listens to no fix and no beat', async () => {
  const app = await atAnchor();
  const { runtime, runner } = app;
  const spies = [
    jest.spyOn(runner.view, 'subscribe'),
    jest.spyOn(runtime, 'heartbeat'),
    jest.spyOn(runtime.gps, 'onFix'),
  ];
  const { everySecond } = runtime.phone.clock;
  const tick = jest.fn();
  const clock = { ...runtime.phone.clock, everySecond: () => everySecond(tick) };
  await createCrew({ ...runtime, phone: { ...runtime.phone, clock } }, runner, NO_RELAY).ready;
  await app.pass(30, 70);
  for (const spy of [...spies, tick]) expect(spy).not.toHaveBeenCalled();
});
