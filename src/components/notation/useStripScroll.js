import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/tokens';
import { FADE_WIDTH } from '../../domain/notation/layout/createStrip';
import { findTrackBar, getLinearX } from './cursorGeometry';

// The cursor stays at this fraction of the view, which leaves most of it for reading ahead.
const CURSOR_RATIO = 0.25;
// A larger move in one frame is a seek, which is animated.
const MAX_FRAME_DISTANCE = 40;
const END_MARGIN = 12;

/** Returns the scroll range that keeps the ends of the piece, or all of a still loop, in view. */
function getScrollRange({ tiles, isStill }, viewWidth, loop) {
  const minScrollX = tiles[0].previousBar ? -Infinity : tiles[0].left - FADE_WIDTH / 2;
  const getRight = (tile) => tile.left + tile.line.width + END_MARGIN;
  if (!isStill) {
    return [minScrollX, Math.max(minScrollX, getRight(tiles[tiles.length - 1]) - viewWidth * 0.75)];
  }
  const [first, last] = loop.map((bar) => tiles.find((tile) => tile.bar === bar));
  const scrollX = Math.max(
    minScrollX,
    first.left - viewWidth * CURSOR_RATIO,
    getRight(last) - viewWidth
  );
  return [scrollX, scrollX];
}

/** Returns a shared value: the x, in drawing units, of the strip's left edge. */
export function useStripScroll({ scoreBeat, view, track, viewWidth, loop }) {
  const { currentIndex } = view;
  const [minScrollX, maxScrollX] = getScrollRange(view, viewWidth, loop);
  const targetX = useDerivedValue(() => {
    const x = getLinearX(findTrackBar(track, currentIndex, scoreBeat.value), scoreBeat.value);
    return Math.min(maxScrollX, Math.max(minScrollX, x - viewWidth * CURSOR_RATIO));
  });
  const scrollX = useSharedValue(0);
  const animatedOffset = useSharedValue(0);

  useAnimatedReaction(
    () => ({ x: targetX.value, offset: animatedOffset.value }),
    (current, previous) => {
      const distance = previous ? previous.x - current.x : 0;
      if (Math.abs(distance) > MAX_FRAME_DISTANCE && Math.abs(distance) < viewWidth) {
        animatedOffset.value = current.offset + distance;
        animatedOffset.value = withTiming(0, { duration: MOTION_DURATION_MS });
      }
      scrollX.value = current.x + animatedOffset.value;
    }
  );
  return scrollX;
}
