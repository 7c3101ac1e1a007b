import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ConnectionPriority, State } from 'react-native-ble-plx';

const MIDI_SERVICE_UUID = '03B80E5A-EDE8-4B33-A751-6CE34EC4C700';
const MIDI_CHARACTERISTIC_UUID = '7772E5DB-3868-4112-A1A9-F2669D106BF3';
const CONNECTION_OPTIONS = { timeout: 8000, requestMTU: 185 };
const ANDROID_12_API_LEVEL = 31;

const AVAILABILITY_BY_STATE = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

// Creating the manager shows iOS's permission dialog, so it waits for the first use.
let manager = null;
function getManager() {
  manager ??= new BleManager();
  return manager;
}

async function requestAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

function waitForAvailability() {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (!AVAILABILITY_BY_STATE[state]) return;
      subscription.remove();
      resolve(AVAILABILITY_BY_STATE[state]);
    }, true);
  });
}

function describeDevice(device) {
  return { address: device.id, name: device.localName ?? device.name ?? 'Bluetooth keyboard' };
}

export const bluetoothMidi = {
  /** Resolves to ready, off, denied or unsupported. */
  async requestAccess() {
    if (Platform.OS === 'android' && !(await requestAndroidPermissions())) return 'denied';
    return waitForAvailability();
  },

  /** Returns the function that stops the scan. */
  scan({ onDevice, onError }) {
    const reportDevice = (device) => onDevice(describeDevice(device));
    // A keyboard that the system has already connected does not advertise.
    getManager()
      .connectedDevices([MIDI_SERVICE_UUID])
      .then((devices) => devices.forEach(reportDevice), onError);
    getManager()
      .startDeviceScan([MIDI_SERVICE_UUID], null, (error, device) =>
        error ? onError(error) : reportDevice(device)
      )
      .catch(onError);
    return () => getManager().stopDeviceScan().catch(onError);
  },

  async connect(address, { onBytes, onDisconnect }) {
    const availability = await waitForAvailability();
    if (availability !== 'ready') throw new Error(`Bluetooth is ${availability}`);
    const device = await getManager().connectToDevice(address, CONNECTION_OPTIONS);
    let cancellation = null;
    // Cancelling rejects if the keyboard has already gone, which is the same outcome. It runs once,
    // because a second call could end a newer connection to the same address.
    const cancelConnection = () => (cancellation ??= device.cancelConnection().catch(onDisconnect));
    try {
      await device.discoverAllServicesAndCharacteristics();
      await device.requestConnectionPriority(ConnectionPriority.High);
      // BLE-MIDI begins with a read, which also starts pairing where the keyboard requires it.
      await device.readCharacteristicForService(MIDI_SERVICE_UUID, MIDI_CHARACTERISTIC_UUID);
    } catch (error) {
      await cancelConnection();
      throw error;
    }

    // The monitor also fails on a live link, and Android refuses to connect to a device twice.
    function handleMonitorError() {
      onDisconnect();
      cancelConnection();
    }

    device.monitorCharacteristicForService(
      MIDI_SERVICE_UUID,
      MIDI_CHARACTERISTIC_UUID,
      (error, characteristic) =>
        error ? handleMonitorError() : onBytes(toByteArray(characteristic.value ?? ''))
    );
    return { name: describeDevice(device).name, close: cancelConnection };
  },
};
