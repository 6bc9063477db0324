import path from 'node:path';

import { inChromium } from './bench/browser';
import { pressInPanel, spendNight } from './bench/spendNight';
import { ROOT } from './expo';

// The README's pictures, taken from the built app with the trial's sample boat.
void inChromium(async (install) => {
  const { page } = await install({ deviceScaleFactor: 2 });
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const pass = (seconds: number) => page.evaluate((count) => trial.skip(count), seconds);

  async function shoot(name: string) {
    await page.mouse.move(0, 0);
    // Until the last press has faded.
    await page.waitForTimeout(800);
    await page.getByTestId('phone').screenshot({ path: path.join(ROOT, 'docs/screenshots', `${name}.png`) });
  }

  await pressInPanel(page, 'Add a sample boat');
  await tab('Plan');
  for (const [name, text] of Object.entries({
    'Depth now': '4.5',
    'Tide to rise': '1.2',
    'Tide to fall': '0.5',
  })) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page.getByRole('radio', { name: 'Sand' }).click();
  await shoot('plan');
  await tap('Set anchor');
  await shoot('rode-drop');
  await tap('Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await spendNight(page, 5.2);
  await shoot('watch');
  await tap('Night view');
  await shoot('night');
  await tap('Leave night view');
  await pressInPanel(page, 'Slow drag');
  await pass(260);
  await shoot('dragging');
});
