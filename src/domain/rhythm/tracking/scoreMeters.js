import { getWeightedSum } from '../statistics';
import { findDownbeats, getDownbeatEvidence } from './downbeats';
import { getGroupAccent, measureBarCues, measureRepetition, measureTrackCues } from './meterCues';
import { METER_BIASES, METER_WEIGHTS } from './weights';

/**
 * Places the downbeats of each of `groupings` on one pulse `track`. Yields between groupings, and
 * returns a `{track, pulses, grouping, periodSec, downbeatIndexes, cues, score}` for each.
 */
export function* scoreMeters(track, pulses, groupings) {
  const periodSec = (track.pulseTimes[pulses.count] - track.pulseTimes[0]) / pulses.count;
  const trackCues = measureTrackCues(track, pulses, periodSec);
  const repetition = measureRepetition(pulses);
  const barsByLength = new Map();
  const candidates = [];
  for (const grouping of groupings) {
    const barPulseCount = grouping.groupCount * grouping.groupSize;
    if (!barsByLength.has(barPulseCount)) {
      yield candidates.length / groupings.length;
      const evidence = getDownbeatEvidence(pulses, barPulseCount);
      const bars = { ...findDownbeats(evidence, barPulseCount), evidence, barPulseCount };
      const barCues = measureBarCues(bars, pulses, periodSec, repetition);
      barsByLength.set(barPulseCount, { downbeatIndexes: bars.indexes, barCues });
    }
    const { downbeatIndexes, barCues } = barsByLength.get(barPulseCount);
    const groupAccent = getGroupAccent(pulses.accent, downbeatIndexes, grouping);
    const cues = { ...trackCues, ...barCues, groupAccent };
    const score = getWeightedSum(cues, METER_WEIGHTS) + (METER_BIASES[grouping.name] ?? 0);
    candidates.push({ track, pulses, grouping, periodSec, downbeatIndexes, cues, score });
  }
  return candidates;
}

export function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
