import { subtractLocalMean } from '../statistics';

// In units of log-odds, as the evidence is.
const OFF_BY_ONE_COST = 10;
const IRREGULAR_COST = 16;
const OPENING_BONUS = 3;

/** Returns the evidence that each pulse is a downbeat. It averages 0 over neighbouring bars. */
export function getDownbeatEvidence({ downbeatLogits }, barPulseCount) {
  return subtractLocalMean(downbeatLogits, 2 * barPulseCount);
}

/** Lists the `{pulseCount, cost}` that a bar may have. */
function listBarLengths(barPulseCount) {
  const toLength = (cost) => (extraCount) => ({ pulseCount: barPulseCount + extraCount, cost });
  return [
    { pulseCount: barPulseCount, cost: 0 },
    ...[1, -1].map(toLength(OFF_BY_ONE_COST)),
    ...(barPulseCount > 3 ? [2, barPulseCount >> 1] : []).map(toLength(IRREGULAR_COST)),
  ];
}

/**
 * Returns the pulse indexes of the downbeats of `track`. A bar may be irregular at a cost, which
 * lets the bar lines recover from a pause or from a pulse that was gained or lost.
 */
export function findDownbeats(track, barPulseCount) {
  const evidence = getDownbeatEvidence(track, barPulseCount);
  const count = evidence.length;
  const lengths = listBarLengths(barPulseCount);
  const scores = new Float64Array(count);
  const previousIndexes = new Int32Array(count).fill(-1);
  for (let index = 0; index < count; index++) {
    let bestScore = index >= barPulseCount ? -Infinity : index === 0 ? OPENING_BONUS : 0;
    for (let option = 0; option < lengths.length && index >= barPulseCount; option++) {
      const { pulseCount, cost } = lengths[option];
      if (pulseCount <= index && scores[index - pulseCount] - cost > bestScore) {
        bestScore = scores[index - pulseCount] - cost;
        previousIndexes[index] = index - pulseCount;
      }
    }
    scores[index] = bestScore + evidence[index];
  }

  let lastIndex = count - 1;
  for (let index = Math.max(0, count - barPulseCount); index < count; index++) {
    if (scores[index] > scores[lastIndex]) lastIndex = index;
  }
  const indexes = [];
  for (let index = lastIndex; index >= 0; index = previousIndexes[index]) indexes.push(index);
  return indexes.reverse();
}
