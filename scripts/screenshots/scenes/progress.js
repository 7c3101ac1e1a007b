import { createPieceTake, LESSONS } from '../../../e2e/fixtures/courseTakes';
import { createTake } from '../../../e2e/fixtures/takes';

const DAY_MS = 24 * 60 * 60 * 1000;
const STREAK_DAYS = 8;
const CLASSIC_ACCURACIES = [48.2, 55.1, 52.4, 66.7, 71.3, 69.8, 78.4];
const FIRST_LAUNCH = { isOnboarded: false };

function listTakes(lessonCount) {
  const getTime = (daysAgo) => new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const classic = {
    songId: 'classic-fur-elise',
    level: 'medium',
    resumeBar: 42,
    resumeDisplayNumber: 41,
  };
  return [
    ...LESSONS.slice(0, lessonCount).map((lesson, index) =>
      createPieceTake(lesson, {
        accuracy: 94 - (index % 4) * 3,
        practisedSec: 20,
        startedAt: getTime(STREAK_DAYS),
      })
    ),
    ...CLASSIC_ACCURACIES.map((accuracy, index) =>
      createTake({
        ...classic,
        accuracy,
        isComplete: index % 3 !== 0,
        startedAt: getTime(CLASSIC_ACCURACIES.length - index),
      })
    ),
  ];
}

/** Gives the learner a streak, six minutes today, `lessonCount` lessons and a classic in progress. */
async function seedProgress({ page }, lessonCount = 13) {
  for (let daysAgo = STREAK_DAYS; daysAgo >= 0; daysAgo--) {
    await page.clock.setSystemTime(Date.now() - daysAgo * DAY_MS);
    const seconds = daysAgo > 0 ? 960 : 364;
    await page.evaluate(
      (value) => globalThis.fermata.services.practiceTime.addSeconds(value),
      seconds
    );
  }
  await page.evaluate(async (takeList) => {
    const { takes, medals, toasts } = globalThis.fermata.services;
    for (const take of takeList) await takes.saveTake(take);
    medals.store.getState().uncelebratedKinds.forEach(medals.markCelebrated);
    toasts.dismiss();
  }, listTakes(lessonCount));
}

function createScene(run, previewOptions) {
  return { run, previewOptions };
}

function createSeededScene(run, lessonCount) {
  return createScene(async (preview) => {
    await seedProgress(preview, lessonCount);
    await run?.(preview);
  });
}

function createOnboardingScene(controlNames) {
  return createScene(async ({ press }) => {
    for (const name of controlNames) await press(name);
  }, FIRST_LAUNCH);
}

function createLessonScene(lessonId) {
  return createScene(async ({ navigate, page }) => {
    await navigate('Lesson', { lessonId });
    await page
      .getByLabel(/^(Keyboard:|An extract)/)
      .first()
      .waitFor();
  });
}

export const scenes = {
  'onboarding-welcome': createOnboardingScene([]),
  'onboarding-input': createOnboardingScene(['Get started']),
  'onboarding-microphone': createScene(async ({ press }) => {
    await press('Get started');
    await press('Microphone', 'radio');
    await press('Continue');
  }, FIRST_LAUNCH),
  'onboarding-experience': createOnboardingScene(['Get started', 'Continue']),
  'onboarding-goal': createOnboardingScene(['Get started', 'Continue', 'Continue']),
  'home-first-day': createScene(({ waitForText }) => waitForText('Find middle C')),
  'home-streak': createSeededScene(),
  'home-locked': createSeededScene(undefined, 16),
  'home-medal': createScene(({ page }) =>
    page.evaluate(
      (take) => globalThis.fermata.services.takes.saveTake(take),
      createPieceTake(LESSONS[0])
    )
  ),
  'course-current': createSeededScene(({ press }) => press('Course', 'tab')),
  'course-locked': createSeededScene(({ press }) => press('Course', 'tab'), 16),
  'course-finished': createScene(async (preview) => {
    await preview.page.evaluate(() =>
      globalThis.fermata.services.entitlement.purchase('fermata.plus.yearly')
    );
    await seedProgress(preview, LESSONS.length);
    await preview.press('Course', 'tab');
  }),
  'lesson-hand': createLessonScene('course-hot-cross-buns'),
  'lesson-upbeat': createLessonScene('course-amazing-grace'),
  'lesson-staff': createLessonScene('course-sunrise'),
  'achievements-empty': createScene(async ({ navigate, getControl }) => {
    await navigate('Achievements');
    await getControl('Go to the course').scrollIntoViewIfNeeded();
  }),
  'achievements-overview': createSeededScene(({ navigate }) => navigate('Achievements')),
  'achievements-history': createSeededScene(async ({ navigate, page }) => {
    await navigate('Achievements');
    await page
      .getByLabel(/^Accuracy, oldest/)
      .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  }),
  settings: createScene(({ press }) => press('Settings', 'tab')),
  'settings-delete-data': createScene(async ({ press }) => {
    await press('Settings', 'tab');
    await press('Delete my data');
  }),
  'paywall-failed': createScene(async ({ page, navigate, press, waitForText }) => {
    await navigate('Paywall', { reason: 'import' });
    await waitForText('Yearly');
    await page.evaluate(() => globalThis.fermata.adapters.billing.setOutcome('networkError'));
    await press('Subscribe');
    await waitForText('couldn’t reach the store');
  }),
  'paywall-unavailable': createScene(async ({ page, navigate }) => {
    await page.evaluate(() => {
      globalThis.fermata.adapters.billing.getProducts = async () => [];
    });
    await navigate('Paywall');
  }),
  paywall: createScene(({ navigate }) => navigate('Paywall', { reason: 'course' })),
  about: createScene(({ navigate }) => navigate('About')),
};
