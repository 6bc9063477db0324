import { settle } from '../../dev/sim/launchWatch';
import { aboard, atAnchor, hangs, rejects, throws } from '../support/aboard';

afterEach(() => jest.restoreAllMocks());

describe.each([throws, rejects, hangs].map((failure) => [failure.name, failure]))(
  'a call that %s',
  (_, failure) => {
    test.each([
      ['sound.setSiren', 'sound'],
      ['notices.post', 'notices'],
      ['setVibrating', 'vibration'],
    ])('in %s is shown, blocks no other way and is made again', async (call, fault) => {
      const app = await atAnchor();
      const silentWays = () => {
        const { siren, vibrating, tray } = app.system();
        const ways = {
          sound: siren,
          vibration: vibrating,
          notices: tray.some(({ tone }) => tone === 'siren'),
        };
        return Object.keys(ways).filter((way) => !ways[way]);
      };
      app.broken = { [call]: failure };
      await app.pass(20, 70);
      expect([app.faults(), silentWays()]).toEqual([[fault], [fault]]);
      app.broken = {};
      await app.pass(5, 70);
      expect([app.faults(), silentWays()]).toEqual([[], []]);
    });

    test.each([
      ['is made again while its warning holds', [], 2],
      ['is dropped once its warning has passed', [30], 1],
    ])('to chime %s', async (_name, place, chimes) => {
      const app = await atAnchor();
      app.broken = { 'sound.chime': failure };
      await app.pass(63);
      app.broken = {};
      await app.pass(30, ...place);
      expect(app.system().chimes).toBe(chimes);
    });
  },
);

test.each(['clock.everySecond', 'pulse.onTick', 'notices.onMute', 'settings.onReturn', 'newId'])(
  'a drag rings though %s throws',
  async (call) => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await atAnchor({}, { broken: { [call]: throws } });
    await app.pass(15, 70);
    expect(app.system().siren).toBe(true);
  },
);

test('while the chime will not play its notice repeats, in case the first was denied', async () => {
  const app = await atAnchor({}, { broken: { 'sound.chime': rejects } });
  app.handset.setFacts({ notifications: false });
  await app.pass(60);
  app.handset.setFacts({ notifications: true });
  await app.pass(30);
  expect(app.showing()).toMatchObject([{ title: 'NO GPS', tone: 'chime' }]);
});

test('a receiver that cannot be listened to is GPS silence', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await atAnchor({}, { broken: { 'location.onFixes': throws } });
  await app.pass(290, 30);
  expect([app.status(), app.system().siren]).toEqual(['NO GPS', true]);
});

test('a fix still counts when its notice cannot be worded and a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await atAnchor();
  app.preferences = throws;
  app.runner.view.subscribe(throws);
  await app.pass(15, 70);
  expect([app.status(), app.system().siren]).toEqual(['DRAGGING', true]);
});

test.each([
  ['after the newer one has answered', ['new', 'old']],
  ['before the newer one has answered', ['old', 'new']],
])('an old call that acts %s is put right', async (_, order) => {
  const { runtime } = await aboard();
  const answers = {};
  let state;
  const output = runtime.outputs.open('sound', async (value) => {
    if (value === 'new') state = value;
    if (!answers[value]) await new Promise((resolve) => (answers[value] = resolve));
    if (value === 'old') state = value;
  });
  output.set('old');
  output.set('new');
  for (const value of order) {
    answers[value]();
    await settle();
  }
  expect(state).toBe('new');
});
