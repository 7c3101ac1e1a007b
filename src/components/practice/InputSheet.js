import { useNavigation } from '@react-navigation/native';
import InputChoice from '../input/InputChoice';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import Sheet from '../Sheet';

export default function InputSheet({ visible, onClose }) {
  const navigation = useNavigation();

  function handleOpen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet visible={visible} title="How are you playing?" onClose={onClose}>
      <InputChoice />
      <ListSection>
        <ListRow title="MIDI devices" onPress={() => handleOpen('MidiDevices')} />
        <ListRow title="Calibrate latency" onPress={() => handleOpen('Calibration')} />
      </ListSection>
    </Sheet>
  );
}
