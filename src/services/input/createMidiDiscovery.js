import { createStore } from '../../utils/createStore';

const SCAN_DURATION_MS = 10000;

function describeDevice(transport, { address, name }) {
  return { id: `${transport}:${address}`, transport, address, name };
}

export function parseDeviceId(deviceId) {
  const [transport, ...addressParts] = deviceId.split(':');
  return describeDevice(transport, { address: addressParts.join(':'), name: null });
}

/**
 * Lists MIDI devices. `bluetoothStatus` is idle, scanning, finished, off, denied or unsupported.
 */
export function createMidiDiscovery({ usbMidi, bluetoothMidi }) {
  const store = createStore({ usbDevices: [], bluetoothDevices: [], bluetoothStatus: 'idle' });
  let cancelScan = null;

  function watchUsbDevices() {
    return usbMidi.watchDevices((devices) =>
      store.setState({ usbDevices: devices.map((device) => describeDevice('usb', device)) })
    );
  }

  function addBluetoothDevice(foundDevice) {
    const device = describeDevice('bluetooth', foundDevice);
    const { bluetoothDevices } = store.getState();
    if (bluetoothDevices.some(({ id }) => id === device.id)) return;
    store.setState({ bluetoothDevices: [...bluetoothDevices, device] });
  }

  function stopScan() {
    if (store.getState().bluetoothStatus !== 'scanning') return;
    cancelScan?.();
    cancelScan = null;
    store.setState({ bluetoothStatus: 'finished' });
  }

  async function startScan() {
    stopScan();
    store.setState({ bluetoothStatus: 'scanning', bluetoothDevices: [] });
    const availability = await bluetoothMidi.requestAccess();
    if (store.getState().bluetoothStatus !== 'scanning' || cancelScan) return;
    if (availability !== 'ready') {
      store.setState({ bluetoothStatus: availability });
      return;
    }
    const timeoutId = setTimeout(stopScan, SCAN_DURATION_MS);
    const stopAdapterScan = bluetoothMidi.scan({ onDevice: addBluetoothDevice, onError: stopScan });
    cancelScan = () => {
      clearTimeout(timeoutId);
      stopAdapterScan();
    };
  }

  return { store, watchUsbDevices, startScan, stopScan };
}
