import { useServices } from '../../contexts/ServicesContext';
import { listVisibleNotes } from '../../domain/practice/fallingNotes';
import { getKey } from '../../domain/practice/keyboardLayout';
import { useStore } from '../../hooks/useStore';
import FallingNote from './FallingNote';

/** The falling notes near the cursor. */
export default function NoteLayer({ session, layout, visibleMs, pixelsPerMs }) {
  const { settings } = useServices();
  const noteNames = useStore(settings.store, (state) => state.noteNames);
  const notes = useStore(session.store, (state) => state.notes);
  const scrollMs = useStore(session.store, (state) => state.scrollMs);
  const dueNotes = useStore(session.store, (state) => state.dueNotes);
  const isListening = useStore(session.store, (state) => state.isListening);

  return listVisibleNotes(notes, scrollMs, visibleMs)
    .filter((note) => getKey(layout, note.pitch))
    .map((note) => (
      <FallingNote
        key={note.key}
        note={note}
        pianoKey={getKey(layout, note.pitch)}
        pixelsPerMs={pixelsPerMs}
        isDue={dueNotes.includes(note)}
        isListening={isListening}
        noteNames={noteNames}
      />
    ));
}
