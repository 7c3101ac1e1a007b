import { playHintedKeys } from '../../../e2e/browser/support/playLesson';
import { createTake } from '../../../e2e/fixtures/takes';
import { failMethod, stallMethod } from '../support/injectFaults';

const BAR_ACCURACIES = [92, 100, 95, 88, 96, 85, 50, 58, 86, 92, 100, 94, 75, 90, 95, 100];

function createResultScene(fields, { isSaved = true, injectFault } = {}) {
  const take = createTake({
    songId: 'classic-minuet-in-g',
    level: 'medium',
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
    async run(preview) {
      const { navigate, waitForText } = preview;
      await injectFault?.(preview, 'services.songs.loadLesson');
      const previousBest = { accuracy: 72.3 };
      await navigate('TakeResult', { take, previousBest, requiredHands: 'both', isSaved });
      await waitForText(injectFault ? /advice/ : 'Bar by bar');
    },
  };
}

async function playFirstLesson({ page, press }, noteCount) {
  await press('Start lesson');
  await press('Play the piece');
  await playHintedKeys(page, noteCount);
}

export const scenes = {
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
  'result-pickup': createResultScene({
    songId: 'classic-fur-elise',
    accuracy: 61.2,
    isComplete: false,
    resumeBar: 10,
    perBarAccuracy: [0, 40, 70, 85, 90, 66, 80, 100, 95],
  }),
  'result-loading': createResultScene({}, { injectFault: stallMethod }),
  'result-failed': createResultScene({}, { injectFault: failMethod }),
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
      await preview.getControl('Play it all').waitFor();
      await preview.page.evaluate(() => globalThis.fermata.services.medals.markCelebrated());
    },
  },
};
