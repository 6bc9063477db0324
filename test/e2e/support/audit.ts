import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

// With the panel folded its handle takes 48, as a status bar or a notch would.
const SIZES = {
  small: { width: 320, height: 616 },
  phone: { width: 390, height: 844 },
  side: { width: 844, height: 390 },
  tablet: { width: 1072, height: 768 },
  // Brings out whatever the others must scroll to.
  unrolled: { width: 360, height: 2200 },
};
const THEMES = ['light', 'dark', 'night'];
/** Axe is slow, so each real size gets it in one theme and each theme at least once. */
const AXED = ['small light', 'phone night', 'side dark', 'tablet light'];

function layoutFaults() {
  const phone = document.querySelector('[data-testid=phone]');
  const frame = phone.getBoundingClientRect();
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 50);
  const shown = (selector) =>
    [...phone.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [role=img] *'))
      .map((element) => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 1);
  const controls =
    'button, a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';
  return [
    ...(phone.innerText.match(/undefined|NaN|Infinity|\[missing|%\{|\d[.,]\d{4}/g) ?? []),
    ...shown(controls)
      .filter(({ box }) => Math.min(box.width, box.height) < 47.5)
      .map(({ element }) => `small target: ${nameOf(element)}`),
    ...shown(`${controls}, [dir], svg`)
      .filter(({ box }) => box.left < frame.left - 0.5 || box.right > frame.right + 0.5)
      .map(({ element }) => `overflows: ${nameOf(element)}`),
    ...shown('[dir]:not(input)')
      .filter(({ element }) => element.scrollWidth > element.clientWidth + 1)
      .map(({ element }) => `cut off: ${nameOf(element)}`),
  ];
}

function countGreenOrBlue(screenshot) {
  const { data } = PNG.sync.read(screenshot);
  let count = 0;
  for (let at = 0; at < data.length; at += 4) if (data[at + 1] || data[at + 2]) count += 1;
  return count;
}

async function wear(page, theme) {
  await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' });
  await page.evaluate(async (night) => {
    const frames = async (count) => {
      for (let frame = 0; frame < count; frame += 1) await new Promise(requestAnimationFrame);
    };
    // A page that redraws before the browser has announced the new scheme is never told of it.
    await frames(2);
    window.trial.app().settings.setState({ night });
    await frames(4);
    document.getAnimations().forEach((animation) => animation.cancel());
  }, theme === 'night');
}

/**
 * Holds whatever is on screen to the quality floor, at each size and in three themes.
 * With SHOTS set to a folder, it saves the pictures there too.
 */
export async function audit(app, name) {
  const { page, screen } = app;
  const window = page.viewportSize();
  await app.panel('Fold the panel');
  await page.mouse.move(0, 0);
  await expect(page.locator('[data-paper-ripple]')).toHaveCount(0);

  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    for (const theme of THEMES) {
      const where = `${name}, ${size}, ${theme}`;
      const axed = AXED.includes(`${size} ${theme}`);
      if (!axed && theme !== 'night' && !process.env.SHOTS) continue;
      await wear(page, theme);
      if (process.env.SHOTS)
        await screen.screenshot({ path: `${process.env.SHOTS}/${name}-${size}-${theme}.png` });
      if (axed) {
        const { violations } = await new AxeBuilder({ page })
          .include('[data-testid=phone]')
          .setLegacyMode()
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(-200)}`),
            where,
          )
          .toEqual([]);
      }
      if (theme === 'night') {
        expect.soft(countGreenOrBlue(await screen.screenshot()), `green or blue pixels: ${where}`).toBe(0);
        expect.soft(await page.evaluate(layoutFaults), where).toEqual([]);
      }
    }
  }

  await wear(page, 'light');
  await page.setViewportSize(window);
  await page.getByRole('button', { name: 'Trial panel' }).click();
}
