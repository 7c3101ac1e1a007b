import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../constants/tokens';

/** Returns the animated style that scrolls the keyboard, or a view aligned with it, to `scrollOffset`. */
export function useScrollStyle(scrollOffset) {
  return useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(-scrollOffset, { duration: MOTION_DURATION_MS }) }],
    }),
    [scrollOffset]
  );
}
