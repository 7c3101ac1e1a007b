import { BEAT_EPSILON } from '../../music/meter';
import { getEndBeat, sortNotes } from '../onsetGroups';
import { moveToHand } from '../workingNotes';

const LOWEST_MELODY_PITCH = 55; // G3
const LOWEST_LEAD_IN_PITCH = 69; // A4
const MAX_CONTINUATION_SEMITONES = 3;
const MAX_LEAD_IN_SEMITONES = 2;

/** Returns the note that a single note or a bare octave carries, or null for any other chord. */
function getLineNote(chord) {
  const topNote = chord[chord.length - 1];
  const isLine =
    chord.length === 1 || (chord.length === 2 && topNote.pitch === chord[0].pitch + 12);
  return isLine && topNote.pitch >= LOWEST_MELODY_PITCH ? topNote : null;
}

function isJoined(note, nextNote, maxSemitones) {
  return (
    note !== undefined &&
    nextNote !== undefined &&
    Math.abs(getEndBeat(note) - nextNote.startBeat) < BEAT_EPSILON &&
    Math.abs(note.pitch - nextNote.pitch) <= maxSemitones &&
    note.durationBeats <= 2 * nextNote.durationBeats + BEAT_EPSILON
  );
}

/** A short melody note that rings on over `note` does not cover it. */
function isCoveredBy(note, melodyNote) {
  if (melodyNote.startBeat > note.startBeat - BEAT_EPSILON) return true;
  const isLong = melodyNote.durationBeats > 2 * note.durationBeats + BEAT_EPSILON;
  return isLong && getEndBeat(melodyNote) > note.startBeat + BEAT_EPSILON;
}

/** Returns the left-hand notes that fill a rest of `melody`, with the melody notes around each. */
function findGapNotes(melody, leftChords) {
  const gapNotes = [];
  let nextIndex = 0;
  for (const chord of leftChords) {
    const note = getLineNote(chord);
    if (note === null) continue;
    const endBeat = getEndBeat(note) - BEAT_EPSILON;
    while (nextIndex < melody.length && melody[nextIndex].startBeat < endBeat) nextIndex++;
    const before = melody[nextIndex - 1];
    if (before !== undefined && isCoveredBy(note, before)) continue;
    gapNotes.push({ note, before, after: melody[nextIndex] });
  }
  return gapNotes;
}

/**
 * Returns, as right-hand notes, the left-hand notes that carry the melody through one of its
 * rests: those that continue it, or lead back into it, in its own register.
 */
export function findHandoverNotes(melody, leftChords) {
  const gapNotes = findGapNotes(melody, leftChords);
  const handoverNotes = new Set();
  let chainNote;
  for (const { note, before } of gapNotes) {
    if ([before, chainNote].some((other) => isJoined(other, note, MAX_CONTINUATION_SEMITONES))) {
      handoverNotes.add(note);
      chainNote = note;
    }
  }
  chainNote = undefined;
  for (const { note, after } of gapNotes.reverse()) {
    if (note.pitch < LOWEST_LEAD_IN_PITCH) continue;
    if ([after, chainNote].some((other) => isJoined(note, other, MAX_LEAD_IN_SEMITONES))) {
      handoverNotes.add(note);
      chainNote = note;
    }
  }
  return sortNotes([...handoverNotes]).map((note) => moveToHand(note, 'R'));
}
