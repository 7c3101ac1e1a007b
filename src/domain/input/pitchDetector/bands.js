import { MIN_PITCH } from '../../music/pitch';
import { BIN_COUNT, FFT_LENGTH, SAMPLE_RATE } from './powerSpectrum';

// These values define the networks' input, so they equal those in training/audio/spectrum.py.
export const BANDS_PER_SEMITONE = 3;
export const SEMITONE_COUNT = 98;
export const BAND_COUNT = SEMITONE_COUNT * BANDS_PER_SEMITONE;
export const MIN_LEVEL_DB = -120;

const MIN_POWER = 10 ** (MIN_LEVEL_DB / 10);
const RELATIVE_BAND_WIDTH = 2 ** (1 / (12 * BANDS_PER_SEMITONE)) - 1;

/** Returns triangular filters, a third of a semitone apart, for a piano `tuningCents` sharp. */
export function createFilterbank(tuningCents) {
  return Array.from({ length: BAND_COUNT }, (_, band) => {
    const pitch = MIN_PITCH + (band - 1) / BANDS_PER_SEMITONE + tuningCents / 100;
    const centre = (440 * 2 ** ((pitch - 69) / 12) * FFT_LENGTH) / SAMPLE_RATE;
    const halfWidth = Math.max(1, centre * RELATIVE_BAND_WIDTH);
    const firstBin = Math.ceil(centre - halfWidth);
    const weights = [];
    for (let bin = firstBin; bin < Math.min(centre + halfWidth, BIN_COUNT); bin++) {
      weights.push(1 - Math.abs(bin - centre) / halfWidth);
    }
    return { firstBin, weights };
  });
}

/** Returns the analysis of one window of silence, which `updateLevels` overwrites. */
export function createSpectrum() {
  return {
    powers: new Float32Array(BIN_COUNT),
    // After the bands come the means of their low, middle and high third.
    levels: new Float32Array(BAND_COUNT + 3).fill(MIN_LEVEL_DB),
    semitoneLevels: new Float32Array(SEMITONE_COUNT).fill(MIN_LEVEL_DB),
    peakLevel: MIN_LEVEL_DB,
  };
}

/** Derives the levels of `spectrum`, in dBFS, from its `powers`. */
export function updateLevels(spectrum, filterbank) {
  const { powers, levels, semitoneLevels } = spectrum;
  const { log10 } = Math;
  const thirdSums = [0, 0, 0];
  let peakLevel = MIN_LEVEL_DB;
  for (let semitone = 0, band = 0; semitone < SEMITONE_COUNT; semitone++) {
    let semitoneLevel = MIN_LEVEL_DB;
    for (const end = band + BANDS_PER_SEMITONE; band < end; band++) {
      const { firstBin, weights } = filterbank[band];
      let power = MIN_POWER;
      for (let index = 0, count = weights.length; index < count; index++) {
        power += weights[index] * powers[firstBin + index];
      }
      const level = 10 * log10(power);
      levels[band] = level;
      thirdSums[((3 * band) / BAND_COUNT) | 0] += level;
      if (level > semitoneLevel) semitoneLevel = level;
    }
    semitoneLevels[semitone] = semitoneLevel;
    if (semitoneLevel > peakLevel) peakLevel = semitoneLevel;
  }
  thirdSums.forEach((sum, third) => {
    levels[BAND_COUNT + third] = (3 * sum) / BAND_COUNT;
  });
  spectrum.peakLevel = peakLevel;
}
