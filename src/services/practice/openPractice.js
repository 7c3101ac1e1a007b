import { indexLesson } from '../../domain/practice/lessonBars';
import { resolveOptions } from '../../domain/practice/practiceOptions';
import { createEmitter } from '../../utils/createEmitter';
import { createPracticeSession } from './createPracticeSession';

/**
 * Opens a practice session on an arrangement, remembers its options, and saves its take. `request` is the
 * Practice route's parameters. `onResult` listeners get Take Result's parameters, or `null` if no note
 * was scored.
 */
export function openPractice({ song, arrangement, rememberedOptions, request }, services) {
  const { practiceOptions, takes, toasts } = services;
  const results = createEmitter();
  const lesson = indexLesson(song, arrangement);
  const lessonId = request.lessonId ?? null;
  const requiredHands = lessonId ? (request.lessonHands ?? request.hands ?? 'both') : 'both';

  async function saveTake(score) {
    const take = {
      ...score,
      id: `${song.id}:${score.startedAt}`,
      arrangementId: arrangement.id,
      songId: song.id,
      level: arrangement.level,
      lessonId,
      resumeDisplayNumber: song.barTable[score.resumeBar - 1]?.displayNumber ?? null,
    };
    const outcome = await takes.saveTake(take).then(
      ({ previousBest }) => ({ previousBest, isSaved: true }),
      () => ({ previousBest: null, isSaved: false })
    );
    return { take, requiredHands, ...outcome };
  }

  const session = createPracticeSession(
    {
      lesson,
      options: resolveOptions(lesson, rememberedOptions, request),
      startBar: request.startBar ?? song.playOrder[0],
      requiredHands,
      onTakeEnd: async (score) => results.emit(score && (await saveTake(score))),
    },
    services
  );

  // Options that the route asked for are remembered only once they are played or changed.
  let savedOptions = null;
  const openingOptions = session.store.getState().options;
  session.store.subscribe(({ options, status }) => {
    if (options === savedOptions || (options === openingOptions && status !== 'playing')) return;
    savedOptions = options;
    practiceOptions.saveOptions(song.id, options).catch(toasts.showSaveError);
  });

  return { lesson, session, onResult: results.subscribe };
}
