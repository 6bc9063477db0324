import { aboard, atAnchor, hangs, rejects, throws } from '../support/aboard';
import { aBerth } from '../support/anchorage';

const LOST = { title: 'Anchor watch was lost', tone: 'siren' };
const FAILURES = [throws, rejects, hangs].map((failure) => [failure.name, failure]);

describe.each(FAILURES)('a store that %s', (_, failure) => {
  test('on writing is shown as a fault, the watch goes on, and the write lands later', async () => {
    const app = await atAnchor({}, { broken: { 'storage.setItem': failure } });
    await app.pass(15, 70);
    expect([app.faults(), app.system().siren, app.stored.size]).toEqual([['storage'], true, 0]);
    app.broken = {};
    await app.pass(5, 70);
    expect(app.faults()).toEqual([]);
    await app.launch();
    expect(app.status()).toBe('DRAGGING');
  });

  test('on one read does not cost the watch', async () => {
    const app = await atAnchor();
    app.broken = { 'storage.getItem': jest.fn((call) => call()).mockImplementationOnce(failure) };
    await app.launch();
    await app.pass(6, 30);
    expect([app.status(), app.showing()]).toEqual(['SAFE', []]);
  });

  test('on every read lets the app open, and the watch is announced as lost', async () => {
    const app = await atAnchor();
    app.broken = { 'storage.getItem': failure, 'storage.getAllKeys': failure };
    await app.launch();
    const opened = jest.fn();
    app.runner.ready.then(opened);
    await app.pass(30);
    expect(opened).toHaveBeenCalled();
    expect(app.showing()).toMatchObject([LOST]);
  });
});

test('Disarm sticks on a full store', async () => {
  const app = await atAnchor();
  app.broken = { 'storage.setItem': rejects };
  app.runner.disarm();
  await app.launch();
  await app.pass(600);
  expect([app.view().watch, app.system().tray]).toEqual([null, []]);
});

describe.each(['{"v":1,"data":{"watch":', '{"v":2,"data":{}}'])('the armed watch %s', (text) => {
  const opened = () => aboard({ stored: new Map([['rodestead/armed', text]]) });

  test('is announced, and kept when another is armed', async () => {
    const app = await opened();
    expect([app.showing(), app.system().chimes]).toMatchObject([[LOST], 1]);
    app.runner.arm(aBerth());
    await app.pass(1, 30);
    expect(app.showing()).toEqual([]);
    expect([...app.stored.values()]).toContain(text);
  });

  test('is no longer announced once set aside', async () => {
    const app = await opened();
    app.runtime.records.setAside();
    expect(app.showing()).toEqual([]);
  });
});

test('a damaged log and track do not cost the watch', async () => {
  const app = await atAnchor();
  app.stored.set('rodestead/log', '[').set('rodestead/track/0', '{}');
  await app.launch();
  expect([app.status(), app.showing()]).toEqual(['SAFE', []]);
  expect(app.runtime.records.unreadable.getState()).toHaveLength(2);
});

test('a watch armed while a slow store is opening is not replaced by the stored one', async () => {
  const app = await atAnchor();
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  app.broken = { 'storage.getItem': async (call) => (await Promise.all([call(), slow]))[0] };
  await app.launch();
  app.runner.arm(aBerth({ toleranceM: 9 }));
  await app.pass(1, 20);
  const { track } = app.view();
  answer();
  await app.runner.ready;
  expect(app.view()).toMatchObject({ track, watch: { berth: { toleranceM: 9 } } });
});
