import { createWindowedFft } from './fft';

export const SAMPLE_RATE = 16000;
export const FFT_LENGTH = 2048;
export const BIN_COUNT = FFT_LENGTH / 2 + 1;
export const SHORT_WINDOW_LENGTH = 768;

/**
 * Returns a Hann window over the last `length` of FFT_LENGTH samples. It has half the gain that shows a
 * full-scale sine as 0 dB; separating the two spectra doubles it.
 */
function createWindow(length) {
  const window = new Float32Array(FFT_LENGTH);
  for (let index = 0; index < length; index++) {
    window[FFT_LENGTH - length + index] = (1 - Math.cos((2 * Math.PI * index) / length)) / length;
  }
  return window;
}

/**
 * Returns a function that writes two power spectra of FFT_LENGTH samples: of all of them, and of the
 * newest SHORT_WINDOW_LENGTH. One complex FFT computes both, as its real and its imaginary input.
 */
export function createPowerAnalyser() {
  const transform = createWindowedFft(createWindow(FFT_LENGTH), createWindow(SHORT_WINDOW_LENGTH));
  const parts = [new Float32Array(FFT_LENGTH), new Float32Array(FFT_LENGTH)];

  return function computePowers(samples, longPowers, shortPowers) {
    const [real, imaginary] = parts;
    transform(samples, real, imaginary);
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
