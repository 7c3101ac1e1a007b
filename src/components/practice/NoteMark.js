import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/tokens';
import ResultPill from './ResultPill';

export const MARK_WIDTH = 120;

const HIT_VISIBLE_MS = 200;
const ERROR_VISIBLE_MS = 700;

/** Shows the result of `mark` above its key, then fades. */
function NoteMark({ mark, left, hasTitle }) {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const visibleMs = mark.result === 'hit' ? HIT_VISIBLE_MS : ERROR_VISIBLE_MS;
    const fade = withTiming(0, { duration: MOTION_DURATION_MS });
    opacity.set(1);
    opacity.set(withDelay(visibleMs, fade, ReduceMotion.Never));
  }, [mark, opacity]);

  return (
    <Animated.View style={[styles.mark, { left }, hasTitle && styles.raised, fadeStyle]}>
      <ResultPill result={mark.result} hasTitle={hasTitle} />
    </Animated.View>
  );
}

export default memo(NoteMark);

const styles = StyleSheet.create({
  mark: { position: 'absolute', bottom: 6, width: MARK_WIDTH, alignItems: 'center' },
  raised: { zIndex: 1 },
});
