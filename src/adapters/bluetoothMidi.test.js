import { fromByteArray } from 'base64-js';
import { BleManager } from 'react-native-ble-plx';
import { createFakeBluetoothMidi } from '../../dev/standIns/fakeMidi';
import { bluetoothMidi } from './bluetoothMidi';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  ConnectionPriority: { High: 1 },
  State: { PoweredOn: 'PoweredOn', PoweredOff: 'PoweredOff' },
}));

const manager = {
  onStateChange(listener) {
    Promise.resolve('PoweredOn').then(listener);
    return { remove() {} };
  },
  connectToDevice: jest.fn(),
};
BleManager.mockImplementation(() => manager);

/** The device adapter over a mock peripheral, with the stand-in's controls. */
function createDeviceBluetoothMidi() {
  let monitor = null;

  function failMonitor() {
    const listener = monitor;
    monitor = null;
    listener?.(new Error('The monitor ended'), null);
  }

  const peripheral = {
    id: 'Piano',
    name: 'Piano',
    discoverAllServicesAndCharacteristics: async () => peripheral,
    requestConnectionPriority: async () => peripheral,
    readCharacteristicForService: jest.fn(),
    monitorCharacteristicForService(serviceUuid, characteristicUuid, listener) {
      monitor = listener;
    },
    cancelConnection: jest.fn(() => Promise.resolve().then(failMonitor)),
  };
  return {
    ...bluetoothMidi,
    peripheral,
    attach: () => manager.connectToDevice.mockResolvedValue(peripheral),
    detach: failMonitor,
    sendBytes: (bytes) => monitor?.(null, { value: fromByteArray(bytes) }),
  };
}

async function connectPiano(adapter) {
  const handlers = { onBytes: jest.fn(), onDisconnect: jest.fn() };
  adapter.attach('Piano');
  return { handlers, connection: await adapter.connect('Piano', handlers) };
}

describe.each([
  ['device', createDeviceBluetoothMidi],
  ['fake', createFakeBluetoothMidi],
])('%s Bluetooth MIDI', (_, createAdapter) => {
  test('bytes arrive until the connection is closed', async () => {
    const adapter = createAdapter();
    const { handlers, connection } = await connectPiano(adapter);
    const packet = Uint8Array.of(0x80, 0x80, 0x90, 60, 80);
    adapter.sendBytes(packet);
    await connection.close();
    adapter.sendBytes(packet);
    expect(handlers.onBytes.mock.calls).toEqual([[packet]]);
  });

  test('a lost keyboard reports one disconnect', async () => {
    const adapter = createAdapter();
    const { handlers } = await connectPiano(adapter);
    adapter.detach('Piano');
    expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
  });
});

test('a failed monitor cancels the connection', async () => {
  const adapter = createDeviceBluetoothMidi();
  await connectPiano(adapter);
  adapter.detach();
  expect(adapter.peripheral.cancelConnection).toHaveBeenCalledTimes(1);
});

test('closing cancels the connection once', async () => {
  const adapter = createDeviceBluetoothMidi();
  await (await connectPiano(adapter)).connection.close();
  expect(adapter.peripheral.cancelConnection).toHaveBeenCalledTimes(1);
});

test('a failed pairing cancels the connection', async () => {
  const adapter = createDeviceBluetoothMidi();
  adapter.peripheral.readCharacteristicForService.mockRejectedValue(new Error('Pairing failed'));
  await expect(connectPiano(adapter)).rejects.toThrow('Pairing failed');
  expect(adapter.peripheral.cancelConnection).toHaveBeenCalledTimes(1);
});
