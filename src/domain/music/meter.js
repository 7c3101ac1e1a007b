/** Tolerance in quarter notes for comparing positions, which are not exact for tuplets. */
export const BEAT_EPSILON = 1e-4;

/** Parses a time signature such as '6/8'. */
export function parseTimeSig(timeSig) {
  const [numerator, denominator] = timeSig.split('/').map(Number);
  return { numerator, denominator };
}

/** Returns the length of a full bar in quarter notes. */
export function getBarBeats(timeSig) {
  const { numerator, denominator } = parseTimeSig(timeSig);
  return (numerator * 4) / denominator;
}

/** True where the pulse is dotted: 6/8, 9/8, 12/8, 6/4, 6/16 and so on. */
export function isCompoundMeter(timeSig) {
  const { numerator } = parseTimeSig(timeSig);
  return numerator > 3 && numerator % 3 === 0;
}

/** Returns the length of the counted pulse in quarter notes: 1 in 3/4, 1.5 in 6/8, 2 in 2/2. */
export function getPulseBeats(timeSig) {
  const { denominator } = parseTimeSig(timeSig);
  return (isCompoundMeter(timeSig) ? 12 : 4) / denominator;
}

/** Returns the number of pulses in a full bar: 3 in 3/4, 2 in 6/8. */
export function getPulseCount(timeSig) {
  return Math.round(getBarBeats(timeSig) / getPulseBeats(timeSig));
}

/** Returns the length of the opening pickup in quarter notes, or 0 if the first bar is full. */
export function getPickupBeats(barTable) {
  const { durationBeats, timeSig } = barTable[0];
  const isPickup = barTable.length > 1 && durationBeats < getBarBeats(timeSig) - BEAT_EPSILON;
  return isPickup ? durationBeats : 0;
}

/** Returns the 1-based bar that holds `beat`, clamped to the first and last bars. */
export function findBar(barTable, beat) {
  let lowIndex = 0;
  let highIndex = barTable.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (barTable[middleIndex].startBeat <= beat + BEAT_EPSILON) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex + 1;
}
