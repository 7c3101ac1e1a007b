import { getMean, getRelativeChange } from '../statistics';
import { getBarPulseCount, GROUPINGS } from './groupings';
import { getSigmoid } from './network/layers';

const TYPICAL_BAR_SEC = 2;
const TYPICAL_BAR_ONSET_COUNT = 9;

/** The network's logit for `grouping`, or 0 for one that it lacks, such as that of 5/4. */
function getGroupingLogit({ groupingLogits }, grouping) {
  const index = GROUPINGS.findIndex(
    (other) =>
      getBarPulseCount(other) === getBarPulseCount(grouping) &&
      other.groupCount % 2 === grouping.groupCount % 2
  );
  return groupingLogits[index] ?? 0;
}

/**
 * Returns the cues that bars of `grouping` from `downbeatIndexes` of `track` are the written ones.
 */
export function measureMeterCues(track, grouping, downbeatIndexes) {
  const { pulses, periodSec, onsetCount, expectedBarCount } = track;
  const getMeanProbability = (logits) =>
    getMean(downbeatIndexes.map((index) => getSigmoid(logits[index])));
  const hitCount = getMeanProbability(track.downbeatLogits) * downbeatIndexes.length;
  const barPulseCount = getBarPulseCount(grouping);
  const barLength = getRelativeChange(barPulseCount * periodSec, TYPICAL_BAR_SEC);
  const barDensity = getRelativeChange(
    (barPulseCount * onsetCount) / pulses.length,
    TYPICAL_BAR_ONSET_COUNT
  );
  return {
    trackScore: track.score / Math.max(1, onsetCount),
    groupingLogit: getGroupingLogit(track, grouping),
    expectedF1: (2 * hitCount) / (downbeatIndexes.length + expectedBarCount),
    expectedRecall: hitCount / expectedBarCount,
    strongShare: getMeanProbability(track.strongLogits),
    startsOnDownbeat: Number(downbeatIndexes[0] === 0),
    barLength,
    barLengthSquared: barLength * barLength,
    barDensity,
    barDensitySquared: barDensity * barDensity,
  };
}
