import { useNavigation } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import Banner from '../Banner';

/** Says why the chosen input cannot be heard, or renders `children`. `onLeave` precedes navigation. */
export default function InputProblem({ onLeave, children }) {
  const navigation = useNavigation();
  const { inputs, systemSettings } = useServices();
  const { activeInput, status, isMicrophoneDenied, isMicrophoneUnavailable } = useStore(
    inputs.store
  );

  function handleConnect() {
    onLeave?.();
    navigation.navigate('MidiDevices');
  }

  if (isMicrophoneDenied) {
    return (
      <Banner
        icon={MicOff}
        title="Fermata can’t hear you"
        message="Allow the microphone in Settings. Until then, play on the screen."
        action={{ label: 'Settings', onPress: systemSettings.open }}
      />
    );
  }
  if (isMicrophoneUnavailable) {
    return (
      <Banner
        icon={MicOff}
        title="The microphone is busy"
        message="End any call or recording, then come back."
      />
    );
  }
  if (activeInput === 'midi' && status !== 'ready') {
    return (
      <Banner
        icon={Unplug}
        title="No keyboard is connected"
        message="Plug it in, or connect it over Bluetooth."
        action={{ label: 'Connect', onPress: handleConnect }}
      />
    );
  }
  return children;
}
