import { scaleProgress } from '../../steps';
import { mapInSteps } from '../mapInSteps';
import { groupByOnset } from '../onsetGroups';
import { createHandEvent } from './handEvents';
import { searchFingerings } from './searchFingerings';

const CHORDS_PER_STEP = 2000;

function* fingerHand(notes, model, fingersByNote) {
  const chords = groupByOnset(notes);
  let previousEvent = null;
  const events = yield* scaleProgress(
    mapInSteps(
      chords,
      (chord) => (previousEvent = createHandEvent(chord, previousEvent)),
      CHORDS_PER_STEP
    ),
    0,
    0.1
  );
  const path = yield* scaleProgress(searchFingerings(events, model), 0.1, 1);
  chords.forEach((chord, index) => {
    const eventNotes = events[index].notes;
    // In a chord of more than five keys, a key without a finger shares that of the key below.
    let finger = null;
    for (let noteIndex = 0; noteIndex < chord.length; noteIndex++) {
      finger = path[index][eventNotes.indexOf(chord[noteIndex])] ?? finger;
      fingersByNote.set(chord[noteIndex], finger);
    }
  });
}

/**
 * Returns a finger, 1 to 5, for each of the sorted working `notes`. A note's own `finger` is kept
 * and the others are chosen around it.
 */
export function* assignFingers(notes, model) {
  const fingersByNote = new Map();
  const leftNotes = notes.filter((note) => note.hand === 'L');
  const rightNotes = notes.filter((note) => note.hand === 'R');
  const leftShare = leftNotes.length / (notes.length || 1);
  yield* scaleProgress(fingerHand(leftNotes, model, fingersByNote), 0, leftShare);
  yield* scaleProgress(fingerHand(rightNotes, model, fingersByNote), leftShare, 1);
  return notes.map((note) => note.finger ?? fingersByNote.get(note));
}
