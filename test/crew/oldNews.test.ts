import { ARMED_AT } from '../support/anchorage';
import { NO_RELAY, OUTSIDE, sharedWatch, twoPhones } from '../support/ashore';

const chimesFor = (crew) => crew.notices().filter((notice) => notice === 'chime: NO LINK to the boat').length;

/** A relay that is always this many events behind. */
function laggingRelay(lag) {
  const held = [];
  return ({ relay }) => ({
    relay: {
      async publish(...call) {
        held.push(call);
        if (held.length > lag.events) await relay.publish(...held.shift());
      },
    },
  });
}

test('a killed boat is NO LINK within a minute, and chimes every five', async () => {
  const { boat, crew, pass } = await sharedWatch();
  expect(crew.word()).toBe('SAFE');
  crew.handset.system.setState({ locked: true });
  boat.handset.kill();
  await pass(60);
  expect([crew.word(), chimesFor(crew), crew.system().chimes]).toEqual(['NO LINK', 1, 1]);
  await pass(285);
  expect(chimesFor(crew)).toBe(1);
  await pass(15);
  expect(chimesFor(crew)).toBe(2);
});

test('a link that drops again within five minutes is told quietly', async () => {
  const { boat, crew, pass } = await sharedWatch();
  for (const link of ['cut', 'good', 'cut']) {
    boat.setLink(link);
    await pass(70);
  }
  expect(crew.notices()).toEqual(['quiet: NO LINK to the boat', 'chime: NO LINK to the boat']);
});

test.each([0, 600, 3600, -600])(
  'a boat dead for 10 minutes is never SAFE with her clock %d s ahead',
  async (aheadS) => {
    const { boat, crew, pass } = await twoPhones({ boat: { now: ARMED_AT + 1000 * aheadS } });
    boat.sharing.setTarget('relay', true);
    await pass(1);
    boat.handset.kill();
    crew.shiftClock(600);
    await crew.takeInvite(boat.sharing.invite.getState());
    expect([crew.word(), ...(await pass(61))]).not.toContain('SAFE');
    expect([crew.word(), chimesFor(crew)]).toEqual(['NO LINK', 1]);
  },
);

test.each([0, 3600, -3600])(
  'a relay two minutes behind is never SAFE with the boat %d s ahead',
  async (aheadS) => {
    const { pass } = await sharedWatch({
      boat: { now: ARMED_AT + 1000 * aheadS, changes: laggingRelay({ events: 12 }) },
    });
    expect(await pass(240)).not.toContain('SAFE');
  },
);

test.each([40, 120])(
  'a relay that falls behind cannot hide in a clock that is %d s ahead',
  async (aheadS) => {
    const lag = { events: 0 };
    const { pass } = await sharedWatch({
      boat: { now: ARMED_AT + 1000 * aheadS, changes: laggingRelay(lag) },
    });
    lag.events = 8;
    await pass(60);
    expect(await pass(120)).not.toContain('SAFE');
  },
);

test.each([30, -30])('clocks %d s apart stay SAFE', async (aheadS) => {
  const { pass } = await sharedWatch({ boat: { now: ARMED_AT + 1000 * aheadS } });
  expect(new Set(await pass(120))).toEqual(new Set(['SAFE']));
});

test('alerts ring however far apart the clocks are, and setting the boat’s right mends the link', async () => {
  const { boat, crew, pass } = await sharedWatch({
    boat: { now: ARMED_AT + 3_600_000, changes: () => ({ gateway: null }) },
  });
  expect(crew.word()).toBe('NO LINK');
  await pass(16, OUTSIDE);
  expect(crew.system().siren).toBe(true);
  crew.following.silence();
  boat.watch.mute();
  boat.shiftClock(-3600);
  await pass(20);
  expect(crew.word()).toBe('SAFE');
});

test('setting the crew’s clock back makes no news younger', async () => {
  const { boat, crew, pass } = await sharedWatch();
  boat.handset.kill();
  await pass(40);
  crew.shiftClock(-3600);
  await pass(22);
  expect(crew.word()).toBe('NO LINK');
});

test('after a restart nothing is SAFE until the boat is heard again', async () => {
  const { boat, crew, pass } = await sharedWatch();
  boat.setLink('cut');
  await crew.launch();
  expect(new Set(await pass(20))).toEqual(new Set(['WAITING']));
  boat.setLink('good');
  await pass(20);
  expect([crew.word(), crew.system().chimes]).toEqual(['SAFE', 0]);
});

test('with no relay the invite gives the fence, and is never live', async () => {
  const alone = { changes: () => NO_RELAY };
  const { boat, crew, pass } = await twoPhones({ boat: alone, crew: alone });
  await crew.takeInvite(`Follow us:\n${boat.sharing.invite.getState()}.`);
  await crew.launch();
  expect(crew.subscription().event).toMatchObject({
    name: 'Kittiwake',
    fence: { circles: [{ radiusM: 50 }] },
  });
  expect(new Set(await pass(120))).toEqual(new Set(['NOT LIVE']));
  expect(crew.system()).toMatchObject({ locationMode: 'off', pulsing: false, chimes: 0, tray: [] });
});

test('the boat is heard after each restart, even one that finds an old record', async () => {
  const { boat, pass } = await sharedWatch();
  const record = boat.stored.get('rodestead/crewShare');
  await pass(100);
  expect(boat.stored.get('rodestead/crewShare')).toBe(record);
  for (let restart = 0; restart < 2; restart += 1) {
    boat.stored.set('rodestead/crewShare', record);
    await boat.launch();
    expect(new Set(await pass(100))).toEqual(new Set(['SAFE']));
  }
});
