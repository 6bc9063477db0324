import { expect } from './app';

export const answerOf = (app) => app.screen.getByTestId('answer');
export const alertsOf = (app) => app.screen.getByRole('alert');
export const pictureOf = (app, name) => app.screen.getByRole('img', { name });

/** Opens an editor with that button, fills it in and saves. */
export async function add(app, button, entries = {}, ...chips) {
  await app.tap(button);
  await app.type(entries);
  for (const chip of chips) await app.choose(chip);
  await app.tap('Save');
  await expect(app.button('Save')).toBeHidden();
}

/** Tern in 5 m, with 6.3 m from her roller to the seabed: 32 m of Main chain. */
export async function planSample(app) {
  await app.panel('Add a sample boat');
  await app.tab('Plan');
  await app.type({ 'Depth now': '5' });
}

export async function armSample(app) {
  await planSample(app);
  await app.tap('Set anchor');
  await app.tap('Mark anchor');
  await app.armFirstNight();
}
