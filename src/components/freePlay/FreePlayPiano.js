import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import PianoKeyboard from '../keyboard/PianoKeyboard';
import PianoKeys from '../keyboard/PianoKeys';
import HeldNotesStaff from './HeldNotesStaff';
import KeyboardOverview from './KeyboardOverview';
import KeyGlows from './KeyGlows';

const MAX_KEY_LENGTH_RATIO = 6;
const MIN_READOUT_HEIGHT = 80;
const MIN_STAFF_READOUT_HEIGHT = 360;
const HELD_KEY = { color: 'accentFill', isHeld: true };

/** The open keyboard, under the held notes and an overview of the whole piano. */
export default function FreePlayPiano({ keyMonitor, layout, height, octave }) {
  const { settings } = useServices();
  const { isTablet } = useLayout();
  const noteNames = useStore(settings.store, (state) =>
    state.noteNames === 'off' ? 'letters' : state.noteNames
  );
  const heldPitches = useStore(keyMonitor.store, (state) => state.heldPitches);
  // The staff is engraved after the keys have been drawn.
  const staffPitches = useDeferredValue(heldPitches);
  const heldNames = [...heldPitches]
    .sort((a, b) => a - b)
    .map((pitch) => getNoteLabel(noteNames, pitch));
  const keyHeight = Math.min(
    height - MIN_READOUT_HEIGHT,
    layout.whiteKeyWidth * MAX_KEY_LENGTH_RATIO
  );

  return (
    <View style={styles.piano}>
      <KeyboardOverview
        width={layout.viewportWidth}
        lowPitch={layout.lowPitch}
        highPitch={layout.highPitch}
      />
      <View style={styles.readout}>
        <KeyGlows layout={layout} pitches={heldPitches} />
        {height - keyHeight >= MIN_STAFF_READOUT_HEIGHT && (
          <HeldNotesStaff pitches={staffPitches} />
        )}
        <View style={isTablet && styles.tabletText}>
          {heldNames.length > 0 ? (
            <AppText
              variant={isTablet ? 'display' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              testID="held-notes"
            >
              {heldNames.join(' · ')}
            </AppText>
          ) : (
            <AppText
              variant={isTablet ? 'body' : 'secondary'}
              color="textMuted"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              Nothing here is scored. The boxed letters are computer keys.
            </AppText>
          )}
        </View>
      </View>
      <PianoKeyboard layout={layout} height={keyHeight}>
        <PianoKeys
          layout={layout}
          height={keyHeight}
          keyStates={Object.fromEntries(heldPitches.map((pitch) => [pitch, HELD_KEY]))}
          noteNames={noteNames}
          computerOctave={octave}
        />
      </PianoKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  piano: { position: 'absolute', inset: 0, paddingTop: spacing.sm },
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tabletText: { height: 64, justifyContent: 'center' },
});
