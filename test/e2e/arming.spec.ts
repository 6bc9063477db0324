import { expect, test } from './support/app';

const LENGTHS = { 'Boat length': '11.4', 'Depth at high water': '5' };

test('a later night remembers the numbers and the tolerance, and arms in two taps', async ({ app }) => {
  await app.markQuickly();
  await app.tap(/^Swing tolerance/);
  await app.type({ Tolerance: '7,5' });
  await app.tap('Confirm');
  await app.armFirstNight();
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.page.reload();
  await app.tab('Watch');
  await app.tap('New anchorage');

  await expect(app.field('Rode out')).toHaveValue('35');
  await app.tap('Mark anchor');
  await app.tap('Arm the watch');
  await expect(app.button(/^Fence 64 m/)).toBeVisible();
});

test('feet, and feet and inches, read as typed', async ({ app }) => {
  await app.tab('Watch');
  await app.type({ 'Boat length': '120' });
  await app.choose('ft');
  await app.type({ 'Depth at high water': '16\'6"', 'Rode out': ' 150 ft', 'Of which rope': '50' });
  await app.tap('Mark anchor');
  await app.armFirstNight();
  await expect(app.button(/^Fence 307 ft/)).toContainText('Swing 274 + GPS 33');
});

test('missing, unreadable and too short lengths each name their cause', async ({ app }) => {
  await app.tab('Watch');
  await app.type({ 'Depth at high water': 'deep', 'Rode out': '-3' });
  await app.tap('Mark anchor');
  await app.tap('Arm the watch');
  await expect(app.text('Enter a number from 2 to 100 m.')).toBeVisible();
  await expect(app.text('That is not a number.')).toBeVisible();
  await expect(app.text('Must be from 1 to 600 m.')).toBeVisible();
  await expect(app.field('Depth at high water')).toHaveValue('deep');

  await app.type({ ...LENGTHS, 'Rode out': '4' });
  await expect(app.text('The rode does not reach the bottom')).toBeVisible();
  await expect(app.button('Arm the watch')).toBeDisabled();
  await app.type({ 'Rode out': '12' });
  await expect(app.text('Scope is only 2.4:1')).toBeInViewport();
  await app.armFirstNight();
});

test('an anchor that is already down is marked by bearing and distance', async ({ app }) => {
  await app.tab('Watch');
  await app.type({ ...LENGTHS, 'Rode out': '35' });
  await app.choose('Already anchored');
  await expect(app.field('Distance')).toHaveValue('40');
  await expect(app.field('Bearing')).toHaveValue(/^\d+$/);
  await app.freeze();
  await app.type({ Bearing: '045', Distance: '30' });
  await app.tap('Mark anchor');
  await app.armFirstNight();
  await expect(
    app.screen.getByRole('img', { name: 'The boat is 30 m from the mark, bearing 225°T' }),
  ).toBeVisible();
});

test('two anchors take two marks, and marks too far apart are refused', async ({ app }) => {
  await app.tab('Watch');
  await app.choose('Bahamian');
  await app.type({ ...LENGTHS, 'First rode out': '20', 'Second rode out': '20' });
  await app.choose('Already anchored');
  await app.type({ Bearing: '0', Distance: '30' });
  await app.tap('Mark first anchor');
  await expect(app.text(/^First marked at/)).toBeVisible();
  await app.type({ Bearing: '180', Distance: '30' });
  await app.tap('Mark second anchor');
  await expect(app.text(/marked (5\d|6\d) m apart, but these rodes span only 50 m/)).toBeVisible();
  await expect(app.button('Arm the watch')).toBeDisabled();

  await app.type({ 'First rode out': '35', 'Second rode out': '40' });
  await app.armFirstNight();
  await expect(app.button(/^Fence 56 \/ 61 m/)).toBeVisible();
  await expect(app.screen.getByTestId('plot-mark')).toHaveCount(2);
});

test('a mooring ball swings on its pennant and is never vouched for', async ({ app }) => {
  await app.tab('Watch');
  await app.choose('Mooring ball');
  await app.type({ 'Boat length': '12', Pennant: '6' });
  await app.tap('Mark the ball');
  await app.armFirstNight();
  await expect(app.button(/^Fence 28 m/)).toBeVisible();
  await expect(app.text('Mooring condition unverified')).toBeVisible();
});

for (const way of ['Med moor', 'Lines ashore']) {
  test(`${way} arms a 10 m ring round the phone`, async ({ app }) => {
    await app.tab('Watch');
    await app.choose(way);
    await app.type({ 'Boat length': '12' });
    await expect(app.text('Arm it where the phone will stay')).toBeVisible();
    await app.armFirstNight();
    await expect(app.button(/^Fence 10 m/)).toBeVisible();
  });
}

test('marking waits for a good fix, and shows what a poor one would cost', async ({ app }) => {
  await app.panel('Deny precise location');
  await app.markQuickly();
  await expect(app.text(/the fence would be 2\.2 NM, where a good one gives 56 m/)).toBeVisible();
  await app.tap('Allow precise location');
  await expect(app.text(/^Marked at/)).toBeVisible();
});

test('a mark survives a restart, and brings a reminder if it is not armed', async ({ app }) => {
  await app.markQuickly();
  await expect(app.text(/^Marked at/)).toBeVisible();
  await app.page.reload();
  await app.tab('Watch');
  await app.wait(601);
  await expect(app.tray).toContainText('The watch is not armed');
  await app.armFirstNight();
  await expect(app.tray).not.toContainText('The watch is not armed');
});

test('a bounced tap marks one anchor, not both', async ({ app }) => {
  await app.tab('Watch');
  await app.choose('Bahamian');
  await expect(app.text(/GPS ±/)).toBeVisible();
  await app.button('Mark first anchor').dblclick();
  await app.tap('Mark second anchor');
  await expect(app.text('Both anchors are marked on the same spot')).toBeInViewport();
});

test('a ring re-armed from another cabin is centred there', async ({ app }) => {
  await app.tab('Watch');
  await app.choose('Med moor');
  await app.type({ 'Boat length': '40' });
  await app.armFirstNight();
  await app.tap('Disarm');
  await app.tap('Disarm');
  await app.panel('Motor 30 m');
  await app.wait(20);
  await app.tap('Re-arm');
  await app.tap('Centre the ring here');
  await expect(app.status).toHaveText('SAFE');
});
