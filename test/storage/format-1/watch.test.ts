import { fenceOf } from '../../../src/lib/fence/fence';
import { aboard } from '../../support/aboard';
import sample from './watch.json';

// Phones hold these very texts. A later format gets a sample of its own, and this one is never edited.
const record = (name) => JSON.parse(sample[`rodestead/${name}`]).data;
const { watch, openPiece } = record('armed');

test('an armed watch in the first format opens whole, and rings', async () => {
  const app = await aboard({ stored: new Map(Object.entries(sample)), now: watch.awakeAt });
  expect(app.runtime.records.unreadable.getState()).toEqual([]);
  expect(app.view()).toMatchObject({
    watch,
    track: { closed: [record('track/0')], open: openPiece },
    log: [...record('log'), { kind: 'gap' }],
  });
  expect(fenceOf(app.view().berth).circles.map(({ radiusM }) => radiusM)).toEqual([58, 60]);
  expect([app.status(), app.system().siren]).toEqual(['DRAGGING', true]);
});

test('a disarmed watch in the first format opens whole, ready to re-arm', async () => {
  const stored = new Map(Object.entries(sample).filter(([key]) => key !== 'rodestead/armed'));
  const app = await aboard({ stored, now: watch.awakeAt });
  const { berth, openPiece: open } = record('disarmed');
  expect(app.view()).toMatchObject({ watch: null, berth, track: { open }, log: record('log') });
});
