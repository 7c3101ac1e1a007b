import { BEAT_EPSILON } from '../../music/meter';
import { compareNotes } from '../../music/notes';
import { scaleProgress } from '../../steps';
import { getEndBeat, groupByBar, groupByOnset } from '../onsetGroups';
import { mergeUnisons } from '../unisons';
import { changeNote } from '../workingNotes';
import { buildRoots } from './easyLeftHand';
import { findMelody, findTopLine } from './findMelody';
import { BASS_DETAILS, reduceLeftHand } from './mediumLeftHand';
import { harmoniseMelody } from './mediumRightHand';

export const LEVELS = ['easy', 'medium', 'pro'];

const MAX_SINGLE_LINE_OVERLAP_SHARE = 0.1;

/** True where the hands take turns at one line, apart from the odd chord. */
function isSingleLine(notes) {
  let overlapCount = 0;
  let endBeat = 0;
  for (const note of notes) {
    if (endBeat - note.startBeat > note.durationBeats / 2 + BEAT_EPSILON) overlapCount++;
    endBeat = Math.max(endBeat, getEndBeat(note));
  }
  return overlapCount <= notes.length * MAX_SINGLE_LINE_OVERLAP_SHARE;
}

/** A printed finger suits the notes around it, so it is kept only in a hand's unchanged bars. */
function dropStaleFingers(notes, proNotes) {
  if (proNotes.every((note) => note.finger === undefined)) return notes;
  const getKey = (note) => (note.hand === 'R' ? note.bar : -note.bar);
  const keptIds = new Set(notes.map((note) => note.id));
  const changedKeys = new Set(proNotes.filter((note) => !keptIds.has(note.id)).map(getKey));
  return notes.map((note) =>
    note.finger !== undefined && changedKeys.has(getKey(note))
      ? changeNote(note, { finger: undefined })
      : note
  );
}

function joinHands(leftNotes, rightNotes) {
  return mergeUnisons(leftNotes.concat(rightNotes).sort(compareNotes));
}

/** Returns the first Medium, in order of preference, that differs from both Easy and Pro. */
function* buildMedium({ melody, rightNotes, leftBars, barTable, easyCount, proCount }) {
  const harmonisedMelody = harmoniseMelody(melody, rightNotes);
  yield 0;
  let fallback = null;
  for (const bassDetail of BASS_DETAILS) {
    const leftNotes = yield* scaleProgress(reduceLeftHand(leftBars, barTable, bassDetail), 0, 0);
    const medium = joinHands(leftNotes, harmonisedMelody);
    if (medium.length > easyCount && medium.length < proCount) return medium;
    if (fallback === null && medium.length >= easyCount) fallback = medium;
  }
  return fallback;
}

function* simplifyTwoHands(notes, { barTable }) {
  const rightNotes = notes.filter((note) => note.hand === 'R');
  const melody = yield* scaleProgress(findMelody(notes, barTable.length), 0, 0.3);
  const melodyIds = new Set(melody.map((note) => note.id));
  const leftNotes = notes.filter((note) => note.hand === 'L' && !melodyIds.has(note.id));
  const leftBars = groupByBar(leftNotes, barTable.length);
  yield 0.3;
  const roots = yield* scaleProgress(buildRoots({ notes, melody, leftBars, barTable }), 0.3, 0.7);
  const easy = joinHands(roots, melody);
  yield 0.7;
  const counts = { easyCount: easy.length, proCount: notes.length };
  const medium = yield* scaleProgress(
    buildMedium({ melody, rightNotes, leftBars, barTable, ...counts }),
    0.7,
    1
  );
  return { easy, medium: medium ?? easy };
}

function simplifyOneLine(notes) {
  const easy = findTopLine(groupByOnset(notes));
  return { easy, medium: harmoniseMelody(easy, notes).sort(compareNotes) };
}

/** Derives `{easy, medium, pro}` from sorted working notes that have hands. */
export function* buildLevels(notes, score) {
  const hasOneLine = notes.every((note) => note.hand === 'L') || isSingleLine(notes);
  const { easy, medium } = hasOneLine
    ? simplifyOneLine(notes)
    : yield* simplifyTwoHands(notes, score);
  yield 1;
  return {
    easy: dropStaleFingers(easy, notes),
    medium: dropStaleFingers(medium, notes),
    pro: notes,
  };
}
