import { changeNote, moveToHand } from '../workingNotes';
import { separateHands } from './separateHands';

const OTHER_HAND = { L: 'R', R: 'L' };

/** A performance is separated on its own timing, so the hands do not depend on the meter. */
function getTimedNotes({ notes, performedNotes }) {
  return performedNotes ? notes.map((note) => performedNotes[note.id]) : notes;
}

function* inferMissingHands(score) {
  const { notes } = score;
  if (notes.every((note) => note.hand !== undefined)) return notes;
  const hands = yield* separateHands(getTimedNotes(score));
  return notes.map((note, index) => (note.hand ? note : changeNote(note, { hand: hands[index] })));
}

/**
 * Returns the notes of a prepared score, each with a hand: by `splitPitch` if it is set, else as
 * the source gives it, else inferred. `swapHands` then exchanges the two.
 */
export function* assignHands(score, { splitPitch, swapHands }) {
  const notes = Number.isFinite(splitPitch)
    ? score.notes.map((note) => moveToHand(note, note.pitch >= splitPitch ? 'R' : 'L'))
    : yield* inferMissingHands(score);
  return swapHands ? notes.map((note) => moveToHand(note, OTHER_HAND[note.hand])) : notes;
}
