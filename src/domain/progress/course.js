import { findWeakestBars } from '../practice/coach';

export const PASS_ACCURACY = 80;
export const FREE_UNIT_COUNT = 3;

/** Every starting unit is free, so no experience level leads to a locked lesson. */
export const STARTING_UNITS = { none: 1, some: 2, confident: 3 };

const EMPTY_RESULT = { bestAccuracy: null, weakBars: null };

function isPassed({ bestAccuracy }) {
  return bestAccuracy !== null && bestAccuracy >= PASS_ACCURACY;
}

/** True if `take` covers every bar of `lesson` with the lesson's hands. */
export function isCompleteLessonTake(lesson, take) {
  return take.isComplete && (take.hands === 'both' || take.hands === lesson.hands);
}

function hasScoredBars(take, [firstBar, lastBar]) {
  return [firstBar, lastBar].every((bar) => typeof take.perBarAccuracy[bar - 1] === 'number');
}

/** Returns a lesson's `{bestAccuracy, weakBars}` after `take`. Weak bars stay until they are replayed. */
export function updateLessonResult(lesson, take, result = EMPTY_RESULT) {
  const bestAccuracy = isCompleteLessonTake(lesson, take)
    ? Math.max(result.bestAccuracy ?? 0, take.accuracy)
    : result.bestAccuracy;
  const unplayedWeakBars =
    result.weakBars && !hasScoredBars(take, result.weakBars) ? result.weakBars : null;
  return { bestAccuracy, weakBars: findWeakestBars(take.perBarAccuracy) ?? unplayedWeakBars };
}

function describeLessons(units, { results, experience }, isSubscribed) {
  const startingUnit = STARTING_UNITS[experience];
  let isPreviousCompleted = true;
  return units
    .flatMap((unit) => unit.lessons)
    .map((lesson) => {
      const result = results[lesson.id] ?? EMPTY_RESULT;
      const completed = isPassed(result);
      const isSkipped = lesson.unit < startingUnit;
      const isLocked = !(completed || isSkipped || isPreviousCompleted);
      isPreviousCompleted = completed || isSkipped;
      const needsSubscription = lesson.unit > FREE_UNIT_COUNT && !isSubscribed;
      return { ...lesson, ...result, completed, isSkipped, isLocked, needsSubscription };
    });
}

/**
 * Joins the course's `units` with the learner's `progress`. Each lesson gains `completed`,
 * `bestAccuracy`, `weakBars`, `isLocked` (the previous lesson is unfinished) and `needsSubscription`.
 * `currentLesson` is the one to play next, or `null` once every lesson is completed.
 */
export function describeCourse(units, progress, isSubscribed) {
  const lessons = describeLessons(units, progress, isSubscribed);
  const unfinishedLessons = lessons.filter((lesson) => !lesson.completed);
  return {
    lessons,
    currentLesson:
      unfinishedLessons.find((lesson) => !lesson.isSkipped) ?? unfinishedLessons[0] ?? null,
    units: units.map((unit) => {
      const unitLessons = lessons.filter((lesson) => lesson.unit === unit.number);
      const completedCount = unitLessons.filter((lesson) => lesson.completed).length;
      return {
        ...unit,
        lessons: unitLessons,
        completedCount,
        completed: completedCount === unitLessons.length,
        needsSubscription: unitLessons[0].needsSubscription,
      };
    }),
  };
}

export function isLessonOpen(lesson) {
  return !lesson.isLocked && !lesson.needsSubscription;
}

/** Returns the open lesson whose piece `take` played, or `undefined`. */
export function findTakeLesson(course, take) {
  return course.lessons.find(
    (lesson) => lesson.songId === take.songId && lesson.level === take.level && isLessonOpen(lesson)
  );
}

/** Returns the parameters of the Practice route for `lesson`. */
export function getLessonPracticeOptions({ id, songId, level, hands, waitMode }) {
  return { songId, level, hands, waitMode, lessonId: id };
}
