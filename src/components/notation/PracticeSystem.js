import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing } from '../../constants/tokens';
import { engraveToFit } from '../../domain/notation/layout/engraveToFit';
import { createCursorTrack } from './cursorGeometry';
import PracticeBars from './PracticeBars';
import ScoreCursor from './ScoreCursor';
import ScoreLine from './ScoreLine';

/** One justified system of the two-system layout. `layout` holds the options of `engraveToFit`. */
export default function PracticeSystem({
  notation,
  spec,
  layout,
  scoreBeat,
  currentBar,
  loop,
  getNoteStyle,
  dimmedHand,
  onBarPress,
}) {
  const { line, scale } = useMemo(
    () => engraveToFit(notation, spec, layout),
    [notation, spec, layout]
  );
  const track = useMemo(() => createCursorTrack(line.bars), [line]);
  const currentIndex = spec.bars.indexOf(currentBar);

  return (
    <Animated.View
      testID="practice-system"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.system}
    >
      <PracticeBars
        line={line}
        scale={scale}
        barTable={notation.barTable}
        loop={loop}
        onBarPress={onBarPress}
      />
      <ScoreLine line={line} scale={scale} dimmedHand={dimmedHand} getNoteStyle={getNoteStyle} />
      {currentIndex >= 0 && (
        <ScoreCursor
          scoreBeat={scoreBeat}
          track={track}
          currentIndex={currentIndex}
          scale={scale}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  system: { maxHeight: '100%', justifyContent: 'center', paddingVertical: spacing.md },
});
