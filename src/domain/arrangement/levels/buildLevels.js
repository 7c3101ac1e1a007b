import { scaleProgress } from '../../steps';
import { getRootNoteId } from '../corrections';
import { groupByBar, groupByOnset, isSingleLine, mergeNotes } from '../onsetGroups';
import { mergeUnisons } from '../unisons';
import { changeNote } from '../workingNotes';
import { buildRoots } from './easyLeftHand';
import { findMelody, findTopLine, removeOverlaps } from './findMelody';
import { findTuneBars, liftTuneNote } from './leftHandTune';
import { BASS_DETAILS, reduceLeftHand } from './mediumLeftHand';
import { harmoniseMelody } from './mediumRightHand';

export const LEVELS = ['easy', 'medium', 'pro'];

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
  return mergeUnisons(mergeNotes(leftNotes, rightNotes));
}

/** Finds what both simpler levels are made from. `leftBars` lacks the melody's notes. */
function* analyseTexture(notes, barTable) {
  const rightNotes = notes.filter((note) => note.hand === 'R');
  const melody = yield* scaleProgress(findMelody(notes, barTable.length), 0, 0.7);
  const melodyIds = new Set(melody.map((note) => note.id));
  const leftNotes = notes.filter((note) => note.hand === 'L' && !melodyIds.has(note.id));
  const leftBars = groupByBar(leftNotes, barTable.length);
  yield 0.8;
  const rightBars = groupByBar(rightNotes, barTable.length);
  const tuneFlags = yield* scaleProgress(findTuneBars(leftBars, rightBars), 0.8, 1);
  return { notes, barTable, rightNotes, melody, leftBars, tuneFlags };
}

/** Moves a left-hand tune into the melody. The roots under it then need ids of their own. */
function liftTune({ melody, leftBars, tuneFlags }) {
  if (!tuneFlags.includes(true)) return { melody, leftBars };
  const tuneNotes = leftBars.filter((_, barIndex) => tuneFlags[barIndex]).flat();
  const otherNotes = melody.filter((note) => !tuneFlags[note.bar - 1]);
  const renumber = (note) => changeNote(note, { id: getRootNoteId(note.id), finger: undefined });
  return {
    melody: removeOverlaps(mergeNotes(otherNotes, tuneNotes.map(liftTuneNote))),
    leftBars: leftBars.map((notes, barIndex) =>
      tuneFlags[barIndex] ? notes.map(renumber) : notes
    ),
  };
}

function* buildEasy(texture) {
  const { melody, leftBars } = liftTune(texture);
  const roots = yield* buildRoots({ ...texture, melody, leftBars });
  return joinHands(removeOverlaps(roots), melody);
}

/** Returns the first Medium, in order of preference, that differs from both Easy and Pro. */
function* buildMedium(texture, easy) {
  const harmonisedMelody = harmoniseMelody(texture.melody, texture.rightNotes);
  let fallback = null;
  for (const [index, bassDetail] of BASS_DETAILS.entries()) {
    const leftNotes = yield* scaleProgress(
      reduceLeftHand(texture, bassDetail),
      index / BASS_DETAILS.length,
      (index + 1) / BASS_DETAILS.length
    );
    const medium = joinHands(leftNotes, harmonisedMelody);
    if (medium.length > easy.length && medium.length < texture.notes.length) return medium;
    if (fallback === null && medium.length >= easy.length) fallback = medium;
  }
  return fallback ?? easy;
}

function* simplifyTwoHands(notes, barTable) {
  const texture = yield* scaleProgress(analyseTexture(notes, barTable), 0, 0.3);
  const easy = yield* scaleProgress(buildEasy(texture), 0.3, 0.7);
  yield 0.7;
  const medium = yield* scaleProgress(buildMedium(texture, easy), 0.7, 1);
  return { easy, medium };
}

function simplifyOneLine(notes) {
  const easy = findTopLine(groupByOnset(notes));
  return { easy, medium: harmoniseMelody(easy, notes) };
}

/** Derives `{easy, medium, pro}` from sorted working notes that have hands. */
export function* buildLevels(notes, barTable) {
  const hasOneLine = notes.every((note) => note.hand === 'L') || isSingleLine(notes);
  const { easy, medium } = hasOneLine
    ? simplifyOneLine(notes)
    : yield* simplifyTwoHands(notes, barTable);
  yield 1;
  return {
    easy: dropStaleFingers(easy, notes),
    medium: dropStaleFingers(medium, notes),
    pro: notes,
  };
}
