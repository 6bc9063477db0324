import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';

import type { SettingsDriver } from './settings';
import { declareChannel } from './tones';
import { lowestVolume, turnVolumeUp, volumeManager } from './volume';

/** INTERRUPTION_FILTER_NONE: the Do Not Disturb that lets nothing through. */
const TOTAL_SILENCE = 3;

function isAudible({ importance, sound }: Notifications.NotificationChannel): boolean {
  return importance >= Notifications.AndroidImportance.DEFAULT && sound !== null;
}

function openNotificationPage(page: ActivityAction): Promise<unknown> {
  return startActivityAsync(page, {
    extra: {
      'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package,
      'android.provider.extra.CHANNEL_ID': 'siren',
    },
  });
}

async function repairNotifications(): Promise<unknown> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) return Notifications.requestPermissionsAsync();
  return openNotificationPage(
    status === Notifications.PermissionStatus.GRANTED
      ? ActivityAction.CHANNEL_NOTIFICATION_SETTINGS
      : ActivityAction.APP_NOTIFICATION_SETTINGS,
  );
}

async function repairDoNotDisturb(): Promise<unknown> {
  const { android } = await Notifications.getPermissionsAsync();
  if (android?.interruptionFilter === TOTAL_SILENCE)
    return startActivityAsync(ActivityAction.ZEN_MODE_SETTINGS);
  // Access is no help once the user has edited the channel: then only its own switch is.
  return (await volumeManager().checkDndAccess())
    ? openNotificationPage(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS)
    : startActivityAsync(ActivityAction.NOTIFICATION_POLICY_ACCESS_SETTINGS);
}

const REPAIRS = {
  locationOn: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
  notifications: repairNotifications,
  volume: turnVolumeUp,
  exactAlarms: () => Notifications.requestExactAlarmPermissionsAsync(),
  doNotDisturb: repairDoNotDisturb,
  batteryOptimised: () => startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  powerSaving: () => startActivityAsync(ActivityAction.BATTERY_SAVER_SETTINGS),
};

export const androidSettings: SettingsDriver = {
  async read() {
    const [{ status, android }, siren, exactAlarms, volume, batteryOptimised] = await Promise.all([
      Notifications.getPermissionsAsync(),
      // Declaring it again is what takes up Do Not Disturb access granted since.
      declareChannel('siren'),
      Notifications.getExactAlarmPermissionsAsync(),
      lowestVolume(),
      isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      // Unlike `granted`, the status also covers the app's master switch.
      notifications: status === Notifications.PermissionStatus.GRANTED && (!siren || isAudible(siren)),
      passesDoNotDisturb: android?.interruptionFilter === TOTAL_SILENCE ? false : (siren?.bypassDnd ?? null),
      exactAlarms: exactAlarms.granted,
      volume,
      batteryOptimised,
    };
  },

  repair: (check) => REPAIRS[check](),
};
