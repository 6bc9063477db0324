import { createSettings } from '../../../src/store/settings';
import { createSetup } from '../../../src/store/setup';
import { aboard } from '../../support/aboard';
import sample from './preferences.json';

test('settings and a half-made start in the first format open whole', async () => {
  const { runtime, runner } = await aboard({ stored: new Map(Object.entries(sample)) });
  const stores = { settings: createSettings(runtime.records, 'm'), setup: createSetup(runtime, runner) };
  for (const [name, store] of Object.entries(stores)) {
    await store.ready;
    expect(store.getState()).toEqual(JSON.parse(sample[`rodestead/${name}`]).data);
  }
});
