import { ImportError } from '../ImportError';
import { getKeyName } from '../music/key';
import { scaleProgress } from '../steps';
import { applyCorrections, applyLevelCorrections } from './corrections';
import { rateDifficulty } from './difficulty';
import { assignFingers } from './fingering/assignFingers';
import { createFingeringModel } from './fingering/fingeringModel';
import { assignHands } from './hands/assignHands';
import { buildLevels, LEVELS } from './levels/buildLevels';
import { mapInSteps } from './mapInSteps';
import { sortNotes } from './onsetGroups';
import { prepareScore } from './prepareScore';
import { spellNotes } from './spellNotes';
import { transposeScore } from './transposeScore';
import { mergeUnisons } from './unisons';
import { toLessonNote } from './workingNotes';

const PROGRESS = { score: 0.3, hands: 0.5, spelling: 0.55, levels: 0.65 };

function describeSong(source, { barTable, tempoMap, playOrder, keyMode }) {
  return {
    title: source.title ?? null,
    composer: source.composer ?? null,
    bars: barTable.length,
    bpm: tempoMap[0].bpm,
    timeSig: barTable[0].timeSig,
    keySig: getKeyName(barTable[0].keyFifths, keyMode),
    barTable,
    tempoMap,
    playOrder,
  };
}

function assertHasNotes(notes) {
  if (notes.length === 0) {
    throw new ImportError('no_notes', 'No notes remain after the part selection and corrections.');
  }
}

function* buildArrangement(level, notes, score, fingeringModel) {
  const fingers = yield* scaleProgress(assignFingers(notes, fingeringModel), 0, 0.9);
  const convertNote = (note, index) => toLessonNote(note, fingers[index], score);
  const lessonNotes = yield* scaleProgress(mapInSteps(notes, convertNote), 0.9, 1);
  yield 1;
  return { level, difficulty: rateDifficulty(notes), notes: lessonNotes };
}

function* buildArrangements(notesByLevel, score, corrections) {
  const fingeringModel = createFingeringModel();
  const arrangements = [];
  for (const [index, level] of LEVELS.entries()) {
    yield index / LEVELS.length;
    const notes = applyLevelCorrections(notesByLevel[level], level, corrections);
    const arrangement = yield* scaleProgress(
      buildArrangement(level, notes, score, fingeringModel),
      index / LEVELS.length,
      (index + 1) / LEVELS.length
    );
    arrangements.push(arrangement);
  }
  // A simplification is never rated above the level that it simplifies.
  return arrangements.map((arrangement, index) => ({
    ...arrangement,
    difficulty: Math.min(...arrangements.slice(index).map(({ difficulty }) => difficulty)),
  }));
}

/**
 * Arranges a Score or a Performance into Easy, Medium and Pro. See docs/data-model.md.
 * Yields progress from 0 to 1 and never modifies `source`.
 *
 * @returns {Generator<number, {song: object, arrangements: object[]}>}
 * @throws {ImportError} With errorCode 'no_notes' if no note is left to arrange.
 */
export function* buildLesson(source, { adjustments = {}, corrections = [] } = {}) {
  assertHasNotes(source.notes);
  const prepared = yield* scaleProgress(prepareScore(source, adjustments), 0, PROGRESS.score);
  assertHasNotes(prepared.notes);

  const notesWithHands = yield* scaleProgress(
    assignHands(prepared, adjustments),
    PROGRESS.score,
    PROGRESS.hands
  );
  yield PROGRESS.hands;
  const score = transposeScore(
    { ...prepared, notes: notesWithHands },
    adjustments.transposeSemitones ?? 0
  );
  const correctedNotes = mergeUnisons(sortNotes(applyCorrections(score.notes, corrections)));
  assertHasNotes(correctedNotes);
  const notes = yield* scaleProgress(
    spellNotes(correctedNotes, score),
    PROGRESS.hands,
    PROGRESS.spelling
  );
  yield PROGRESS.spelling;

  const notesByLevel = yield* scaleProgress(
    buildLevels(notes, score.barTable),
    PROGRESS.spelling,
    PROGRESS.levels
  );
  const arrangements = yield* scaleProgress(
    buildArrangements(notesByLevel, score, corrections),
    PROGRESS.levels,
    1
  );
  return { song: describeSong(source, score), arrangements };
}
