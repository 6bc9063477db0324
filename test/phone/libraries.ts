// Replaces each library's calls and keeps its real constants. Import it before the libraries themselves.
import { Platform } from 'react-native';

import { createPhone } from '../../src/services/phone';

function mockCalls(library, names) {
  const calls = Object.fromEntries(names.map((name) => [name, jest.fn()]));
  return { __esModule: true, ...jest.requireActual(library), ...calls };
}

jest.mock('expo', () => mockCalls('expo', ['isRunningInExpoGo']));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-battery', () =>
  mockCalls('expo-battery', [
    'getBatteryLevelAsync',
    'getBatteryStateAsync',
    'isBatteryOptimizationEnabledAsync',
    'isLowPowerModeEnabledAsync',
  ]),
);
jest.mock('expo-constants', () => ({ ...mockCalls('expo-constants', []), default: {} }));
jest.mock('expo-crypto', () => mockCalls('expo-crypto', ['randomUUID']));
jest.mock('expo-intent-launcher', () => mockCalls('expo-intent-launcher', ['startActivityAsync']));
jest.mock('expo-keep-awake', () =>
  mockCalls('expo-keep-awake', ['activateKeepAwakeAsync', 'deactivateKeepAwake']),
);
jest.mock('expo-location', () =>
  mockCalls('expo-location', [
    'getBackgroundPermissionsAsync',
    'getForegroundPermissionsAsync',
    'hasServicesEnabledAsync',
    'hasStartedLocationUpdatesAsync',
    'requestBackgroundPermissionsAsync',
    'requestForegroundPermissionsAsync',
    'startLocationUpdatesAsync',
    'stopLocationUpdatesAsync',
    'watchHeadingAsync',
    'watchPositionAsync',
  ]),
);
jest.mock('expo-location/next', () => ({
  // The real module does not load under Jest.
  LocationProfile: { AIRBORNE: 'airborne' },
  Location: {
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
    watchPosition: jest.fn(),
  },
}));
jest.mock('expo-notifications', () =>
  mockCalls('expo-notifications', [
    'addNotificationResponseReceivedListener',
    'cancelScheduledNotificationAsync',
    'dismissNotificationAsync',
    'getExactAlarmPermissionsAsync',
    'getPermissionsAsync',
    'requestExactAlarmPermissionsAsync',
    'requestPermissionsAsync',
    'scheduleNotificationAsync',
    'setNotificationCategoryAsync',
    'setNotificationChannelAsync',
    'setNotificationHandler',
  ]),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({
  checkDndAccess: jest.fn(),
  getVolume: jest.fn(),
  setVolume: jest.fn(),
}));

// Jest would give every asset the same number.
jest.mock('../../assets/chime.wav', () => 'chime');
jest.mock('../../assets/silence.wav', () => 'silence');
jest.mock('../../assets/siren.wav', () => 'siren');

/** The newest player of each sound. */
export const players = {};

function newPlayer(sound) {
  const player = {
    playing: false,
    volume: 1,
    currentStatus: { playbackState: 'ready' },
    play: jest.fn(() => (player.playing = true)),
    pause: () => (player.playing = false),
    seekTo: jest.fn(),
    replace: jest.fn(),
    addListener: jest.fn(),
  };
  return (players[sound] = player);
}

export function runOn(system, { criticalAlerts = false } = {}) {
  Platform.OS = system;
  jest.requireMock('expo-constants').default.expoConfig = {
    android: { package: 'app.rodestead' },
    extra: { criticalAlerts },
  };
  jest.requireMock('expo-audio').createAudioPlayer.mockImplementation(newPlayer);
}

export function phoneOn(system, options) {
  jest.resetAllMocks();
  runOn(system, options);
  return createPhone();
}

/** Makes the call's next answer wait, and gives the function that lets it go. */
export function stall(call) {
  let answer;
  call.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return answer;
}

export function settle() {
  return new Promise((resolve) => setImmediate(resolve));
}
