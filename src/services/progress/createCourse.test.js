import { launchProgressServices } from '../../../dev/testing/launchProgressServices';
import { completeLessons, createPieceTake, LESSONS } from '../../../e2e/fixtures/courseTakes';
import { GOAL_MINUTES } from '../../domain/progress/dailyGoal';
import { planSession } from '../../domain/progress/sessionPlan';

const [FIRST_LESSON, SECOND_LESSON] = LESSONS;
const FREE_LESSONS = LESSONS.filter((lesson) => lesson.unit <= 3);
const WEAK_TAKE = { accuracy: 65, perBarAccuracy: [100, 40, 50, 100] };

let services;
const getCurrentId = () => services.course.describe().currentLesson.id;
const getSteps = () => planSession(services.course.describe(), {});
const saveTake = (lesson, fields) => services.takes.saveTake(createPieceTake(lesson, fields));

beforeEach(async () => {
  services = await launchProgressServices();
});

describe('lesson completion', () => {
  it('opens only the first lesson at the start', () => {
    const openLessons = services.course.describe().lessons.filter((lesson) => !lesson.isLocked);

    expect(openLessons.map(({ id }) => id)).toEqual([FIRST_LESSON.id]);
  });

  it('advances at exactly 80%', async () => {
    await saveTake(FIRST_LESSON, { accuracy: 80 });

    expect(getCurrentId()).toBe(SECOND_LESSON.id);
  });

  it.each([
    ['79.9%', { accuracy: 79.9 }],
    ['part of the piece', { isComplete: false }],
    ['the wrong hand', { hands: 'L' }],
    ['another level', { level: 'easy' }],
  ])('does not advance after a take of %s', async (_, fields) => {
    await saveTake(FIRST_LESSON, fields);

    expect(getCurrentId()).toBe(FIRST_LESSON.id);
  });

  it('keeps the best accuracy after a worse take and a new launch', async () => {
    await saveTake(FIRST_LESSON, { accuracy: 92 });
    await saveTake(FIRST_LESSON, { accuracy: 40 });

    const { course } = await launchProgressServices(services.adapters);

    expect(course.describe().lessons[0]).toMatchObject({ completed: true, bestAccuracy: 92 });
  });

  it('ignores a take of a locked lesson’s piece', async () => {
    await saveTake(SECOND_LESSON);

    expect(services.course.describe().lessons[1].completed).toBe(false);
  });

  it('asks for a subscription after unit 3', async () => {
    await completeLessons(services.takes, FREE_LESSONS);

    expect(services.course.describe().currentLesson).toMatchObject({
      unit: 4,
      isLocked: false,
      needsSubscription: true,
    });
  });

  it.each([
    ['some', 2],
    ['confident', 3],
  ])(
    'starts experience "%s" at free unit %i, with earlier lessons open',
    async (experience, unit) => {
      await services.course.setExperience(experience);

      const { currentLesson, lessons } = services.course.describe();

      expect(currentLesson).toMatchObject({
        unit,
        order: 1,
        isLocked: false,
        needsSubscription: false,
      });
      expect(lessons.filter((lesson) => lesson.unit < unit && lesson.isLocked)).toEqual([]);
    }
  );
});

describe('today’s session', () => {
  it('fills the daily goal with a warm-up, the lesson and a review', () => {
    const steps = getSteps();

    expect(steps.map(({ kind }) => kind)).toEqual(['warmUp', 'lesson', 'review']);
    expect(steps.reduce((sum, step) => sum + step.targetMinutes, 0)).toBe(GOAL_MINUTES);
  });

  it('reviews the weakest bars as a slower loop', async () => {
    await saveTake(FIRST_LESSON, WEAK_TAKE);

    expect(getSteps()[2].options).toMatchObject({ loop: [2, 3], tempoPct: 75 });
  });

  it('keeps weak bars after a take that did not reach them', async () => {
    await saveTake(FIRST_LESSON, WEAK_TAKE);
    await saveTake(FIRST_LESSON, { isComplete: false, perBarAccuracy: [100, null, null, null] });

    expect(getSteps()[2].options.loop).toEqual([2, 3]);
  });

  it('drops weak bars once they are played well', async () => {
    await saveTake(FIRST_LESSON, WEAK_TAKE);
    await saveTake(FIRST_LESSON, { isComplete: false, perBarAccuracy: [null, 90, 100, null] });

    expect(getSteps()[2].options.loop).toBeUndefined();
  });

  it('reviews the weakest finished lesson when no bar is weak', async () => {
    await saveTake(FIRST_LESSON, { accuracy: 95 });
    await saveTake(SECOND_LESSON, { accuracy: 85 });

    expect(getSteps()[2].options).toMatchObject({ songId: SECOND_LESSON.songId, waitMode: false });
  });

  it('offers only free lessons once the free units are finished', async () => {
    await completeLessons(services.takes, FREE_LESSONS);

    expect(getSteps()[1].lesson.unit).toBe(3);
  });

  it('counts each take towards its step', async () => {
    await saveTake(getSteps()[0].options, { practisedSec: 100 });
    await saveTake(FIRST_LESSON, { practisedSec: 40 });
    await saveTake(FIRST_LESSON, { practisedSec: 20 });

    expect(services.course.store.getState().session).toEqual({
      date: '2027-01-12',
      secondsByStep: { warmUp: 100, lesson: 40, review: 20 },
    });
  });

  it('starts the steps again on the next date', async () => {
    await saveTake(FIRST_LESSON, { practisedSec: 40 });
    services.adapters.clock.setDate(new Date(2027, 0, 13, 9));
    await saveTake(SECOND_LESSON, { practisedSec: 25 });

    expect(services.course.store.getState().session.secondsByStep).toEqual({ lesson: 25 });
  });
});
