import { expect, test } from './support/app';
import { crewAshore, drag, openCrewPhone, openShare, shareSwitch } from './support/crew';

const clockOf = ({ page }) => page.evaluate(() => window.trial.handset.now());

test('check 10: crew who joined by code are alerted to a drag within 10 s, and cannot disarm', async ({
  app,
}) => {
  const crew = await openCrewPhone(app);
  const { Code, Passphrase } = await openShare(app);
  await crew.tab('Crew');
  await crew.type({ Code: Code.toLowerCase(), Passphrase: 'ancher boat ocean wave salt tide' });
  await crew.tap('Join');
  await expect(crew.text(/“ancher” is not a passphrase word/)).toBeVisible();
  await crew.type({ Passphrase: 'anchor boat ocean wave salt tide' });
  await crew.tap('Join');
  await crew.text(/^Listening for the boat/).waitFor();
  await app.wait(6);
  await expect(crew.text(/has not been heard yet/)).toBeVisible();
  await shareSwitch(app).click();
  await expect(crew.text(/^Wrong passphrase/)).toBeVisible();
  await crew.type({ Passphrase: Passphrase.toUpperCase().replace(/\s+/g, '-') });
  await crew.tap('Join');
  await expect(crew.status).toHaveText('WAITING');
  await app.wait(20);
  await expect(crew.status).toHaveText('SAFE');

  await app.tap('Close');
  await crew.tab('Boats');
  const draggedAt = await clockOf(app);
  await drag(app);
  await crew.expectSiren(true);
  expect((await clockOf(crew)) - draggedAt).toBeLessThan(10_000);
  await expect(crew.tray).toContainText('Crew alert: DRAGGING');
  await crew.tap('Silence');
  await crew.expectSiren(false);
  await app.expectSiren(true);
  await crew.tab('Crew');
  await expect(crew.status).toHaveText('DRAGGING');
  await expect(crew.button(/Disarm|Mute/)).toHaveCount(0);

  await app.tap('Disarm');
  await app.tap('Disarm');
  await expect(crew.status).toHaveText('DISARMED');
});

test('check 11: GPS silence shows NO GPS on both phones', async ({ app }) => {
  const crew = await crewAshore(app);
  await app.panel('GPS silence');
  await app.wait(50);
  await expect(crew.status).toHaveText('SAFE');
  await app.wait(10);
  for (const phone of [app, crew]) await expect(phone.status).toHaveText('NO GPS');
  await expect(crew.tray).toContainText('Crew alert: NO GPS');
  await expect.poll(crew.chimes).toBe(1);
});

test('the clocks keep step at 600×, and a killed boat is NO LINK within 75 s', async ({ app }) => {
  const crew = await crewAshore(app);
  const startedAt = await clockOf(app);
  await crew.panel('600×');
  await expect.poll(() => clockOf(app), { timeout: 60_000 }).toBeGreaterThan(startedAt + 300_000);
  await app.freeze();
  await crew.page.reload();
  await crew.status.waitFor();
  await crew.wait(30);
  expect(await clockOf(crew)).toBe(await clockOf(app));
  await expect(crew.status).toHaveText('SAFE');
  await expect(crew.text('Link to the boat lost')).toHaveCount(0);

  await app.panel('Kill the app');
  await app.wait(75);
  await expect(crew.status).toHaveText('NO LINK');
  await expect(crew.tray).toContainText('NO LINK to the boat');
  await expect.poll(crew.chimes).toBe(1);
});

test('with the crew app closed, each alert still comes through the gateway', async ({ app }) => {
  const crew = await crewAshore(app);
  await app.panel('Close the crew app');
  await crew.text('The app is not running').waitFor();
  for (const [word, cause] of Object.entries({
    SWING: () => app.panel('One fix in the sector'),
    DRAGGING: () => drag(app),
    'NO GPS': () => app.wait(90),
  })) {
    await cause();
    await app.wait(1);
    await expect(crew.tray).toContainText(`Crew alert: ${word}`);
  }
  await expect(crew.tray).toContainText(/no longer tell if the boat’s phone dies.*quiet/);
});

test('on one phone, a slow link reads pending and a cut one "Crew not reached"', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShare(app);
  await shareSwitch(app).click();
  await app.tap('Copy');
  await app.tap('Close');
  await app.tab('Crew');
  const message = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.type({ Code: message.slice(0, -9) });
  await expect(app.text(/^This invite is damaged/)).toBeVisible();
  await app.tap('Close');
  await app.tap('Paste the invite');
  await app.text('Join this watch?').waitFor();
  await app.tap('Join');
  await app.tab('Watch');
  await app.tap('Share: on');
  await app.panel('Slow link');
  await app.panel('One fix in the sector');
  await expect(app.text('Swung into the sector · pending')).toBeVisible();
  await app.wait(30);
  await expect(app.text('Swung into the sector · sent')).toBeVisible();
  await app.tap('Close');
  await app.tap('Silence');
  await app.panel('Cut the link');
  await app.wait(65);
  await expect(app.text(/^Crew not reached/)).toBeVisible();
  await app.expectSiren(true);
  await app.tab('Crew');
  await expect(app.status).toHaveText('NO LINK');
  await expect(app.text(/^Last heard SWING/)).toBeVisible();
});

test('with no relay, the invite gives the fence and an arrow that turns with the compass', async ({
  app,
}) => {
  await app.panel('Relaunch with no relay');
  await openShare(app);
  await expect(app.text(/^No live alerts/)).toBeVisible();
  await expect(app.screen.getByRole('switch')).toHaveCount(0);
  const crew = await openCrewPhone(app);
  await crew.tap('Join');
  await crew.status.waitFor();
  await crew.panel('Relaunch with no relay');
  await expect(crew.status).toHaveText('NOT LIVE');
  await expect(crew.text(/^No live alerts/)).toBeVisible();
  await expect(crew.text('Fence 61 m')).toBeVisible();
  await crew.wait(2);
  await expect(crew.screen.getByTestId('way-home')).toHaveText(/^4\d\d m$/);

  const bearingDeg = Number((await crew.text(/^Bearing/).innerText()).match(/\d+/)[0]);
  const point = (deg) => crew.page.evaluate((heading) => window.trial.handset.point(heading), deg);
  const turnDeg = () =>
    crew.screen
      .getByTestId('arrow')
      .evaluate(({ style }) => parseFloat(style.transform.slice('rotate('.length)));
  for (const deg of [20, -20]) {
    await point(bearingDeg - deg);
    await expect.poll(async () => Math.abs((await turnDeg()) - deg)).toBeLessThan(1);
  }
  await point(null);
  await expect(crew.text('No compass: north is up')).toBeVisible();

  await crew.tap('Leave this watch');
  await crew.tap('Leave');
  await expect(crew.button('Paste the invite')).toBeVisible();
});
