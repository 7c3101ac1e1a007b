import { getKeyAlter, getTonicPitchClass, spellPitch, transposeSpelling } from '../music/key';
import { mapInSteps } from './mapInSteps';
import { changeNote } from './workingNotes';

const ENHARMONIC_FIFTHS = 12;
const MAX_LOOKAHEAD_NOTE_COUNT = 12;

/** True if the next chord in the hand of `notes[index]` has `pitch`. */
function isFollowedBy(notes, index, pitch) {
  const { hand, startBeat } = notes[index];
  const endIndex = Math.min(notes.length, index + MAX_LOOKAHEAD_NOTE_COUNT);
  let nextBeat = null;
  for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex++) {
    const note = notes[otherIndex];
    if (note.hand !== hand || note.startBeat === startBeat) continue;
    nextBeat ??= note.startBeat;
    if (note.startBeat > nextBeat) return false;
    if (note.pitch === pitch) return true;
  }
  return false;
}

/** A chromatic note is a sharp where it rises by a semitone, and a flat where it falls by one. */
function chooseSpelling(notes, index, keyFifths, keyMode) {
  const { pitch } = notes[index];
  const spelling = spellPitch(pitch, keyFifths, keyMode);
  const raise = spelling.alter - getKeyAlter(spelling.step, keyFifths);
  if (raise === 0 || !isFollowedBy(notes, index, pitch - raise)) return spelling;
  const isLeadingNote = (pitch + 1) % 12 === getTonicPitchClass(keyFifths, keyMode);
  const enharmonic = transposeSpelling(spelling, -raise * ENHARMONIC_FIFTHS);
  const isPlain = spelling.alter !== 0 && Math.abs(enharmonic.alter) === 1;
  return isPlain && !isLeadingNote ? enharmonic : spelling;
}

/** Spells the sorted working `notes` that have no spelling, by their bar's key and their line. */
export function spellNotes(notes, { barTable, keyMode }) {
  return mapInSteps(notes, (note, index) => {
    if (note.spelling !== undefined) return note;
    const { keyFifths } = barTable[note.bar - 1];
    return changeNote(note, { spelling: chooseSpelling(notes, index, keyFifths, keyMode) });
  });
}
