import { BAND_COUNT, BANDS_PER_SEMITONE } from './bands';
import { appendRectified, applyLayer, createLayer, createSparseVector, GROUP_SIZE } from './layer';
import { DYNAMIC_RANGE_DB, LONG_WINDOW, SHORT_WINDOW } from './spectrogram';
import weights from './weights.generated.json';

// The patches equal those of gather_patches in training/audio/detector.py.
const FREQUENCY_RATIOS = [1 / 3, 1 / 2, 2 / 3, 0.944, 1, 1.059, 3 / 2, 2, 3, 4, 5, 6, 7, 8, 9];
const BAND_OFFSETS = FREQUENCY_RATIOS.map((ratio) =>
  Math.round(12 * BANDS_PER_SEMITONE * Math.log2(ratio))
);
const PATCH_FRAMES = [
  ...[-6, -2, 0, 2].map((frameOffset) => [LONG_WINDOW, frameOffset]),
  ...[-3, -1, 0, 1, 2, 4].map((frameOffset) => [SHORT_WINDOW, frameOffset]),
];
const OUTSIDE_SPECTRUM = BAND_COUNT + 1;

const getOutputCount = (layer) => layer.biases[0].length;

/** Returns the network that judges, from the bands around a key's partials, whether it was struck. */
export function createVerifier(spectrogram) {
  const [encoder, combiner, hidden, head] = ['encoder', 'combiner', 'hidden', 'head'].map((name) =>
    createLayer(weights[name])
  );
  const encodingSize = getOutputCount(weights.encoder);
  const patch = createSparseVector(PATCH_FRAMES.length * BANDS_PER_SEMITONE);
  patch.count = patch.entries.length;
  const activations = createSparseVector(weights.combiner.weights.length);
  const combined = new Float32Array(getOutputCount(weights.combiner));
  const refined = new Float32Array(getOutputCount(weights.hidden));
  const outputs = new Float32Array(GROUP_SIZE);
  // The keys of one frame share partials, so each patch is encoded once, by its first band.
  const encodings = Array.from({ length: OUTSIDE_SPECTRUM + 1 }, () => ({
    values: new Float32Array(encodingSize),
    batchIndex: -1,
  }));
  let batchIndex = 0;
  let patchLevels = [];

  function encodePatch(firstBand, output) {
    const { entries } = patch;
    const referenceLevel = spectrogram.getReferenceLevel();
    const floor = referenceLevel - DYNAMIC_RANGE_DB;
    const isOutside = firstBand === OUTSIDE_SPECTRUM;
    const endBand = firstBand + BANDS_PER_SEMITONE;
    for (let row = 0, position = 0; row < patchLevels.length; row++) {
      const levels = patchLevels[row];
      for (let band = firstBand; band < endBand; band++) {
        const level = isOutside ? floor : levels[band];
        entries[position++].value = ((level > floor ? level : floor) - referenceLevel) / 20 + 2;
      }
    }
    applyLayer(encoder, patch, 0, output);
  }

  function appendPatch(firstBand, slot) {
    const encoding = encodings[firstBand];
    if (encoding.batchIndex !== batchIndex) encodePatch(firstBand, encoding.values);
    encoding.batchIndex = batchIndex;
    appendRectified(activations, encoding.values, slot * encodingSize);
  }

  function applyRectified(layer, input, output) {
    activations.count = 0;
    appendRectified(activations, input, 0);
    applyLayer(layer, activations, 0, output);
  }

  function verifyKey(key) {
    activations.count = 0;
    BAND_OFFSETS.forEach((offset, slot) => {
      const band = key * BANDS_PER_SEMITONE + offset;
      const isInside = band >= 0 && band <= BAND_COUNT - BANDS_PER_SEMITONE;
      appendPatch(isInside ? band : OUTSIDE_SPECTRUM, slot);
    });
    appendPatch(BAND_COUNT, BAND_OFFSETS.length);
    applyLayer(combiner, activations, key, combined);
    applyRectified(hidden, combined, refined);
    applyRectified(head, refined, outputs);
    return { key, logit: outputs[0], framesSinceOnset: outputs[1], velocity: outputs[2] };
  }

  /** Returns `{key, logit, framesSinceOnset, velocity (0-1)}` for each key, in the judged frame. */
  return function verifyKeys(keys) {
    batchIndex += 1;
    patchLevels = PATCH_FRAMES.map(
      ([window, frameOffset]) => spectrogram.getSpectrum(window, frameOffset).levels
    );
    return keys.map(verifyKey);
  };
}
