import { z } from 'zod';

import { aboard, rejects } from '../support/aboard';

const NOTE = { name: 'note', version: 2, schema: z.string() };
const GOOD = '{"v":2,"data":"good"}';

async function opened(text, broken = {}) {
  const stored = new Map(Object.entries({ 'rodestead/note/a': GOOD, 'rodestead/note/b': text }));
  const app = await aboard({ stored });
  app.broken = broken;
  const { records } = app.runtime;
  return { app, stored, records, notes: await records.loadAll(NOTE) };
}

describe.each([
  ['cut short', '{"v":2,"da'],
  ['empty', ''],
  ['of the wrong shape', '{"v":2,"data":7}'],
  ['of no version', '{"data":"old"}'],
  ['of an unknown version', '{"v":3,"data":"new"}'],
])('a record that is %s', (_, text) => {
  test('is kept and reported, and the rest open', async () => {
    const { stored, records, notes } = await opened(text);
    expect(notes).toEqual(['good']);
    expect(records.unreadable.getState()).toEqual([{ key: 'rodestead/note/b', name: 'note' }]);
    expect(stored.get('rodestead/note/b')).toBe(text);
  });

  test('is copied before it is saved over', async () => {
    const { app, stored, records } = await opened(text);
    records.save(NOTE, 'fresh', 'b');
    records.setAside();
    await app.pass(1);
    expect(await records.loadAll(NOTE)).toEqual(['good', 'fresh']);
    expect([...stored.values()]).toContain(text);
  });

  test('stays on the phone when set aside, and is not reported again', async () => {
    const { app, stored, records } = await opened(text);
    records.setAside();
    await app.pass(1);
    await records.loadAll(NOTE);
    expect(records.unreadable.getState()).toEqual([]);
    expect([...stored.values()]).toContain(text);
  });
});

test('a good record that the store would not give up is not deleted by setting it aside', async () => {
  const { app, stored, records } = await opened(GOOD, { 'storage.getItem': rejects });
  expect(records.unreadable.getState()).toHaveLength(2);
  records.setAside();
  await app.pass(1);
  expect([...stored.values()]).toEqual([GOOD, GOOD]);
});

test('a store that will not list its keys is reported', async () => {
  const { records, notes } = await opened(GOOD, { 'storage.getAllKeys': rejects });
  expect([notes, records.unreadable.getState()]).toMatchObject([[], [{ name: 'note' }]]);
});
