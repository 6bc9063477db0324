import { phoneOn, players } from './libraries';

import { setAudioModeAsync } from 'expo-audio';

const tick = jest.fn();

function pulseOn(system) {
  const { pulse } = phoneOn(system);
  pulse.onTick(tick);
  return pulse;
}

function reportStatus() {
  const [[event, listener]] = players.silence.addListener.mock.calls;
  expect(event).toBe('playbackStatusUpdate');
  listener({ playing: players.silence.playing });
}

afterEach(() => jest.useRealTimers());

test('iOS ticks from one timer however often it is turned on, and plays silence only once for each start', async () => {
  const pulse = pulseOn('ios');
  jest.useFakeTimers();
  for (let asked = 0; asked < 5; asked++) {
    await pulse.setOn(true);
    jest.advanceTimersByTime(600);
  }
  await pulse.setOn(false);
  jest.advanceTimersByTime(5000);
  expect(tick).toHaveBeenCalledTimes(3);

  await pulse.setOn(true);
  jest.advanceTimersByTime(1000);
  expect(tick).toHaveBeenCalledTimes(4);
  expect([players.silence.play.mock.calls.length, players.silence.loop]).toEqual([2, undefined]);
});

test('Android ticks on each report of a silent loop, and sets the audio mode once', async () => {
  const pulse = pulseOn('android');
  await pulse.setOn(true);
  await pulse.setOn(true);
  reportStatus();
  reportStatus();
  expect(tick).toHaveBeenCalledTimes(2);
  expect(players.silence).toMatchObject({ playing: true, loop: true });
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['its own report', reportStatus],
  ['being turned on again', (pulse) => pulse.setOn(true)],
])('a paused loop is restarted by %s', async (_, wake) => {
  const pulse = pulseOn('android');
  await pulse.setOn(true);
  players.silence.pause();
  await wake(pulse);
  expect(players.silence.playing).toBe(true);
});

test('a loop that was turned off stays off when it reports its pause', async () => {
  const pulse = pulseOn('android');
  await pulse.setOn(true);
  await pulse.setOn(false);
  reportStatus();
  expect(players.silence.playing).toBe(false);
  expect(tick).not.toHaveBeenCalled();
});
