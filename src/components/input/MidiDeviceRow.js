import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Usb from 'lucide-react-native/icons/usb';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import Button from '../Button';
import ListRow from '../ListRow';

const ICONS = { usb: Usb, bluetooth: Bluetooth };

export default function MidiDeviceRow({ device }) {
  const { midiDevices, inputs, toasts } = useServices();
  const { connectedDevice, connectingDeviceId } = useStore(midiDevices.store);
  const isConnected = connectedDevice?.id === device.id;
  const actionTitle = isConnected ? 'Disconnect' : 'Connect';

  async function handleConnect() {
    if (await midiDevices.connect(device)) {
      inputs.selectInput('midi');
    } else {
      const message = `We couldn’t connect to ${device.name}. Switch it off and on, then try again.`;
      toasts.show(message, { tone: 'danger' });
    }
  }

  return (
    <ListRow
      icon={ICONS[device.transport]}
      tone={isConnected ? 'success' : 'info'}
      title={device.name}
      detail={isConnected ? 'Connected' : undefined}
      trailing={
        <Button
          title={actionTitle}
          label={`${actionTitle} ${device.name}`}
          variant={isConnected ? 'secondary' : 'outline'}
          isCompact
          isBusy={connectingDeviceId === device.id}
          onPress={isConnected ? midiDevices.disconnect : handleConnect}
        />
      }
    />
  );
}
