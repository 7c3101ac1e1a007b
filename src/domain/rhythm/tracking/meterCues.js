import { getMean, getRelativeChange } from '../statistics';
import { getHarmonyChanges } from './describePulses';

const TYPICAL_BAR_SEC = 2;
const TYPICAL_PULSE_SEC = 0.55;
const TYPICAL_BAR_ONSET_COUNT = 9;
const TYPICAL_PULSE_ONSET_COUNT = 2.5;
const MAX_LAG = 12;
// Repetition is a property of the whole piece, so a long one is judged on this many pulses.
const MAX_REPETITION_PULSE_COUNT = 400;

/** Returns how alike the accents, rhythms and bass notes of pulses are, at each lag from 1. */
export function measureRepetition({ count, accent, rhythm, lowestPitch }) {
  const meanAccent = getMean(accent);
  const accents = accent.slice(0, MAX_REPETITION_PULSE_COUNT).map((value) => value - meanAccent);
  const variance = getMean(accents.map((value) => value * value)) + 0.05;
  const repetition = { accent: [], rhythm: [], bass: [] };
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const pairCount = Math.min(count, MAX_REPETITION_PULSE_COUNT) - lag;
    let product = 0;
    let rhythmCount = 0;
    let bassCount = 0;
    for (let index = 0; index < pairCount; index++) {
      product += accents[index] * accents[index + lag];
      if (rhythm[index] === rhythm[index + lag]) rhythmCount += 1;
      const interval = lowestPitch[index] - lowestPitch[index + lag];
      if (interval <= 2 && interval >= -2) bassCount += 1;
    }
    const divisor = Math.max(1, pairCount);
    repetition.accent.push(product / (divisor * variance));
    repetition.rhythm.push(rhythmCount / divisor);
    repetition.bass.push(bassCount / divisor);
  }
  return repetition;
}

function getLagContrast(valuesByLag, barPulseCount) {
  const multiples = valuesByLag.filter((value, index) => (index + 1) % barPulseCount === 0);
  return getMean(multiples) - getMean(valuesByLag);
}

/** The mean of `values` at `offset` pulses after each of `indexes`. */
function getMeanAt(values, indexes, offset) {
  let sum = 0;
  for (let order = 0; order < indexes.length; order++) sum += values[indexes[order] + offset] ?? 0;
  return sum / indexes.length;
}

/** The mean accent of the pulses that start a group within a bar, above that of their neighbours. */
export function getGroupAccent(accent, downbeatIndexes, { groupCount, groupSize }) {
  if (groupSize === 1) return 0;
  let sum = 0;
  for (let offset = groupSize; offset < groupCount * groupSize; offset += groupSize) {
    const [before, at, after] = [-1, 0, 1].map((shift) =>
      getMeanAt(accent, downbeatIndexes, offset + shift)
    );
    sum += at - (before + after) / 2;
  }
  return sum / (groupCount - 1);
}

/** Cues of whether a pulse track is right, and at the level that a musician would count. */
export function measureTrackCues({ pulseTimes, score }, pulses, periodSec) {
  const onsetsPerPulse = getMean(pulses.onsetCount);
  let changeSum = 0;
  for (let index = 2; index < pulseTimes.length; index++) {
    const previousSec = pulseTimes[index - 1] - pulseTimes[index - 2];
    const currentSec = pulseTimes[index] - pulseTimes[index - 1];
    changeSum += Math.abs(getRelativeChange(currentSec, previousSec));
  }
  const pulseLength = getRelativeChange(periodSec, TYPICAL_PULSE_SEC);
  return {
    trackScore: score / Math.max(1, onsetsPerPulse * pulses.count),
    roughness: changeSum / pulses.count,
    silentShare: getMean(pulses.isSilent),
    pulseAccent: getMean(pulses.accent),
    pulseDensity: getRelativeChange(onsetsPerPulse, TYPICAL_PULSE_ONSET_COUNT),
    pulseLength,
    pulseLengthSquared: pulseLength * pulseLength,
    isTernary: Number(pulses.isTernary),
  };
}

/**
 * Cues of whether `bars` are the written bars. A rival downbeat inside the bar suggests that they
 * are too long, and strong and weak bars in alternation that they are too short.
 */
export function measureBarCues(bars, pulses, periodSec, repetition) {
  const { indexes, score, evidence, barPulseCount } = bars;
  let irregularCount = 0;
  let alternatingSum = 0;
  for (let order = 1; order < indexes.length; order++) {
    if (indexes[order] - indexes[order - 1] !== barPulseCount) irregularCount += 1;
    const difference = evidence[indexes[order]] - evidence[indexes[order - 1]];
    alternatingSum += order % 2 === 0 ? difference : -difference;
  }
  let rivalOffset = 1;
  let rivalEvidence = -Infinity;
  for (let offset = 1; offset < barPulseCount; offset++) {
    const offsetEvidence = getMeanAt(evidence, indexes, offset);
    if (offsetEvidence > rivalEvidence) [rivalOffset, rivalEvidence] = [offset, offsetEvidence];
  }
  const harmonyChanges = getHarmonyChanges(pulses, barPulseCount >> 1);
  const barLength = getRelativeChange(barPulseCount * periodSec, TYPICAL_BAR_SEC);
  const barOnsetCount = barPulseCount * getMean(pulses.onsetCount);
  const barDensity = getRelativeChange(barOnsetCount, TYPICAL_BAR_ONSET_COUNT);
  return {
    evidencePerBar: score / indexes.length,
    evidencePerPulse: score / pulses.count,
    irregularShare: irregularCount / indexes.length,
    alternation: Math.abs(alternatingSum) / indexes.length,
    rivalEvidence,
    harmonyChange: getMeanAt(harmonyChanges, indexes, 0),
    rivalHarmonyChange: getMeanAt(harmonyChanges, indexes, rivalOffset),
    downbeatAccent: getMeanAt(pulses.accent, indexes, 0),
    silentDownbeatShare: getMeanAt(pulses.isSilent, indexes, 0),
    startsOnDownbeat: Number(indexes[0] === 0),
    barLength,
    barLengthSquared: barLength * barLength,
    barDensity,
    barDensitySquared: barDensity * barDensity,
    accentRepetition: getLagContrast(repetition.accent, barPulseCount),
    rhythmRepetition: getLagContrast(repetition.rhythm, barPulseCount),
    bassRepetition: getLagContrast(repetition.bass, barPulseCount),
  };
}
