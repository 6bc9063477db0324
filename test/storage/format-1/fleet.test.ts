import { createFleet } from '../../../src/store/fleet';
import { aboard } from '../../support/aboard';
import sample from './fleet.json';

test('a boat in the first format opens whole, with her gear, marks, conditions and plans', async () => {
  const app = await aboard({ stored: new Map(Object.entries(sample)) });
  const { files, planning, ready } = createFleet(app.runtime, app.runner);
  await ready;
  expect(app.runtime.records.unreadable.getState()).toEqual([]);
  expect(files.getState()).toEqual({ 'boat-1': JSON.parse(sample['rodestead/boat/boat-1']).data });
  expect(planning.getState()).toEqual({ boatId: 'boat-1' });
});
