import { createEmitter } from '../../src/utils/createEmitter';

/** What both MIDI transports share: devices that can be attached, played and detached. */
function createFakeTransport() {
  const deviceChanges = createEmitter();
  const handlersByAddress = new Map();
  let devices = [];

  function setDevices(nextDevices) {
    devices = nextDevices;
    deviceChanges.emit(devices);
  }

  return {
    watchDevices(listener) {
      listener(devices);
      return deviceChanges.subscribe(listener);
    },
    async connect(address, handlers) {
      const device = devices.find((candidate) => candidate.address === address);
      if (!device) throw new Error(`No MIDI device has address ${address}`);
      handlersByAddress.set(address, handlers);
      return { name: device.name, close: () => handlersByAddress.delete(address) };
    },
    attach: (name) => setDevices([...devices, { address: name, name }]),
    detach(name) {
      setDevices(devices.filter((device) => device.address !== name));
      handlersByAddress.get(name)?.onDisconnect();
      handlersByAddress.delete(name);
    },
    sendBytes: (bytes) => handlersByAddress.forEach((handlers) => handlers.onBytes(bytes)),
  };
}

export const createFakeUsbMidi = createFakeTransport;

export function createFakeBluetoothMidi() {
  const { watchDevices, ...transport } = createFakeTransport();
  let availability = 'ready';

  return {
    ...transport,
    requestAccess: async () => availability,
    scan: ({ onDevice }) => watchDevices((devices) => devices.forEach(onDevice)),
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
  };
}
