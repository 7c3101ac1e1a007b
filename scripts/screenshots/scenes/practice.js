import { clickKey, getKey, playHintedKeys } from '../../../e2e/browser/support/playLesson';
import { createTake } from '../../../e2e/fixtures/takes';

const MINUET = { songId: 'classic-minuet-in-g', level: 'medium' };
const BAR_ACCURACIES = [92, 100, 95, 88, 96, 85, 50, 58, 86, 92, 100, 94, 75, 90, 95, 100];

async function openPractice({ page, navigate, getControl }, params, settings = {}) {
  await page.evaluate((patch) => globalThis.fermata.services.settings.update(patch), settings);
  await navigate('Practice', { ...MINUET, ...params });
  await getControl('End take').waitFor();
}

function createPracticeScene({ params, settings, act }) {
  return {
    isLandscape: true,
    async run(preview) {
      await openPractice(preview, params, settings);
      await act?.(preview);
    },
  };
}

function createResultScene(fields, { isSaved = true } = {}) {
  const take = createTake({
    ...MINUET,
    hits: 98,
    misses: 24,
    extras: 6,
    accuracy: 78.4,
    timingBiasMs: -32,
    missReasons: { early: 9, late: 2, wrongKey: 5, missed: 8 },
    perBarAccuracy: [...BAR_ACCURACIES, ...BAR_ACCURACIES],
    perHandAccuracy: { L: 60, R: 90 },
    ...fields,
  });
  return {
    async run({ navigate, waitForText }) {
      const previousBest = { accuracy: 72.3 };
      await navigate('TakeResult', { take, previousBest, requiredHands: 'both', isSaved });
      await waitForText('Bar by bar');
    },
  };
}

async function playFirstLesson({ page, press }, noteCount) {
  await press('Start lesson');
  await press('Play the piece');
  await playHintedKeys(page, noteCount);
}

const playOpening = ({ page }) => playHintedKeys(page, 14);

export const scenes = {
  'practice-ready': createPracticeScene({ settings: { noteNames: 'letters' } }),
  'practice-new': createPracticeScene({ params: { tempoPct: 60, loop: [1, 4] }, act: playOpening }),
  'practice-classic': createPracticeScene({
    params: { loop: [1, 4] },
    settings: { practiceStyle: 'classic' },
    act: playOpening,
  }),
  'practice-dense': createPracticeScene({
    params: { songId: 'classic-the-entertainer', level: 'pro', startBar: 6, hands: 'R' },
    settings: { defaultInput: 'computer' },
  }),
  'practice-hint': createPracticeScene({
    async act({ page, press }) {
      await press('Play');
      for (const keyName of ['E4', 'F4']) await clickKey(page, getKey(page, keyName));
    },
  }),
  'practice-loop': createPracticeScene({
    params: { loop: [3, 4] },
    act: ({ press }) => press('Loop: bars 3–4'),
  }),
  'practice-tempo': createPracticeScene({ act: ({ press }) => press('Tempo 100%') }),
  'practice-options': createPracticeScene({ act: ({ press }) => press('Practice options') }),
  'practice-microphone-denied': createPracticeScene({
    settings: { defaultInput: 'mic' },
    act: ({ waitForText }) => waitForText(/microphone/i),
  }),
  'result-tip': createResultScene(),
  'result-next-step': createResultScene({
    accuracy: 100,
    misses: 0,
    extras: 0,
    waitMode: true,
    meanTimingMs: null,
    timingBiasMs: null,
    missReasons: {},
    perBarAccuracy: [100, 100, 100, 100],
    perHandAccuracy: { L: null, R: 100 },
    hands: 'R',
  }),
  'result-unsaved': createResultScene({}, { isSaved: false }),
  'result-silent': createResultScene({
    input: 'mic',
    accuracy: 0,
    hits: 0,
    extras: 0,
    meanTimingMs: null,
    timingBiasMs: null,
    missReasons: { missed: 24 },
    perBarAccuracy: [0, 0, 0, 0],
    perHandAccuracy: { L: 0, R: 0 },
  }),
  'result-lesson-complete': {
    async run(preview) {
      await playFirstLesson(preview);
      await preview.getControl('Next lesson').waitFor();
    },
  },
  'result-lesson-unfinished': {
    async run(preview) {
      await playFirstLesson(preview, 4);
      await preview.press('End take');
      await preview.press('New medal: First take. Dismiss');
    },
  },
  'practice-locked': {
    isLandscape: true,
    run: ({ navigate }) => navigate('Practice', { songId: 'course-sunrise', level: 'pro' }),
  },
  'practice-failed': {
    isLandscape: true,
    run: ({ navigate }) => navigate('Practice', { songId: 'missing', level: 'easy' }),
  },
  'free-play': {
    isLandscape: true,
    async run({ page, press }) {
      await press('Free Play', 'tab');
      await getKey(page, 'C4').waitFor();
      await page.locator(':focus').blur();
      for (const key of ['a', 'd', 'g']) await page.keyboard.down(key);
    },
  },
};
