import { createFilterbank, createSpectrum, MIN_LEVEL_DB, updateLevels } from './bands';
import { createPowerAnalyser, FFT_LENGTH, SAMPLE_RATE, SHORT_WINDOW_LENGTH } from './powerSpectrum';

const HOP_LENGTH = 320;
export const FRAME_SEC = HOP_LENGTH / SAMPLE_RATE;
export const LONG_WINDOW = 0;
export const SHORT_WINDOW = 1;
export const DYNAMIC_RANGE_DB = 70;

// Both windows end with the newest sample, so their centres are this many frames after the judged one.
const LOOKAHEAD_FRAME_COUNTS = [2, 2 + (FFT_LENGTH - SHORT_WINDOW_LENGTH) / 2 / HOP_LENGTH];
const LOOKAHEAD_LENGTH = LOOKAHEAD_FRAME_COUNTS[LONG_WINDOW] * HOP_LENGTH + FFT_LENGTH / 2;
export const LOOKAHEAD_SEC = LOOKAHEAD_LENGTH / SAMPLE_RATE;

const HISTORY_FRAME_COUNT = 9;
const REFERENCE_DECAY_DB = 0.06;
const RETUNE_THRESHOLD_CENTS = 6;

/**
 * Keeps the recent spectra of a 16 kHz stream. `updateTuning(powers)` receives each long window's power
 * spectrum, and returns the cents by which the bands should be shifted.
 */
export function createSpectrogram(updateTuning) {
  const computePowers = createPowerAnalyser();
  const samples = new Float32Array(FFT_LENGTH);
  // For each window, the newest spectrum comes first.
  const histories = [LONG_WINDOW, SHORT_WINDOW].map(() =>
    Array.from({ length: HISTORY_FRAME_COUNT }, createSpectrum)
  );
  let filterbankCents = 0;
  let filterbank = createFilterbank(filterbankCents);
  let referenceLevel = MIN_LEVEL_DB;
  // Frame n is centred on sample n × HOP_LENGTH. The first ones precede the stream.
  let judgedFrame = -Math.ceil(LOOKAHEAD_LENGTH / HOP_LENGTH);
  let missingLength = LOOKAHEAD_LENGTH % HOP_LENGTH;

  function analyseFrame() {
    histories.forEach((history) => history.unshift(history.pop()));
    const [long, short] = histories.map((history) => history[0]);
    computePowers(samples, long.powers, short.powers);
    const tuningCents = updateTuning(long.powers);
    let staleSpectra = [long, short];
    if (Math.abs(tuningCents - filterbankCents) > RETUNE_THRESHOLD_CENTS) {
      filterbankCents = tuningCents;
      filterbank = createFilterbank(filterbankCents);
      staleSpectra = histories.flat();
    }
    staleSpectra.forEach((spectrum) => updateLevels(spectrum, filterbank));
    referenceLevel = Math.max(long.peakLevel, referenceLevel - REFERENCE_DECAY_DB);
    judgedFrame += 1;
  }

  return {
    /** Appends `input`, and calls `onFrame(judgedFrame)` whenever another frame can be judged. */
    pushSamples(input, onFrame) {
      let start = 0;
      while (start < input.length) {
        const length = Math.min(missingLength, input.length - start);
        samples.set(input.subarray(start, start + length), FFT_LENGTH - missingLength);
        start += length;
        missingLength -= length;
        if (missingLength === 0) {
          analyseFrame();
          onFrame(judgedFrame);
          samples.copyWithin(0, HOP_LENGTH);
          missingLength = HOP_LENGTH;
        }
      }
    },
    /** Returns the spectrum of `window` that is centred `frameOffset` frames after the judged one. */
    getSpectrum: (window, frameOffset) =>
      histories[window][LOOKAHEAD_FRAME_COUNTS[window] - frameOffset],
    /** The loudest recent level. The networks see levels relative to it, so gain does not matter. */
    getReferenceLevel: () => referenceLevel,
  };
}
