import { expect, test } from './support/app';
import { add, alertsOf, answerOf, planSample } from './support/planning';

/** A roller of 6 ft, in 8 ft of calm water. */
async function planInFeet(app, rodes, ...anchorChips) {
  await app.tap('Add a boat');
  await app.choose('ft');
  await app.type({ Name: 'Tern', Length: '36', Draft: '5\'6"', 'Roller above water': '6' });
  await app.tap('Save');
  await add(app, 'Add an anchor', { Name: 'Bower' }, ...anchorChips);
  for (const [Name, chain, rope] of rodes) {
    await add(app, 'New rode', { Name, 'Chain length': chain, 'Rope length': rope });
  }
  await app.tap('Plan an anchorage');
  await expect(app.field('Depth now')).toHaveValue('');
  await app.type({ 'Depth now': '8' });
  await app.choose('Calm');
}

test('check 1: with enough chain, 56 ft of chain alone goes out at 4:1', async ({ app }) => {
  await planInFeet(app, [['Main', '100', '150']]);
  await expect(answerOf(app)).toContainText(/56\s*ft of chain · 4:1\s*Bower on Main/);
  await expect(app.tile('Under keel')).toContainText('2.5 ft');
  await expect(app.text('Rig a snubber')).toBeVisible();
  await expect(app.text('Rope rides the bow roller')).toBeHidden();
});

test('check 2: a fresh install opens on the empty Boats list, and asks for a boat', async ({ app }) => {
  await expect(app.text('Add your first boat')).toBeVisible();
  await app.tap('Add a boat');
  await expect(app.field('Name')).toBeVisible();
});

test('check 3: a short chain gives a scope between 4 and 7, with rope on the roller', async ({ app }) => {
  await planInFeet(app, [['Main', '20', '150']]);
  await expect(answerOf(app)).toContainText(/89\s*ft, chain and rope · 6\.3:1/);
  await expect(app.text('Rope rides the bow roller, with 69 ft of it out')).toBeVisible();
});

test('check 4: when every rode is short, the closest is chosen with a warning', async ({ app }) => {
  await planInFeet(app, [
    ['Stub', '30', ''],
    ['Longer', '20', '29'],
  ]);
  await expect(answerOf(app)).toContainText(/49\s*ft, chain and rope · 3\.5:1\s*Bower on Longer/);
  await expect(app.text('No rode reaches the needed scope; closest is Longer')).toBeVisible();
});

test('check 5: a fluke anchor on rock is wrong for the bottom', async ({ app }) => {
  await planInFeet(app, [['Main', '100', '']], 'Fluke');
  await expect(answerOf(app)).toContainText('Good');
  await app.choose('Rock');
  await expect(app.text(/^Wrong for bottom: Bower .* in rock/)).toBeVisible();
  await expect(answerOf(app)).not.toContainText('Good');
});

test('Plan asks in turn for a boat, an anchor, a rode and the depth; all rope has no chain wind', async ({
  app,
}) => {
  await app.tab('Plan');
  await add(app, 'Add a boat', { Name: 'Tern', Length: '8', Draft: '1' });
  await expect(answerOf(app)).toContainText('No anchor aboard');
  await add(app, 'Add an anchor');
  await expect(answerOf(app)).toContainText('No rode aboard');
  await add(app, 'Add a rode', { 'Chain length': '', 'Rope length': '60' });
  await expect(answerOf(app)).toContainText('Enter the depth');
  await app.tap('Set anchor');
  await expect(app.field('Depth now')).toBeFocused();
  await app.type({ 'Depth now': '4' });
  await expect(answerOf(app)).toContainText(/35\s*m of rope · 7:1/);
  await expect(app.tile('Chain straight')).toContainText('–');
  await expect(app.text('No chain is out')).toBeVisible();
});

test('odd conditions get the right answer, or a message that names the cause', async ({ app }) => {
  await planSample(app);
  await app.type({ 'Depth now': '4,5' });
  await expect(answerOf(app)).toContainText(/29\s*m of chain/);
  await app.type({ 'Depth now': '5\'6"' });
  await expect(answerOf(app)).toContainText(/15\s*m of chain/);

  await app.type({ 'Depth now': '-3' });
  await expect(answerOf(app)).toContainText('Depth now must be from 0.1 to 150 m.');
  await expect(app.tile('Swing')).toBeHidden();
  await app.tap('Set anchor');
  await expect(alertsOf(app)).toHaveText('Must be from 0.1 to 150 m.');

  await app.type({ 'Depth now': '3', 'Highest gust': '0' });
  await expect(answerOf(app)).toContainText('No load');
  await app.type({ 'Tide to fall': '4' });
  await expect(app.text('Aground at low water. Find at least 3.3 m more depth.')).toBeVisible();
});

test('an alternative can be chosen and given up, and the working uses her own numbers', async ({ app }) => {
  await planSample(app);
  await app.tap(/^Kedge on Stern warp/);
  await expect(answerOf(app)).toContainText('Kedge on Stern warp · your choice');
  await app.tap('Use the recommended gear');
  await expect(answerOf(app)).toContainText('Big scoop on Main chain');

  await app.tap(/^How it is worked out/);
  await expect(app.text('5 m of water + 0 m of tide + 1.3 m to the roller = 6.3 m')).toBeVisible();
  await expect(app.text('6.3 m × scope of 5 = 31.5 m')).toBeVisible();
  await expect(app.text(/^Tested$/)).toBeVisible();
  await app.tap('Close');
  await app.choose('Gravel');
  await app.tap(/^How it is worked out/);
  await expect(app.text('Both figures are estimates')).toBeVisible();
});

test('storm mode gives each anchor its pay-out, and either can be swapped', async ({ app }) => {
  await planSample(app);
  await app.screen.getByRole('switch', { name: 'Storm mode' }).click();
  await expect(answerOf(app)).toContainText(/38\s*m · 6:1\s*Big scoop on Main chain.*45\s*m · 7.1:1/);
  await app.choose('Second anchor');
  await app.tap(/^Show more/);
  await app.tap(/^Old claw on Stern warp/);
  await expect(answerOf(app)).toContainText(/Big scoop on Main chain.*Old claw on Stern warp/);
});

test('an empty or failed forecast keeps the typed wind, and each boat remembers her own', async ({ app }) => {
  await app.panel('Add a boat with 20 × 20 gear');
  await planSample(app);
  await app.type({ 'Highest gust': '18' });
  await app.tap('Get the forecast gust');
  await expect(app.text('There is no forecast')).toBeVisible();
  await app.panel('Forecast fails');
  await app.tap('Get the forecast gust');
  await expect(app.text('could not be fetched')).toBeVisible();
  await expect(app.field('Highest gust')).toHaveValue('18');
  await app.panel('Gusts of 32 kn');
  await app.tap('Get the forecast gust');
  await expect(app.field('Highest gust')).toHaveValue('32');

  await app.tap('Change boat');
  await app.choose(/^Chandler/);
  await app.page.reload();
  await app.tab('Plan');
  await expect(app.field('Depth now')).toHaveValue('');
  await app.tap('Change boat');
  await app.choose(/^Tern/);
  await expect(app.field('Depth now')).toHaveValue('5');
  await expect(app.field('Highest gust')).toHaveValue('32');
});
