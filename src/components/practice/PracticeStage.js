import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { listPitchesByFrequency } from '../../domain/practice/keyboardLayout';
import { useCursorPosition } from '../../hooks/useCursorPosition';
import { useKeyMonitor } from '../../hooks/useKeyMonitor';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePracticeKeyboard } from '../../hooks/usePracticeKeyboard';
import { useStore } from '../../hooks/useStore';
import PianoKeyboard from '../keyboard/PianoKeyboard';
import ClassicScore from './ClassicScore';
import CountIn from './CountIn';
import FallingNotes from './FallingNotes';
import NoteMarks from './NoteMarks';
import PracticeKeys from './PracticeKeys';
import StageNotice from './StageNotice';
import StagePrompts from './StagePrompts';

const MAX_KEY_LENGTH_RATIO = 4.4;
const MIN_KEYBOARD_HEIGHT = 80;

function selectComputerOctave({ activeInput, hasUsedComputerKeys, computerOctave }) {
  return activeInput === 'computer' || hasUsedComputerKeys ? computerOctave : null;
}

/** The falling notes or the score, above the keyboard. An open `panel` replaces the prompts. */
export default function PracticeStage({
  session,
  lesson,
  song,
  arrangement,
  width,
  panel,
  onBarPress,
}) {
  const { inputs, settings } = useServices();
  const { height: windowHeight } = useLayout();
  const isClassic = useStore(settings.store, (state) => state.practiceStyle === 'classic');
  const computerOctave = useStore(inputs.store, selectComputerOctave);
  const isMicrophone = useStore(inputs.store, (state) => state.activeInput === 'mic');
  const position = useCursorPosition(session);
  const keyMonitor = useKeyMonitor(
    useMemo(
      () => (isMicrophone ? [] : listPitchesByFrequency(arrangement.notes)),
      [arrangement, isMicrophone]
    )
  );
  const { layout, scrollOffset, hasWideKeys, isTooNarrow } = usePracticeKeyboard({
    session,
    arrangement,
    width,
  });
  const [{ height }, handleLayout] = useMeasuredSize({ height: windowHeight / 2 });
  const keyboardHeight = Math.max(
    MIN_KEYBOARD_HEIGHT,
    Math.min(windowHeight * (hasWideKeys ? 0.3 : 0.26), layout.whiteKeyWidth * MAX_KEY_LENGTH_RATIO)
  );
  const music = { session, song, arrangement, position };

  return (
    <View style={[styles.stage, { width }]}>
      <View style={styles.music} onLayout={handleLayout}>
        {isClassic ? (
          <View style={styles.score}>
            <ClassicScore {...music} lesson={lesson} onBarPress={onBarPress} />
          </View>
        ) : (
          <FallingNotes {...music} layout={layout} scrollOffset={scrollOffset} height={height} />
        )}
        <NoteMarks session={session} layout={layout} scrollOffset={scrollOffset} />
        <CountIn session={session} />
      </View>
      <PianoKeyboard layout={layout} scrollOffset={scrollOffset} height={keyboardHeight}>
        <PracticeKeys
          session={session}
          keyMonitor={keyMonitor}
          layout={layout}
          height={keyboardHeight}
          computerOctave={computerOctave}
        />
      </PianoKeyboard>
      <View style={styles.overlay}>
        {panel ?? (
          <StageNotice session={session} isTooNarrow={isTooNarrow}>
            <StagePrompts
              session={session}
              isOnRight={isClassic}
              hasOctaveControl={computerOctave !== null}
            />
          </StageNotice>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  music: { flex: 1 },
  score: { flex: 1, paddingVertical: spacing.sm },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: 0,
    zIndex: 2,
    pointerEvents: 'box-none',
  },
});
