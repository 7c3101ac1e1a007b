import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../dev/testing/renderApp';

async function scanForDevices(bluetoothAvailability) {
  const app = await renderApp();
  await app.navigate('MidiDevices');
  await act(async () => {
    app.adapters.usbMidi.attach('Stage piano');
    app.adapters.bluetoothMidi.attach('Wireless keys');
    app.adapters.bluetoothMidi.setAvailability(bluetoothAvailability);
  });
  await press('Scan');
  return app;
}

test('a connected Bluetooth keyboard is heard', async () => {
  const { adapters } = await scanForDevices('ready');
  await press('Connect Wireless keys');
  await act(async () => adapters.bluetoothMidi.sendBytes([0x80, 0x80, 0x90, 60, 80]));
  expect(screen.getByText('You played C4')).toBeOnTheScreen();
});

test('connecting makes MIDI the default input', async () => {
  const { services } = await scanForDevices('ready');
  await press('Connect Stage piano');
  expect(services.settings.store.getState().defaultInput).toBe('midi');
});

test('a keyboard that does not answer shows what to do', async () => {
  const { adapters } = await scanForDevices('ready');
  adapters.bluetoothMidi.detach('Wireless keys');
  await press('Connect Wireless keys');
  expect(screen.getByText(/We couldn’t connect to Wireless keys/)).toBeOnTheScreen();
});

test.each([
  ['denied', 'Bluetooth isn’t allowed'],
  ['off', 'Bluetooth is off'],
])('with Bluetooth %s it says why, and still lists USB devices', async (availability, title) => {
  await scanForDevices(availability);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect Stage piano' })).toBeOnTheScreen();
});

test('denied Bluetooth leads to the system settings', async () => {
  const { adapters } = await scanForDevices('denied');
  const openSettings = jest.spyOn(adapters.systemSettings, 'open');
  await press('Bluetooth isn’t allowed');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the results of a scan replace the introduction', async () => {
  await scanForDevices('ready');
  expect(screen.queryByText('Connect your keyboard')).toBeNull();
});
