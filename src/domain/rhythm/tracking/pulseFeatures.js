import { getMean, getRelativeChange } from '../statistics';
import { NO_PITCH, PITCH_CLASS_COUNT } from './describePulses';

// The inputs of the meter network. A change here needs a new training run: see training/rhythm.

const TYPICAL_PULSE_SEC = 0.55;
const HARMONY_WINDOWS = [1, 2, 3, 4, 6];
const REPETITION_LAGS = [1, 2, 3, 4, 6, 8, 12];
const MAX_BASS_REACH = 8;
const BASS_SEMITONES = 5;
const KEY_RADIUS = 24;
// As many as `measureOnset` returns.
const SILENT_ONSET_FEATURES = new Array(17).fill(0);

/**
 * Returns running totals of the chromas, so that any range of pulses is a difference of two rows.
 */
function accumulateChromas(pulses) {
  const sums = [pulses[0].chroma.map(() => 0)];
  pulses.forEach(({ chroma }, index) => {
    const row = chroma.slice();
    const previousRow = sums[index];
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++)
      row[pitchClass] += previousRow[pitchClass];
    sums.push(row);
  });
  return sums;
}

/** Returns how unlike the `windowSize` pulses before and after `index` are, from -1 to 1. */
function getHarmonyChange(chromaSums, index, windowSize) {
  const start = chromaSums[Math.max(0, index - windowSize)];
  const middle = chromaSums[index];
  const end = chromaSums[Math.min(chromaSums.length - 1, index + windowSize)];
  let product = 0;
  let beforeNorm = 0;
  let afterNorm = 0;
  for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
    const middleSum = middle[pitchClass];
    const before = middleSum - start[pitchClass];
    const after = end[pitchClass] - middleSum;
    product += before * after;
    beforeNorm += before * before;
    afterNorm += after * after;
  }
  const norm = beforeNorm * afterNorm;
  return norm > 0 ? 1 - (2 * product) / Math.sqrt(norm) : 0;
}

/**
 * Returns how common the pitch classes of the pulse, and of its bass, are in the passage, and the
 * weight of the fifth above the bass.
 */
function measureTonality(chromaSums, index, chroma, bassPitch) {
  const start = chromaSums[Math.max(0, index - KEY_RADIUS)];
  const end = chromaSums[Math.min(chromaSums.length - 1, index + KEY_RADIUS)];
  let product = 0;
  let pulseSum = 0;
  let passageSum = 0;
  for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
    const weight = end[pitchClass] - start[pitchClass];
    product += weight * chroma[pitchClass];
    pulseSum += chroma[pitchClass];
    passageSum += weight;
  }
  if (pulseSum === 0) return [0, 0, 0];
  const bassClass = bassPitch % PITCH_CLASS_COUNT;
  const fifthClass = (bassPitch + 7) % PITCH_CLASS_COUNT;
  const bassWeight = end[bassClass] - start[bassClass] + end[fifthClass] - start[fifthClass];
  return [
    (10 * product) / (pulseSum * passageSum) - 1.5,
    (5 * bassWeight) / passageSum - 1.5,
    Math.min(1, chroma[fifthClass]),
  ];
}

/** Returns the distance in `direction` to the nearest pulse with a note at or below `pitch`. */
function findLowerDistance(pulses, index, pitch, direction) {
  let distance = 1;
  while (distance < MAX_BASS_REACH && !(pulses[index + direction * distance]?.lowPitch <= pitch))
    distance++;
  return distance;
}

/** Returns for how long the onset's lowest note is the bass, and how the bass moves to it. */
function measureBass(pulses, index, { lowPitch }) {
  const previousIndex = index - findLowerDistance(pulses, index, lowPitch + BASS_SEMITONES, -1);
  const interval =
    (lowPitch - (pulses[previousIndex]?.lowPitch ?? NO_PITCH) + 132) % PITCH_CLASS_COUNT;
  return [
    Math.sqrt(findLowerDistance(pulses, index, lowPitch, -1)) - 1,
    Math.sqrt(findLowerDistance(pulses, index, lowPitch, 1)) - 1,
    Math.sqrt(findLowerDistance(pulses, index, lowPitch + 2, 1)) - 1,
    Number(interval === 0),
    Number(interval === 5),
    Number(interval === 7),
  ];
}

/** Returns whether the top note repeats the one before, or reaches it by a step, and its rise. */
function measureMelody(previousPitch, { highPitch }) {
  if (previousPitch === NO_PITCH) return [0, 0, 0];
  const interval = highPitch - previousPitch;
  return [
    Number(interval === 0),
    Number(interval !== 0 && Math.abs(interval) <= 2),
    interval / (4 + Math.abs(interval)),
  ];
}

/** Returns how alike two pulses are in rhythm, bass and melody, from -1 to 1. */
function getSimilarity(pulse, other) {
  if (other === undefined) return 0;
  const lowInterval = pulse.lowPitch - other.lowPitch;
  const highInterval = pulse.lastHighPitch - other.lastHighPitch;
  return (
    (pulse.rhythm === other.rhythm ? 0 : -1) +
    4 / (8 + lowInterval * lowInterval) +
    4 / (8 + highInterval * highInterval)
  );
}

function measureOnset({ onsets, accentCues }, pulses, index, previousPitch) {
  const { onsetIndex } = pulses[index];
  if (onsetIndex < 0) return SILENT_ONSET_FEATURES;
  const onset = onsets[onsetIndex];
  return [
    1,
    2 * accentCues.noteCount[onsetIndex],
    2 * accentCues.length[onsetIndex],
    accentCues.loudness[onsetIndex],
    accentCues.novelty[onsetIndex],
    accentCues.depth[onsetIndex],
    3 * accentCues.bassSpan[onsetIndex],
    3 * accentCues.melodySpan[onsetIndex],
  ].concat(measureBass(pulses, index, onset), measureMelody(previousPitch, onset));
}

/**
 * Yields progress, and returns the feature vector of each of `pulses`, which describe `passage`.
 */
export function* measurePulseFeatures(passage, pulses) {
  const chromaSums = accumulateChromas(pulses);
  const meanPeriodSec = getMean(pulses.map((pulse) => pulse.periodSec));
  const rows = [];
  let previousPitch = NO_PITCH;
  for (let index = 0; index < pulses.length; index++) {
    const pulse = pulses[index];
    const { periodSec, rhythm, innerIndex } = pulse;
    const lengthening = getRelativeChange(periodSec, (pulses[index - 1] ?? pulse).periodSec);
    const row = [
      Number(index === 0),
      2 * getRelativeChange(meanPeriodSec, TYPICAL_PULSE_SEC),
      (2 * lengthening) / (0.15 + Math.abs(lengthening)),
      Math.sqrt(pulse.onsetCount) - 1,
      (rhythm >> 1) & 1,
      (rhythm >> 2) & 1,
      (rhythm >> 3) & 1,
      pulse.ternaryVote,
      innerIndex < 0 ? 0 : 0.4 * passage.accents[innerIndex],
    ].concat(
      measureOnset(passage, pulses, index, previousPitch),
      measureTonality(chromaSums, index, pulse.chroma, pulse.lowPitch),
      HARMONY_WINDOWS.map((windowSize) => getHarmonyChange(chromaSums, index, windowSize)),
      REPETITION_LAGS.map((lag) => getSimilarity(pulse, pulses[index + lag]))
    );
    rows.push(row);
    if (pulse.onsetCount > 0) previousPitch = pulse.lastHighPitch;
    if (index % 128 === 127) yield index / pulses.length;
  }
  return rows;
}
