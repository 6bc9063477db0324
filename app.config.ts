// Expo compiles this file alone; the hook lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { phone } from './src/i18n/en/phone';

const APP_ID = 'app.rodestead';
const NOTIFICATION_ICON = './assets/icon-notification.png';

/** Signing fails with this entitlement until Apple has granted it. */
const criticalAlerts = process.env.CRITICAL_ALERTS === '1';

const config: ExpoConfig = {
  name: 'Rodestead',
  slug: 'rodestead',
  scheme: 'rodestead',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { criticalAlerts },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APP_ID,
    // A backup would carry the track off the phone, and could restore an armed watch on another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-adaptive.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#084e78',
    },
    permissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: phone.permission.whileOpen,
        locationAlwaysAndWhenInUsePermission: phone.permission.always,
        locationAlwaysPermission: phone.permission.always,
        locationFullAccuracyPermission: phone.permission.precise,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: '#0073ad',
        sounds: ['./assets/siren.wav', './assets/chime.wav'],
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#f5f7fb',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0b1622' },
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
