import { GRANTED, REFUSED, settingsOn, UNASKED } from './permissions';

import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

const granted = (ios) => ({ ...GRANTED, ios });

test('what iOS cannot tell is null', async () => {
  expect(await settingsOn('ios').read()).toEqual({
    location: 'precise',
    locationOn: true,
    alwaysOn: true,
    notifications: true,
    powerSaving: false,
    exactAlarms: null,
    passesDoNotDisturb: null,
    volume: null,
    batteryOptimised: null,
  });
});

test.each([REFUSED, granted({ allowsSound: false })])(
  'notifications %j are a fault, mended in Settings',
  async (permission) => {
    const settings = settingsOn('ios');
    getPermissionsAsync.mockResolvedValue(permission);
    expect(await settings.read()).toMatchObject({ notifications: false });
    await settings.repair('notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test.each([true, false])(
  'a build with critical alerts passes Focus as the user allows: %s',
  async (allowed) => {
    const settings = settingsOn('ios', { criticalAlerts: true });
    getPermissionsAsync.mockResolvedValue(granted({ allowsCriticalAlerts: allowed }));
    expect(await settings.read()).toMatchObject({ passesDoNotDisturb: allowed });
  },
);

test.each([
  ['notifications', false, UNASKED],
  ['notifications', true, UNASKED],
  ['doNotDisturb', true, granted({ allowsCriticalAlerts: null })],
])('repairing %s asks, with critical alerts %s', async (check, criticalAlerts, permission) => {
  const settings = settingsOn('ios', { criticalAlerts });
  getPermissionsAsync.mockResolvedValue(permission);
  await settings.repair(check);
  expect(requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: criticalAlerts },
  });
});

test.each(['locationOn', 'powerSaving', 'doNotDisturb'])('%s opens Settings', async (check) => {
  const settings = settingsOn('ios', { criticalAlerts: true });
  getPermissionsAsync.mockResolvedValue(granted({ allowsCriticalAlerts: false }));
  await settings.repair(check);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('loading the adapters does not load the volume manager', () => {
  const load = jest.fn();
  jest.resetModules();
  jest.doMock('react-native-volume-manager', load);
  jest.requireActual('../../src/services/phone');
  expect(load).not.toHaveBeenCalled();
});
