import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { LEVEL_DESCRIPTIONS, LEVEL_NAMES, LEVELS } from '../../constants/levels';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

const ICONS = { easy: SignalLow, medium: SignalMedium, pro: SignalHigh };

export default function LevelsPreview() {
  return (
    <ListSection
      title="You will get"
      footnote="Each level has its own fingering and printable score."
    >
      {LEVELS.map((level) => (
        <ListRow
          key={level}
          icon={ICONS[level]}
          tone="info"
          title={LEVEL_NAMES[level]}
          detail={LEVEL_DESCRIPTIONS[level]}
        />
      ))}
    </ListSection>
  );
}
