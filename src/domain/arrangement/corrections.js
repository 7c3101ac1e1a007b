import { foldIntoPianoRange } from '../music/pitch';
import { sortNotes } from './onsetGroups';
import { mergeUnisons } from './unisons';
import { changeNote, moveToHand } from './workingNotes';

// Notes that the source lacks have negative ids that do not depend on the adjustments: odd for a
// note that a correction adds, and even for a root that Easy derives from a source note.

function getAddedNoteId(correctionIndex) {
  return -2 * correctionIndex - 1;
}

/** Returns the id of the Easy root that replaces the bass note `bassNoteId`. */
export function getRootNoteId(bassNoteId) {
  return bassNoteId >= 0 ? -4 * bassNoteId - 2 : 4 * bassNoteId;
}

function isRootNoteId(noteId) {
  return noteId < 0 && noteId % 2 === 0;
}

function shiftPitch(note, semitones) {
  return changeNote(note, {
    pitch: foldIntoPianoRange(note.pitch + semitones),
    spelling: semitones % 12 === 0 ? note.spelling : undefined,
    finger: undefined,
    isPitchCorrected: true,
  });
}

function applyCorrection(notesById, correction, correctionIndex) {
  const note = notesById.get(correction.noteId);
  // The note may be deleted, or in a part that is not selected.
  if (note === undefined) return;
  if (correction.type === 'delete') {
    notesById.delete(note.id);
  } else if (correction.type === 'pitch') {
    notesById.set(note.id, shiftPitch(note, correction.semitones));
  } else if (correction.type === 'hand') {
    notesById.set(note.id, moveToHand(note, correction.hand));
  } else if (correction.type === 'add') {
    const id = getAddedNoteId(correctionIndex);
    const addedNote = shiftPitch(note, correction.semitones);
    notesById.set(id, changeNote(addedNote, { id, graceNotes: undefined }));
  }
}

function indexById(notes) {
  return new Map(notes.map((note) => [note.id, note]));
}

/** Applies the corrections that every level follows. The result may not be sorted. */
export function applyCorrections(notes, corrections) {
  if (corrections.length === 0) return notes;
  const notesById = indexById(notes);
  corrections.forEach((correction, index) => applyCorrection(notesById, correction, index));
  return [...notesById.values()];
}

/** Applies the corrections that concern one level: its fingers, and the roots that it derives. */
export function applyLevelCorrections(notes, level, corrections) {
  if (corrections.length === 0) return notes;
  const notesById = indexById(notes);
  const levelNoteIds = new Set(notes.map((note) => note.id).filter(isRootNoteId));
  corrections.forEach((correction, index) => {
    const note = notesById.get(correction.noteId);
    if (note === undefined) return;
    if (correction.type === 'finger') {
      if (correction.level !== level) return;
      notesById.set(
        note.id,
        changeNote(note, { finger: correction.finger, isFingerCorrected: true })
      );
    } else if (levelNoteIds.has(note.id)) {
      applyCorrection(notesById, correction, index);
      if (correction.type === 'add') levelNoteIds.add(getAddedNoteId(index));
    }
  });
  return mergeUnisons(sortNotes([...notesById.values()]));
}
