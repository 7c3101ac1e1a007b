import { createFakeUsbMidi } from '../../dev/standIns/fakeMidi';
import { getUsbMidiModule } from '../../modules/fermata-input';
import { createEmitter } from '../utils/createEmitter';
import { usbMidi } from './usbMidi';

jest.mock('../../modules/fermata-input');

/** The device adapter over a mock of the native module, with the stand-in's controls. */
function createDeviceUsbMidi() {
  const emitters = { onDevicesChanged: createEmitter(), onBytes: createEmitter() };
  let devices = [];

  function setDevices(nextDevices) {
    devices = nextDevices;
    emitters.onDevicesChanged.emit();
  }

  getUsbMidiModule.mockReturnValue({
    addListener: (eventName, listener) => ({ remove: emitters[eventName].subscribe(listener) }),
    listDevices: () => devices,
    open: jest.fn(),
    close: jest.fn(),
  });
  return {
    ...usbMidi,
    attach: (name) => setDevices([{ address: name, name }]),
    detach: () => setDevices([]),
    sendBytes: (bytes) => emitters.onBytes.emit({ address: 'Piano', bytes }),
  };
}

describe.each([
  ['device', createDeviceUsbMidi],
  ['fake', createFakeUsbMidi],
])('%s USB MIDI', (_, createAdapter) => {
  async function connectPiano() {
    const adapter = createAdapter();
    const handlers = { onBytes: jest.fn(), onDisconnect: jest.fn() };
    adapter.attach('Piano');
    return { adapter, handlers, connection: await adapter.connect('Piano', handlers) };
  }

  test('the device list is reported at once and on a change', () => {
    const adapter = createAdapter();
    const listener = jest.fn();
    adapter.watchDevices(listener);
    adapter.attach('Piano');
    expect(listener.mock.calls).toEqual([[[]], [[{ address: 'Piano', name: 'Piano' }]]]);
  });

  test('bytes arrive until the connection is closed', async () => {
    const { adapter, handlers, connection } = await connectPiano();
    adapter.sendBytes([0x90, 60, 80]);
    connection.close();
    adapter.sendBytes([0x90, 62, 80]);
    expect(handlers.onBytes.mock.calls).toEqual([[[0x90, 60, 80]]]);
  });

  test('unplugging reports one disconnect', async () => {
    const { adapter, handlers } = await connectPiano();
    adapter.detach('Piano');
    expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
  });
});
