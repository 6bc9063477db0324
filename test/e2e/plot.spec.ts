import { expect, test } from './support/app';

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function adjust(app, what) {
  await app.tap(/^Fence \d/);
  await app.tap(what);
}

test.beforeEach(async ({ app }) => {
  await app.armQuickly();
  await app.freeze();
  await app.wait(300);
});

test('the sector is swept out on the plot, and its edge dragged', async ({ app }) => {
  const { mouse } = app.page;
  await adjust(app, /^Water to keep out of/);
  const { x, y } = await centreOf(app.screen.getByRole('dialog').getByTestId('plot-mark'));
  async function drag([fromX, fromY], [toX, toY]) {
    await mouse.move(x + fromX, y + fromY);
    await mouse.down();
    await mouse.move(x + toX, y + toY, { steps: 12 });
    await mouse.up();
  }

  await drag([0, -80], [80, 0]);
  await expect(app.field('From bearing')).toHaveValue('0');
  await expect(app.field('To bearing')).toHaveValue('90');
  await drag([0, -80], [60, -60]);
  await expect(app.field('From bearing')).toHaveValue('45');
  await app.tap('Confirm');
  await expect(app.screen.getByTestId('plot-sector')).toBeVisible();
});

test('a pinch zooms, and the boat stays in view', async ({ app }) => {
  const fence = app.screen.getByTestId('plot-fence');
  const before = await fence.boundingBox();
  const { x, y } = await centreOf(fence);
  const session = await app.page.context().newCDPSession(app.page);
  const touch = (type, apart) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart
        ? [
            { x: x - apart, y, id: 0 },
            { x: x + apart, y, id: 1 },
          ]
        : [],
    });
  await touch('touchStart', 20);
  for (let apart = 25; apart <= 150; apart += 5) await touch('touchMove', apart);
  await touch('touchEnd');

  await expect.poll(async () => (await fence.boundingBox()).width).toBeGreaterThan(2.5 * before.width);
  await expect(app.screen.getByTestId('plot-boat')).toBeInViewport({ ratio: 0.99 });
  await app.tap('Show the whole fence');
  await expect.poll(async () => (await fence.boundingBox()).width).toBeCloseTo(before.width);
});

test('heads-up turns the plot with the compass', async ({ app }) => {
  const offset = async () => {
    const [boat, mark] = await Promise.all(
      ['plot-boat', 'plot-mark'].map((id) => centreOf(app.screen.getByTestId(id))),
    );
    return [Math.sign(boat.x - mark.x), Math.sign(boat.y - mark.y)];
  };
  expect(await offset()).toEqual([-1, 1]);
  await app.tap('Switch to heads-up');
  await app.page.evaluate(() => window.trial.handset.point(180));
  await expect.poll(offset).toEqual([1, -1]);
});

test('a change of rode waits for Confirm, and says first that it would put her outside', async ({ app }) => {
  await adjust(app, /^Change the rode out/);
  await app.type({ 'Rode out': '6' });
  await expect(app.text(/The boat is \d+ m outside this fence/)).toBeVisible();
  await app.tap('Close');
  await app.tap(/^Discard/);
  await expect(app.button(/^Fence 56 m/)).toBeVisible();

  await adjust(app, /^Change the rode out/);
  await app.type({ 'Rode out': '50' });
  await app.tap('Confirm');
  await expect(app.button(/^Fence 71 m/)).toBeVisible();
});

test('the mark is moved while armed, and the log says so', async ({ app }) => {
  await adjust(app, /^Move the mark/);
  await app.type({ Distance: '20' });
  await app.tap('Confirm');
  await expect(app.tile('To anchor')).toContainText(/(18|19|20|21|22) m/);
  await app.tap('Log of the night');
  await expect(app.text('Mark moved')).toBeVisible();
});

test('between fixes nothing redraws but the fix age', async ({ app }) => {
  await app.panel('GPS silence');
  const redrawn = await app.screen.evaluate(async (phone) => {
    const places = new Set();
    const note = ({ target }) =>
      places.add(
        (target.closest ? target : target.parentElement).closest('[role=group]')?.firstChild.textContent,
      );
    new MutationObserver((changes) => changes.forEach(note)).observe(phone, {
      subtree: true,
      attributes: true,
      characterData: true,
    });
    await window.trial.skip(40);
    await new Promise(requestAnimationFrame);
    return [...places];
  });
  expect(redrawn).toEqual(['Fix age']);
});

test('a mark left untouched stays put, however she swings meanwhile', async ({ app }) => {
  const mark = () => app.page.evaluate(() => window.trial.app().watch.view.getState().berth.marks[0]);
  const { lat, lon, accuracyM } = await mark();
  await adjust(app, /^Move the mark/);
  await app.panel('Wind shift');
  await app.wait(200);
  await app.tap('Confirm');
  expect(await mark()).toEqual({ lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8), accuracyM });
});

test('a slipped digit in the rode is pointed out before it widens the fence', async ({ app }) => {
  await adjust(app, /^Change the rode out/);
  await app.type({ 'Rode out': '350' });
  await expect(app.text('The fence goes from 56 m to 371 m. She could go much farther')).toBeInViewport();
  await expect(app.button('Confirm anyway')).toBeVisible();
});
