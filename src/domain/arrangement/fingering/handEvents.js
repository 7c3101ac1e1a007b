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

/** Orders a chord from the thumb's side. Of more than five keys, the thumb takes the extra ones. */
function orderKeys(chord) {
  if (chord.length === 1) return chord;
  const notes = chord[0].hand === 'R' ? chord : [...chord].reverse();
  return notes.length <= FINGER_COUNT ? notes : [notes[0], ...notes.slice(1 - FINGER_COUNT)];
}

function getHandPitch({ pitch, hand }) {
  return toHandPitch(pitch, hand);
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

function addHeldNotes(struckNotes, previousNotes, model) {
  let notes = struckNotes;
  for (let index = 0; index < previousNotes.length && notes.length < FINGER_COUNT; index++) {
    const heldNote = previousNotes[index];
    if (!isStillHeld(heldNote, struckNotes)) continue;
    const merged = [...notes, heldNote].sort(
      (left, right) => getHandPitch(left) - getHandPitch(right)
    );
    const pitches = merged.map(getHandPitch);
    const span = pitches[pitches.length - 1] - pitches[0];
    if (span <= MAX_HELD_SPAN_SEMITONES && model.getShapes(pitches).isReachable) notes = merged;
  }
  return notes;
}

/** Returns the HandEvent of `chord`, which follows `previousEvent` (null at the start). */
export function createHandEvent(chord, previousEvent, model) {
  const { onsetSec, durationSec } = chord[0];
  const previousNotes = previousEvent === null ? NO_NOTES : previousEvent.notes;
  const struckNotes = orderKeys(chord);
  const notes = addHeldNotes(struckNotes, previousNotes, model);
  return {
    notes,
    pitches: notes.map(getHandPitch),
    heldIndexes: notes === struckNotes ? null : notes.map((note) => previousNotes.indexOf(note)),
    onsetSec,
    releaseSec: onsetSec + durationSec,
    intervalSec: previousEvent === null ? Infinity : onsetSec - previousEvent.onsetSec,
    restSec: previousEvent === null ? Infinity : onsetSec - previousEvent.releaseSec,
  };
}
