import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import ListRow from '../ListRow';

const ROWS_BY_STATUS = {
  idle: {
    icon: Bluetooth,
    title: 'Find a Bluetooth keyboard',
    detail: 'Turn on its Bluetooth MIDI, then tap Scan.',
  },
  scanning: {
    icon: BluetoothSearching,
    title: 'Looking for keyboards…',
    detail: 'Keep yours switched on and close by.',
  },
  finished: {
    icon: Bluetooth,
    title: 'No keyboards found',
    detail:
      'Check that its Bluetooth MIDI is on and that no other app is using it, then scan again.',
  },
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    detail: 'Turn it on in your device’s settings, then scan again.',
  },
  denied: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t allowed',
    detail: 'Fermata needs it to find your keyboard. Tap to allow it in Settings, or use USB.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'This device has no Bluetooth MIDI',
    detail: 'Use a USB cable or the microphone instead.',
  },
};

export default function BluetoothStatusRow({ status }) {
  const { colors } = useTheme();
  const { systemSettings } = useServices();

  return (
    <ListRow
      tone="info"
      trailing={status === 'scanning' ? <ActivityIndicator color={colors.accentText} /> : undefined}
      onPress={status === 'denied' ? () => systemSettings.open() : undefined}
      {...ROWS_BY_STATUS[status]}
    />
  );
}
