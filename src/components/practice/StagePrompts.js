import Flag from 'lucide-react-native/icons/flag';
import Headphones from 'lucide-react-native/icons/headphones';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import { WRONG_KEYS_BEFORE_HINT } from '../../domain/practice/waitMatcher';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Chip from '../Chip';
import OctaveControl from '../keyboard/OctaveControl';

const OVER_SCORE_WIDTH = 272;
const UNSCORED_NOTICE_LEAD_MS = 1000;
const UNSCORED_MESSAGES = {
  denseChord: 'More than 4 notes at once: not scored',
  outOfRange: 'Beyond your keyboard: not scored',
};

const needsHint = (state) => state.isWaiting && state.wrongKeyCount >= WRONG_KEYS_BEFORE_HINT;

function getMessage(state, noteNames) {
  const { status, dueNotes, notes, scrollMs, isListening } = state;
  if (isListening || status === 'ended') return null;
  if (status === 'paused') return 'Press play to carry on';
  if (status === 'ready') {
    return dueNotes.length > 0 ? 'Play the first note to start' : 'Press play to start';
  }
  if (needsHint(state)) {
    const system = noteNames === 'off' ? 'letters' : noteNames;
    return `Play ${dueNotes.map((note) => getNoteLabel(system, note.pitch, note.spelling)).join(' + ')}`;
  }
  if (state.raisedPassIndex === state.playedBar.passIndex) {
    return `Good pass. Now at ${state.options.tempoPct}%`;
  }
  const unscoredNote = notes.find(
    (note) =>
      UNSCORED_MESSAGES[note.role] &&
      note.endMs > scrollMs &&
      note.startMs < scrollMs + UNSCORED_NOTICE_LEAD_MS
  );
  return unscoredNote ? UNSCORED_MESSAGES[unscoredNote.role] : null;
}

/** What the player can do next. With `isOverScore`, it stays over the bars furthest from the cursor. */
export default function StagePrompts({ session, isOverScore, hasOctaveControl }) {
  const { inputs, settings } = useServices();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useLayout();
  const noteNames = useStore(settings.store, (state) => state.noteNames);
  const isMicrophone = useStore(inputs.store, (state) => state.activeInput === 'mic');
  const message = useStore(session.store, (state) => getMessage(state, noteNames));
  const isPlaying = useStore(session.store, (state) => state.status === 'playing');
  const isListening = useStore(session.store, (state) => state.isListening);
  const hasScoredNotes = useStore(session.store, (state) => state.hasScoredNotes);
  const canSkip = useStore(
    session.store,
    (state) => needsHint(state) || (isMicrophone && state.options.waitMode && !state.isListening)
  );
  const renderChip = (icon, title, onPress) => (
    <Chip icon={icon} title={title} onPress={onPress} style={styles.floating} />
  );

  return (
    <View
      style={[
        styles.prompts,
        isOverScore && [styles.overScore, { maxWidth: OVER_SCORE_WIDTH * fontScale }],
      ]}
    >
      {message ? (
        <View style={[styles.message, styles.floating]}>
          <AppText
            variant="secondaryStrong"
            color="accentText"
            maxFontSizeMultiplier={1.25}
            aria-live="polite"
          >
            {message}
          </AppText>
        </View>
      ) : null}
      {isPlaying && canSkip && renderChip(SkipForward, 'Skip note', session.skipChord)}
      {isListening && renderChip(Square, 'Stop listening', session.pause)}
      {!isPlaying && renderChip(Headphones, 'Listen', session.startListening)}
      {!isPlaying && hasScoredNotes && renderChip(RotateCcw, 'Start again', session.restart)}
      {!isPlaying && hasScoredNotes && renderChip(Flag, 'See result', session.endTake)}
      {hasOctaveControl && !isListening && <OctaveControl />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    prompts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    overScore: {
      alignSelf: 'flex-end',
      justifyContent: 'flex-end',

      gap: spacing.xs,
      padding: spacing.xs,
    },
    floating: { boxShadow: `0 1px 6px ${colors.shadow}` },
    message: {
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
      pointerEvents: 'none',
    },
  });
