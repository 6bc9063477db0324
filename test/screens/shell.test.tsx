import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import { createHandset } from '../../dev/sim/handset';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { createCrewPorts } from '../../src/services/phone/crew';
import { startApp } from '../../src/shell/startApp';
import { aBerth, ARMED_AT, fixAt } from '../support/anchorage';
import { layOut } from './layOut';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function launch({ satellite = null, locale = { measurementSystem: 'uk', regionCode: 'GB' } } = {}) {
  getLocales.mockReturnValue([locale]);
  const handset = createHandset(memoryStorage(), ARMED_AT);
  const { app, Root } = startApp({ phone: handset.launch(), crew: createCrewPorts(), wind: null, satellite });
  await app.ready;
  app.watch.arm(aBerth());
  app.watch.take(fixAt(0));
  await render(<Root />);
  await layOut();
  const drag = () => act(() => [5, 10, 15].forEach((seconds) => app.watch.take(fixAt(seconds, 70))));
  return { app, drag, siren: () => handset.system.getState().siren };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ measurementSystem: 'us', regionCode: 'US' }, 'Sea room 66 ft'],
  [{ measurementSystem: 'metric', regionCode: 'US' }, 'Sea room 20 m'],
  [{ measurementSystem: 'uk', regionCode: 'GB' }, 'Sea room 20 m'],
])('units start from the region: %o', async (locale, label) => {
  await launch({ locale });
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a screen reader is told each change of status, and Mute is on another tab', async () => {
  const { drag, siren } = await launch();
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await drag();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Anchor watch: DRAGGING');
  expect(siren()).toBe(true);
  await fireEvent.press(screen.getByRole('button', { name: 'Mute 5 min' }));
  expect(siren()).toBe(false);
});

test('a screen that throws leaves the watch running, with Mute in reach', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { app, drag, siren } = await launch();
  function Broken() {
    throw new Error('A fault in a sheet');
  }
  await act(() => void app.overlays.getState().openSheet(() => <Broken />));
  await drag();
  expect(screen.getByText(/The watch is still running.*DRAGGING/)).toBeOnTheScreen();
  expect(siren()).toBe(true);
  await fireEvent.press(screen.getByRole('button', { name: 'Mute 5 min' }));
  expect(siren()).toBe(false);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByTestId('status')).toHaveTextContent('DRAGGING');
});

test('imagery is asked for only when switched on by day, and a refusal leaves the plot as it is', async () => {
  const imageryFor = jest.fn().mockRejectedValue(new Error('403'));
  const { app } = await launch({ satellite: { imageryFor, Layer: () => null } });
  await act(() => app.settings.setState({ satellite: true, night: true }));
  expect(imageryFor).not.toHaveBeenCalled();

  await act(() => app.settings.setState({ night: false }));
  expect(imageryFor).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('satellite')).toBeNull();
  expect(screen.getByTestId('plot-fence')).toBeOnTheScreen();
});
