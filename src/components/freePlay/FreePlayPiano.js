import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import PianoKeyboard from '../keyboard/PianoKeyboard';
import KeyboardOverview from './KeyboardOverview';

const MAX_KEY_LENGTH_RATIO = 5.5;
const MIN_READOUT_HEIGHT = 76;
const HELD_KEY = { color: 'accentFill', isHeld: true };

/** The open keyboard, under the names of the held notes and a map of the whole piano. */
export default function FreePlayPiano({ keyMonitor, layout, height, octave }) {
  const { settings } = useServices();
  const noteNames = useStore(settings.store, (state) =>
    state.noteNames === 'off' ? 'letters' : state.noteNames
  );
  const heldPitches = useStore(keyMonitor.store, (state) => state.heldPitches);
  const heldNames = [...heldPitches]
    .sort((a, b) => a - b)
    .map((pitch) => getNoteLabel(noteNames, pitch));

  return (
    <View style={styles.piano}>
      <View style={styles.readout}>
        {heldNames.length > 0 ? (
          <AppText variant="title" numberOfLines={1} testID="held-notes">
            {heldNames.join('  ')}
          </AppText>
        ) : (
          <AppText variant="secondary" align="center" numberOfLines={2}>
            Play anything you like. Nothing here is scored.
          </AppText>
        )}
      </View>
      <KeyboardOverview
        width={layout.viewportWidth}
        lowPitch={layout.lowPitch}
        highPitch={layout.highPitch}
      />
      <PianoKeyboard
        layout={layout}
        height={Math.min(height - MIN_READOUT_HEIGHT, layout.whiteKeyWidth * MAX_KEY_LENGTH_RATIO)}
        keyStates={Object.fromEntries(heldPitches.map((pitch) => [pitch, HELD_KEY]))}
        noteNames={noteNames}
        computerOctave={octave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  piano: { position: 'absolute', inset: 0, gap: spacing.sm },
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
