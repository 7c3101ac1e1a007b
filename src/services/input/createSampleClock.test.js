import { createSampleClock } from './createSampleClock';

test('a late buffer does not shift the time of its sound', () => {
  const sampleClock = createSampleClock(16000);
  sampleClock.addBuffer(1600, 5100);
  expect(sampleClock.addBuffer(1600, 5450)).toEqual({ startMs: 5100, endMs: 5200 });
});

test('the clock recovers from dropped buffers', () => {
  const sampleClock = createSampleClock(16000);
  sampleClock.addBuffer(1600, 100);
  const spans = Array.from({ length: 30 }, (_, index) =>
    sampleClock.addBuffer(1600, 1200 + 100 * index)
  );
  expect(spans.pop().endMs).toBeCloseTo(4100);
});
