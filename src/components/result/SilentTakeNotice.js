import VolumeX from 'lucide-react-native/icons/volume-x';
import Banner from '../Banner';

const ADVICE_BY_INPUT = {
  mic: 'If you were playing, move this device closer to the piano, and keep the room quiet.',
  midi: 'If you were playing, check that your keyboard is switched on and connected.',
  computer: 'Press the letters shown on the keys. Wait mode gives you time to find each one.',
  onscreen: 'Tap the keys as they light up. Wait mode gives you time to find each one.',
};

/** Explains a take that received no note event. Renders nothing for any other take. */
export default function SilentTakeNotice({ take }) {
  if (take.hits + take.extras > 0) return null;
  return (
    <Banner icon={VolumeX} title="We didn’t hear any notes" message={ADVICE_BY_INPUT[take.input]} />
  );
}
