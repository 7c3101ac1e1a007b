import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../contexts/PaletteContext';
import { findTrackBar, getCursorX } from './cursorGeometry';

const CURSOR_WIDTH = 26;

/** A band that follows `scoreBeat` along `track` on the UI thread. `scrollX` is a shared value. */
export default function ScoreCursor({ scoreBeat, track, currentIndex, scale, scrollX }) {
  const { colors } = useTheme();
  const width = CURSOR_WIDTH * scale;
  const position = useAnimatedStyle(() => {
    const x = getCursorX(findTrackBar(track, currentIndex, scoreBeat.value), scoreBeat.value);
    return { transform: [{ translateX: (x - (scrollX ? scrollX.value : 0)) * scale - width / 2 }] };
  });

  return (
    <Animated.View
      testID="score-cursor"
      style={[styles.cursor, { width, backgroundColor: colors.scoreCursor }, position]}
    />
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: 0,
    top: 8,
    bottom: 8,
    borderRadius: 8,
    pointerEvents: 'none',
  },
});
