import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { getNoteName } from '../../domain/music/pitch';
import { getExcerpt } from '../../domain/progress/excerpt';
import Banner from '../Banner';
import Card from '../Card';
import LoadingState from '../LoadingState';
import StaffSnippet from '../notation/StaffSnippet';
import HandIllustration from './HandIllustration';
import KeyboardIllustration from './KeyboardIllustration';

function labelMelody(notes) {
  const labelledHand = notes.some((note) => note.hand === 'R') ? 'R' : 'L';
  const isChordNote = (note) =>
    notes.some(
      (other) => other !== note && other.hand === note.hand && other.startBeat === note.startBeat
    );
  const isMonophonic = new Set(notes.map((note) => note.startBeat)).size === notes.length;
  return notes.map((note) =>
    (isMonophonic || note.hand === labelledHand) && !isChordNote(note)
      ? { ...note, label: getNoteName(note.pitch, note.spelling) }
      : note
  );
}

function Hands({ notes }) {
  return (
    <View style={styles.hands}>
      {['L', 'R'].map((hand) => {
        const fingers = notes.filter((note) => note.hand === hand).map((note) => note.finger);
        return (
          fingers.length > 0 && <HandIllustration key={hand} hand={hand} activeFingers={fingers} />
        );
      })}
    </View>
  );
}

/** The lesson's pictures. Each is drawn from the illustrated bars of its piece, so they always agree. */
export default function LessonIllustrations({ lesson, piece, error }) {
  if (error) {
    const message = 'We couldn’t draw this lesson. Go back and open it again.';
    return <Banner icon={TriangleAlert} tone="danger" message={message} />;
  }
  if (!piece) return <LoadingState message="Preparing the lesson…" style={styles.loading} />;

  const { notes, ...staffProps } = getExcerpt(piece, lesson);
  const hasIllustration = (kind) => lesson.illustrations.includes(kind);

  return (
    <View style={styles.stack}>
      {hasIllustration('staff') && (
        <StaffSnippet
          notes={labelMelody(notes)}
          {...staffProps}
          accessibilityLabel={`An extract from ${piece.song.title}`}
        />
      )}
      {hasIllustration('keyboard') && (
        <Card style={styles.card}>
          {hasIllustration('hand') && <Hands notes={notes} />}
          <KeyboardIllustration notes={notes} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  loading: { minHeight: 190 },
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  hands: { flexDirection: 'row', justifyContent: 'center' },
});
