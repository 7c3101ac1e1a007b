import { createFft } from './fft';

export const SAMPLE_RATE = 16000;
export const FFT_LENGTH = 2048;
export const BIN_COUNT = FFT_LENGTH / 2 + 1;
export const SHORT_WINDOW_LENGTH = 768;

/** A Hann window with half the gain that shows a full-scale sine as 0 dB; unpacking doubles it. */
function createWindow(length) {
  return Float32Array.from(
    { length },
    (_, index) => (1 - Math.cos((2 * Math.PI * index) / length)) / length
  );
}

/**
 * Returns a function that writes two power spectra of FFT_LENGTH samples: of all of them, and of the
 * newest SHORT_WINDOW_LENGTH. One complex FFT computes both, as its real and its imaginary input.
 */
export function createPowerAnalyser() {
  const { inputIndexes, transform } = createFft(FFT_LENGTH);
  const windows = [createWindow(FFT_LENGTH), createWindow(SHORT_WINDOW_LENGTH)];
  const parts = [new Float32Array(FFT_LENGTH), new Float32Array(FFT_LENGTH)];

  function applyWindow(samples, window, indexes, output) {
    const { length } = window;
    const start = FFT_LENGTH - length;
    for (let index = 0; index < length; index++) {
      output[indexes[index]] = samples[start + index] * window[index];
    }
  }

  return function computePowers(samples, longPowers, shortPowers) {
    const [real, imaginary] = parts;
    imaginary.fill(0);
    applyWindow(samples, windows[0], inputIndexes, real);
    applyWindow(samples, windows[1], inputIndexes, imaginary);
    transform(real, imaginary);
    for (let bin = 0, length = FFT_LENGTH; bin <= length / 2; bin++) {
      const mirror = (length - bin) & (length - 1);
      const re = real[bin];
      const im = imaginary[bin];
      const mirrorRe = real[mirror];
      const mirrorIm = imaginary[mirror];
      longPowers[bin] = (re + mirrorRe) * (re + mirrorRe) + (im - mirrorIm) * (im - mirrorIm);
      shortPowers[bin] = (re - mirrorRe) * (re - mirrorRe) + (im + mirrorIm) * (im + mirrorIm);
    }
  };
}
