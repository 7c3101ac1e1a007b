export const MIN_BPM = 10;
export const MAX_BPM = 600;

/** Returns the index of the last element of sorted `values` that is at most `target`, or 0. */
export function findFloorIndex(values, target) {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (values[middleIndex] <= target) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/**
 * Returns `toSeconds(beat)` and `toBeat(seconds)` for a tempo map. The first tempo entry is at
 * `originSec`, and the first and last tempos extend beyond the ends of the map.
 */
export function createTimeMap(tempoMap, originSec = 0) {
  const beats = tempoMap.map((tempo) => tempo.startBeat);
  const seconds = [originSec];
  for (let index = 1; index < tempoMap.length; index++) {
    const elapsedBeats = beats[index] - beats[index - 1];
    seconds.push(seconds[index - 1] + (elapsedBeats * 60) / tempoMap[index - 1].bpm);
  }
  return {
    toSeconds(beat) {
      const index = findFloorIndex(beats, beat);
      return seconds[index] + ((beat - beats[index]) * 60) / tempoMap[index].bpm;
    },
    toBeat(timeSec) {
      const index = findFloorIndex(seconds, timeSec);
      return beats[index] + ((timeSec - seconds[index]) * tempoMap[index].bpm) / 60;
    },
  };
}

/** Sorts tempo entries, keeps the last at each beat, and drops those that repeat the tempo. */
export function normaliseTempoMap(tempos) {
  const bpmByBeat = new Map(tempos.map(({ startBeat, bpm }) => [startBeat, bpm]));
  return Array.from(bpmByBeat, ([startBeat, bpm]) => ({ startBeat, bpm }))
    .sort((left, right) => left.startBeat - right.startBeat)
    .filter((tempo, index, sorted) => index === 0 || tempo.bpm !== sorted[index - 1].bpm);
}
