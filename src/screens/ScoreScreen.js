import FileX from 'lucide-react-native/icons/file-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import LoadingState from '../components/LoadingState';
import ExportPdfButton from '../components/notation/ExportPdfButton';
import NoteEditor from '../components/notation/NoteEditor';
import ScoreHint from '../components/notation/ScoreHint';
import ScorePaper from '../components/notation/ScorePaper';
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
  const { selectedNoteId, selectNote, correct, undo, canUndo } = useCorrections(song, level);
  if (!song) return <Screen />;

  const isEditable = song.source === 'import';
  const note = lesson?.arrangement.notes.find(({ id }) => id === selectedNoteId);

  const header = (
    <ScreenHeader title={song.title} onBack={navigation.goBack}>
      {isEditable && <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={undo} />}
      <ExportPdfButton songId={songId} level={level} isIconOnly />
    </ScreenHeader>
  );
  const editor = note && (
    <NoteEditor
      {...lesson}
      note={note}
      onSelect={selectNote}
      onCorrect={(correction) => correct(note, correction)}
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
      {!note && (
        <SegmentedControl
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={(nextLevel) => navigation.setParams({ level: nextLevel })}
        />
      )}
      {error && (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="We couldn’t open this score"
          message="Try another level, or import the song again."
        />
      )}
      {!lesson && !error && <LoadingState message="Opening the score…" />}
      {lesson && (
        <ScorePaper testID="full-score" style={styles.paper}>
          {(size) => (
            <SystemList
              key={lesson.arrangement.level}
              {...lesson}
              size={size}
              selectedNote={note}
              onSelect={isEditable ? selectNote : undefined}
            />
          )}
        </ScorePaper>
      )}
      {lesson && isEditable && !note && <ScoreHint song={lesson.song} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 12, paddingTop: spacing.xs },
  paper: { flex: 1 },
});
