import { stateOf, statusOf } from '../../../src/lib/watch/status';
import { atS } from '../../support/anchorage';
import { justArmed, watching } from '../../support/watching';

test('60 s without a fix is NO GPS, with one chime', () => {
  const night = watching().fix(10);
  expect(night.tick(69.999).status()).toBe('SAFE');
  night.tick(70).tick(71);
  expect([night.status(), night.state(), night.story()]).toEqual(['NO GPS', 'lost', ['70 chime noGps']]);
});

test('5 min without a fix rings', () => {
  const night = watching().fix(10);
  expect(night.tick(309.999).ringing()).toEqual([]);
  expect(night.tick(310).ringing()).toEqual(['noGps']);
});

test('vague fixes are as good as none', () => {
  expect(watching().fixes(5, 300, 30, 180, 51).story()).toEqual(['60 chime noGps', '300 siren noGps']);
});

test('a watch that has had no fix is never SAFE, and counts from arming', () => {
  const night = justArmed();
  expect(night.status()).toBe('NO GPS');
  expect(night.tick(59).tick(60).tick(299).tick(300).story()).toEqual(['60 chime noGps', '300 siren noGps']);
});

test('a fix ends it', () => {
  const night = watching().tick(60).fix(80);
  expect([night.status(), night.story()]).toEqual(['SAFE', ['60 chime noGps', '80 passed noGps']]);
});

test('once it has rung, the siren and the word wait to be heard', () => {
  const night = watching().tick(300).fix(310);
  expect([night.status(), night.ringing()]).toEqual(['NO GPS', ['noGps']]);
  expect(night.story()).toEqual(['300 chime noGps', '300 siren noGps', '310 passed noGps']);
  expect(night.mute(311).status()).toBe('SAFE');
});

test('a stalled engine does not leave SAFE on show', () => {
  const { watch } = watching();
  expect([59.999, 60].map((seconds) => statusOf(watch, atS(seconds)))).toEqual(['SAFE', 'NO GPS']);
});

test('no watch is disarmed', () => {
  expect(stateOf(null, atS(0))).toBe('disarmed');
});
