const MIN_RESPACED_PULSE_COUNT = 3;
// A pulse this much longer than the track's mean may be two that the tracker read as one.
const MIN_DOUBLE_PULSE_RATIO = 1.3;

/**
 * Players add time far more often than beats, so a surplus is read as a pause or as slowing down.
 */
function shortenBar({ pulses, pulseTimes }, startIndex, endIndex, barPulseCount) {
  const times = [];
  let surplusCount = endIndex - startIndex - barPulseCount;
  for (let index = endIndex - 1; index >= startIndex; index--) {
    if (surplusCount > 0 && index > startIndex && pulses[index].onsetCount === 0) surplusCount -= 1;
    else times.unshift(pulseTimes[index]);
  }
  if (surplusCount !== 1 || barPulseCount < MIN_RESPACED_PULSE_COUNT) return times;
  const periodSec = (pulseTimes[endIndex] - times[0]) / barPulseCount;
  return Array.from({ length: barPulseCount }, (_, order) => times[0] + order * periodSec);
}

/**
 * Halves the last pulse that is silent, as where a long note was cut short, or that is too long.
 */
function lengthenBar({ pulses, pulseTimes, periodSec }, startIndex, endIndex) {
  const times = pulseTimes.slice(startIndex, endIndex);
  for (let index = endIndex - 1; index >= startIndex; index--) {
    const pulse = pulses[index];
    if (pulse.onsetCount === 0 || pulse.periodSec > MIN_DOUBLE_PULSE_RATIO * periodSec) {
      times.splice(index - startIndex + 1, 0, pulseTimes[index] + pulse.periodSec / 2);
      break;
    }
  }
  return times;
}

/**
 * Returns the times of the pulses of the bar from `startIndex` to `endIndex` of `track`, undefined
 * where they lie outside it. An irregular bar gets `barPulseCount` pulses where the notes allow it.
 */
export function listBarPulses(track, startIndex, endIndex, barPulseCount) {
  const length = endIndex - startIndex;
  if (length > barPulseCount) return shortenBar(track, startIndex, endIndex, barPulseCount);
  if (length < barPulseCount) return lengthenBar(track, startIndex, endIndex);
  return Array.from({ length }, (_, order) => track.pulseTimes[startIndex + order]);
}
