import { addSamples, cruiser } from '../../dev/sampleBoats';
import { settle } from '../../dev/sim/launchWatch';
import { recordOf } from '../../src/lib/plan/record';
import { createFleet } from '../../src/store/fleet';
import { plan } from '../lib/plan/locker';
import { aboard } from '../support/aboard';
import { aBerth } from '../support/anchorage';

const tern = cruiser('tern');
const [bower, kedge] = tern.anchors;
const [chain, warp] = tern.rodes;

async function open(app) {
  await settle();
  await app.launch();
  const fleet = createFleet(app.runtime, app.runner);
  await fleet.ready;
  return fleet;
}

async function twoBoats() {
  const app = await aboard();
  const fleet = await open(app);
  addSamples(fleet, [tern, cruiser('skua', 'Skua')]);
  return { app, fleet, file: () => fleet.files.getState().tern };
}

test('an unreadable boat is reported, and costs no other', async () => {
  const { app } = await twoBoats();
  await settle();
  app.stored.set('rodestead/boat/skua', '{"v":1,"data":{"boat"');
  const { files } = await open(app);
  expect(files.getState()).toEqual({ tern: expect.objectContaining(tern) });
  expect(app.runtime.records.unreadable.getState()).toEqual([{ key: 'rodestead/boat/skua', name: 'boat' }]);
});

test('a figure that could not be read never makes her file unreadable', async () => {
  const { app, fleet } = await twoBoats();
  fleet.enter('tern', { depthM: NaN, windKn: 31 });
  fleet.report('tern', chain.id, NaN);
  expect(() => fleet.saveGear('anchors', { ...bower, massKg: NaN })).toThrow();
  expect(() => fleet.saveBoat({ ...tern.boat, name: '' })).toThrow();
  expect((await open(app)).files.getState().tern).toMatchObject({
    ...tern,
    entries: { depthM: null, windKn: 31 },
  });
});

test('the store refuses to delete what the armed watch uses, after a relaunch too', async () => {
  const { app } = await twoBoats();
  app.runner.arm(aBerth({ boat: { id: 'tern', name: 'Tern' }, gearIds: [bower.id, chain.id] }));
  const fleet = await open(app);
  expect([fleet.removeBoat('tern'), fleet.removeGear(bower), fleet.removeGear(chain)]).toEqual([
    false,
    false,
    false,
  ]);
  expect(fleet.files.getState().tern).toMatchObject(tern);
  expect([fleet.removeGear(kedge), fleet.removeBoat('skua')]).toEqual([true, true]);

  app.runner.disarm();
  expect(fleet.removeBoat('tern')).toBe(true);
  expect((await open(app)).files.getState()).toEqual({});
});

test('deleted gear leaves nothing pointing at it', async () => {
  const { fleet, file } = await twoBoats();
  fleet.choose('tern', [{ anchorId: kedge.id, rodeId: warp.id }]);
  fleet.report('tern', chain.id, 30);
  fleet.removeGear(kedge);
  fleet.removeGear(chain);
  const { rodes, chosen, paidOutM } = file();
  expect([rodes, chosen, paidOutM]).toEqual([[{ ...warp, shackledAnchorId: null }], [], {}]);
});

test('edited gear keeps its place, and marks keep their order along the rode', async () => {
  const { fleet, file } = await twoBoats();
  fleet.saveGear('anchors', { ...bower, name: 'Bower' });
  fleet.saveGear('marks', { ...tern.marks[0], distanceM: 25 });
  expect(file().anchors.map(({ name }) => name)).toEqual(['Bower', 'Kedge', 'Old claw']);
  expect(file().marks.map(({ distanceM }) => distanceM)).toEqual([20, 25, 30, 40, 50]);
});

test('only her newest plans are kept', async () => {
  const { fleet, file } = await twoBoats();
  for (let night = 1; night <= 25; night += 1) fleet.keepPlan(recordOf(plan(), `plan-${night}`, night));
  expect([file().plans.length, file().plans.at(-1).id]).toEqual([20, 'plan-25']);
});
