const DECAY = 0.97;
// A note's own attack moves its peaks too, so the newest frames do not count as moving.
const ATTACK_FRAME_COUNT = 5;
// Piano music stays below the first share of moving peaks, and speech reaches the second.
const MOVING_SHARE_RANGE = [0.33, 0.48];

/** Judges from about the last second whether the sound is speech or noise and not a piano. */
export function createSpeechGate() {
  const movingSums = new Array(ATTACK_FRAME_COUNT + 1).fill(0);
  let totalSum = 0;

  return {
    addPeaks(peaks) {
      let movingSum = movingSums[ATTACK_FRAME_COUNT] * DECAY;
      totalSum *= DECAY;
      for (const { amplitude, isSteady } of peaks) {
        totalSum += amplitude;
        if (!isSteady) movingSum += amplitude;
      }
      movingSums.shift();
      movingSums.push(movingSum);
    },
    /** Returns 0 for a piano or silence, up to 1 for speech or noise. */
    getSpeechScore() {
      const [low, high] = MOVING_SHARE_RANGE;
      const movingShare = totalSum > 0 ? movingSums[0] / totalSum : 0;
      return Math.min(1, Math.max(0, (movingShare - low) / (high - low)));
    },
  };
}
