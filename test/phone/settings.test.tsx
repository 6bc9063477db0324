import { GRANTED, REFUSED, settingsOn, UNASKED } from './permissions';

import { isLowPowerModeEnabledAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';

test.each([
  ['ios', UNASKED, 'unasked'],
  ['android', REFUSED, 'denied'],
  ['ios', { ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
  ['android', { ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
])('on %s, %j reads as %s', async (system, permission, location) => {
  const settings = settingsOn(system);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await settings.read()).toMatchObject({ location });
});

test.each([
  [{ alwaysOn: false }, Location.getBackgroundPermissionsAsync, REFUSED],
  [{ locationOn: false }, Location.hasServicesEnabledAsync, false],
  [{ powerSaving: true }, isLowPowerModeEnabledAsync, true],
])('reads %j', async (fault, call, answer) => {
  const settings = settingsOn('ios');
  const allWell = await settings.read();
  call.mockResolvedValue(answer);
  expect(await settings.read()).toEqual({ ...allWell, ...fault });
});

test.each([
  ['location', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
  ['alwaysOn', Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync],
])('%s is asked for while that is possible, and then opens Settings', async (check, read, ask) => {
  const settings = settingsOn('android');
  read.mockResolvedValueOnce(UNASKED).mockResolvedValueOnce(REFUSED);
  await settings.repair(check);
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await settings.repair(check);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(ask).toHaveBeenCalledTimes(1);
});

test('precise location is switched on in Settings', async () => {
  await settingsOn('android').repair('precise');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('only coming to the front is a return', () => {
  const listener = jest.fn();
  settingsOn('ios').onReturn(listener);
  const [[event, onChange]] = AppState.addEventListener.mock.calls;
  ['inactive', 'background', 'active'].forEach(onChange);
  expect(event).toBe('change');
  expect(listener).toHaveBeenCalledTimes(1);
});
