const MIN_PERIOD_SEC = 0.22;
const BIN_RATIO = 1.03;
const BIN_COUNT = 66; // up to about 1.5 s
const SMOOTHING_KERNEL = [1, 2, 3, 2, 1];
const MIN_CANDIDATE_RATIO = 1.2;
const CANDIDATE_COUNT = 4;
const MAX_PAIR_DISTANCE = 20;
const DEFAULT_PERIOD_SEC = 0.6;

const BIN_EDGES_SEC = [MIN_PERIOD_SEC];
while (BIN_EDGES_SEC.length <= BIN_COUNT) {
  BIN_EDGES_SEC.push(BIN_EDGES_SEC[BIN_EDGES_SEC.length - 1] * BIN_RATIO);
}
const MAX_PERIOD_SEC = BIN_EDGES_SEC[BIN_COUNT];

const BINS_BY_MILLISECOND = new Uint8Array(Math.ceil(MAX_PERIOD_SEC * 1000));
BIN_EDGES_SEC.forEach((edgeSec, bin) => BINS_BY_MILLISECOND.fill(bin, Math.ceil(edgeSec * 1000)));

/** A histogram of the time between onsets, on a logarithmic axis, that favours accented pairs. */
function buildIntervalHistogram(times, accents) {
  const strengths = accents.map((accent) => Math.max(0.1, 1 + accent));
  const histogram = new Float64Array(BIN_COUNT);
  for (let first = 0; first < times.length; first++) {
    const endIndex = Math.min(times.length, first + MAX_PAIR_DISTANCE);
    for (let second = first + 1; second < endIndex; second++) {
      const intervalSec = times[second] - times[first];
      if (intervalSec >= MAX_PERIOD_SEC) break;
      if (intervalSec < MIN_PERIOD_SEC) continue;
      histogram[BINS_BY_MILLISECOND[(intervalSec * 1000) | 0]] +=
        strengths[first] * strengths[second];
    }
  }
  return Array.from(histogram, (_, bin) =>
    SMOOTHING_KERNEL.reduce((sum, tap, offset) => sum + tap * (histogram[bin + offset - 2] ?? 0), 0)
  );
}

/**
 * Returns the likeliest pulse periods in seconds, at least one. `longPeriod` favours short ones.
 */
export function findPulsePeriods(times, accents, { longPeriod }) {
  const histogram = buildIntervalHistogram(times, accents);
  const peaks = histogram
    .map((height, bin) => ({ height, bin }))
    .filter(({ height, bin }) => height > (histogram[bin - 1] ?? 0) && height >= histogram[bin + 1])
    .map(({ height, bin }) => ({ height: height / (1 + longPeriod * BIN_EDGES_SEC[bin]), bin }))
    .sort((left, right) => right.height - left.height || left.bin - right.bin);
  const periods = [];
  for (const { bin } of peaks) {
    const periodSec = (BIN_EDGES_SEC[bin] + BIN_EDGES_SEC[bin + 1]) / 2;
    const isDistinct = periods.every(
      (otherSec) => Math.max(otherSec / periodSec, periodSec / otherSec) > MIN_CANDIDATE_RATIO
    );
    if (isDistinct && periods.length < CANDIDATE_COUNT) periods.push(periodSec);
  }
  return periods.length > 0 ? periods : [DEFAULT_PERIOD_SEC];
}
