import { GRANTED, REFUSED, settingsOn, SIREN_CHANNEL, UNASKED } from './permissions';

import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { checkDndAccess, getVolume, setVolume } from 'react-native-volume-manager';

const { getPermissionsAsync, setNotificationChannelAsync: declareChannel } = Notifications;

const ALL_WELL = {
  location: 'precise',
  locationOn: true,
  alwaysOn: true,
  notifications: true,
  exactAlarms: true,
  passesDoNotDisturb: true,
  volume: 0.8,
  powerSaving: false,
  batteryOptimised: false,
};
const MASTER_SWITCH_OFF = { ...GRANTED, status: 'denied' };
const TOTAL_SILENCE = { ...GRANTED, android: { interruptionFilter: 3 } };
const SIREN_PAGE = {
  extra: {
    'android.provider.extra.APP_PACKAGE': 'app.rodestead',
    'android.provider.extra.CHANNEL_ID': 'siren',
  },
};

let settings;
beforeEach(() => {
  settings = settingsOn('android');
});

test.each([
  [{ notifications: false }, REFUSED, getPermissionsAsync],
  [{ notifications: false }, MASTER_SWITCH_OFF, getPermissionsAsync],
  [{ notifications: false }, { ...SIREN_CHANNEL, sound: null }, declareChannel],
  [
    { notifications: false },
    { ...SIREN_CHANNEL, importance: Notifications.AndroidImportance.LOW },
    declareChannel,
  ],
  [{ passesDoNotDisturb: false }, { ...SIREN_CHANNEL, bypassDnd: false }, declareChannel],
  [{ passesDoNotDisturb: false }, TOTAL_SILENCE, getPermissionsAsync],
  [{ passesDoNotDisturb: null }, null, declareChannel],
  [{ exactAlarms: false }, REFUSED, Notifications.getExactAlarmPermissionsAsync],
  [{ batteryOptimised: true }, true, isBatteryOptimizationEnabledAsync],
])('reads %j from %j', async (change, answer, call) => {
  call.mockResolvedValue(answer);
  expect(await settings.read()).toEqual({ ...ALL_WELL, ...change });
});

test.each([
  ['locationOn', 'LOCATION_SOURCE_SETTINGS', GRANTED],
  ['batteryOptimised', 'IGNORE_BATTERY_OPTIMIZATION_SETTINGS', GRANTED],
  ['powerSaving', 'BATTERY_SAVER_SETTINGS', GRANTED],
  ['doNotDisturb', 'NOTIFICATION_POLICY_ACCESS_SETTINGS', GRANTED],
  ['doNotDisturb', 'ZEN_MODE_SETTINGS', TOTAL_SILENCE],
])('%s opens %s', async (check, page, permission) => {
  getPermissionsAsync.mockResolvedValue(permission);
  await settings.repair(check);
  expect(startActivityAsync.mock.calls).toEqual([[`android.settings.${page}`]]);
});

test.each([
  ['notifications', 'APP_NOTIFICATION_SETTINGS', REFUSED],
  ['notifications', 'APP_NOTIFICATION_SETTINGS', MASTER_SWITCH_OFF],
  ['notifications', 'CHANNEL_NOTIFICATION_SETTINGS', GRANTED],
  ['doNotDisturb', 'CHANNEL_NOTIFICATION_SETTINGS', GRANTED],
])('with nothing left to ask for, %s opens %s', async (check, page, permission) => {
  getPermissionsAsync.mockResolvedValue(permission);
  checkDndAccess.mockResolvedValue(true);
  await settings.repair(check);
  expect(startActivityAsync.mock.calls).toEqual([[`android.settings.${page}`, SIREN_PAGE]]);
});

test.each([
  ['notifications', Notifications.requestPermissionsAsync],
  ['exactAlarms', Notifications.requestExactAlarmPermissionsAsync],
])('%s are asked for', async (check, ask) => {
  getPermissionsAsync.mockResolvedValue(UNASKED);
  await settings.repair(check);
  expect(ask).toHaveBeenCalledTimes(1);
});

test('the lower of media and alarm volume counts, and both are turned right up', async () => {
  getVolume.mockResolvedValue({ volume: 0.8, alarm: 0.2 });
  expect((await settings.read()).volume).toBe(0.2);
  await settings.repair('volume');
  expect(setVolume.mock.calls).toEqual([
    [1, { type: 'music' }],
    [1, { type: 'alarm' }],
  ]);
});
