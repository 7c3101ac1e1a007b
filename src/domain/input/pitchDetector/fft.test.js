import { createFft } from './fft';

describe('createFft', () => {
  it.each([2, 8, 128])('equals the direct transform for length %i', (length) => {
    const input = Array.from({ length }, (_, index) => [Math.sin(index ** 2), Math.cos(3 * index)]);
    const { inputIndexes, transform } = createFft(length);
    const real = new Float64Array(length);
    const imaginary = new Float64Array(length);
    input.forEach((value, index) => {
      [real[inputIndexes[index]], imaginary[inputIndexes[index]]] = value;
    });

    transform(real, imaginary);

    for (let bin = 0; bin < length; bin++) {
      let expectedRe = 0;
      let expectedIm = 0;
      input.forEach(([re, im], index) => {
        const angle = (-2 * Math.PI * bin * index) / length;
        expectedRe += re * Math.cos(angle) - im * Math.sin(angle);
        expectedIm += re * Math.sin(angle) + im * Math.cos(angle);
      });
      expect(real[bin]).toBeCloseTo(expectedRe, 8);
      expect(imaginary[bin]).toBeCloseTo(expectedIm, 8);
    }
  });
});
