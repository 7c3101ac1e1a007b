import { indexLesson } from '../../domain/practice/lessonBars';
import { resolveOptions } from '../../domain/practice/practiceOptions';
import { createEmitter } from '../../utils/createEmitter';
import { createPracticeSession } from './createPracticeSession';

/** Options that the route requested are saved only once they are played or changed. */
function saveOptionChanges(session, songId, { practiceOptions, toasts }) {
  const openingOptions = session.store.getState().options;
  let savedOptions = null;
  session.store.subscribe(({ options, status }) => {
    if (options === savedOptions || (options === openingOptions && status !== 'playing')) return;
    savedOptions = options;
    practiceOptions.saveOptions(songId, options).catch(toasts.showSaveError);
  });
}

/** Stores the take on each pause, which leaving the app also causes, and discards it on a restart. */
function checkpointPauses(session, createTake, { saveCheckpoint, clearCheckpoint }) {
  let previousState = session.store.getState();
  session.store.subscribe((state) => {
    const hasPaused = state.status === 'paused' && previousState.status !== 'paused';
    const hasRestarted = previousState.hasScoredNotes && !state.hasScoredNotes;
    previousState = state;
    if (hasRestarted) clearCheckpoint();
    else if (hasPaused && state.hasScoredNotes) saveCheckpoint(createTake(session.getScore()));
  });
}

/**
 * Opens a practice session on an arrangement, remembers its options, and saves its take. `request` is the
 * Practice route's parameters. `onResult` listeners get Take Result's parameters, or `null` if no note
 * was scored.
 */
export function openPractice({ song, arrangement, rememberedOptions, request }, services) {
  const { takeCheckpoint, takes } = services;
  const results = createEmitter();
  const lesson = indexLesson(song, arrangement);
  const lessonId = request.lessonId ?? null;
  const requiredHands = lessonId ? (request.lessonHands ?? request.hands ?? 'both') : 'both';

  function createTake(score) {
    return {
      ...score,
      id: `${song.id}:${score.startedAt}`,
      arrangementId: arrangement.id,
      songId: song.id,
      level: arrangement.level,
      lessonId,
      resumeDisplayNumber: song.barTable[score.resumeBar - 1]?.displayNumber ?? null,
    };
  }

  async function saveTake(take) {
    const outcome = await takes.saveTake(take).then(
      ({ previousBest }) => ({ previousBest, isSaved: true }),
      () => ({ previousBest: null, isSaved: false })
    );
    // A take that could not be saved keeps any checkpoint for the next launch.
    if (outcome.isSaved) await takeCheckpoint.clearCheckpoint();
    return { take, requiredHands, ...outcome };
  }

  const session = createPracticeSession(
    {
      lesson,
      options: resolveOptions(lesson, rememberedOptions, request),
      startBar: request.startBar ?? song.playOrder[0],
      requiredHands,
      onTakeEnd: async (score) => results.emit(score && (await saveTake(createTake(score)))),
    },
    services
  );

  saveOptionChanges(session, song.id, services);
  checkpointPauses(session, createTake, takeCheckpoint);

  return { lesson, session, onResult: results.subscribe };
}
