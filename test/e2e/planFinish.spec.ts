import { expect, test } from './support/app';
import { audit } from './support/audit';
import { add, answerOf, planSample } from './support/planning';

const LONG = 'Wandering Albatross of Llanfairpwllgwyngyllgogerychwyrndrobw';

test('finish: a first boat and her gear', async ({ app }) => {
  await audit(app, 'boats-empty');
  await app.tap('Add a boat');
  await app.type({ Name: 'Tern', Length: '11.4', Draft: '1.8' });
  await audit(app, 'boat-editor');
  await app.choose('Transducer');
  await app.choose('Her own marks');
  await audit(app, 'boat-sounder');
  await app.tap('Save');
  await audit(app, 'boat-bare');
  await app.tap('Add an anchor');
  await audit(app, 'anchor-editor');
  await app.tap('Save');
  await app.tap('Add a rode');
  await app.choose('ft');
  await app.type({ 'Rope length': '100' });
  await audit(app, 'rode-editor');
});

test('finish: a fleet', async ({ app }) => {
  await app.tab('Plan');
  await audit(app, 'plan-empty');
  await app.panel('Add 200 boats');
  await audit(app, 'plan-waiting');
  await app.tap('Change boat');
  await audit(app, 'boat-picker');
  await app.tap('Close');
  await app.tab('Boats');
  await audit(app, 'boats');
  await app.tap(/^Avocet 2 /);
  await audit(app, 'boat');
  await app.tap(/^Yellow/);
  await audit(app, 'mark-editor');
});

test('finish: the plan', async ({ app }) => {
  await planSample(app);
  await audit(app, 'plan');
  await app.tap(/Details$/);
  await expect(app.text('Holding margin')).toBeInViewport();
  await app.tap(/^Kedge on Stern warp/);
  await app.button(/^How it is worked out/).scrollIntoViewIfNeeded();
  await expect(answerOf(app)).toBeInViewport({ ratio: 1 });
  await audit(app, 'plan-details');
  await app.tap(/^How it is worked out/);
  await audit(app, 'plan-working');
  await app.tap('Close');
  await app.choose('Weed');
  await app.screen.getByRole('switch', { name: 'Storm mode' }).click();
  await app.tap(/3 warnings$/);
  await audit(app, 'plan-storm');
  await app.choose('Mooring ball');
  await app.type({ Pennant: '6' });
  await app.tap(/Details$/);
  await audit(app, 'plan-mooring');
  await app.tap('Pick up the mooring');
  await audit(app, 'drop-mooring');
});

test('finish: the rode drop', async ({ app }) => {
  await planSample(app);
  await app.type({ 'Highest gust': '12' });
  await app.tap('Set anchor');
  await audit(app, 'drop-flat');
  await app.type({ 'Paid out': '3' });
  await audit(app, 'drop-hanging');
  await app.tap(/^Back to the planned/);
  await app.tap('Back');
  await app.type({ 'Highest gust': '20' });
  await app.choose('Bahamian');
  await app.tap('Set anchor');
  await app.choose('Second anchor');
  await audit(app, 'drop-lifted');
});

test('finish: names of 60 characters, on a motor boat', async ({ app }) => {
  await add(app, 'Add a boat', { Name: LONG, Length: '12', Draft: '1' }, 'Her own marks');
  await add(app, 'Add an anchor', { Name: LONG });
  await add(app, 'New mark', { Name: LONG, 'From the anchor': '40' });
  await app.tap('Add a rode');
  await app.type({ Name: LONG });
  await audit(app, 'long-rode-editor');
  await app.tap('Save');
  await add(app, 'New anchor', { Name: LONG }, 'Claw');
  await audit(app, 'long-boat');
  await app.tap('Plan an anchorage');
  await app.type({ 'Depth now': '5' });
  await app.button(/^How it is worked out/).scrollIntoViewIfNeeded();
  await audit(app, 'long-plan');
  await app.tap('Set anchor');
  await audit(app, 'long-drop');
  await app.tab('Watch');
  await app.tap('Use a saved boat');
  await app.choose(/^Wandering/);
  await audit(app, 'long-start');
});
