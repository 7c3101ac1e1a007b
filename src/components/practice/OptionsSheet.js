import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { KEYBOARD_RANGES } from '../../domain/practice/keyboardLayout';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import ListSection from '../ListSection';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';

const CHOICES = [
  {
    name: 'practiceStyle',
    title: 'Layout',
    options: [
      { value: 'new', title: 'New (falling notes)', label: 'New' },
      { value: 'classic', title: 'Classic (score)', label: 'Classic' },
    ],
  },
  {
    name: 'noteNames',
    title: 'Note names',
    options: [
      { value: 'off', title: 'Off' },
      { value: 'letters', title: 'Letters' },
      { value: 'solfege', title: 'Solfège' },
    ],
  },
  {
    name: 'keyboardSize',
    title: 'Keys on your keyboard',
    options: Object.keys(KEYBOARD_RANGES).map((size) => ({
      value: Number(size),
      title: size,
      label: `${size} keys`,
    })),
  },
];

const SWITCHES = [
  { name: 'countIn', title: 'Count-in', detail: 'Clicks before you start, when wait mode is off' },
  {
    name: 'accompaniment',
    title: 'Play the other hand',
    detail: 'When you practise one hand. Silent on the microphone',
  },
  {
    name: 'speedTrainer',
    title: 'Speed trainer',
    detail: 'Each loop pass at 90% or more adds 5% tempo, up to 100%',
  },
];

export default function OptionsSheet({ session, hasMetronomeSwitch, visible, onClose }) {
  const { settings } = useServices();
  const values = useStore(settings.store);
  const metronome = useStore(session.store, (state) => state.options.metronome);

  return (
    <Sheet visible={visible} title="Practice options" onClose={onClose}>
      {hasMetronomeSwitch && (
        <ListSection>
          <SwitchRow
            title="Metronome"
            value={metronome}
            onChange={(value) => session.setOptions({ metronome: value })}
          />
        </ListSection>
      )}
      {CHOICES.map(({ name, title, options }) => (
        <View key={name} style={styles.choice}>
          <AppText variant="label">{title}</AppText>
          <SegmentedControl
            label={title}
            options={options}
            value={values[name]}
            onChange={(value) => settings.update({ [name]: value })}
          />
        </View>
      ))}
      <ListSection>
        {SWITCHES.map(({ name, title, detail }) => (
          <SwitchRow
            key={name}
            title={title}
            detail={detail}
            value={values[name]}
            onChange={(value) => settings.update({ [name]: value })}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
});
