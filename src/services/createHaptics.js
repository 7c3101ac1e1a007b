/** Haptic feedback behind the `hapticsEnabled` setting. */
export function createHaptics({ vibrator, settings }) {
  return {
    /** @param {'tap'|'step'|'success'|'error'} feedbackKind */
    play(feedbackKind) {
      if (settings.store.getState().hapticsEnabled) vibrator.play(feedbackKind);
    },
  };
}
