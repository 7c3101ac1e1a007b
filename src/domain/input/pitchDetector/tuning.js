import { FFT_LENGTH, SAMPLE_RATE } from './powerSpectrum';

// About 200-1600 Hz, where partials are resolved and string stiffness has not yet sharpened them.
const FIRST_BIN = 25;
const END_BIN = 205;
const MIN_PEAK_TO_VALLEY_RATIO = 30;
const MAX_DRIFT_CENTS = 5;
const EVIDENCE_DECAY = 0.999;
const MIN_COHERENCE = 0.5;
// Partials of a piano in tune lie this far above equal temperament on average.
const INHARMONICITY_CENTS = 2;
const AMBIGUOUS_CENTS = 38;
const MAX_TUNING_CENTS = 100 - AMBIGUOUS_CENTS;
const VOTES_TO_REINTERPRET = 3;

const wrapCents = (cents) => cents - 100 * Math.round(cents / 100);

/** Returns the distance from A4 of the peak at `bin`, by parabolic interpolation. */
function measurePeakCents(powers, bin) {
  const below = Math.log(powers[bin - 1] / powers[bin]);
  const above = Math.log(powers[bin + 1] / powers[bin]);
  const position = bin + (below - above) / (2 * (below + above));
  return 1200 * Math.log2((position * SAMPLE_RATE) / FFT_LENGTH / 440);
}

/** Follows the piano's distance from A440, as the circular mean of steady spectral peaks. */
export function createTuningEstimator() {
  let previousPeaks = new Map();
  let sumX = 0;
  let sumY = 0;
  let totalWeight = 0;
  let tuningCents = 0;
  let reinterpretationVotes = 0;

  function addFrame(powers) {
    const peaks = new Map();
    sumX *= EVIDENCE_DECAY;
    sumY *= EVIDENCE_DECAY;
    totalWeight *= EVIDENCE_DECAY;
    for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
      const power = powers[bin];
      if (power <= powers[bin - 1] || power <= powers[bin + 1]) continue;
      if (power < MIN_PEAK_TO_VALLEY_RATIO * Math.min(powers[bin - 3], powers[bin + 3])) continue;
      const cents = measurePeakCents(powers, bin);
      peaks.set(bin, cents);
      // Speech and noise have peaks too, but they move from one frame to the next.
      if (Math.abs(cents - previousPeaks.get(bin)) < MAX_DRIFT_CENTS) {
        const weight = Math.sqrt(power);
        const angle = (2 * Math.PI * (cents - INHARMONICITY_CENTS)) / 100;
        sumX += weight * Math.cos(angle);
        sumY += weight * Math.sin(angle);
        totalWeight += weight;
      }
    }
    previousPeaks = peaks;
    if (Math.hypot(sumX, sumY) > MIN_COHERENCE * totalWeight) {
      const measuredCents = (100 * Math.atan2(sumY, sumX)) / (2 * Math.PI);
      const continuedCents = tuningCents + wrapCents(measuredCents - tuningCents);
      tuningCents = Math.abs(continuedCents) > MAX_TUNING_CENTS ? measuredCents : continuedCents;
    }
  }

  /** A piano 50 cents sharp sounds like one 50 cents flat, a key higher. The lesson settles it. */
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

  return { addFrame, addHeardPitch, getCents: () => tuningCents };
}
