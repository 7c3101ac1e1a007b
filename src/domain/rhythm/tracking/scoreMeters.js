import { getWeightedSum } from '../statistics';
import { findDownbeats } from './downbeats';
import { getBarPulseCount } from './groupings';
import { measureMeterCues } from './meterCues';
import { METER_WEIGHTS } from './weights';

/**
 * Finds the downbeats of each of `groupings` on a `track` from `analyseTrack`, and returns a
 * candidate for each: `{track, grouping, downbeatIndexes, cues, score}`.
 */
export function scoreMeters(track, groupings) {
  return groupings.map((grouping) => {
    const downbeatIndexes = findDownbeats(track, getBarPulseCount(grouping));
    const cues = measureMeterCues(track, grouping, downbeatIndexes);
    return { track, grouping, downbeatIndexes, cues, score: getWeightedSum(cues, METER_WEIGHTS) };
  });
}

export function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}
