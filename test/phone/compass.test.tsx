import { phoneOn, settle } from './libraries';

import { watchHeadingAsync } from 'expo-location';
import { Dimensions } from 'react-native';

const listener = jest.fn();

let compass, sensors;
beforeEach(() => {
  ({ compass } = phoneOn('android'));
  sensors = new Set();
  watchHeadingAsync.mockImplementation(async (sensor) => {
    sensors.add(sensor);
    return { remove: () => sensors.delete(sensor) };
  });
});

const point = (trueHeading) =>
  sensors.forEach((sensor) => sensor({ trueHeading, magHeading: 7, accuracy: 3 }));

test.each([
  [123, 123],
  [0, 0],
  [-10, 350],
  [-1, null],
])('a true heading of %d reads %s', (trueHeading, headingDeg) => {
  compass.watch(listener);
  point(trueHeading);
  expect(listener).toHaveBeenCalledWith(headingDeg);
});

test('listeners share one sensor, which runs until the last one leaves', async () => {
  const leaveFirst = compass.watch(listener);
  const leaveSecond = compass.watch(() => {});
  leaveSecond();
  await settle();
  point(45);
  expect(listener.mock.calls).toEqual([[45]]);

  leaveFirst();
  await settle();
  expect(sensors.size).toBe(0);
});

test('a compass that cannot start reads as unknown', async () => {
  watchHeadingAsync.mockRejectedValue(new Error('no permission'));
  compass.watch(listener);
  await settle();
  expect(listener.mock.calls).toEqual([[null]]);
});

test('on its side the phone gives no heading, rather than one that is 90° out', () => {
  compass.watch(listener);
  const screen = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 844, height: 390 });
  point(45);
  screen.mockRestore();
  expect(listener.mock.calls).toEqual([[null]]);
});
