import Award from 'lucide-react-native/icons/award';
import Footprints from 'lucide-react-native/icons/footprints';
import Sprout from 'lucide-react-native/icons/sprout';

export const EXPERIENCE_OPTIONS = [
  {
    value: 'none',
    icon: Sprout,
    title: 'I’ve never played',
    detail: 'Start by finding middle\u00a0C',
  },
  {
    value: 'some',
    icon: Footprints,
    title: 'I can pick out a tune',
    detail: 'Start with the left hand',
  },
  { value: 'confident', icon: Award, title: 'I’ve played before', detail: 'Start with both hands' },
];
