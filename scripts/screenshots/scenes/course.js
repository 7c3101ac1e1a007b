import { LESSONS } from '../../../e2e/fixtures/courseTakes';
import { purchaseSubscription, seedProgress } from '../support/seedData';

async function openCourse(preview, progress) {
  await seedProgress(preview, progress);
  await preview.press('Course', 'tab');
}

export const scenes = {
  'course-first-day': { run: ({ press }) => press('Course', 'tab') },
  'course-current': { run: openCourse },
  'course-units': { run: openCourse, topText: 'Unit 4' },
  'course-locked': { run: (preview) => openCourse(preview, { lessonCount: 16 }) },
  'course-finished': {
    async run(preview) {
      await purchaseSubscription(preview);
      await openCourse(preview, { lessonCount: LESSONS.length, todaySec: 7500 });
    },
  },
};
