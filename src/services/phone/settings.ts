import { isLowPowerModeEnabledAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';

import type { Check, PhoneFacts } from '../../lib/watch/readiness';
import type { PhoneSettings } from '../ports';

/** The facts and repairs in which the two systems differ. */
export interface SettingsDriver {
  read: () => Promise<Omit<PhoneFacts, 'location' | 'locationOn' | 'alwaysOn' | 'powerSaving'>>;
  repair: (check: Exclude<Check, 'location' | 'precise' | 'alwaysOn' | 'charge'>) => Promise<unknown>;
}

function accessOf({
  status,
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): PhoneFacts['location'] {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!granted) return 'denied';
  return ios?.accuracy === 'full' || android?.accuracy === 'fine' ? 'precise' : 'approximate';
}

function askOrOpenSettings(
  permission: Location.PermissionResponse,
  ask: () => Promise<unknown>,
): Promise<unknown> {
  return permission.canAskAgain ? ask() : Linking.openSettings();
}

export function createSettings(driver: SettingsDriver): PhoneSettings {
  return {
    async read() {
      const [whileOpen, always, locationOn, powerSaving, rest] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
        isLowPowerModeEnabledAsync(),
        driver.read(),
      ]);
      return { location: accessOf(whileOpen), alwaysOn: always.granted, locationOn, powerSaving, ...rest };
    },

    async repair(check) {
      if (check === 'location') {
        const permission = await Location.getForegroundPermissionsAsync();
        await askOrOpenSettings(permission, Location.requestForegroundPermissionsAsync);
      } else if (check === 'alwaysOn') {
        const permission = await Location.getBackgroundPermissionsAsync();
        await askOrOpenSettings(permission, Location.requestBackgroundPermissionsAsync);
      } else if (check === 'precise') {
        await Linking.openSettings();
      } else {
        await driver.repair(check);
      }
    },

    onReturn(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
