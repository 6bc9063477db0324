import { expect, test } from './support/app';
import { audit } from './support/audit';

test('the chime’s volume is previewed and kept, and never lowers the siren', async ({ app }) => {
  await app.armQuickly();
  await app.tab('Settings');
  const slider = app.screen.getByRole('slider', { name: 'Chime volume' });
  await slider.click({ position: { x: 2, y: 4 } });
  await expect.poll(() => app.page.evaluate(() => window.heard.chimeVolume)).toBe(0.1);
  await slider.press('ArrowRight');
  await app.page.reload();
  await app.tab('Settings');
  await expect(slider).toHaveAttribute('aria-valuetext', /^20\s%/);

  await app.panel('Fast drag');
  await app.wait(150);
  await app.expectSiren(true);
  for (const tab of ['Boats', 'Plan', 'Watch', 'Crew', 'Settings']) {
    await app.tab(tab);
    await expect(app.button('Mute 5 min')).toBeInViewport();
  }
});

test('satellite view is off by default, lies in register with its credit, and gives way to night view', async ({
  app,
}) => {
  const picture = app.screen.getByTestId('satellite');
  await app.panel('Start a demo night');
  await app.tab('Watch');
  await expect(app.status).toHaveText('SAFE');
  await expect(picture).toBeHidden();
  await app.tab('Settings');
  await app.screen.getByRole('switch', { name: /Google learns the area shown/ }).click();
  await app.tab('Watch');
  await expect(picture).toContainText('Google Maps');

  await app.freeze();
  await app.tap('Switch to heads-up');
  await app.tap('Zoom in on the boat');
  const [speck, mark] = await Promise.all(
    ['satellite-speck', 'plot-mark'].map((id) => app.screen.getByTestId(id).boundingBox()),
  );
  expect(speck.x + speck.width / 2).toBeCloseTo(mark.x + mark.width / 2, 0);
  expect(speck.y + speck.height / 2).toBeCloseTo(mark.y + mark.height / 2, 0);

  await app.tap('Night view');
  await expect(picture).toBeHidden();
});

test('finish: settings, privacy and satellite view', async ({ app }) => {
  await app.panel('Start a demo night');
  await app.tab('Settings');
  await expect(app.text(/^Rodestead \d+\.\d+\.\d+$/)).toBeVisible();
  await app.screen.getByRole('switch', { name: /^Satellite view/ }).click();
  await audit(app, 'settings');
  await app.tap(/^Privacy/);
  await audit(app, 'privacy');
  await app.tap('Close');
  await app.tab('Watch');
  await audit(app, 'satellite');
});
