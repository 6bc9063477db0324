import { expect, test } from './support/app';
import { add, alertsOf, armSample } from './support/planning';

const storedBoats = (app) =>
  app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('rodestead/boat/'))
      .map((key) => JSON.parse(localStorage[key]).data),
  );

test('suggestions follow her length until the skipper gives their own', async ({ app }) => {
  await add(app, 'Add a boat', { Name: '<b>%{name}</b>', Length: '10', Draft: '1,5', Beam: '3.1' });
  await add(app, /^Edit boat/, { Length: '15' });
  await app.tap('Back');
  await expect(app.button(/^<b>%\{name\}<\/b> 15 m long · draws 1\.5 m/)).toBeVisible();
  const [{ boat }] = await storedBoats(app);
  expect(boat).toMatchObject({ beamM: 3.1, bowRollerM: 1.6 });
  expect(boat.suggested).toContain('bowRollerM');
  expect(boat.suggested).not.toContain('beamM');
});

test('suggested gear follows a change of units, and what was typed stays', async ({ app }) => {
  await add(app, 'Add a boat', { Name: 'Tern', Length: '11', Draft: '1.5' });
  await add(app, 'New rode', { Name: 'Warp', 'Rope length': '40' }, '18 mm', 'ft', 'm', 'ft');
  await expect(app.button(/^Warp/)).toContainText('of 3/8" chain · 40 m of 18 mm rope');
});

test('a form names each fault by its field, and saves nothing', async ({ app }) => {
  await app.tap('Add a boat');
  await app.type({ Name: ' ', Length: '400', Draft: 'deep' });
  await app.tap('Save');
  await expect(alertsOf(app)).toHaveText([
    /^Enter a name/,
    'Must be from 2 to 100 m.',
    /^That is not a number/,
  ]);
  expect(await storedBoats(app)).toEqual([]);

  await app.type({ Name: 'Tern', Length: '10', Draft: '1.5' });
  await app.tap('Save');
  await app.tap('New rode');
  await app.type({ 'Chain length': '0' });
  await app.tap('Save');
  await expect(alertsOf(app)).toHaveText(/^A rode needs a length/);
});

test('opening and saving each form in other units changes no stored value', async ({ app }) => {
  await app.panel('Add a sample boat');
  await app.tap(/^Tern/);
  const before = await storedBoats(app);
  for (const row of [/^Edit boat/, /^Kedge/, /^Stern warp/, /^Main chain/, /^Red/])
    await add(app, row, {}, 'm', 'ft');
  await expect(app.button(/^Kedge/)).toContainText('22 lb');
  expect(await storedBoats(app)).toEqual(before);
});

test('Back, and a second tap on the tab, ask before typing is lost', async ({ app }) => {
  await app.tap('Add a boat');
  await app.tap('Back');
  await app.tap('Add a boat');
  await app.type({ Name: 'Tern' });
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tab('Plan');
  await app.tab('Boats');
  await expect(app.field('Name')).toHaveValue('Tern');
  await app.tab('Boats');
  await app.tap('Discard changes');
  await expect(app.text('Add your first boat')).toBeVisible();
});

test('what the armed watch uses cannot be deleted, and editing it never moves the fence', async ({ app }) => {
  await armSample(app);
  await app.tab('Boats');
  await app.tap(/^Tern/);
  await expect(app.button('Delete this boat')).toBeDisabled();
  await add(app, /^Edit boat/, { Length: '20' });
  await app.tap(/^Main chain/);
  await expect(app.text('The armed watch is using Main chain')).toBeVisible();
  await expect(app.button('Delete this rode')).toBeDisabled();
  await app.tap('Back');
  await app.tap(/^Kedge/);
  await app.tap('Delete this anchor');
  await app.tap('Delete');
  await expect(app.button(/^Stern warp/)).not.toContainText('Kedge');
  await expect(app.button(/^Kedge/)).toBeHidden();

  await app.tab('Watch');
  await expect(app.button(/^Fence 53 m/)).toBeVisible();
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.tab('Boats');
  await app.tap('Delete this boat');
  await app.tap('Cancel');
  expect(await storedBoats(app)).toMatchObject([{ plans: [{ payoutM: 32 }] }]);
  await app.tap('Delete this boat');
  await app.tap('Delete');
  await expect(app.text('Add your first boat')).toBeVisible();
  expect(await storedBoats(app)).toEqual([]);
});

test('the quick start finds one saved boat in 200, and counts her rode in her own unit', async ({ app }) => {
  await add(app, 'Add a boat', { Name: 'Zephyr', Length: '12', Draft: '2' }, 'Fathoms');
  await app.panel('Add 200 boats');
  await app.tab('Watch');
  await app.tap('Use a saved boat');
  await app.type({ 'Find a boat': 'zep' });
  await app.choose(/^Zephyr/);
  await expect(app.field('Boat length')).toBeHidden();
  await app.type({ 'Depth at high water': '5', 'Rode out (fm)': '20' });
  await app.tap('Mark anchor');
  await app.armFirstNight();
  await expect(app.text(/^Zephyr/)).toBeVisible();
  await app.tap(/^Fence \d+ m Swing 48/);
  await app.tap(/^Change the/);
  await expect(app.field('Rode out (fm)')).toHaveValue('20');
});
