const PHASE_COUNT = 64;
const ZERO_CROSSING_COUNT = 3;

/** Returns a Hann-windowed sinc filter with unit gain for each fractional position. */
function designFilters(step, halfLength) {
  return Array.from({ length: PHASE_COUNT }, (_, phase) => {
    const taps = Array.from({ length: 2 * halfLength }, (_, tap) => {
      const distance = tap - halfLength + 1 - phase / PHASE_COUNT;
      const angle = (Math.PI * distance) / Math.max(1, step);
      const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
      return sinc * (1 + Math.cos((Math.PI * distance) / halfLength));
    });
    const gain = taps.reduce((sum, tap) => sum + tap);
    return Float32Array.from(taps, (tap) => tap / gain);
  });
}

/** Returns a function that converts consecutive buffers from `inputRate` to `outputRate`. */
export function createResampler(inputRate, outputRate) {
  if (inputRate === outputRate) return (samples) => samples;

  const step = inputRate / outputRate;
  const halfLength = Math.ceil(ZERO_CROSSING_COUNT * Math.max(1, step));
  const filters = designFilters(step, halfLength);
  let unread = new Float32Array(halfLength - 1);
  // The next output's position in `unread`, times outputRate. An integer never drifts.
  let scaledPosition = 0;

  return function resample(samples) {
    const input = new Float32Array(unread.length + samples.length);
    input.set(unread);
    input.set(samples, unread.length);
    const tapCount = 2 * halfLength;
    const scaledEnd = (input.length - tapCount + 1) * outputRate;
    const outputCount = Math.max(0, Math.ceil((scaledEnd - scaledPosition) / inputRate));
    const output = new Float32Array(outputCount);
    for (let index = 0; index < outputCount; index++) {
      const position = scaledPosition / outputRate;
      let inputIndex = position | 0;
      const filter = filters[((position - inputIndex) * PHASE_COUNT) | 0];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap += 2, inputIndex += 2) {
        sum += filter[tap] * input[inputIndex] + filter[tap + 1] * input[inputIndex + 1];
      }
      output[index] = sum;
      scaledPosition += inputRate;
    }
    const readCount = Math.floor(scaledPosition / outputRate);
    unread = input.slice(readCount);
    scaledPosition -= readCount * outputRate;
    return output;
  };
}
