import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createMidiConnection } from './createMidiConnection';
import { createMidiDiscovery, parseDeviceId } from './createMidiDiscovery';

const RECONNECT_INTERVAL_MS = 3000;

/** The one connected MIDI keyboard, over USB or Bluetooth. */
export function createMidiDevices({ usbMidi, bluetoothMidi, settings, clock }) {
  const transports = { usb: usbMidi, bluetooth: bluetoothMidi };
  const discovery = createMidiDiscovery({ usbMidi, bluetoothMidi });
  const store = createStore({ connectedDevice: null, connectingDeviceId: null });
  const events = createEmitter();
  let connection = null;
  let attemptCount = 0;
  let reconnectIntervalId = null;
  let isDisconnectedByUser = false;
  let stopWatchingUsb = null;

  function closeConnection() {
    attemptCount += 1;
    connection?.close();
    clearConnection();
  }

  function clearConnection() {
    connection = null;
    store.setState({ connectedDevice: null, connectingDeviceId: null });
  }

  /** Resolves to whether `device` connected. A later attempt or disconnect supersedes this one. */
  async function connect(device) {
    closeConnection();
    const attempt = attemptCount;
    const isCurrent = () => attempt === attemptCount;
    isDisconnectedByUser = false;
    store.setState({ connectingDeviceId: device.id });
    const newConnection = await createMidiConnection({
      device,
      transport: transports[device.transport],
      clock,
      onEvent: events.emit,
      onLost: () => isCurrent() && clearConnection(),
    }).catch(() => null);

    if (!isCurrent()) {
      newConnection?.close();
      return false;
    }
    connection = newConnection;
    store.setState({ connectedDevice: connection?.device ?? null, connectingDeviceId: null });
    if (connection) settings.update({ lastMidiDeviceId: device.id });
    return Boolean(connection);
  }

  function disconnect() {
    isDisconnectedByUser = true;
    closeConnection();
    settings.update({ lastMidiDeviceId: null });
  }

  /** Prefers the last device if it is plugged in, then any USB device, then the last Bluetooth one. */
  function findDeviceToReconnect() {
    const { lastMidiDeviceId } = settings.store.getState();
    const { usbDevices } = discovery.store.getState();
    const usbDevice = usbDevices.find(({ id }) => id === lastMidiDeviceId) ?? usbDevices[0];
    const lastDevice = lastMidiDeviceId && parseDeviceId(lastMidiDeviceId);
    return usbDevice ?? (lastDevice?.transport === 'bluetooth' ? lastDevice : null);
  }

  function reconnect() {
    const isBusy = connection || store.getState().connectingDeviceId;
    if (reconnectIntervalId === null || isBusy || isDisconnectedByUser) return;
    const device = findDeviceToReconnect();
    if (device) connect(device);
  }

  /** While enabled, a missing keyboard is connected as soon as it can be. */
  function setAutoConnect(isEnabled) {
    if (isEnabled === (reconnectIntervalId !== null)) return;
    clearInterval(reconnectIntervalId);
    reconnectIntervalId = isEnabled ? setInterval(reconnect, RECONNECT_INTERVAL_MS) : null;
    reconnect();
  }

  discovery.store.subscribe(reconnect);

  return {
    store,
    discoveryStore: discovery.store,
    subscribe: events.subscribe,
    startScan: discovery.startScan,
    stopScan: discovery.stopScan,
    connect,
    disconnect,
    setAutoConnect,
    async load() {
      stopWatchingUsb = discovery.watchUsbDevices();
    },
    dispose() {
      setAutoConnect(false);
      discovery.stopScan();
      stopWatchingUsb?.();
      closeConnection();
    },
  };
}
