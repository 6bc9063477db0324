import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { SettingsDriver } from './settings';
import { builtWithCriticalAlerts } from './tones';

async function repairNotifications(): Promise<unknown> {
  const { granted, canAskAgain, ios } = await getPermissionsAsync();
  const allowCriticalAlerts = builtWithCriticalAlerts();
  // Critical alerts have a question of their own, which an earlier build never put.
  const canAsk = granted
    ? allowCriticalAlerts && typeof ios?.allowsCriticalAlerts !== 'boolean'
    : canAskAgain;
  return canAsk
    ? requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowCriticalAlerts } })
    : Linking.openSettings();
}

export const iosSettings: SettingsDriver = {
  async read() {
    const { granted, ios } = await getPermissionsAsync();
    return {
      notifications: granted && Boolean(ios?.allowsSound),
      // Nothing tells whether a Focus lets time-sensitive notices through.
      passesDoNotDisturb: builtWithCriticalAlerts() ? Boolean(ios?.allowsCriticalAlerts) : null,
      exactAlarms: null,
      volume: null,
      batteryOptimised: null,
    };
  },

  // The app's own page is the only part of Settings that iOS lets it open.
  repair: (check) =>
    check === 'notifications' || check === 'doNotDisturb' ? repairNotifications() : Linking.openSettings(),
};
