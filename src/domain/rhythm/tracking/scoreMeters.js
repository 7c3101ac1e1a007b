import { getMean, getRelativeChange, getWeightedSum } from '../statistics';
import { findDownbeats, getDownbeatEvidence } from './downbeats';
import { METER_BIASES, METER_WEIGHTS } from './weights';

const TYPICAL_BAR_SEC = 2;
const TYPICAL_PULSE_SEC = 0.55;
const TYPICAL_BAR_ONSET_COUNT = 9;
const MAX_LAG = 12;
// Repetition is a property of the whole piece, so a long one is judged on this many pulses.
const MAX_REPETITION_PULSE_COUNT = 400;

/** Returns how alike accents and rhythms are at each lag in pulses, relative to the mean lag. */
function measureRepetition({ count, accent, rhythm }) {
  const meanAccent = getMean(accent);
  const accents = accent.slice(0, MAX_REPETITION_PULSE_COUNT).map((value) => value - meanAccent);
  const accentByLag = [];
  const rhythmByLag = [];
  const variance = getMean(accents.map((value) => value * value)) + 0.05;
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const pairCount = Math.min(count, MAX_REPETITION_PULSE_COUNT) - lag;
    let product = 0;
    let matchCount = 0;
    for (let index = 0; index < pairCount; index++) {
      product += accents[index] * accents[index + lag];
      if (rhythm[index] === rhythm[index + lag]) matchCount += 1;
    }
    accentByLag.push(product / (Math.max(1, pairCount) * variance));
    rhythmByLag.push(matchCount / Math.max(1, pairCount));
  }
  return { accentByLag, rhythmByLag };
}

function getLagContrast(valuesByLag, barPulseCount) {
  const multiples = valuesByLag.filter((value, index) => (index + 1) % barPulseCount === 0);
  return getMean(multiples) - getMean(valuesByLag);
}

/** The mean accent of the pulses that start a group within a bar, above that of the other pulses. */
function getGroupAccent(accent, downbeatIndexes, { groupCount, groupSize }) {
  if (groupSize === 1) return 0;
  let sum = 0;
  for (const downbeatIndex of downbeatIndexes) {
    for (let group = 1; group < groupCount; group++) {
      const index = downbeatIndex + group * groupSize;
      if (index + 1 < accent.length)
        sum += accent[index] - (accent[index - 1] + accent[index + 1]) / 2;
    }
  }
  return sum / (downbeatIndexes.length * (groupCount - 1));
}

function measureTrack({ pulseTimes, score, isTernary }, pulses, periodSec) {
  const onsetCount = getMean(pulses.onsetCount) * pulses.count;
  let changeSum = 0;
  for (let index = 2; index < pulseTimes.length; index++) {
    const previousSec = pulseTimes[index - 1] - pulseTimes[index - 2];
    changeSum += Math.abs(
      getRelativeChange(pulseTimes[index] - pulseTimes[index - 1], previousSec)
    );
  }
  const pulseLength = getRelativeChange(periodSec, TYPICAL_PULSE_SEC);
  return {
    trackScore: score / Math.max(1, onsetCount),
    roughness: changeSum / pulses.count,
    silentShare: getMean(pulses.isSilent),
    pulseAccent: getMean(pulses.accent),
    pulseLength,
    pulseLengthSquared: pulseLength * pulseLength,
    isTernary: Number(isTernary),
  };
}

function measureBars(pulses, downbeats, barPulseCount, periodSec) {
  const { indexes, score } = downbeats;
  const isIrregular = (index, order) => order > 0 && index - indexes[order - 1] !== barPulseCount;
  const barLength = getRelativeChange(barPulseCount * periodSec, TYPICAL_BAR_SEC);
  const barOnsetCount = barPulseCount * getMean(pulses.onsetCount);
  const barDensity = getRelativeChange(barOnsetCount, TYPICAL_BAR_ONSET_COUNT);
  return {
    evidencePerBar: score / indexes.length,
    evidencePerPulse: score / pulses.count,
    irregularShare: indexes.filter(isIrregular).length / indexes.length,
    barLength,
    barLengthSquared: barLength * barLength,
    barDensity,
    barDensitySquared: barDensity * barDensity,
  };
}

/**
 * Places the downbeats of each of `groupings` on one pulse `track`. Yields between groupings, and
 * returns a `{track, pulses, grouping, periodSec, downbeatIndexes, cues, score}` for each.
 */
export function* scoreMeters(track, pulses, groupings) {
  const periodSec = (track.pulseTimes[pulses.count] - track.pulseTimes[0]) / pulses.count;
  const trackCues = measureTrack(track, pulses, periodSec);
  const { accentByLag, rhythmByLag } = measureRepetition(pulses);
  const downbeatsByLength = new Map();
  const candidates = [];
  for (const grouping of groupings) {
    const barPulseCount = grouping.groupCount * grouping.groupSize;
    if (!downbeatsByLength.has(barPulseCount)) {
      yield candidates.length / groupings.length;
      const evidence = getDownbeatEvidence(pulses, barPulseCount);
      downbeatsByLength.set(barPulseCount, findDownbeats(evidence, barPulseCount));
    }
    const downbeats = downbeatsByLength.get(barPulseCount);
    const cues = {
      ...trackCues,
      ...measureBars(pulses, downbeats, barPulseCount, periodSec),
      groupAccent: getGroupAccent(pulses.accent, downbeats.indexes, grouping),
      accentRepetition: getLagContrast(accentByLag, barPulseCount),
      rhythmRepetition: getLagContrast(rhythmByLag, barPulseCount),
    };
    const score = getWeightedSum(cues, METER_WEIGHTS) + (METER_BIASES[grouping.name] ?? 0);
    const downbeatIndexes = downbeats.indexes;
    candidates.push({ track, pulses, grouping, periodSec, downbeatIndexes, cues, score });
  }
  return candidates;
}

export function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
