const ON_PULSE_SHARE = 0.1;
const RHYTHM_SLOT_COUNT = 4;
// Simple time is the commoner, so a ternary subdivision needs this many votes for each binary one.
const TERNARY_MAJORITY = 1.3;
const MIN_TERNARY_SHARE = 0.1;

export const NO_PITCH = 128;
export const PITCH_CLASS_COUNT = 12;

function getGridError(phase, slotCount) {
  const error = phase - Math.round(phase * slotCount) / slotCount;
  return error * error;
}

/** Returns the vote of a pulse with `innerCount` onsets between its ends. A full run is counted. */
function getTernaryVote(innerCount, binaryError, ternaryError) {
  if (innerCount === 0) return 0;
  const isTernary = innerCount >= 3 ? (innerCount + 1) % 3 === 0 : ternaryError < binaryError;
  return isTernary ? 1 : -TERNARY_MAJORITY;
}

/**
 * @typedef {object} Pulse What is played from one pulse time until the next.
 * @property {number} periodSec
 * @property {number} onsetIndex The most accented onset on the pulse, or -1 if it is silent.
 * @property {number} innerIndex The most accented onset after that, or -1.
 * @property {number} onsetCount
 * @property {number} rhythm One bit for each quarter of the pulse that has an onset.
 * @property {number} ternaryVote
 * @property {number} lowPitch The lowest of all its notes, or NO_PITCH.
 * @property {number} lastHighPitch The top of its last onset, or NO_PITCH.
 * @property {number[]} chroma The weight of each pitch class.
 */

function describePulse(onsets, accents, firstIndex, startSec, periodSec) {
  const pulse = {
    periodSec,
    onsetIndex: -1,
    innerIndex: -1,
    onsetCount: 0,
    rhythm: 0,
    ternaryVote: 0,
    lowPitch: NO_PITCH,
    lastHighPitch: NO_PITCH,
    chroma: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  };
  let innerCount = 0;
  let binaryError = 0;
  let ternaryError = 0;
  for (let index = firstIndex; index < onsets.length; index++) {
    const { timeSec, notes, lowPitch, highPitch } = onsets[index];
    const phase = (timeSec - startSec) / periodSec;
    if (phase >= 1 - ON_PULSE_SHARE) break;
    if (phase < ON_PULSE_SHARE) {
      if (pulse.onsetIndex < 0 || accents[index] > accents[pulse.onsetIndex])
        pulse.onsetIndex = index;
    } else {
      if (pulse.innerIndex < 0 || accents[index] > accents[pulse.innerIndex])
        pulse.innerIndex = index;
      innerCount += 1;
      binaryError += getGridError(phase, 4);
      ternaryError += getGridError(phase, 3);
    }
    pulse.onsetCount += 1;
    pulse.rhythm |= 1 << Math.max(0, (phase * RHYTHM_SLOT_COUNT + 0.35) | 0);
    if (lowPitch < pulse.lowPitch) pulse.lowPitch = lowPitch;
    pulse.lastHighPitch = highPitch;
    for (let noteIndex = 0; noteIndex < notes.length; noteIndex++) {
      const { pitch, durationSec } = notes[noteIndex];
      pulse.chroma[pitch % PITCH_CLASS_COUNT] += Math.min(1, 0.2 + durationSec / periodSec);
    }
  }
  pulse.ternaryVote = getTernaryVote(innerCount, binaryError, ternaryError);
  return pulse;
}

/** Returns a Pulse for each interval between `pulseTimes`. */
export function describePulses(onsets, accents, pulseTimes) {
  let onsetIndex = 0;
  return pulseTimes.slice(1).map((endSec, index) => {
    const startSec = pulseTimes[index];
    const pulse = describePulse(onsets, accents, onsetIndex, startSec, endSec - startSec);
    onsetIndex += pulse.onsetCount;
    return pulse;
  });
}

/** True if `pulses` divide in three. A few triplets among undivided pulses are not enough. */
export function hasTernaryPulse(pulses) {
  const voteSum = pulses.reduce((sum, pulse) => sum + pulse.ternaryVote, 0);
  return voteSum > MIN_TERNARY_SHARE * pulses.length;
}
