import Cable from 'lucide-react-native/icons/cable';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Piano from 'lucide-react-native/icons/piano';

export const INPUT_OPTIONS = [
  { value: 'mic', icon: Mic, title: 'Microphone', detail: 'Any acoustic or digital piano' },
  { value: 'midi', icon: Cable, title: 'MIDI keyboard', detail: 'Over USB or Bluetooth' },
  { value: 'onscreen', icon: Piano, title: 'On-screen keyboard', detail: 'No piano needed' },
  {
    value: 'computer',
    icon: Keyboard,
    title: 'Computer keyboard',
    detail: 'Letter keys play notes',
  },
];
