import { createResampler } from './resampler';

const createSine = (frequency, sampleRate) =>
  Float32Array.from({ length: sampleRate / 10 }, (_, index) =>
    Math.sin((2 * Math.PI * frequency * index) / sampleRate)
  );

const getPeak = (values) => Math.max(...values.slice(20).map(Math.abs));

describe('createResampler', () => {
  it.each([8000, 22050, 44100, 48000, 96000])('keeps the phase of a tone at %i Hz', (inputRate) => {
    const expected = createSine(440, 16000);

    const output = createResampler(inputRate, 16000)(createSine(440, inputRate));

    expect(output.length).toBeGreaterThan(1590);
    expect(getPeak(output.map((sample, index) => sample - expected[index]))).toBeLessThan(0.02);
  });

  it('removes a tone that would alias', () => {
    expect(getPeak(createResampler(48000, 16000)(createSine(14000, 48000)))).toBeLessThan(0.01);
  });

  it('gives the same output however the input is divided', () => {
    const input = createSine(440, 44100);
    const resample = createResampler(44100, 16000);

    const parts = [0, 1, 1, 5, 1000].flatMap((start, index, starts) => [
      ...resample(input.subarray(start, starts[index + 1])),
    ]);

    expect(parts).toEqual([...createResampler(44100, 16000)(input)]);
  });
});
