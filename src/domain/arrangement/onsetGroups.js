import { BEAT_EPSILON } from '../music/meter';
import { compareNotes } from '../music/notes';

const MAX_SINGLE_LINE_OVERLAP_SHARE = 0.1;

/** Splits notes sorted by `compareNotes` into chords, each in ascending pitch order. */
export function groupByOnset(notes) {
  const chords = [];
  let chord = null;
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    if (chord !== null && note.startBeat - chord[0].startBeat < BEAT_EPSILON) {
      chord.push(note);
    } else {
      chord = [note];
      chords.push(chord);
    }
  }
  return chords;
}

/** Returns one list for each bar, where list `bar - 1` holds the notes that start in `bar`. */
export function groupByBar(notes, barCount) {
  const bars = Array.from({ length: barCount }, () => []);
  for (const note of notes) bars[note.bar - 1].push(note);
  return bars;
}

export function getEndBeat(note) {
  return note.startBeat + note.durationBeats;
}

/** Merges two lists that are each sorted by `compareNotes`. */
export function mergeNotes(notes, otherNotes) {
  const merged = [];
  let otherIndex = 0;
  for (let index = 0; index < notes.length; index++) {
    while (
      otherIndex < otherNotes.length &&
      compareNotes(otherNotes[otherIndex], notes[index]) < 0
    ) {
      merged.push(otherNotes[otherIndex++]);
    }
    merged.push(notes[index]);
  }
  return merged.concat(otherNotes.slice(otherIndex));
}

/** Returns `notes` if it is sorted by `compareNotes`, else a sorted copy. Unisons go by id. */
export function sortNotes(notes) {
  if (notes.every((note, index) => index === 0 || compareNotes(notes[index - 1], note) <= 0)) {
    return notes;
  }
  return [...notes].sort((left, right) => compareNotes(left, right) || left.id - right.id);
}

/** True if sorted `notes` sound one at a time, apart from the odd chord. */
export function isSingleLine(notes) {
  let overlapCount = 0;
  let endBeat = 0;
  for (const note of notes) {
    if (endBeat - note.startBeat > note.durationBeats / 2 + BEAT_EPSILON) overlapCount++;
    endBeat = Math.max(endBeat, getEndBeat(note));
  }
  return overlapCount <= notes.length * MAX_SINGLE_LINE_OVERLAP_SHARE;
}
