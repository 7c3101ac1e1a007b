import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { INPUT_OPTIONS } from '../../constants/inputOptions';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import Button from '../Button';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import Sheet from '../Sheet';
import InputCheck from './InputCheck';
import InputChoice from './InputChoice';

/** The input rows of Settings. */
export default function InputSection() {
  const navigation = useNavigation();
  const { settings, midiDevices } = useServices();
  const { defaultInput, latencyMs } = useStore(settings.store);
  const connectedDevice = useStore(midiDevices.store, (state) => state.connectedDevice);
  const [isChoosing, setIsChoosing] = useState(false);
  const option = INPUT_OPTIONS.find(({ value }) => value === defaultInput);
  const inputLatencyMs = latencyMs[defaultInput];
  const handleClose = () => setIsChoosing(false);

  return (
    <>
      <ListSection title="Your piano">
        <ListRow
          icon={option.icon}
          title="Default input"
          detail={option.title}
          onPress={() => setIsChoosing(true)}
        />
        <ListRow
          icon={Bluetooth}
          title="MIDI devices"
          detail={connectedDevice?.name ?? 'Not connected'}
          onPress={() => navigation.navigate('MidiDevices')}
        />
        <ListRow
          icon={Timer}
          title="Latency calibration"
          detail={inputLatencyMs === undefined ? 'Not measured' : `${inputLatencyMs} ms`}
          onPress={() => navigation.navigate('Calibration')}
        />
      </ListSection>
      {isChoosing && (
        <Sheet
          visible
          title="Default input"
          onClose={handleClose}
          footer={<Button title="Done" onPress={handleClose} style={styles.fill} />}
        >
          <InputChoice />
          <InputCheck key={defaultInput} input={defaultInput} onLeave={handleClose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
