import { findTakeLesson, getLessonPracticeOptions, isLessonOpen } from './course';
import { GOAL_MINUTES } from './dailyGoal';

export const SESSION_STEP_KINDS = ['warmUp', 'lesson', 'review'];

const WARM_UP_MINUTES = 3;
const REVIEW_TEMPO_PCT = 75;

function findWeakestLesson(lessons) {
  return lessons.reduce(
    (weakest, lesson) =>
      !weakest || lesson.bestAccuracy < weakest.bestAccuracy ? lesson : weakest,
    null
  );
}

/** Loops the latest weak bars. Without any, replays the weakest finished lesson in time. */
function planReview(openLessons, mainLesson) {
  const lessonWithWeakBars = openLessons.filter((lesson) => lesson.weakBars).pop();
  const lesson =
    lessonWithWeakBars ??
    findWeakestLesson(openLessons.filter((other) => other.completed && other !== mainLesson)) ??
    mainLesson;
  const options = { ...getLessonPracticeOptions(lesson), waitMode: false };
  if (!lesson.weakBars) return { lesson, options };
  return { lesson, options: { ...options, loop: lesson.weakBars, tempoPct: REVIEW_TEMPO_PCT } };
}

/**
 * Returns the three steps that fill the daily goal, each with `kind`, `targetMinutes`, `practisedSec`,
 * the Practice route's `options` and, apart from the warm-up, its `lesson`. When the current lesson
 * needs a subscription, or the course is finished, the last open lesson replaces it.
 */
export function planSession(course, secondsByStep) {
  const openLessons = course.lessons.filter(isLessonOpen);
  const lesson = openLessons.includes(course.currentLesson)
    ? course.currentLesson
    : openLessons[openLessons.length - 1];
  const { warmUp } = course.units[lesson.unit - 1];
  const steps = [
    {
      kind: 'warmUp',
      targetMinutes: WARM_UP_MINUTES,
      options: { ...warmUp, level: 'pro', waitMode: true },
    },
    {
      kind: 'lesson',
      targetMinutes: lesson.targetMinutes,
      lesson,
      options: getLessonPracticeOptions(lesson),
    },
    {
      kind: 'review',
      targetMinutes: GOAL_MINUTES - WARM_UP_MINUTES - lesson.targetMinutes,
      ...planReview(openLessons, lesson),
    },
  ];
  return steps.map((step) => ({ ...step, practisedSec: secondsByStep[step.kind] ?? 0 }));
}

/** Returns the kind of step that `take` counts towards, or `null`. `course` is from before the take. */
export function classifyTake(course, take) {
  if (course.units.some(({ warmUp }) => warmUp.songId === take.songId)) return 'warmUp';
  const lesson = findTakeLesson(course, take);
  if (!lesson) return null;
  const [, lessonStep] = planSession(course, {});
  const isReplay = lesson.completed && lesson.id !== lessonStep.lesson.id;
  return take.loopA || isReplay ? 'review' : 'lesson';
}

/** Returns the seconds spent on each step on `date`, given the last stored `session`. */
export function getStepSeconds(session, date) {
  return session?.date === date ? session.secondsByStep : {};
}
