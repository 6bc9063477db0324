import { expect, test } from './support/app';

test('check 9: killing the app brings a notice within 2 minutes, and the watch comes back', async ({
  app,
}) => {
  await app.armQuickly();
  await app.freeze();
  await app.wait(600);
  await expect(app.tray).not.toContainText('Anchor watch has stopped');

  await app.panel('Kill the app');
  await app.wait(90);
  const stopped = app.tray.getByTestId('notice').filter({ hasText: /Anchor watch has stopped.*siren/ });
  await expect(stopped).toHaveCount(1);
  await expect.poll(() => app.page.evaluate(() => window.heard.sirens.size)).toBe(1);
  await app.wait(180);
  await expect(stopped).toHaveCount(6);

  await app.panel('Relaunch the app');
  await expect(app.text(/^Was not watching for up to 5 min/)).toBeVisible();
  await app.wait(5);
  await expect(app.status).toHaveText('SAFE');
  await expect(app.button(/^Fence 56 m/)).toBeVisible();
});

test('a locked phone with no timers stays quiet, rings on a drag and is muted from the notice', async ({
  app,
}) => {
  await app.armQuickly();
  await app.panel('Lock the phone');
  await app.wait(900);
  await expect(app.tray.getByTestId('notice')).toHaveCount(0);

  await app.panel('Fast drag');
  await app.wait(90);
  await app.expectSiren(true);
  await app.panel('Mute from the notice');
  await app.expectSiren(false);
});

test('a ringing watch rings again after a reload', async ({ app }) => {
  await app.armQuickly();
  await app.panel('Fast drag');
  await app.wait(150);
  await app.page.reload();
  await expect(app.status).toHaveText('DRAGGING');
  // A browser, unlike a phone, wants a click before it makes a sound.
  await app.status.click();
  await app.expectSiren(true);
});

test('location is explained and asked for at marking, and the rest at arming', async ({ app }) => {
  for (const fault of ['Deny location', 'Deny always-on location', 'Deny notifications'])
    await app.panel(fault);
  await app.markQuickly();
  await expect(app.text('needs your location to mark the anchor')).toBeVisible();
  await app.tap('Allow location');
  await app.tap('Arm the watch');
  await expect(app.text('2 things could keep it from waking you.')).toBeVisible();
  await app.tap('Allow notifications');
  await app.tap('Done');

  await expect(app.status).toHaveText('SAFE');
  await expect(app.text('Watch runs only while open')).toBeVisible();
  await expect(app.tray).toContainText('Screen held awake');
  await app.tap('Will it wake me? 1 to fix');
  await app.tap('Allow all the time');
  await app.tap('Done');
  await expect(app.button('Will it wake me? Ready')).toBeVisible();
  await expect(app.tray).not.toContainText('Screen held awake');
});

test('the sound test rings the real siren and stops by itself', async ({ app }) => {
  await app.markQuickly();
  await app.tap('Arm the watch');
  await app.freeze();
  await app.tap('Test the siren');
  await app.expectSiren(true);
  await expect(app.tray).toContainText('Sound test');
  await app.wait(9);
  await app.expectSiren(false);
});

test('a volume turned down in the night is noticed', async ({ app }) => {
  await app.armQuickly();
  await app.panel('Lock the phone');
  await app.panel('Turn the volume down');
  await app.wait(65);
  await expect(app.tray).toContainText('The alarm may not wake you');
});

test('the battery chimes at 20 % and rings at 10 %, and the word stays SAFE', async ({ app }) => {
  await app.armQuickly();
  await app.panel('Battery 20 %');
  await expect(app.text('Battery at 20 %. Plug the phone in.')).toBeVisible();
  await expect.poll(app.chimes).toBe(2);
  await app.expectSiren(false);
  await app.panel('Battery 10 %');
  await app.expectSiren(true);
  await expect(app.status).toHaveText('SAFE');
  await app.panel('On charge');
  await app.expectSiren(false);
});

test('a full store is shown, and the alarm still sounds', async ({ app }) => {
  await app.armQuickly();
  await app.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('rodestead/')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await app.panel('Fast drag');
  await app.wait(150);
  await expect(app.text('Cannot save')).toBeVisible();
  await app.expectSiren(true);
});

test('an armed watch that cannot be read is announced, and its text is kept', async ({ app }) => {
  await app.armQuickly();
  await app.panel('Kill the app');
  await app.page.evaluate(() => localStorage.setItem('rodestead/armed', '{"v":1,"data":{"wat'));
  await app.panel('Relaunch the app');
  await expect(app.text('The stored watch could not be read')).toBeVisible();
  await expect(app.tray).toContainText('Anchor watch was lost');
  await app.tap('Dismiss');
  await expect.poll(() => app.page.evaluate(() => localStorage.getItem('rodestead/armed'))).toBeNull();
  expect(await app.page.evaluate(() => Object.values(localStorage))).toContain('{"v":1,"data":{"wat');
});

test('the trial can watch by the browser’s own location', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 43.5, longitude: 16.4, accuracy: 8 });
  await app.panel('Browser’s location');
  await app.tab('Watch');
  await expect(app.text('GPS ±8 m')).toBeVisible();
  await app.armQuickly();
  await context.setGeolocation({ latitude: 43.501, longitude: 16.4, accuracy: 8 });
  await app.panel('10×');
  await expect(app.status).toHaveText('DRAGGING');
  await expect(app.tile('To anchor')).toContainText('111 m');
  await app.panel('GPS silence');
});
