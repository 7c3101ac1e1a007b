import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Radar from 'lucide-react-native/icons/radar';
import Usb from 'lucide-react-native/icons/usb';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import BluetoothStatusRow from '../components/input/BluetoothStatusRow';
import ConnectedDeviceSection from '../components/input/ConnectedDeviceSection';
import MidiDeviceRow from '../components/input/MidiDeviceRow';
import ListRow from '../components/ListRow';
import ListSection from '../components/ListSection';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { spacing } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useLayout } from '../hooks/useLayout';
import { useStore } from '../hooks/useStore';

export default function MidiDevicesScreen({ navigation }) {
  const { midiDevices } = useServices();
  const connectedDevice = useStore(midiDevices.store, (state) => state.connectedDevice);
  const { usbDevices, bluetoothDevices, bluetoothStatus } = useStore(midiDevices.discoveryStore);
  const { isTablet } = useLayout();
  const isScanning = bluetoothStatus === 'scanning';

  useEffect(() => midiDevices.stopScan, [midiDevices]);

  function renderDevices(devices) {
    return devices
      .filter((device) => device.id !== connectedDevice?.id)
      .map((device) => <MidiDeviceRow key={device.id} device={device} />);
  }
  const usbRows = renderDevices(usbDevices);
  const bluetoothRows = renderDevices(bluetoothDevices);

  return (
    <Screen
      header={<ScreenHeader title="MIDI devices" onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            title={isScanning ? 'Stop scanning' : 'Scan'}
            variant={isScanning || connectedDevice ? 'secondary' : 'primary'}
            icon={connectedDevice ? undefined : Radar}
            onPress={isScanning ? midiDevices.stopScan : midiDevices.startScan}
            style={styles.fill}
          />
          {connectedDevice && (
            <Button title="Done" onPress={navigation.goBack} style={styles.fill} />
          )}
        </>
      }
    >
      {connectedDevice && <ConnectedDeviceSection device={connectedDevice} />}
      {!connectedDevice && (isTablet || bluetoothStatus === 'idle') && (
        <EmptyState
          icon={KeyboardMusic}
          title="Connect your keyboard"
          message="Fermata then hears every note and chord exactly, even with headphones on."
        />
      )}
      {(usbRows.length > 0 || usbDevices.length === 0) && (
        <ListSection title="USB">
          {usbRows}
          {usbDevices.length === 0 && (
            <ListRow
              icon={Usb}
              tone="info"
              title="Nothing is plugged in"
              detail="Connect your keyboard’s USB port to this device, with an adapter if it needs one."
            />
          )}
        </ListSection>
      )}
      {(bluetoothRows.length > 0 || bluetoothDevices.length === 0 || isScanning) && (
        <ListSection title="Bluetooth">
          {bluetoothRows}
          {(bluetoothDevices.length === 0 || isScanning) && (
            <BluetoothStatusRow status={bluetoothStatus} />
          )}
        </ListSection>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  fill: { flexGrow: 1, flexShrink: 1 },
});
