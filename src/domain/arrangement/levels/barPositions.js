import { BEAT_EPSILON, getBarBeats, getPulseBeats, isCompoundMeter } from '../../music/meter';

/** Returns the beat that a bass line walks in: the pulse, but at most a crotchet in simple time. */
function getBassPulseBeats(timeSig) {
  const pulseBeats = getPulseBeats(timeSig);
  return isCompoundMeter(timeSig) ? pulseBeats : Math.min(pulseBeats, 1);
}

function isShortBar(bar) {
  return bar.durationBeats < getBarBeats(bar.timeSig) - BEAT_EPSILON;
}

/** True for the opening pickup, and for a short bar that completes the short bar before it. */
function isPickupBar(barTable, barIndex) {
  if (barTable.length === 1 || !isShortBar(barTable[barIndex])) return false;
  return barIndex === 0 || (barIndex > 1 && isShortBar(barTable[barIndex - 1]));
}

/**
 * Returns the metrical positions of a bar in beats. `secondaryBeat` is where the harmony most
 * often changes: half-way, or on the last pulse of an odd meter.
 */
export function getBarPositions(barTable, barIndex) {
  const { startBeat, durationBeats, timeSig } = barTable[barIndex];
  const fullBeats = getBarBeats(timeSig);
  const pulseBeats = getBassPulseBeats(timeSig);
  const endBeat = startBeat + durationBeats;
  const isPickup = isPickupBar(barTable, barIndex);
  const downbeat = isPickup ? endBeat - fullBeats : startBeat;
  const secondaryBeat = downbeat + Math.ceil(fullBeats / pulseBeats / 2) * pulseBeats;
  const subdivisionBeats = pulseBeats / (isCompoundMeter(timeSig) ? 3 : 2);
  return { startBeat, endBeat, downbeat, secondaryBeat, pulseBeats, subdivisionBeats, isPickup };
}

export function isOnGrid(beat, originBeat, gridBeats) {
  const gridCount = (beat - originBeat) / gridBeats;
  return Math.abs(gridCount - Math.round(gridCount)) * gridBeats < BEAT_EPSILON;
}
