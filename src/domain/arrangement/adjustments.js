import { BEAT_EPSILON, getBarBeats, parseTimeSig } from '../music/meter';

export const MAX_TRANSPOSE_SEMITONES = 12;

// The values that mean "as imported", which are not stored.
const NEUTRAL_VALUES = { swapHands: false, tempoFactor: 1, transposeSemitones: 0 };

/** Returns the ids of the parts to arrange: the chosen ones, else the defaults, else all. */
export function getSelectedPartIds(parts, partIds) {
  const chosenParts = parts.filter((part) => partIds?.includes(part.id));
  const defaultParts = parts.filter((part) => part.isDefault);
  const selectedParts = [chosenParts, defaultParts].find((list) => list.length > 0) ?? parts;
  return selectedParts.map((part) => part.id);
}

/** Returns `partIds` with `partId` added or removed, or undefined if that gives the defaults. */
export function togglePart(parts, partIds, partId) {
  const selectedIds = getSelectedPartIds(parts, partIds);
  const toggledIds = parts
    .map((part) => part.id)
    .filter((id) => selectedIds.includes(id) !== (id === partId));
  return toggledIds.join() === getSelectedPartIds(parts).join() ? undefined : toggledIds;
}

/**
 * Returns `adjustments` with `changes` applied and the neutral fields removed. A new meter or
 * tempo factor changes what a beat is, so it clears the pickup.
 */
export function changeAdjustments(adjustments, changes) {
  const clearsPickup = 'timeSig' in changes || 'tempoFactor' in changes;
  const changed = { ...adjustments, ...(clearsPickup && { pickupBeats: undefined }), ...changes };
  return Object.fromEntries(
    Object.entries(changed).filter(
      ([name, value]) => value !== undefined && value !== NEUTRAL_VALUES[name]
    )
  );
}

/**
 * Returns the next longer (`direction` 1) or shorter (-1) pickup in quarter notes, in steps of half
 * the time signature's lower number, or null if there is none within a bar.
 */
export function stepPickup(pickupBeats, timeSig, direction) {
  const stepBeats = 2 / parseTimeSig(timeSig).denominator;
  const round = direction > 0 ? Math.floor : Math.ceil;
  const steppedBeats =
    (round(pickupBeats / stepBeats + direction * BEAT_EPSILON) + direction) * stepBeats;
  return steppedBeats >= 0 && steppedBeats < getBarBeats(timeSig) ? steppedBeats : null;
}
