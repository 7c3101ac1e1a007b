import { MIDDLE_C } from '../../music/pitch';
import { scaleProgress } from '../../steps';
import { mapInSteps } from '../mapInSteps';
import { isSingleLine } from '../onsetGroups';
import { changeNote, moveToHand } from '../workingNotes';
import { dropUnreachableNotes } from './dropUnreachableNotes';
import { separateHands } from './separateHands';

const OTHER_HAND = { L: 'R', R: 'L' };
const LOWEST_TREBLE_PITCH = 55; // G3
const MAX_SOLO_RANGE = 26;

/** A performance is separated on its own timing, so the hands do not depend on the meter. */
function getTimedNotes({ notes, performedNotes }) {
  return performedNotes ? notes.map((note) => performedNotes[note.id]) : notes;
}

/** Returns the one hand that plays an unaccompanied tune, or null if the notes need both. */
function findSoloHand(notes) {
  if (notes.some((note) => note.hand !== undefined) || !isSingleLine(notes)) return null;
  const lowPitch = notes.reduce((lowest, note) => Math.min(lowest, note.pitch), Infinity);
  const highPitch = notes.reduce((highest, note) => Math.max(highest, note.pitch), 0);
  if (lowPitch < LOWEST_TREBLE_PITCH && highPitch - lowPitch > MAX_SOLO_RANGE) return null;
  const meanPitch = notes.reduce((sum, note) => sum + note.pitch, 0) / notes.length;
  return meanPitch >= MIDDLE_C - 1 ? 'R' : 'L';
}

function* inferMissingHands(score) {
  const { notes } = score;
  if (notes.every((note) => note.hand !== undefined)) return notes;
  const soloHand = findSoloHand(notes);
  const hands = soloHand
    ? notes.map(() => soloHand)
    : yield* scaleProgress(separateHands(getTimedNotes(score)), 0, 0.9);
  const setHand = (note, index) => (note.hand ? note : changeNote(note, { hand: hands[index] }));
  return yield* scaleProgress(mapInSteps(notes, setHand), 0.9, 1);
}

/**
 * Returns the notes of a prepared score, each with a hand: by `splitPitch` if it is set, else as
 * the source gives it, else inferred and without unreachable accompaniment. `swapHands` then
 * exchanges the two.
 */
export function* assignHands(score, { splitPitch, swapHands }) {
  const notes = Number.isFinite(splitPitch)
    ? score.notes.map((note) => moveToHand(note, note.pitch >= splitPitch ? 'R' : 'L'))
    : dropUnreachableNotes(yield* inferMissingHands(score));
  return swapHands ? notes.map((note) => moveToHand(note, OTHER_HAND[note.hand])) : notes;
}
