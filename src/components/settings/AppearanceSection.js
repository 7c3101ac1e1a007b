import Vibrate from 'lucide-react-native/icons/vibrate';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import ListSection from '../ListSection';
import SwitchRow from '../SwitchRow';
import ChoiceRow from './ChoiceRow';

const PRACTICE_STYLES = [
  { value: 'new', title: 'New', detail: 'Notes fall on to the keys' },
  { value: 'classic', title: 'Classic', detail: 'Sheet music with a moving cursor' },
];
const THEMES = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];

export default function AppearanceSection() {
  const { settings } = useServices();
  const { practiceStyle, theme, hapticsEnabled } = useStore(settings.store);

  return (
    <ListSection title="Look and feel">
      <ChoiceRow
        title="Practice screen"
        detail={PRACTICE_STYLES.find(({ value }) => value === practiceStyle).detail}
        options={PRACTICE_STYLES}
        value={practiceStyle}
        onChange={(value) => settings.update({ practiceStyle: value })}
      />
      <ChoiceRow
        title="Theme"
        options={THEMES}
        value={theme}
        onChange={(value) => settings.update({ theme: value })}
      />
      <SwitchRow
        icon={Vibrate}
        title="Haptics"
        detail="Feel taps and wrong notes"
        value={hapticsEnabled}
        onChange={(value) => settings.update({ hapticsEnabled: value })}
      />
    </ListSection>
  );
}
