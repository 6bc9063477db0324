import { phoneOn } from './libraries';

import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { getVolume } from 'react-native-volume-manager';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
export const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

export const SIREN_CHANNEL = {
  importance: Notifications.AndroidImportance.MAX,
  sound: 'custom',
  bypassDnd: true,
};

/** The settings of a phone on which everything is allowed. */
export function settingsOn(system, build) {
  const { settings } = phoneOn(system, build);
  const accuracy = system === 'ios' ? 'full' : 'fine';
  const alerts =
    system === 'ios' ? { allowsSound: true, allowsCriticalAlerts: true } : { interruptionFilter: 2 };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, [system]: { accuracy } });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, [system]: alerts });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.setNotificationChannelAsync.mockResolvedValue(SIREN_CHANNEL);
  Battery.isLowPowerModeEnabledAsync.mockResolvedValue(false);
  Battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(false);
  getVolume.mockResolvedValue({ volume: 0.8 });
  return settings;
}
