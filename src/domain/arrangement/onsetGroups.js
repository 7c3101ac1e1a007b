import { BEAT_EPSILON } from '../music/meter';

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
