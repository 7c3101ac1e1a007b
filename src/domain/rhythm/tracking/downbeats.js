import { mixSeries, subtractLocalMean } from '../statistics';
import { getHarmonyChanges } from './describePulses';
import { BAR_COSTS, DOWNBEAT_WEIGHTS } from './weights';

/** Returns the cues that each pulse starts a bar of `barPulseCount` pulses. */
export function measureDownbeatCues(pulses, barPulseCount) {
  const { count, accent, bassPitch, lowestPitch } = pulses;
  const halfBarCount = barPulseCount >> 1;
  const cues = {
    accent,
    isSilent: pulses.isSilent,
    nearHarmonyChange: getHarmonyChanges(pulses, halfBarCount),
    farHarmonyChange: getHarmonyChanges(pulses, barPulseCount),
    isLowestBass: new Float64Array(count),
    bassChange: new Float64Array(count),
    previousAccent: new Float64Array(count),
    nextAccent: new Float64Array(count),
  };
  for (let index = 1; index < count - 1; index++) {
    let lowestBefore = 255;
    let lowestAfter = 255;
    for (let offset = 1; offset <= halfBarCount + 1 && offset < barPulseCount; offset++) {
      if (lowestPitch[index - offset] < lowestBefore) lowestBefore = lowestPitch[index - offset];
      if (lowestPitch[index + offset] < lowestAfter) lowestAfter = lowestPitch[index + offset];
    }
    const pitch = bassPitch[index];
    cues.isLowestBass[index] = (pitch <= lowestAfter ? 0.7 : 0) + (pitch < lowestBefore ? 0.3 : 0);
    cues.bassChange[index] = pitch <= lowestBefore + 7 && (pitch - lowestBefore) % 12 !== 0 ? 1 : 0;
    cues.previousAccent[index] = accent[index - 1];
    cues.nextAccent[index] = accent[index + 1];
  }
  return cues;
}

/** Returns the evidence that each pulse is a downbeat. It averages 0 over neighbouring bars. */
export function getDownbeatEvidence(pulses, barPulseCount) {
  const cues = measureDownbeatCues(pulses, barPulseCount);
  return subtractLocalMean(mixSeries(cues, DOWNBEAT_WEIGHTS, pulses.count), 2 * barPulseCount);
}

/**
 * Returns the pulse indexes of the downbeats, and their `score`. A bar may be irregular at a cost,
 * which lets the bar lines recover from a pause or from a pulse that was gained or lost.
 */
export function findDownbeats(evidence, barPulseCount) {
  const count = evidence.length;
  const scores = new Float64Array(count);
  const previousIndexes = new Int32Array(count).fill(-1);
  const lengths = [barPulseCount, barPulseCount + 1, barPulseCount - 1];
  const costs = [0, BAR_COSTS.offByOne, BAR_COSTS.offByOne];
  if (barPulseCount > 3) {
    lengths.push(barPulseCount + 2, barPulseCount + (barPulseCount >> 1));
    costs.push(BAR_COSTS.irregular, BAR_COSTS.irregular);
  }
  for (let index = 0; index < count; index++) {
    let best = index >= barPulseCount ? -Infinity : index === 0 ? BAR_COSTS.opening : 0;
    for (let option = 0; option < lengths.length && index >= barPulseCount; option++) {
      const score = scores[index - lengths[option]] - costs[option];
      if (score > best) {
        best = score;
        previousIndexes[index] = index - lengths[option];
      }
    }
    scores[index] = best + evidence[index];
  }

  let lastIndex = count - 1;
  for (let index = Math.max(0, count - barPulseCount); index < count; index++) {
    if (scores[index] > scores[lastIndex]) lastIndex = index;
  }
  const indexes = [];
  for (let index = lastIndex; index >= 0; index = previousIndexes[index]) indexes.push(index);
  return { indexes: indexes.reverse(), score: scores[lastIndex] };
}
