import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE, spacing } from '../../constants/tokens';
import { getPitchName } from '../../domain/music/pitch';
import { createAddCorrection, createPitchCorrection } from '../../domain/notation/noteEdits';
import { useLayout } from '../../hooks/useLayout';
import { formatBarTitle } from '../../utils/formatBars';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';

// With five 48 dp finger segments, this fills a 320 dp screen.
const LABEL_WIDTH = 36;
const PITCH_STEPS = [
  { semitones: -12, icon: ChevronsDown, label: 'Down an octave' },
  { semitones: -1, icon: ArrowDown, label: 'Down a semitone' },
  { semitones: 1, icon: ArrowUp, label: 'Up a semitone' },
  { semitones: 12, icon: ChevronsUp, label: 'Up an octave' },
];
const HAND_OPTIONS = [
  { value: 'L', title: 'L', label: 'Left hand', color: 'leftHand' },
  { value: 'R', title: 'R', label: 'Right hand', color: 'rightHand' },
];
const FINGER_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({
  value,
  title: String(value),
  label: `Finger ${value}`,
}));

/** The controls for the selected `note`. `onCorrect` receives a correction. */
export default function NoteEditor({ song, arrangement, note, onSelect, onCorrect }) {
  const fontScale = Math.min(MAX_FONT_SCALE, useLayout().fontScale);
  const { notes, level } = arrangement;
  const { keyFifths } = song.barTable[note.bar - 1];
  const handNotes = notes.filter(({ hand }) => hand === note.hand);
  const noteIndex = handNotes.indexOf(note);
  const addCorrection = createAddCorrection(notes, note, keyFifths);
  const noteId = note.id;

  function renderNeighbourButton(neighbour, icon, label) {
    const handlePress = () => onSelect(neighbour.id);
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="plain"
        disabled={!neighbour}
        onPress={handlePress}
      />
    );
  }

  function renderPitchButton({ semitones, icon, label }) {
    const correction = createPitchCorrection(notes, note, semitones);
    const handlePress = () => onCorrect(correction);
    return (
      <IconButton
        key={label}
        icon={icon}
        label={label}
        disabled={!correction}
        onPress={handlePress}
        style={styles.grow}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <View style={styles.heading}>
        <View style={styles.name} aria-live="polite">
          <AppText variant="heading" role="heading">
            {getPitchName(note.pitch, note.spelling)}
          </AppText>
          <AppText variant="secondary">{formatBarTitle(song, note.bar)}</AppText>
        </View>
        {renderNeighbourButton(handNotes[noteIndex - 1], ChevronLeft, 'Previous note')}
        {renderNeighbourButton(handNotes[noteIndex + 1], ChevronRight, 'Next note')}
        <IconButton icon={Check} label="Done" variant="primary" onPress={() => onSelect(null)} />
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          Pitch
        </AppText>
        {PITCH_STEPS.map(renderPitchButton)}
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
          Finger
        </AppText>
        <SegmentedControl
          label="Finger"
          options={FINGER_OPTIONS}
          value={note.finger}
          onChange={(finger) =>
            finger !== note.finger && onCorrect({ type: 'finger', noteId, level, finger })
          }
          style={styles.grow}
        />
      </View>
      <View style={styles.row}>
        <SegmentedControl
          label="Hand"
          options={HAND_OPTIONS}
          value={note.hand}
          onChange={(hand) => hand !== note.hand && onCorrect({ type: 'hand', noteId, hand })}
          isFitted
        />
        <Button
          title="Add note"
          label="Add a note to this chord"
          variant="secondary"
          isCompact
          disabled={!addCorrection}
          onPress={() => onCorrect(addCorrection)}
          style={styles.grow}
        />
        <IconButton
          icon={Trash}
          label="Delete note"
          onPress={() => onCorrect({ type: 'delete', noteId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grow: { flex: 1 },
});
