import { MAX_PITCH, MIN_PITCH } from '../../music/pitch';
import { SEMITONE_COUNT } from './bands';
import { appendEntry, applyLayer, createLayer, createSparseVector, GROUP_SIZE } from './layer';
import { DYNAMIC_RANGE_DB, LONG_WINDOW, SHORT_WINDOW } from './spectrogram';
import weights from './weights.generated.json';

export const KEY_COUNT = MAX_PITCH - MIN_PITCH + 1;

// The features equal those of compute_screener_features in training/audio/detector.py.
const SEMITONE_OFFSETS = [-12, -1, 0, 1, 12, 19, 24, 28, 31];
const FEATURE_COUNT = 3;
const RISE_MARGIN_DB = 2;
const LOUDNESS_RANGE_DB = 45;

/** Returns a function that gives every key a cheap logit of an onset in the judged frame. */
export function createScreener(spectrogram) {
  const layer = createLayer(weights.screener);
  const headWeights = weights.screenerHead.weights.flat();
  const [[headBias]] = weights.screenerHead.biases;
  const inputs = Array.from({ length: KEY_COUNT }, () =>
    createSparseVector(SEMITONE_OFFSETS.length * FEATURE_COUNT)
  );
  const hidden = new Float32Array(GROUP_SIZE);
  const scores = new Float32Array(KEY_COUNT);

  /** Gives a feature of `semitone` to every key that has it among its SEMITONE_OFFSETS. */
  function distributeFeature(semitone, feature, levelDb) {
    if (levelDb <= 0) return;
    for (let slot = 0; slot < SEMITONE_OFFSETS.length; slot++) {
      const key = semitone - SEMITONE_OFFSETS[slot];
      if (key >= 0 && key < KEY_COUNT) {
        appendEntry(inputs[key], slot * FEATURE_COUNT + feature, levelDb / 10);
      }
    }
  }

  function distributeRises(feature, window, frameDistance) {
    const floor = spectrogram.getReferenceLevel() - DYNAMIC_RANGE_DB;
    const before = spectrogram.getSpectrum(window, -frameDistance).semitoneLevels;
    const after = spectrogram.getSpectrum(window, frameDistance).semitoneLevels;
    for (let semitone = 0; semitone < SEMITONE_COUNT; semitone++) {
      const rise = after[semitone] - Math.max(before[semitone], floor) - RISE_MARGIN_DB;
      distributeFeature(semitone, feature, rise);
    }
  }

  return function screenKeys() {
    distributeRises(0, LONG_WINDOW, 2);
    distributeRises(1, SHORT_WINDOW, 1);
    const quietLevel = spectrogram.getReferenceLevel() - LOUDNESS_RANGE_DB;
    spectrogram.getSpectrum(LONG_WINDOW, 2).semitoneLevels.forEach((level, semitone) => {
      distributeFeature(semitone, 2, (level - quietLevel) / 2);
    });
    for (let key = 0; key < KEY_COUNT; key++) {
      applyLayer(layer, inputs[key], key, hidden);
      inputs[key].count = 0;
      let score = headBias;
      for (let unit = 0; unit < GROUP_SIZE; unit++) {
        if (hidden[unit] > 0) score += hidden[unit] * headWeights[unit];
      }
      scores[key] = score;
    }
    return scores;
  };
}
