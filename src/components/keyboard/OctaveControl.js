import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  MAX_COMPUTER_OCTAVE,
  MIN_COMPUTER_OCTAVE,
  OCTAVE_DOWN_KEY,
  OCTAVE_UP_KEY,
} from '../../domain/input/computerKeys';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** Shifts the octave that the computer keyboard plays. */
export default function OctaveControl() {
  const { inputs } = useServices();
  const styles = useThemedStyles(createStyles);
  const octave = useStore(inputs.store, (state) => state.computerOctave);

  return (
    <View style={styles.control}>
      <IconButton
        icon={ChevronLeft}
        label="Octave down"
        disabled={octave <= MIN_COMPUTER_OCTAVE}
        onPress={() => inputs.setComputerOctave(octave - 1)}
      />
      <View>
        <AppText variant="secondaryStrong" align="center" tabular>
          Octave {octave}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {`${OCTAVE_DOWN_KEY} / ${OCTAVE_UP_KEY}`.toUpperCase()}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Octave up"
        disabled={octave >= MAX_COMPUTER_OCTAVE}
        onPress={() => inputs.setComputerOctave(octave + 1)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceElevated,
    },
  });
