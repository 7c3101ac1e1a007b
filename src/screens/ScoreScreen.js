import FileX from 'lucide-react-native/icons/file-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import LoadingState from '../components/LoadingState';
import ExportPdfButton from '../components/notation/ExportPdfButton';
import NoteEditor from '../components/notation/NoteEditor';
import ScoreHint from '../components/notation/ScoreHint';
import ScoreCard from '../components/notation/ScoreCard';
import SystemList from '../components/notation/SystemList';
import { useCorrections } from '../components/notation/useCorrections';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SegmentedControl from '../components/SegmentedControl';
import { LEVEL_NAMES, LEVELS } from '../constants/levels';
import { spacing } from '../constants/tokens';
import { useLesson } from '../hooks/useLesson';
import { useSong } from '../hooks/useSong';

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, title: LEVEL_NAMES[value] }));

export default function ScoreScreen({ navigation, route }) {
  const { songId, level } = route.params;
  const song = useSong(songId);
  const insets = useSafeAreaInsets();
  const { lesson, error } = useLesson(songId, level);
  const { selectedNoteId, selectNote, correctNote, undoCorrection, canUndo } = useCorrections(
    song,
    level
  );
  const hasFailed = !song || Boolean(error);
  const isEditable = song?.source === 'import';
  const note = hasFailed
    ? undefined
    : lesson?.arrangement.notes.find(({ id }) => id === selectedNoteId);

  const header = (
    <ScreenHeader title={song?.title} onBack={navigation.goBack}>
      {isEditable && (
        <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={undoCorrection} />
      )}
      {!hasFailed && <ExportPdfButton songId={songId} level={level} isIconOnly />}
    </ScreenHeader>
  );
  const editor = note && (
    <NoteEditor
      {...lesson}
      note={note}
      onSelect={selectNote}
      onCorrect={(correction) => correctNote(note, correction)}
    />
  );

  return (
    <Screen
      isWide
      isScrollable={false}
      header={header}
      footer={editor}
      contentStyle={[styles.content, !note && { paddingBottom: spacing.sm + insets.bottom }]}
    >
      {song && !note && (
        <SegmentedControl
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={(nextLevel) => navigation.setParams({ level: nextLevel })}
        />
      )}
      {hasFailed && (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="We couldn’t open this score"
          message="Go back and try again. If it still won’t open, import the song again."
          style={styles.fill}
        >
          <Button title="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {!lesson && !hasFailed && <LoadingState message="Opening the score…" />}
      {lesson && !hasFailed && (
        <ScoreCard testID="full-score" style={styles.fill}>
          {(size) => (
            <SystemList
              key={lesson.arrangement.level}
              {...lesson}
              size={size}
              selectedNote={note}
              onSelect={isEditable ? selectNote : undefined}
            />
          )}
        </ScoreCard>
      )}
      {lesson && isEditable && !note && <ScoreHint song={lesson.song} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 12, paddingTop: spacing.xs },
  fill: { flex: 1 },
});
