import { askForGust } from '../../src/services/wind';
import { aboard, hangs, rejects, throws } from '../support/aboard';

const gives = (gustKn) => () => Promise.resolve(gustKn);

test.each([
  ['gives a gust', 28, gives(27.2)],
  ['gives a flat calm', 0, gives(0)],
  ['has no forecast', 'empty', gives(null)],
  ['gives no number', 'failed', gives(NaN)],
  ['gives an impossible wind', 'failed', gives(-5)],
  ['refuses', 'failed', rejects],
  ['throws', 'failed', throws],
  ['never answers', 'failed', hangs],
])('a wind source that %s comes to %s', async (_, forecast, highestGustKn) => {
  const app = await aboard();
  const asked = askForGust({ highestGustKn }, app.runtime.phone.clock);
  await app.pass(20);
  expect(await asked).toBe(forecast);
});
