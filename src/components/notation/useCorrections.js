import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { startTogether } from '../../domain/notation/noteEdits';
import { createTaskQueue } from '../../utils/createTaskQueue';

const LAST_NOTE_MESSAGE = 'A song needs at least one note, so we kept this one.';
const OTHER_LEVEL_MESSAGE = 'Saved. This level leaves that note out, so switch to Pro to see it.';

/** Returns the note that `correction` of `note` produced among the rebuilt `notes`, if any. */
function findCorrectedNote(notes, note, correction) {
  const sameNote = correction.type === 'add' ? null : notes.find(({ id }) => id === note.id);
  const pitch = note.pitch + (correction.semitones ?? 0);
  return sameNote ?? notes.find((other) => other.pitch === pitch && startTogether(other, note));
}

/**
 * The selected note of an imported song and its saved corrections. Changes are saved one at a time,
 * in the order of the taps, and `undoCorrection` removes the newest, whenever it was made.
 */
export function useCorrections(song, level) {
  const { songs, toasts } = useServices();
  const [enqueue] = useState(createTaskQueue);
  const [selectedNoteId, selectNote] = useState(null);
  const [correctionCount, setCorrectionCount] = useState(0);
  const { id: songId, revision, source } = song ?? {};

  useEffect(() => {
    if (source !== 'import') return;
    songs.loadEdits(songId).then(
      (edits) => setCorrectionCount(edits?.corrections.length ?? 0),
      () => setCorrectionCount(0)
    );
  }, [songs, songId, source, revision]);

  function showError(error) {
    if (error.errorCode === 'no_notes') toasts.show(LAST_NOTE_MESSAGE);
    else toasts.showSaveError();
  }

  async function saveCorrections(changeList) {
    const edits = await songs.loadEdits(songId);
    await songs.applyEdits(songId, { ...edits, corrections: changeList(edits.corrections) });
  }

  function correctNote(note, correction) {
    return enqueue(async () => {
      await saveCorrections((corrections) => [...corrections, correction]);
      const { arrangement } = await songs.loadLesson(songId, level);
      const isDeleted = correction.type === 'delete';
      const result = isDeleted ? null : findCorrectedNote(arrangement.notes, note, correction);
      if (!result && !isDeleted) toasts.show(OTHER_LEVEL_MESSAGE);
      if (result || correction.type !== 'add') {
        selectNote((noteId) => (noteId === note.id ? (result?.id ?? null) : noteId));
      }
    }).catch(showError);
  }

  function undoCorrection() {
    return enqueue(() => saveCorrections((corrections) => corrections.slice(0, -1))).catch(
      showError
    );
  }

  return { selectedNoteId, selectNote, correctNote, undoCorrection, canUndo: correctionCount > 0 };
}
