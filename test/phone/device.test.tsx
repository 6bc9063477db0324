import { phoneOn } from './libraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

let phone;
beforeEach(() => {
  phone = phoneOn('android');
});

test.each([
  [Math.fround(0.2), 'UNPLUGGED', { level: 0.2, charging: false }],
  [0.5, 'CHARGING', { level: 0.5, charging: true }],
  [1, 'FULL', { level: 1, charging: true }],
  [0.1, 'NOT_CHARGING', { level: 0.1, charging: false }],
  [-1, 'UNKNOWN', null],
])('a battery at %d and %s reads %j', async (level, state, battery) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  getBatteryStateAsync.mockResolvedValue(BatteryState[state]);
  expect(await phone.readBattery()).toEqual(battery);
});

test('vibration repeats until it is cancelled', async () => {
  await phone.setVibrating(true);
  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 700, 300], true);
  expect(Vibration.cancel).not.toHaveBeenCalled();
  await phone.setVibrating(false);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

test('the screen is held and let go under one tag', async () => {
  await phone.keepScreenAwake(true);
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['anchor-watch']]);
  await phone.keepScreenAwake(false);
  expect(deactivateKeepAwake.mock.calls).toEqual([['anchor-watch'], ['anchor-watch']]);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('records go to AsyncStorage, and ids are random UUIDs', () => {
  expect(phone.storage).toBe(AsyncStorage);
  expect(phone.newId).toBe(randomUUID);
});
