import { groupByOnset } from '../onsetGroups';

const MAX_SPAN_SEMITONES = 12;
const MAX_CHORD_NOTE_COUNT = 5;

/** `chord` is ordered from the hand's outer key, which is kept if the chord has no other part. */
function listUnreachableNotes(chord) {
  const keptPitches = chord.filter((note) => !note.isInAccompanimentPart).map((note) => note.pitch);
  return chord.filter((note) => {
    if (!note.isInAccompanimentPart) return false;
    const isReachable =
      keptPitches.length < MAX_CHORD_NOTE_COUNT &&
      keptPitches.every((pitch) => Math.abs(pitch - note.pitch) <= MAX_SPAN_SEMITONES);
    if (isReachable) keptPitches.push(note.pitch);
    return !isReachable;
  });
}

/**
 * A band's accompaniment was not written for hands that also play the melody and the bass. Returns
 * the sorted working `notes` without the accompaniment notes that their hand cannot reach.
 */
export function dropUnreachableNotes(notes) {
  if (!notes.some((note) => note.isInAccompanimentPart)) return notes;
  const listChords = (hand) => groupByOnset(notes.filter((note) => note.hand === hand));
  const chords = [...listChords('L'), ...listChords('R').map((chord) => chord.reverse())];
  const unreachableNotes = new Set(chords.flatMap(listUnreachableNotes));
  return notes.filter((note) => !unreachableNotes.has(note));
}
