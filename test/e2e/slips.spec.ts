import { expect, test } from './support/app';
import { answerOf, planSample } from './support/planning';

test('a bounced tap on Set anchor does not mark it', async ({ app }) => {
  await planSample(app);
  await app.button('Set anchor').dblclick({ delay: 30 });
  await app.wait(3);
  await expect(app.button('Mark anchor')).toBeVisible();
});

test('a tide that dries heads the plan, and stays beside the button that arms', async ({ app }) => {
  await planSample(app);
  await app.type({ 'Depth now': '2', 'Tide to fall': '1.5', 'Highest gust': '36' });
  await expect(answerOf(app)).toContainText('Aground at low water');
  await app.tap('Set anchor');
  await app.tap('Mark anchor');
  await expect(app.button('Arm the watch')).toBeVisible();
  await expect(app.text('Inadequate · Aground at low water')).toBeInViewport();
});

test('gear that is down stays down when the conditions change, until the next anchorage', async ({ app }) => {
  await planSample(app);
  await app.tap('Set anchor');
  await app.type({ 'Paid out': '45' });
  await app.tap('Back');
  await app.choose('Rock');
  await expect(answerOf(app)).toContainText('Big scoop on Main chain · your choice');

  await app.tab('Boats');
  await app.wait(7 * 3600);
  await app.tab('Plan');
  await expect(app.text('These figures are 7 h old')).toBeVisible();
  await app.choose('Sand');
  await app.tap('Set anchor');
  await expect(app.field('Paid out')).toHaveValue('32');
});

test('feet typed under metres are put right in a tap, and a transducer below the keel is refused', async ({
  app,
}) => {
  await app.tap('Add a boat');
  await app.type({ Name: 'Tern', Length: '36', Draft: '1.8 m' });
  await app.choose('ft');
  await expect(app.field('Length')).toHaveValue('118.11');
  await app.tap(/^I meant/);
  await expect(app.field('Length')).toHaveValue('36');

  await app.choose('Transducer');
  await app.type({ 'Transducer below water': '15' });
  await app.tap('Save');
  await expect(app.text('cannot be deeper than her draft')).toBeVisible();
});

test('the skipper is told that re-arming leaves the crew behind', async ({ app }) => {
  await app.armQuickly();
  await app.tap('Share');
  await app.screen.getByRole('switch', { name: /^Share with crew/ }).click();
  await app.tap('Close');
  await app.tap('Disarm');
  await expect(app.text('Your crew will be cut off')).toBeVisible();
  await app.tap('Disarm');
  await app.tap('Re-arm');
  await expect(app.text('Your crew are not following this watch')).toBeVisible();
});

test('a muted drag stays in sight on other tabs, and leads to the Watch', async ({ app }) => {
  await app.armQuickly();
  await app.tab('Settings');
  await app.panel('Fast drag');
  await app.wait(150);
  await app.tap('Mute 5 min');
  await expect(app.screen.getByTestId('alarm-bar')).toContainText(/DRAGGINGMuted/);
  await app.tap('Show');
  await expect(app.status).toHaveText('DRAGGING');
});

test('a phone that is locked straight after Re-arm still gets its watch', async ({ app }) => {
  await app.armQuickly();
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.freeze();
  await app.wait(30);
  await app.tap('Re-arm');
  await app.panel('Lock the phone');
  await app.wait(5);
  await expect(app.status).toHaveText('SAFE');
});

test('a ring re-armed out of sight is never moved unasked, and rings if she has left it', async ({ app }) => {
  await app.tab('Watch');
  await app.choose('Med moor');
  await app.type({ 'Boat length': '12' });
  await app.armFirstNight();
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.freeze();
  await app.panel('Motor 30 m');
  await app.wait(30);
  await app.tap('Re-arm');
  const { before, watch } = await app.page.evaluate(async () => {
    const { view } = window.trial.app().watch;
    const { berth } = view.getState();
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    await window.trial.skip(1);
    window.trial.sea.steer(() => ({ tethers: [] }));
    await window.trial.skip(15);
    return { before: berth, watch: view.getState().watch };
  });
  expect(watch.berth).toEqual(before);
  await app.expectSiren(true);
});
