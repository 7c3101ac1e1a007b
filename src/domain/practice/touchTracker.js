/**
 * Turns the pitches under several fingers into key presses and releases. A key stays down while any
 * finger is on it.
 */
export function createTouchTracker({ onKeyDown, onKeyUp }) {
  const pitchByTouch = new Map();
  const isHeld = (pitch) => [...pitchByTouch.values()].includes(pitch);

  /** Puts the finger `touchId` on `pitch`, or on no key if `pitch` is `null`. */
  function moveTouch(touchId, pitch) {
    const previousPitch = pitchByTouch.get(touchId) ?? null;
    if (pitch === previousPitch) return;
    pitchByTouch.delete(touchId);
    if (previousPitch !== null && !isHeld(previousPitch)) onKeyUp(previousPitch);
    if (pitch === null) return;
    const wasHeld = isHeld(pitch);
    pitchByTouch.set(touchId, pitch);
    if (!wasHeld) onKeyDown(pitch);
  }

  return {
    moveTouch,
    releaseAll: () => [...pitchByTouch.keys()].forEach((touchId) => moveTouch(touchId, null)),
  };
}
