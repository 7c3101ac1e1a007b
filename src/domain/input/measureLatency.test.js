import { measureLatency } from './measureLatency';

const CLICK_TIMES_MS = [0, 750, 1500, 2250, 3000, 3750, 4500, 5250];
const playWithOffsets = (offsetsMs) =>
  offsetsMs.map((offsetMs, index) => CLICK_TIMES_MS[index] + offsetMs);

test('the latency is the median offset, so one outlier does not move it', () => {
  const noteTimesMs = playWithOffsets([80, 90, 70, 80, 400, 80, 85, 75]);
  expect(measureLatency(CLICK_TIMES_MS, noteTimesMs)).toEqual({ latencyMs: 80 });
});

test('playing ahead of the click gives no negative latency', () => {
  const noteTimesMs = playWithOffsets(CLICK_TIMES_MS.map(() => -30));
  expect(measureLatency(CLICK_TIMES_MS, noteTimesMs)).toEqual({ latencyMs: 0 });
});

test('five notes are too few', () => {
  const noteTimesMs = playWithOffsets([80, 80, 80, 80, 80]);
  expect(measureLatency(CLICK_TIMES_MS, noteTimesMs)).toEqual({ errorCode: 'too_few_notes' });
});

test('scattered notes are refused', () => {
  const noteTimesMs = playWithOffsets([-100, 300, 0, 200, -50, 400, 100, 250]);
  expect(measureLatency(CLICK_TIMES_MS, noteTimesMs)).toEqual({ errorCode: 'uneven' });
});
