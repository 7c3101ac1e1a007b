import { BEAT_EPSILON } from '../../music/meter';
import { getEndBeat } from '../onsetGroups';
import { FINGER_COUNT } from './fingeringModel';
import { toHandPitch } from './keyGeometry';

// A held key further than this from a new key is released, and left to the pedal.
const MAX_HELD_SPAN_SEMITONES = 12;
const NO_NOTES = [];

/**
 * One onset of one hand.
 *
 * @typedef {object} HandEvent
 * @property {object[]} notes The keys that are down, struck or held, from the thumb's side: 1 to 5.
 * @property {number[]} pitches Their hand pitches.
 * @property {number[] | null} heldIndexes For each key, its index in the previous event if it is
 *   held and -1 if it is struck. Null if no key is held.
 * @property {number} intervalSec The time since the previous onset.
 * @property {number} restSec The silence since the previous release.
 */

/** Keeps the outer notes of a chord that has more keys than the hand has fingers. */
function limitChord(chord) {
  if (chord.length <= FINGER_COUNT) return chord;
  return [...chord.slice(0, 2), ...chord.slice(2 - FINGER_COUNT)];
}

function isStillHeld(note, chord) {
  const { startBeat, durationBeats } = chord[0];
  const overlapBeats = getEndBeat(note) - startBeat;
  return (
    overlapBeats > BEAT_EPSILON &&
    overlapBeats >= Math.min(durationBeats, note.durationBeats) / 2 - BEAT_EPSILON &&
    chord.every(({ pitch }) => pitch !== note.pitch)
  );
}

function addHeldNotes(chord, previousNotes) {
  let notes = chord;
  for (let index = 0; index < previousNotes.length && notes.length < FINGER_COUNT; index++) {
    const heldNote = previousNotes[index];
    if (!isStillHeld(heldNote, chord)) continue;
    const merged = [...notes, heldNote].sort((left, right) => left.pitch - right.pitch);
    if (merged[merged.length - 1].pitch - merged[0].pitch <= MAX_HELD_SPAN_SEMITONES)
      notes = merged;
  }
  return notes;
}

/** Returns the HandEvent of `chord`, which follows `previousEvent` (null at the start). */
export function createHandEvent(chord, previousEvent) {
  const { hand, onsetSec, durationSec } = chord[0];
  const previousNotes = previousEvent === null ? NO_NOTES : previousEvent.notes;
  const struckNotes = limitChord(chord);
  const ascendingNotes = addHeldNotes(struckNotes, previousNotes);
  const notes =
    hand === 'R' || ascendingNotes.length === 1 ? ascendingNotes : [...ascendingNotes].reverse();
  return {
    notes,
    pitches: notes.map((note) => toHandPitch(note.pitch, hand)),
    heldIndexes:
      ascendingNotes === struckNotes ? null : notes.map((note) => previousNotes.indexOf(note)),
    onsetSec,
    releaseSec: onsetSec + durationSec,
    intervalSec: previousEvent === null ? Infinity : onsetSec - previousEvent.onsetSec,
    restSec: previousEvent === null ? Infinity : onsetSec - previousEvent.releaseSec,
  };
}
