import Music from 'lucide-react-native/icons/music';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import { LEVEL_DESCRIPTIONS, LEVEL_NAMES, LEVELS } from '../../constants/levels';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

const ICONS = { easy: Sprout, medium: Music, pro: Star };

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
