import { createWindowedFft } from './fft';

test.each([4, 32, 256])('the FFT equals the direct transform for length %i', (length) => {
  const createSignal = (getValue) => Float64Array.from({ length }, (_, index) => getValue(index));
  const samples = createSignal((index) => Math.sin(index ** 2 + 1));
  const realWindow = createSignal((index) => Math.cos(3 * index));
  const imaginaryWindow = createSignal((index) => index / length);
  const [real, imaginary] = [new Float64Array(length), new Float64Array(length)];

  createWindowedFft(realWindow, imaginaryWindow)(samples, real, imaginary);

  for (let bin = 0; bin < length; bin++) {
    let expectedRe = 0;
    let expectedIm = 0;
    samples.forEach((sample, index) => {
      const [re, im] = [sample * realWindow[index], sample * imaginaryWindow[index]];
      const angle = (-2 * Math.PI * bin * index) / length;
      expectedRe += re * Math.cos(angle) - im * Math.sin(angle);
      expectedIm += re * Math.sin(angle) + im * Math.cos(angle);
    });
    expect(real[bin]).toBeCloseTo(expectedRe, 8);
    expect(imaginary[bin]).toBeCloseTo(expectedIm, 8);
  }
});
