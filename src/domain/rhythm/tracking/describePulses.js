const PITCH_CLASS_COUNT = 12;
const ON_PULSE_SHARE = 0.1;
const RHYTHM_SLOT_COUNT = 4;
const NO_PITCH = 128;
// Simple time is the commoner, so a ternary subdivision needs this many votes for each binary one.
const TERNARY_MAJORITY = 1.3;
const MIN_TERNARY_SHARE = 0.1;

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
 * Summarises what sounds in each pulse. `chromaSums` holds running totals of 12 pitch classes, so
 * the content of any range of pulses is a difference of two rows.
 */
export function describePulses(onsets, onsetAccents, pulseTimes) {
  const count = pulseTimes.length - 1;
  const pulses = {
    count,
    accent: new Float64Array(count),
    isSilent: new Float64Array(count).fill(1),
    onsetCount: new Float64Array(count),
    rhythm: new Uint8Array(count),
    bassPitch: new Uint8Array(count).fill(NO_PITCH),
    lowestPitch: new Uint8Array(count).fill(NO_PITCH),
    chromaSums: new Float64Array((count + 1) * PITCH_CLASS_COUNT),
    harmonyChanges: new Map(),
  };
  const { chromaSums } = pulses;
  let onsetIndex = 0;
  let ternaryVotes = 0;
  for (let index = 0; index < count; index++) {
    const periodSec = pulseTimes[index + 1] - pulseTimes[index];
    const endSec = pulseTimes[index + 1] - ON_PULSE_SHARE * periodSec;
    const rowIndex = (index + 1) * PITCH_CLASS_COUNT;
    chromaSums.copyWithin(rowIndex, rowIndex - PITCH_CLASS_COUNT, rowIndex);
    let innerCount = 0;
    let binaryError = 0;
    let ternaryError = 0;
    for (; onsetIndex < onsets.length && onsets[onsetIndex].timeSec < endSec; onsetIndex++) {
      const { timeSec, notes, lowPitch } = onsets[onsetIndex];
      const phase = (timeSec - pulseTimes[index]) / periodSec;
      if (phase < ON_PULSE_SHARE) {
        const accent = onsetAccents[onsetIndex];
        if (pulses.isSilent[index] || accent > pulses.accent[index]) pulses.accent[index] = accent;
        pulses.isSilent[index] = 0;
        pulses.bassPitch[index] = Math.min(pulses.bassPitch[index], lowPitch);
      } else {
        innerCount += 1;
        binaryError += getGridError(phase, 4);
        ternaryError += getGridError(phase, 3);
      }
      pulses.onsetCount[index] += 1;
      pulses.rhythm[index] |= 1 << ((phase * RHYTHM_SLOT_COUNT + 0.45) | 0);
      pulses.lowestPitch[index] = Math.min(pulses.lowestPitch[index], lowPitch);
      for (const { pitch, durationSec } of notes) {
        chromaSums[rowIndex + (pitch % PITCH_CLASS_COUNT)] += Math.min(
          1,
          0.2 + durationSec / periodSec
        );
      }
    }
    ternaryVotes += getTernaryVote(innerCount, binaryError, ternaryError);
  }
  // A few triplets among undivided pulses do not make a compound meter.
  return { ...pulses, isTernary: ternaryVotes > MIN_TERNARY_SHARE * count };
}

function measureHarmonyChanges({ count, chromaSums }, windowSize) {
  const changes = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const startRow = Math.max(0, index - windowSize) * PITCH_CLASS_COUNT;
    const middleRow = index * PITCH_CLASS_COUNT;
    const endRow = Math.min(count, index + windowSize) * PITCH_CLASS_COUNT;
    let product = 0;
    let beforeNorm = 0;
    let afterNorm = 0;
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
      const middleSum = chromaSums[middleRow + pitchClass];
      const before = middleSum - chromaSums[startRow + pitchClass];
      const after = chromaSums[endRow + pitchClass] - middleSum;
      product += before * after;
      beforeNorm += before * before;
      afterNorm += after * after;
    }
    const norm = beforeNorm * afterNorm;
    changes[index] = norm > 0 ? 1 - product / Math.sqrt(norm) : 0.5;
  }
  return changes;
}

/** Returns how unlike the `windowSize` pulses before and after each pulse are, from 0 to 1. */
export function getHarmonyChanges(pulses, windowSize) {
  if (!pulses.harmonyChanges.has(windowSize)) {
    pulses.harmonyChanges.set(windowSize, measureHarmonyChanges(pulses, windowSize));
  }
  return pulses.harmonyChanges.get(windowSize);
}
