import { MAX_PITCH, MIN_PITCH } from '../../music/pitch';
import { SEMITONE_COUNT } from './bands';
import { createGroup, createLayer } from './layer';
import { DYNAMIC_RANGE_DB, LONG_WINDOW, SHORT_WINDOW } from './spectrogram';
import weights from './weights.generated.json';

export const KEY_COUNT = MAX_PITCH - MIN_PITCH + 1;

// The features equal those of compute_screener_features in training/audio/detector.py.
const SEMITONE_OFFSETS = [-12, -1, 0, 1, 12, 19, 24, 28, 31];
const FEATURE_COUNT = 3;
const RISE_MARGIN_DB = 2;
const LOUDNESS_RANGE_DB = 45;

/** Returns a linked list of the features that `key` reads, each with its row of `layerWeights`. */
function linkInputs(key, features, layerWeights) {
  let next = null;
  SEMITONE_OFFSETS.forEach((offset, slot) =>
    features[key + offset]?.forEach((feature, featureIndex) => {
      next = { feature, weight: layerWeights[slot * FEATURE_COUNT + featureIndex], next };
    })
  );
  return next;
}

/** Applies the network, which has eight hidden units, to one key's inputs. */
function scoreKey({ firstInput, biases }, head) {
  let { a, b, c, d, e, f, g, h } = biases;
  for (let input = firstInput; input; input = input.next) {
    const { value } = input.feature;
    if (value <= 0) continue;
    const { weight } = input;
    a += value * weight.a;
    b += value * weight.b;
    c += value * weight.c;
    d += value * weight.d;
    e += value * weight.e;
    f += value * weight.f;
    g += value * weight.g;
    h += value * weight.h;
  }
  return (
    (a > 0 ? a * head.a : 0) +
    (b > 0 ? b * head.b : 0) +
    (c > 0 ? c * head.c : 0) +
    (d > 0 ? d * head.d : 0) +
    (e > 0 ? e * head.e : 0) +
    (f > 0 ? f * head.f : 0) +
    (g > 0 ? g * head.g : 0) +
    (h > 0 ? h * head.h : 0)
  );
}

/** Returns a function that gives every key a cheap logit of an onset in the judged frame. */
export function createScreener(spectrogram) {
  const [layer] = createLayer(weights.screener);
  const head = createGroup(weights.screenerHead.weights.flat());
  const [[headBias]] = weights.screenerHead.biases;
  const features = Array.from({ length: SEMITONE_COUNT }, () =>
    Array.from({ length: FEATURE_COUNT }, () => ({ value: 0 }))
  );
  const keyInputs = layer.biases.map((biases, key) => ({
    firstInput: linkInputs(key, features, layer.weights),
    biases,
  }));
  const scores = new Float32Array(KEY_COUNT);

  const getLevels = (window, frameOffset) =>
    spectrogram.getSpectrum(window, frameOffset).semitoneLevels;

  function updateRises(featureIndex, window, frameDistance) {
    const floor = spectrogram.getReferenceLevel() - DYNAMIC_RANGE_DB;
    const before = getLevels(window, -frameDistance);
    const after = getLevels(window, frameDistance);
    for (let semitone = 0; semitone < SEMITONE_COUNT; semitone++) {
      const level = before[semitone];
      const riseDb = after[semitone] - (level > floor ? level : floor) - RISE_MARGIN_DB;
      features[semitone][featureIndex].value = riseDb / 10;
    }
  }

  function updateLoudness(featureIndex) {
    const quietLevel = spectrogram.getReferenceLevel() - LOUDNESS_RANGE_DB;
    const levels = getLevels(LONG_WINDOW, 2);
    for (let semitone = 0; semitone < SEMITONE_COUNT; semitone++) {
      features[semitone][featureIndex].value = (levels[semitone] - quietLevel) / 20;
    }
  }

  return function screenKeys() {
    updateRises(0, LONG_WINDOW, 2);
    updateRises(1, SHORT_WINDOW, 1);
    updateLoudness(2);
    for (let key = 0; key < KEY_COUNT; key++) {
      scores[key] = headBias + scoreKey(keyInputs[key], head);
    }
    return scores;
  };
}
