import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../contexts/ServicesContext';
import { getMotionPosition } from '../domain/practice/transport';

/** Time in which the cursor catches up with a jump, such as a note played early in wait mode. */
const CATCH_UP_MS = 120;

/** Longer than any bar: the animation is renewed from the clock on each. */
const HORIZON_MS = 120000;

// The scrolling is the content, not a decoration, so reduced motion does not stop it.
const animatePosition = (positionMs, duration) =>
  withTiming(positionMs, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });

function createAnimation(motion, timeMs) {
  const caughtUpMs = getMotionPosition(motion, timeMs + CATCH_UP_MS);
  const targetMs = getMotionPosition(motion, timeMs + HORIZON_MS);
  return withSequence(
    ReduceMotion.Never,
    animatePosition(caughtUpMs, CATCH_UP_MS),
    animatePosition(targetMs, (targetMs - caughtUpMs) / motion.rate)
  );
}

/** Returns the session's position in score time, as a shared value that moves on the UI thread. */
export function useCursorPosition(session) {
  const { clock } = useServices();
  const position = useSharedValue(session.store.getState().motion.anchorPositionMs);

  useEffect(() => {
    let previous = session.store.getState();
    return session.store.subscribe((state) => {
      const { motion, timeline, playedBar } = state;
      if (timeline !== previous.timeline) position.set(getMotionPosition(motion, clock.now()));
      if (motion !== previous.motion || playedBar !== previous.playedBar) {
        position.set(createAnimation(motion, clock.now()));
      }
      previous = state;
    });
  }, [clock, position, session]);

  return position;
}
