import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing } from '../../constants/tokens';
import { createCursorTrack } from './cursorGeometry';
import PracticeBars from './PracticeBars';
import ScoreCursor from './ScoreCursor';
import ScoreLine from './ScoreLine';

/** One justified system of the two-system layout. `line` and `scale` come from `engraveToFit`. */
export default function PracticeSystem({
  barTable,
  line,
  scale,
  scoreBeat,
  currentBar,
  loop,
  getNoteStyle,
  dimmedHand,
  onBarPress,
}) {
  const track = useMemo(() => createCursorTrack(line.bars), [line]);
  const currentIndex = line.bars.findIndex(({ bar }) => bar === currentBar);

  return (
    <Animated.View
      testID="practice-system"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.system}
    >
      <PracticeBars
        line={line}
        scale={scale}
        barTable={barTable}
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
