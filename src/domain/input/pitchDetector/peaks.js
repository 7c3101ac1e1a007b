import { FFT_LENGTH, SAMPLE_RATE } from './powerSpectrum';

// About 200-1600 Hz, where partials are resolved and string stiffness has not yet sharpened them.
const FIRST_BIN = 25;
const END_BIN = 205;
const MIN_PEAK_TO_VALLEY_RATIO = 30;
const MAX_DRIFT_CENTS = 5;

/** Returns the distance from A4 of the peak at `bin`, by parabolic interpolation. */
function measurePeakCents(powers, bin) {
  const below = Math.log(powers[bin - 1] / powers[bin]);
  const above = Math.log(powers[bin + 1] / powers[bin]);
  const position = bin + (below - above) / (2 * (below + above));
  return 1200 * Math.log2((position * SAMPLE_RATE) / FFT_LENGTH / 440);
}

/**
 * Returns a function that lists the peaks of consecutive power spectra as `{cents, amplitude, isSteady}`.
 * A string's partials are steady from one frame to the next; the peaks of speech and noise move.
 */
export function createPeakFinder() {
  let previousPeaks = new Map();

  return function findPeaks(powers) {
    const peaks = new Map();
    for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
      const power = powers[bin];
      if (power <= powers[bin - 1] || power <= powers[bin + 1]) continue;
      if (power < MIN_PEAK_TO_VALLEY_RATIO * Math.min(powers[bin - 3], powers[bin + 3])) continue;
      const cents = measurePeakCents(powers, bin);
      const isSteady = Math.abs(cents - previousPeaks.get(bin)?.cents) < MAX_DRIFT_CENTS;
      peaks.set(bin, { cents, amplitude: Math.sqrt(power), isSteady });
    }
    previousPeaks = peaks;
    return [...peaks.values()];
  };
}
