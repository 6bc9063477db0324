import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Phone } from '../ports';
import { readBattery } from './battery';
import { clock } from './clock';
import { createCompass } from './compass';
import { keepScreenAwake } from './keepAwake';
import { createLocation } from './location';
import { androidLocation } from './locationAndroid';
import { iosLocation } from './locationIos';
import { createNotices } from './notices';
import { createAndroidPulse, createIosPulse } from './pulse';
import { createSettings } from './settings';
import { androidSettings } from './settingsAndroid';
import { iosSettings } from './settingsIos';
import { createSound } from './sound';
import { androidTone, iosTone } from './tones';
import { setVibrating } from './vibration';
import { turnVolumeUp } from './volume';

/** Call it once, as the bundle loads: a location task that is not defined by then is unregistered. */
export function createPhone(): Phone {
  const android = Platform.OS === 'android';
  return {
    clock,
    pulse: android ? createAndroidPulse() : createIosPulse(),
    location: createLocation(android ? androidLocation : iosLocation),
    compass: createCompass(),
    sound: createSound(android ? turnVolumeUp : undefined),
    notices: createNotices(android ? androidTone : iosTone),
    settings: createSettings(android ? androidSettings : iosSettings),
    storage: AsyncStorage,
    setVibrating,
    keepScreenAwake,
    readBattery,
    newId: randomUUID,
  };
}
