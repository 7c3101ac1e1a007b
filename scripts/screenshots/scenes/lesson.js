import { failMethod, stallMethod } from '../support/injectFaults';

function createLessonScene(lessonId) {
  return {
    async run({ navigate, page }) {
      await navigate('Lesson', { lessonId });
      await page
        .getByLabel(/^(Keyboard:|An extract)/)
        .first()
        .waitFor();
    },
  };
}

function createFaultScene(injectFault) {
  return {
    async run(preview) {
      await injectFault(preview, 'services.songs.loadLesson');
      await preview.navigate('Lesson', { lessonId: 'course-hot-cross-buns' });
    },
  };
}

export const scenes = {
  'lesson-hand': createLessonScene('course-hot-cross-buns'),
  'lesson-upbeat': createLessonScene('course-amazing-grace'),
  'lesson-staff': createLessonScene('course-sunrise'),
  'lesson-loading': createFaultScene(stallMethod),
  'lesson-failed': createFaultScene(failMethod),
};
