import moment from 'moment';
import { z } from 'zod';
import {
  describeCourse,
  findTakeLesson,
  STARTING_UNITS,
  updateLessonResult,
} from '../../domain/progress/course';
import { formatLocalDate } from '../../domain/progress/localDate';
import {
  classifyTake,
  getStepSeconds,
  SESSION_STEP_KINDS,
} from '../../domain/progress/sessionPlan';
import { createRecordStore } from '../storage/createRecordStore';

const lessonResultSchema = z.object({
  bestAccuracy: z.number().nullable(),
  weakBars: z.tuple([z.int(), z.int()]).nullable(),
});

const COURSE_FORMAT = {
  version: 1,
  schema: z.object({
    experience: z.enum(Object.keys(STARTING_UNITS)).default('none'),
    results: z.record(z.string(), lessonResultSchema).default({}),
    session: z
      .object({
        date: z.string(),
        secondsByStep: z.partialRecord(z.enum(SESSION_STEP_KINDS), z.number()),
      })
      .nullable()
      .default(null),
  }),
};

/** The learner's progress in the course `units`. `store` is `{experience, results, session}`. */
export function createCourse({ records, toasts, clock, takes, entitlement, units }) {
  const { store, load, update } = createRecordStore({ records, toasts }, 'course', COURSE_FORMAT);

  /** Returns the course as `describeCourse` does. */
  function describe() {
    return describeCourse(units, store.getState(), entitlement.store.getState().active);
  }

  function addSessionTime(stepKind, seconds) {
    const date = formatLocalDate(moment(clock.getDate()));
    const secondsByStep = getStepSeconds(store.getState().session, date);
    const stepSeconds = (secondsByStep[stepKind] ?? 0) + seconds;
    return { date, secondsByStep: { ...secondsByStep, [stepKind]: stepSeconds } };
  }

  async function recordTake(take) {
    const course = describe();
    const stepKind = classifyTake(course, take);
    if (!stepKind) return;
    const results = { ...store.getState().results };
    const lesson = findTakeLesson(course, take);
    if (lesson) results[lesson.id] = updateLessonResult(lesson, take, results[lesson.id]);
    await update({ results, session: addSessionTime(stepKind, take.practisedSec) });
  }

  takes.onSaved(recordTake);

  return { store, load, describe, setExperience: (experience) => update({ experience }) };
}
