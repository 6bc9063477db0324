import { phoneOn, settle, stall } from './libraries';

import { Location } from 'expo-location/next';
import { defineTask } from 'expo-task-manager';

const { ensureBackgroundSessionStarted, stopBackgroundSession, watchPosition } = Location;

let location, watchers;
beforeEach(() => {
  ({ location } = phoneOn('android'));
  watchers = new Set();
  watchPosition.mockImplementation((watcher) => {
    watchers.add(watcher);
    return { dispose: () => watchers.delete(watcher) };
  });
});

test('background is a watcher under a service that outlives a swipe, and no task', async () => {
  await location.setMode('background');
  expect([...watchers]).toEqual([{ profile: 'airborne', onPosition: expect.any(Function) }]);
  expect(ensureBackgroundSessionStarted).toHaveBeenCalledWith({
    notificationTitle: 'Rodestead is on watch',
    notificationBody: 'It keeps following the boat while the phone is locked.',
    stopOnTaskRemoved: false,
  });
  expect(defineTask).not.toHaveBeenCalled();
});

test('foreground delivers fixes, with no service, until the listener leaves', async () => {
  const listener = jest.fn();
  const leave = location.onFixes(listener);
  await location.setMode('foreground');
  const [{ onPosition }] = watchers;
  const position = {
    coordinates: { latitude: 50.1, longitude: -5.2 },
    horizontalAccuracy: 4,
    heading: 90,
    timestamp: 7,
  };
  onPosition(position);
  leave();
  onPosition(position);
  expect(listener.mock.calls).toEqual([[[{ lat: 50.1, lon: -5.2, accuracyM: 4, headingDeg: 90, at: 7 }]]]);
  expect(ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

test('asking again replaces the watcher and leaves the service running', async () => {
  await location.setMode('background');
  await location.setMode('background');
  expect(watchPosition).toHaveBeenCalledTimes(2);
  expect(watchers.size).toBe(1);
  expect(stopBackgroundSession).not.toHaveBeenCalled();
});

test("off at launch stops an earlier run's service", async () => {
  await location.setMode('off');
  expect(stopBackgroundSession).toHaveBeenCalledTimes(1);
  expect(watchPosition).not.toHaveBeenCalled();
});

test('off waits for a slow start, then undoes it', async () => {
  const finishStarting = stall(ensureBackgroundSessionStarted);
  location.setMode('background');
  await settle();
  const off = location.setMode('off');
  await settle();
  expect(stopBackgroundSession).not.toHaveBeenCalled();
  finishStarting();
  await off;
  expect(stopBackgroundSession).toHaveBeenCalledTimes(1);
  expect(watchers.size).toBe(0);
});

test('of changes asked for together, only the last is made', async () => {
  await Promise.all(['foreground', 'off', 'background'].map((mode) => location.setMode(mode)));
  expect(stopBackgroundSession).not.toHaveBeenCalled();
  expect(ensureBackgroundSessionStarted).toHaveBeenCalledTimes(1);
  expect(watchers.size).toBe(1);
});

test('a refused service is reported, leaves fixes coming, and can be asked for again', async () => {
  ensureBackgroundSessionStarted.mockRejectedValueOnce(new Error('still stopping'));
  await expect(location.setMode('background')).rejects.toThrow('still stopping');
  expect(watchers.size).toBe(1);
  await location.setMode('background');
  expect(ensureBackgroundSessionStarted).toHaveBeenCalledTimes(2);
});

test('a start that never answers does not block the next try for good', async () => {
  stall(ensureBackgroundSessionStarted);
  location.setMode('background');
  await settle();
  const later = Date.now() + 20_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  await location.setMode('background');
  clock.mockRestore();
  expect(ensureBackgroundSessionStarted).toHaveBeenCalledTimes(2);
  expect(watchers.size).toBe(1);
});
