import { expect, test } from './support/app';

async function handFixes(app, place, count) {
  for (let done = 0; done < count; done += 1) await app.panel(`One fix ${place}`);
}

test('check 6: two fixes outside and one inside only chime, then three outside sound the alarm', async ({
  app,
}) => {
  await app.armQuickly();
  await app.freeze();
  await expect.poll(app.chimes).toBe(1);

  await handFixes(app, 'outside', 2);
  await expect(app.status).toHaveText('CAUTION');
  await expect(app.text('2 of 3 fixes outside the fence')).toBeVisible();
  await handFixes(app, 'inside', 1);
  await expect(app.status).toHaveText('SAFE');
  await expect.poll(app.chimes).toBe(2);

  await handFixes(app, 'outside', 2);
  expect(await app.page.evaluate(() => window.heard.sirens.size)).toBe(0);
  await handFixes(app, 'outside', 1);
  await expect(app.status).toHaveText('DRAGGING');
  await expect(app.tile('Outside by')).toContainText('15 m');
  await app.expectSiren(true);
  await expect(app.tray).toContainText('Vibrating');
  await expect(app.tray).toContainText('15 m outside the fence');
});

test('check 7: tightening the fence stops at the swing radius, and says why', async ({ app }) => {
  await app.armQuickly();
  await expect(app.button(/^Fence 56 m/)).toContainText('Swing 46 + GPS 10 + tolerance 0');
  for (let press = 0; press < 5; press += 1) await app.tap('Tighten the fence');
  await expect(app.button(/^Fence 46 m/)).toBeVisible();
  await expect(app.text('It goes no tighter')).toBeVisible();
  await app.expectSiren(false);

  await app.tap('Widen the fence');
  await expect(app.button(/^Fence 51 m/)).toBeVisible();
});

test('check 8: a fix between 80° and 120°, inside the fence, sounds the SWING alarm', async ({ app }) => {
  await app.markQuickly();
  await app.tap(/^Water to keep out of/);
  await app.type({ 'From bearing': '80', 'To bearing': '120' });
  await app.tap('Confirm');
  await app.armFirstNight();
  await app.expectSiren(false);

  await handFixes(app, 'in the sector', 1);
  await expect(app.status).toHaveText('SWING');
  await expect(app.tile('Sea room')).toContainText('22 m');
  await app.expectSiren(true);
});

test('a drag says which way and how fast, and rings again five minutes after Mute', async ({ app }) => {
  await app.armQuickly();
  await app.wait(300);
  await app.freeze();
  await app.panel('Fast drag');
  await app.wait(120);
  await expect(app.text(/^Moving 2\d\d°T at (1\.[6-9]|2(\.[1-4])?) kn · since \d\d:\d\d$/)).toBeVisible();

  await app.tap('Mute 5 min');
  await app.expectSiren(false);
  await app.wait(299);
  await expect(app.text('Rings again in 0:01')).toBeVisible();
  await app.expectSiren(false);
  await app.wait(1);
  await app.expectSiren(true);
  await expect(app.screen.getByTestId('plot-boat')).toBeInViewport({ ratio: 0.99 });
});

test('a siren that passed by itself rings until muted, and offers more tolerance', async ({ app }) => {
  await app.armQuickly();
  await app.freeze();
  await handFixes(app, 'outside', 3);
  await handFixes(app, 'inside', 1);
  await expect(app.status).toHaveText('DRAGGING');
  await expect(app.text(/^Back inside since/)).toBeVisible();
  await app.expectSiren(true);

  await app.tap('Add tolerance');
  await app.tap('Mute 5 min');
  await app.expectSiren(false);
  await app.tap('More tolerance');
  await app.tap('Confirm');
  await expect(app.status).toHaveText('SAFE');
  await expect(app.button(/^Fence 61 m/)).toBeVisible();
  await expect(app.button('Add tolerance')).toBeHidden();
});

test('Disarm asks once, stops everything and keeps the log; one tap re-arms', async ({ app }) => {
  await app.armQuickly();
  await handFixes(app, 'outside', 3);
  await app.button('Disarm').dblclick();
  await expect(app.status).toHaveText('DRAGGING');

  await app.tap('Keep watching');
  await app.tap('Disarm');
  await app.tap('Disarm');
  await expect(app.status).toHaveText('DISARMED');
  await app.expectSiren(false);
  await expect(app.tray).toContainText('Receiver off');
  await expect(app.tray).toContainText('None held');
  await app.page.reload();
  await app.tab('Watch');
  await expect(app.screen.getByRole('log')).toContainText(
    /Disarmed.*Siren: dragging.*Chime.*Armed, fence 56\sm/,
  );

  await app.tap('Re-arm');
  await expect(app.status).toHaveText('SAFE');
  await expect(app.button(/^Fence 56 m/)).toBeVisible();
});

test('a track file plays from arming, through SAFE and CAUTION to DRAGGING', async ({ app }) => {
  const rows = Array.from({ length: 600 }, (_, t) => `${t},${46.5 + Math.max(0, t - 100) * 2.7e-6},6.67,`);
  const buffer = Buffer.from(['t_s,lat,lon,accuracy_m', ...rows].join('\r\n'));
  await app.page
    .locator('input[type=file]')
    .setInputFiles({ name: 'drift.csv', mimeType: 'text/csv', buffer });
  await app.armQuickly();
  await app.freeze();

  const seen = new Set();
  for (let step = 0; step < 40; step += 1) {
    seen.add(await app.status.textContent());
    await app.wait(10);
  }
  expect([...seen]).toEqual(['SAFE', 'CAUTION', 'DRAGGING']);
  await app.expectSiren(true);
});
