import { test as base, expect } from '@playwright/test';

function listen() {
  const { play } = HTMLMediaElement.prototype;
  window.heard = { chimes: 0, sirens: new Set() };
  HTMLMediaElement.prototype.play = function () {
    if (this.src.includes('chime')) {
      window.heard.chimes += 1;
      window.heard.chimeVolume = this.volume;
    }
    if (this.src.includes('siren')) window.heard.sirens.add(this);
    return play.call(this);
  };
}

// Figures hold a no-break space, which Playwright evens out for a string but not for a pattern.
const anySpace = (text) => (text.source ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text);

/** One simulated phone, driven as its user would drive it. */
export function phoneOn(page) {
  const screen = page.getByTestId('phone');
  const named = (within, role, name) => within.getByRole(role, { name, exact: true });
  const app = {
    page,
    screen,
    status: screen.getByTestId('status').filter({ visible: true }),
    tray: page.getByTestId('tray'),
    button: (name) => named(screen, 'button', name),
    text: (text) => screen.getByText(anySpace(text)).filter({ visible: true }),
    field: (label) => screen.getByRole('textbox', { name: label }),
    tile: (label) => screen.getByRole('group', { name: label }),
    tap: (name) => app.button(name).click(),
    choose: (name) => named(screen, 'radio', name).click(),
    tab: (name) => named(screen, 'tab', name).click(),
    async type(entries) {
      for (const [label, text] of Object.entries(entries)) await app.field(label).fill(text);
    },
    /** Presses a control of the trial panel. */
    async panel(name) {
      const panel = page.getByRole('complementary');
      await named(panel, 'button', name)
        .or(named(panel, 'radio', name))
        .or(named(panel, 'switch', name))
        .click();
      // Its first minutes are run at once, and must be over before the test goes on.
      if (name === 'Start a demo night') await app.wait(0);
    },
    /** Runs the simulated clock on. */
    wait: (seconds) => page.evaluate((count) => window.trial.skip(count), seconds),
    /** Stops the simulated clock, so that only `wait` moves it. */
    freeze: () => page.evaluate(() => window.trial.state.setState({ speed: 0 })),
    chimes: () => page.evaluate(() => window.heard.chimes),
    sirenSounds: () =>
      page.evaluate(() =>
        [...window.heard.sirens].some((each) => !each.paused && each.loop && each.volume === 1),
      ),
    expectSiren: (sounds) => expect.poll(app.sirenSounds).toBe(sounds),
    /** Swing 46 m, fence 56 m. */
    async markQuickly() {
      await app.tab('Watch');
      await app.type({ 'Boat length': '11.4', 'Depth at high water': '5', 'Rode out': '35' });
      await app.tap('Mark anchor');
    },
    /** On the first night "Will it wake me?" opens by itself. */
    async armFirstNight() {
      await app.tap('Arm the watch');
      await app.tap('Done');
      await expect(app.status).toHaveText('SAFE');
    },
    async armQuickly() {
      await app.markQuickly();
      await app.armFirstNight();
    },
  };
  return app;
}

/** Every test also fails on a console error, or a request that leaves this machine, from any of its pages. */
export const test = base.extend({
  async app({ page, context }, provide) {
    const complaints = [];
    context.on('weberror', (error) => complaints.push(error.error().stack));
    context.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
    context.on('request', (request) => {
      if (!/^(data:|blob:|http:\/\/(localhost|127\.0\.0\.1):)/.test(request.url()))
        complaints.push(request.url());
    });
    await context.addInitScript(listen);
    await page.goto(process.env.SITE_URL);
    await page.getByRole('tablist').waitFor();
    await provide(phoneOn(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
