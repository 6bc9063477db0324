import { createHandset } from '../../dev/sim/handset';
import { launchWatch, settle } from '../../dev/sim/launchWatch';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { seededRandom } from '../../dev/sim/random';
import { aBerth, ARMED_AT, atS, fixAt } from '../support/anchorage';

test('30 days at anchor stay under 1 MB, on a track that hardly thins and with a full log', async () => {
  const stored = new Map();
  const handset = createHandset(memoryStorage(stored), ARMED_AT);
  const runner = launchWatch(handset.launch());
  await runner.ready;
  runner.arm(aBerth());

  const random = seededRandom(30);
  const places = Array.from({ length: 1009 }, () => fixAt(0, 55.3 * random(), 360 * random()));
  let mostBytes = 0;
  // Old days share their pieces, which a fix a minute already overfills. The last runs at the watch's pace.
  for (let seconds = 0; seconds <= 30 * 86_400; seconds += seconds < 29 * 86_400 ? 59 : 5) {
    handset.setNow(atS(seconds));
    runner.take({ ...places[seconds % places.length], at: atS(seconds) });
    if (seconds % 600 !== 0) continue;
    await settle();
    mostBytes = Math.max(mostBytes, Buffer.byteLength([...stored].flat().join('')));
  }

  const { track, log } = runner.view.getState();
  expect([track.closed[0].startedAt, log.length]).toEqual([ARMED_AT, 500]);
  expect(mostBytes).toBeLessThan(150_000);
  const relaunched = launchWatch(handset.launch());
  await relaunched.ready;
  expect(relaunched.view.getState().track).toEqual(track);
});
