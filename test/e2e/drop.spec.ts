import { expect, test } from './support/app';
import { add, alertsOf, answerOf, armSample, pictureOf, planSample } from './support/planning';

const JOURNEYS = {
  'At anchor': { marks: ['Mark anchor'], fence: 'Swing 42' },
  'Mooring ball': { marks: ['Mark the ball'], fence: 'Swing 17' },
  Bahamian: { marks: ['Mark first anchor', 'Mark second anchor'], fence: 'Swing 42' },
  'Med moor': { marks: [], fence: 'Ring 10' },
  'Lines ashore': { marks: [], fence: 'Ring 10' },
  'Storm mode': { marks: ['Mark first anchor', 'Mark second anchor'], fence: 'Swing 48' },
};

for (const [way, { marks, fence }] of Object.entries(JOURNEYS)) {
  test(`${way}: from a fresh install to a ringing alarm`, async ({ app }) => {
    await add(app, 'Add a boat', { Name: 'Tern', Length: '11', Draft: '1.8' });
    await app.tab('Plan');
    await app.type({ 'Depth now': '5' });
    await app.screen.getByRole(way === 'Storm mode' ? 'switch' : 'radio', { name: way }).click();
    if (way === 'Mooring ball') {
      await app.type({ Pennant: '6' });
      await expect(answerOf(app)).toContainText('Mooring condition unverified');
      await app.tap('Pick up the mooring');
    } else {
      for (let rigs = 0; rigs < Math.max(1, marks.length); rigs += 1) {
        await add(app, 'Add an anchor');
        await add(app, 'Add a rode');
      }
      await expect(answerOf(app)).toContainText('Good');
      await app.tap('Set anchor');
    }

    for (const mark of marks) {
      if (mark.includes('second')) {
        await app.panel('Motor 30 m');
        await app.wait(2);
      }
      await app.tap(mark);
    }
    await app.armFirstNight();
    await expect(app.button(/^Fence \d/)).toContainText(fence);
    await app.panel('Fast drag');
    await app.wait(120);
    await expect(app.status).toHaveText('DRAGGING');
    await app.expectSiren(true);
  });
}

test('the side view, figures and warnings follow the wind and what is really out', async ({ app }) => {
  await planSample(app);
  await app.tap('Set anchor');
  await expect(pictureOf(app, 'Lifted to the anchor')).toBeVisible();
  const slider = app.screen.getByRole('slider');
  await slider.click({ position: { x: 65, y: 24 } });
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', /^11\skn/);
  await expect(pictureOf(app, 'Chain flat on the bottom')).toBeVisible();

  await app.choose('Yellow');
  await expect(app.tile('Scope')).toContainText('3.1:1');
  await expect(app.tile('Swing')).toContainText('30 m');
  await expect(app.text('where 5:1 is needed. Let out 32 m')).toBeVisible();
  await app.tap('Mark anchor');
  await app.type({ 'Paid out': '4' });
  await expect(pictureOf(app, 'Anchor hanging clear · 2.3 m off the bottom')).toBeVisible();
  await expect(app.button('Arm the watch')).toBeDisabled();
  await app.type({ 'Paid out': '70' });
  await app.tap('Arm the watch');
  await expect(alertsOf(app)).toHaveText('Must be from 0.1 to 60 m.');
  await expect(app.field('Paid out')).toBeFocused();
});

test('the pay-out and the mark survive a restart, and the fence comes from them', async ({ app }) => {
  await planSample(app);
  await app.tap('Set anchor');
  await app.type({ 'Paid out': '44' });
  await app.tap('Let more out');
  await app.tap('Mark anchor');
  await expect(app.text(/^Marked at/)).toBeVisible();
  await app.page.reload();
  await app.tab('Plan');
  await app.tap('Set anchor');
  await expect(app.field('Paid out')).toHaveValue('45');
  await app.armFirstNight();
  await expect(app.button(/^Fence \d/)).toContainText('Swing 56');

  await app.tab('Plan');
  await app.tap('Set anchor');
  await expect(app.field('Paid out')).toHaveValue('32');
});

test('arming over an armed watch asks first', async ({ app }) => {
  await armSample(app);
  await app.tab('Plan');
  await app.tap(/^Kedge on Stern warp/);
  await app.tap('Set anchor');
  await app.type({ 'Paid out': '12' });
  await app.tap('Mark anchor');
  await app.tap('Arm the watch');
  await app.tap('Cancel');
  await app.tab('Watch');
  await expect(app.button(/^Fence \d/)).toContainText('Swing 43');
  await app.tab('Plan');
  await app.tap('Arm the watch');
  await app.tap('Replace the watch');
  await app.tap(/^Fence \d+ m Swing 22/);

  // Only chain went out, but the watch knows where this rode's chain ends.
  await app.tap(/^Change the/);
  await app.type({ 'Rode out': '40' });
  await expect(app.field('Of which rope')).toHaveValue('28');
});

test('Rode drop follows gear that is edited or deleted meanwhile', async ({ app }) => {
  await add(app, 'Add a boat', { Name: 'Tern', Length: '11', Draft: '1.8' }, 'Her own marks');
  await add(app, 'Add an anchor');
  await add(app, 'Add a rode');
  await add(app, 'New mark', { Name: 'Two red', 'From the anchor': '40' });
  await app.tap('Plan an anchorage');
  await app.type({ 'Depth now': '5' });
  await expect(answerOf(app)).toContainText(/Two red\s*40\sm of chain/);
  await app.tap('Set anchor');

  await app.tab('Boats');
  await add(app, /^Main rode/, { 'Chain length': '25' });
  await app.tab('Plan');
  await expect(app.field('Paid out')).toHaveValue('25');
  await expect(app.text('No rode reaches the needed scope')).toBeVisible();

  await app.tab('Boats');
  await app.tap(/^Main rode/);
  await app.tap('Delete this rode');
  await app.tap('Delete');
  await app.tab('Plan');
  await app.tap('Back to the plan');
  await expect(answerOf(app)).toContainText('No rode aboard');
});
