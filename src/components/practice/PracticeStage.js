import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { listPitchesByFrequency } from '../../domain/practice/keyboardLayout';
import { useCursorPosition } from '../../hooks/useCursorPosition';
import { useKeyMonitor } from '../../hooks/useKeyMonitor';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePracticeKeyboard } from '../../hooks/usePracticeKeyboard';
import { useStore } from '../../hooks/useStore';
import PianoKeyboard from '../keyboard/PianoKeyboard';
import BarStrip, { BAR_STRIP_HEIGHT } from './BarStrip';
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

/** The bar strip, the falling notes or the score, and the keyboard. An open `panel` replaces the prompts. */
export default function PracticeStage({
  session,
  lesson,
  song,
  arrangement,
  width,
  panel,
  onBarsPress,
  onBarPress,
}) {
  const { inputs, settings } = useServices();
  const { height: windowHeight, isTablet } = useLayout();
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
  const keyboardRatio = (hasWideKeys ? 0.3 : 0.26) - (isClassic && isTablet ? 0.08 : 0);
  const keyboardHeight = Math.max(
    MIN_KEYBOARD_HEIGHT,
    Math.min(windowHeight * keyboardRatio, layout.whiteKeyWidth * MAX_KEY_LENGTH_RATIO)
  );
  const music = { session, song, arrangement, position };

  return (
    <View style={[styles.stage, { width }]}>
      <BarStrip session={session} onPress={onBarsPress} />
      <View style={styles.music} onLayout={handleLayout}>
        {isClassic ? (
          <View style={[styles.score, isTablet && styles.belowPrompts]}>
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
              isOverScore={isClassic && !isTablet}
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
  belowPrompts: { paddingTop: sizes.touchTarget + 2 * spacing.sm },
  overlay: {
    position: 'absolute',
    top: BAR_STRIP_HEIGHT + spacing.sm,
    left: 0,
    right: 0,
    zIndex: 2,
    pointerEvents: 'box-none',
  },
});
