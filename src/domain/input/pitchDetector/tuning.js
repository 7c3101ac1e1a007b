const EVIDENCE_DECAY = 0.999;
const MIN_COHERENCE = 0.5;
// Partials of a piano in tune lie this far above equal temperament on average.
const INHARMONICITY_CENTS = 2;
const AMBIGUOUS_CENTS = 38;
const MAX_TUNING_CENTS = 100 - AMBIGUOUS_CENTS;
const VOTES_TO_REINTERPRET = 3;

const wrapCents = (cents) => cents - 100 * Math.round(cents / 100);

/** Follows the piano's distance from A440, as the circular mean of steady spectral peaks. */
export function createTuningEstimator() {
  let sumX = 0;
  let sumY = 0;
  let totalWeight = 0;
  let tuningCents = 0;
  let reinterpretationVotes = 0;

  function addPeaks(peaks) {
    sumX *= EVIDENCE_DECAY;
    sumY *= EVIDENCE_DECAY;
    totalWeight *= EVIDENCE_DECAY;
    for (const { cents, amplitude } of peaks.filter((peak) => peak.isSteady)) {
      const angle = (2 * Math.PI * (cents - INHARMONICITY_CENTS)) / 100;
      sumX += amplitude * Math.cos(angle);
      sumY += amplitude * Math.sin(angle);
      totalWeight += amplitude;
    }
    if (Math.hypot(sumX, sumY) > MIN_COHERENCE * totalWeight) {
      const measuredCents = (100 * Math.atan2(sumY, sumX)) / (2 * Math.PI);
      const continuedCents = tuningCents + wrapCents(measuredCents - tuningCents);
      tuningCents = Math.abs(continuedCents) > MAX_TUNING_CENTS ? measuredCents : continuedCents;
    }
  }

  /** A piano 50 cents sharp sounds like one 50 cents flat, a key higher. The expected pitches resolve the ambiguity. */
  function addHeardPitch(pitch, expectedPitches) {
    const direction = Math.sign(tuningCents);
    if (Math.abs(tuningCents) < AMBIGUOUS_CENTS || expectedPitches.has(pitch)) {
      reinterpretationVotes = Math.max(0, reinterpretationVotes - 1);
    } else if (expectedPitches.has(pitch + direction)) {
      reinterpretationVotes += 1;
      if (reinterpretationVotes >= VOTES_TO_REINTERPRET) {
        tuningCents -= 100 * direction;
        reinterpretationVotes = 0;
      }
    }
  }

  return { addPeaks, addHeardPitch, getCents: () => tuningCents };
}
