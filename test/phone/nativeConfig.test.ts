import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '../../package.json';

const ROOT = join(__dirname, '../..');
const TIME_SENSITIVE = { 'com.apple.developer.usernotifications.time-sensitive': true };

function askExpo(tool, args, env = {}) {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const answer = execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args, '--json'], {
    cwd: ROOT,
    env: { ...process.env, ...offline, ...env },
    stdio: 'pipe',
  });
  return JSON.parse(answer);
}

const introspect = (CRITICAL_ALERTS) =>
  askExpo('cli', ['config', '--type', 'introspect'], { CRITICAL_ALERTS });

const { _internal, ...config } = introspect(undefined);
const { ios, android } = _internal.modResults;
const { manifest } = android.manifest;

test('it is Rodestead, for phones and tablets held any way, light or dark', () => {
  expect(config).toMatchObject({
    scheme: 'rodestead',
    platforms: ['ios', 'android'],
    ios: { supportsTablet: true },
  });
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Rodestead',
    CFBundleShortVersionString: version,
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('iOS runs location and audio in the background', () => {
  // expo-task-manager adds fetch.
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'fetch', 'location']);
});

test('iOS asks for location in our own words, and for no microphone, motion or Face ID', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.includes('UsageDescription'));
  expect(reasons.map(([key]) => key).sort()).toEqual([
    // The development client's, which it strips from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationTemporaryUsageDescriptionDictionary',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(JSON.stringify(reasons)).not.toContain('PRODUCT_NAME');
});

test('iOS is entitled to time-sensitive notices, to critical ones by a setting, and never to push', () => {
  expect(ios.entitlements).toEqual(TIME_SENSITIVE);
  expect(config.extra.criticalAlerts).toBe(false);

  const critical = introspect('1');
  expect(critical._internal.modResults.ios.entitlements).toEqual({
    ...TIME_SENSITIVE,
    'com.apple.developer.usernotifications.critical-alerts': true,
  });
  expect(critical.extra.criticalAlerts).toBe(true);
});

function androidPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android declares what the watch needs and no more', () => {
  expect(androidPermissions(undefined)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NOTIFICATION_POLICY',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android strikes out what libraries would add, and makes no backup', () => {
  expect(androidPermissions('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each([
  ['android', true],
  ['ios', false],
])('the volume manager is linked on %s: %s', (platform, linked) => {
  const { dependencies } = askExpo('autolinking', ['react-native-config', '--platform', platform]);
  expect(dependencies).toHaveProperty('react-native-svg');
  expect('react-native-volume-manager' in dependencies).toBe(linked);
});

test('every asset that it names exists', () => {
  const paths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(paths.filter((path) => !existsSync(join(ROOT, path)))).toEqual([]);
});

test.each(['./assets/siren.wav', './assets/chime.wav'])('%s is a notification sound under 30 s', (path) => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  const wav = readFileSync(join(ROOT, path));
  const bytesPerSecond = wav.readUInt32LE(28);
  expect(sounds).toContain(path);
  expect(wav.length / bytesPerSecond).toBeLessThan(30);
});
