import { scaleProgress } from '../../steps';
import { mapInSteps } from '../mapInSteps';
import { groupByOnset } from '../onsetGroups';
import { createHandEvent } from './handEvents';
import { searchFingerings } from './searchFingerings';

const CHORDS_PER_STEP = 1000;
const THUMB = 1;

/** The search overrules a printed finger only where no finger is left for the rest of its chord. */
function isFingerFixed(note, chord) {
  return note.isFingerCorrected || chord.every(({ finger }) => finger !== undefined);
}

/** Returns the fingers of one hand's notes, in order. */
function listFingers(chords, events, path) {
  const fingers = [];
  for (let index = 0; index < chords.length; index++) {
    const chord = chords[index];
    const { notes } = events[index];
    for (let noteIndex = 0; noteIndex < chord.length; noteIndex++) {
      const note = chord[noteIndex];
      const keyIndex = notes.length === 1 ? 0 : notes.indexOf(note);
      const isFixed = note.finger !== undefined && isFingerFixed(note, chord);
      fingers[fingers.length] = isFixed ? note.finger : (path[index][keyIndex] ?? THUMB);
    }
  }
  return fingers;
}

function* fingerHand(notes, model) {
  const chords = groupByOnset(notes);
  let previousEvent = null;
  const createEvent = (chord) => (previousEvent = createHandEvent(chord, previousEvent, model));
  const events = yield* scaleProgress(mapInSteps(chords, createEvent, CHORDS_PER_STEP), 0, 0.1);
  const path = yield* scaleProgress(searchFingerings(events, model), 0.1, 1);
  return listFingers(chords, events, path);
}

/**
 * Returns a finger, 1 to 5, for each of the sorted working `notes`. A note's own `finger` is kept
 * and the others are chosen around it.
 */
export function* assignFingers(notes, model) {
  const leftNotes = notes.filter((note) => note.hand === 'L');
  const rightNotes = notes.filter((note) => note.hand === 'R');
  const leftShare = leftNotes.length / (notes.length || 1);
  const leftFingers = yield* scaleProgress(fingerHand(leftNotes, model), 0, leftShare);
  const rightFingers = yield* scaleProgress(fingerHand(rightNotes, model), leftShare, 1);
  let leftIndex = 0;
  let rightIndex = 0;
  return notes.map((note) =>
    note.hand === 'L' ? leftFingers[leftIndex++] : rightFingers[rightIndex++]
  );
}
