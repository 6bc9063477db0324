import { watchSchema } from '../../../src/lib/watch/watch';
import { dragging } from '../../support/watching';

test('a watch with a fix, a battery, a mute and a siren is read back whole', () => {
  const { watch } = dragging().mute(16).battery(17, 0.05);
  expect(watchSchema.parse(JSON.parse(JSON.stringify(watch)))).toEqual(watch);
});
