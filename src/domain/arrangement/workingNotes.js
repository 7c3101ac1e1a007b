import { spellPitch } from '../music/key';
import { foldIntoPianoRange } from '../music/pitch';

/**
 * A note while it is being arranged: the Note of docs/data-model.md with four flags, and with
 * `onsetSec` and `durationSec` at the written tempo. Every field is always present, so that the
 * engine sees one object shape. Stages copy a note with `changeNote` and never modify it.
 *
 * @typedef {ReturnType<typeof createWorkingNote>} WorkingNote
 */

export function createWorkingNote(note, onsetSec, durationSec) {
  return {
    id: note.id,
    pitch: foldIntoPianoRange(note.pitch),
    startBeat: note.startBeat,
    durationBeats: note.durationBeats,
    bar: note.bar,
    hand: note.hand,
    finger: note.finger,
    spelling: note.spelling,
    voice: note.voice,
    graceNotes: note.graceNotes,
    sourceOnsetSec: note.sourceOnsetSec,
    isInMelodyPart: note.isInMelodyPart === true,
    isInAccompanimentPart: note.isInAccompanimentPart === true,
    isPitchCorrected: note.isPitchCorrected === true,
    isFingerCorrected: note.isFingerCorrected === true,
    onsetSec,
    durationSec,
  };
}

export function changeNote(note, changes) {
  return Object.assign(createWorkingNote(note, note.onsetSec, note.durationSec), changes);
}

/** Returns a copy of `note` that lasts `durationBeats`. */
export function resizeNote(note, durationBeats) {
  if (durationBeats === note.durationBeats) return note;
  const durationSec = (note.durationSec * durationBeats) / note.durationBeats;
  return changeNote(note, { durationBeats, durationSec });
}

/** Returns a copy of `note` in `hand`. Its printed finger and voice belonged to the other hand. */
export function moveToHand(note, hand) {
  if (note.hand === hand) return note;
  return changeNote(note, { hand, finger: undefined, voice: undefined });
}

/** Converts a working note to a Note, spelled in its bar's key if it still has no spelling. */
export function toLessonNote(note, finger, { barTable, keyMode }) {
  const lessonNote = {
    id: note.id,
    pitch: note.pitch,
    startBeat: note.startBeat,
    durationBeats: note.durationBeats,
    bar: note.bar,
    hand: note.hand,
    finger,
    spelling: note.spelling ?? spellPitch(note.pitch, barTable[note.bar - 1].keyFifths, keyMode),
  };
  if (note.voice !== undefined) lessonNote.voice = note.voice;
  if (note.graceNotes !== undefined) lessonNote.graceNotes = note.graceNotes;
  if (note.sourceOnsetSec !== undefined) lessonNote.sourceOnsetSec = note.sourceOnsetSec;
  return lessonNote;
}
