import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addSamples, cruiser } from '../../dev/sampleBoats';
import { createHandset } from '../../dev/sim/handset';
import { memoryStorage } from '../../dev/sim/memoryStorage';
import { createCrewPorts } from '../../src/services/phone/crew';
import { startApp } from '../../src/shell/startApp';
import { layOut } from './layOut';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

const keyboard = (event) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }));

test('Plan offers no forecast without a source, keeps its answer over the keyboard, and leads to the drop', async () => {
  jest.useFakeTimers();
  const phone = createHandset(memoryStorage(), 0).launch();
  const { app, Root } = startApp({ phone, crew: createCrewPorts(), wind: null, satellite: null });
  await app.ready;
  addSamples(app.fleet, [cruiser()]);
  await render(<Root />);
  await layOut();
  await fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
  expect(screen.queryByText(/forecast/)).toBeNull();

  await keyboard('keyboardDidShow');
  await fireEvent.changeText(screen.getByLabelText('Depth now (m)'), '5');
  expect(screen.getByTestId('answer')).toHaveTextContent(/32m of chain/);
  expect(screen.queryByText('Set anchor')).toBeNull();

  await keyboard('keyboardDidHide');
  await fireEvent.press(screen.getByRole('button', { name: 'Set anchor' }));
  await layOut();
  expect(screen.getByText('Lifted to the anchor')).toBeOnTheScreen();
});
