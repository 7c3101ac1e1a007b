import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '../contexts/ServicesContext';
import { findPitchAt } from '../domain/practice/keyboardLayout';
import { createTouchTracker } from '../domain/practice/touchTracker';

export const KEYBOARD_GESTURE_ID = 'piano-keyboard-gesture';

function createTouchHandlers(inputs) {
  const tracker = createTouchTracker({
    onKeyDown: (pitch) => inputs.emit({ type: 'noteOn', pitch }),
    onKeyUp: (pitch) => inputs.emit({ type: 'noteOff', pitch }),
  });
  // A finger keeps the geometry that it came down on, so a scroll does not slide a new key under it.
  const geometryByTouch = new Map();
  let currentGeometry = null;

  function moveTouch({ id, x, y }) {
    if (!geometryByTouch.has(id)) return;
    const { layout, scrollOffset, height } = geometryByTouch.get(id);
    tracker.moveTouch(id, findPitchAt(layout, x + scrollOffset, y / height));
  }

  function startTouch(touch) {
    geometryByTouch.set(touch.id, currentGeometry);
    moveTouch(touch);
  }

  function endTouch({ id }) {
    geometryByTouch.delete(id);
    tracker.moveTouch(id, null);
  }

  return {
    setGeometry(geometry) {
      currentGeometry = geometry;
    },
    handleDown: ({ changedTouches }) => changedTouches.forEach(startTouch),
    handleMove: ({ changedTouches }) => changedTouches.forEach(moveTouch),
    handleUp: ({ changedTouches }) => changedTouches.forEach(endTouch),
    releaseAll() {
      geometryByTouch.clear();
      tracker.releaseAll();
    },
  };
}

/** Returns a gesture that hit-tests every finger on one surface, and emits on-screen note events. */
export function useKeyTouches({ layout, scrollOffset, height }) {
  const { inputs } = useServices();
  const [handlers] = useState(() => createTouchHandlers(inputs));

  useEffect(
    () => handlers.setGeometry({ layout, scrollOffset, height }),
    [handlers, height, layout, scrollOffset]
  );
  useEffect(() => handlers.releaseAll, [handlers]);

  // The gesture never activates, so a held key does not cancel a press on another control.
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(KEYBOARD_GESTURE_ID)
        .manualActivation(true)
        .runOnJS(true)
        .onTouchesDown(handlers.handleDown)
        .onTouchesMove(handlers.handleMove)
        .onTouchesUp(handlers.handleUp)
        .onTouchesCancelled(handlers.releaseAll)
        .onFinalize(handlers.releaseAll),
    [handlers]
  );
}
