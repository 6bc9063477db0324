import { watching } from '../../support/watching';

const guarded = () => watching({ sector: { fromDeg: 80, toDeg: 120 } });
const swung = () => guarded().fix(5, 30, 100);

test.each([30, 49.9])('one fix in the sector, %d m out, rings', (rangeM) => {
  const night = guarded().fix(5, rangeM, 100);
  expect([night.status(), night.story()]).toEqual(['SWING', ['5 siren swing']]);
});

test('a fix out of the sector ends the cause, and the siren waits to be heard', () => {
  const night = swung().fix(10, 30, 60);
  expect([night.status(), night.story()]).toEqual(['SWING', ['5 siren swing', '10 passed swing']]);
  expect(night.mute(11).status()).toBe('SAFE');
});

test.each([
  ['vague', 70, 60],
  ['clearly outside', 70, 5],
])('a %s fix neither enters nor leaves it', (_, rangeM, accuracyM) => {
  expect(guarded().fix(5, rangeM, 100, accuracyM).ringing()).toEqual([]);
  expect(swung().fix(10, rangeM, 200, accuracyM).mute(11).status()).toBe('SWING');
});

test('the status word is the worst cause', () => {
  expect(swung().tick(70).status()).toBe('SWING');
  expect(swung().fixes(10, 20, 70, 100).status()).toBe('DRAGGING');
  expect(guarded().fix(5, 70).tick(70).status()).toBe('NO GPS');
});
