import { players, runOn, settle } from '../phone/libraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { arm } from '../../src/lib/watch/engine';
import { createSatellite } from '../../src/services/phone/satellite';
import { aBerth, markAt } from '../support/anchorage';
import { layOut } from './layOut';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  RasterSource: 'RasterSource',
  Layer: 'Layer',
  OfflineManager: { setMaximumAmbientCacheSize: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }] }));

test('the map is handed in only with a key, and is given the camera and the tiles', async () => {
  expect(createSatellite()).toBeNull();
  process.env.EXPO_PUBLIC_MAP_TILES_KEY = 'test-key';
  const { Layer } = createSatellite();
  delete process.env.EXPO_PUBLIC_MAP_TILES_KEY;

  const view = { centre: { lat: 50.6, lon: -1.9 }, zoom: 17.2, bearingDeg: 40 };
  await render(
    <Layer
      view={view}
      size={{ width: 390, height: 460 }}
      imagery={{ tiles: 'tiles/{z}/{x}/{y}', maxZoom: 20 }}
    />,
  );
  const propsOf = (name) => screen.container.queryAll(({ type }) => type === name)[0].props;
  expect(propsOf('Map').mapStyle).toEqual({ version: 8, sources: {}, layers: [] });
  expect(propsOf('Camera')).toEqual({
    center: [-1.9, 50.6],
    zoom: 17.2,
    bearing: 40,
    maxZoom: 25,
    duration: 0,
  });
  expect(propsOf('RasterSource')).toMatchObject({ tiles: ['tiles/{z}/{x}/{y}'], tileSize: 256, maxzoom: 20 });
  expect(
    jest.requireMock('@maplibre/maplibre-react-native').OfflineManager.setMaximumAmbientCacheSize,
  ).toHaveBeenCalledWith(0);
});

test('the release entry brings a stored watch back and rings, before any screen is drawn', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  runOn('ios');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const { watch } = arm('stored', aBerth(), Date.now());
  await AsyncStorage.setItem('rodestead/armed', JSON.stringify({ v: 1, data: { watch, openPiece: null } }));

  jest.requireActual('../../index');
  await settle();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

  const { lat: latitude, lon: longitude } = markAt(70);
  const locations = [0, 5, 10].map((seconds) => ({
    coords: { latitude, longitude, accuracy: 5, heading: -1 },
    timestamp: Date.now() + 1000 * seconds,
  }));
  await defineTask.mock.lastCall[1]({ data: { locations }, error: null });
  await settle();
  expect(players.siren).toMatchObject({ playing: true, loop: true });
  const titles = scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
  expect(titles).toEqual(expect.arrayContaining(['Anchor watch has stopped', 'DRAGGING']));

  const Root = register.mock.lastCall[1]();
  await render(<Root />);
  await act(settle);
  await layOut();
  expect(screen.getByTestId('status')).toHaveTextContent('DRAGGING');
});
