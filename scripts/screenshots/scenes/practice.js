import { clickKey, getKey, playHintedKeys } from '../../../e2e/browser/support/playLesson';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { stallMethod } from '../support/injectFaults';

const MINUET = { songId: 'classic-minuet-in-g', level: 'medium' };
const RAG = { songId: 'classic-the-entertainer', level: 'pro', startBar: 6 };
const CLOCK_STEP_MS = 120;
const CLASSIC = { practiceStyle: 'classic' };

/** `prepare` runs before Practice opens, and may resolve to more route parameters. */
function createPracticeScene({ params, settings = {}, prepare, act }) {
  return {
    isLandscape: true,
    async run(preview) {
      const { page, navigate, getControl } = preview;
      await page.evaluate((patch) => globalThis.fermata.services.settings.update(patch), settings);
      await navigate('Practice', { ...MINUET, ...params, ...(await prepare?.(preview)) });
      await getControl('End take').waitFor();
      await act?.(preview);
    },
  };
}

/** Holds the clock of the session and of its animations at `offsetMs` from the present time. */
function freezeClock({ page }, offsetMs = 0) {
  return page.evaluate((durationMs) => {
    const timeMs = performance.now() + durationMs;
    performance.now = () => timeMs;
    globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(timeMs), 16);
  }, offsetMs);
}

function grantSilentMicrophone({ page }) {
  return page.evaluate(() => {
    const { microphone } = globalThis.fermata.adapters;
    microphone.requestAccess = async () => true;
    microphone.start = async () => () => {};
  });
}

async function importLongTitle({ page, importFile }) {
  const songId = await importFile(createWaltzFile());
  const title = 'Variations on a theme that my grandmother used to hum (second version)';
  await page.evaluate(
    (args) => void globalThis.fermata.services.songs.updateSong(...args),
    [songId, { title }]
  );
  return { songId, level: 'pro' };
}

const playOpening = ({ page }) => playHintedKeys(page, 14);

async function playAndPause(preview) {
  await playOpening(preview);
  await preview.press('Pause');
}

async function playTimed(preview, controlName, elapsedMs) {
  await freezeClock(preview);
  await preview.press(controlName);
  // The cursor's animation is a sequence, which advances one part a frame.
  for (let stepIndex = 0; stepIndex < elapsedMs / CLOCK_STEP_MS; stepIndex++) {
    await preview.page.waitForTimeout(CLOCK_STEP_MS);
    await freezeClock(preview, CLOCK_STEP_MS);
  }
}

export const scenes = {
  'practice-first-lesson': {
    isLandscape: true,
    async run({ press, getControl }) {
      await press('Start lesson');
      await press('Play the piece');
      await getControl('End take').waitFor();
    },
  },
  'practice-ready': createPracticeScene({ settings: { noteNames: 'letters' } }),
  'practice-new': createPracticeScene({ params: { tempoPct: 60, loop: [1, 4] }, act: playOpening }),
  'practice-paused': createPracticeScene({ act: playAndPause }),
  'practice-count-in': createPracticeScene({
    params: { waitMode: false },
    act: (preview) => playTimed(preview, 'Play', 1680),
  }),
  'practice-listening': createPracticeScene({
    act: (preview) => playTimed(preview, 'Listen', 1500),
  }),
  'practice-hint': createPracticeScene({
    async act({ page, press }) {
      await press('Play');
      for (const keyName of ['E4', 'F4']) await clickKey(page, getKey(page, keyName));
    },
  }),
  'practice-computer-keys': createPracticeScene({
    params: { ...RAG, hands: 'R' },
    settings: { defaultInput: 'computer' },
  }),
  'practice-hands-too-wide': createPracticeScene({ params: RAG }),
  'practice-long-title': createPracticeScene({ prepare: importLongTitle }),
  'practice-classic-playing': createPracticeScene({
    params: { loop: [1, 4] },
    settings: CLASSIC,
    act: playOpening,
  }),
  'practice-classic-paused': createPracticeScene({ settings: CLASSIC, act: playAndPause }),
  'practice-classic-dense': createPracticeScene({
    params: { ...RAG, hands: 'R' },
    settings: { ...CLASSIC, noteNames: 'letters' },
  }),
  'practice-loop': createPracticeScene({
    params: { songId: 'classic-fur-elise', loop: [1, 3] },
    act: ({ press }) => press('Loop: the pickup to bar 2'),
  }),
  'practice-tempo': createPracticeScene({ act: ({ press }) => press('Tempo 100%') }),
  'practice-options': createPracticeScene({ act: ({ press }) => press('Practice options') }),
  'practice-input': createPracticeScene({
    act: ({ press }) => press('Input: On-screen keyboard, ready'),
  }),
  'practice-midi-disconnected': createPracticeScene({
    params: RAG,
    settings: { defaultInput: 'midi' },
  }),
  'practice-microphone-waiting': createPracticeScene({
    settings: { ...CLASSIC, defaultInput: 'mic' },
    prepare: grantSilentMicrophone,
    act: ({ press }) => press('Play'),
  }),
  'practice-microphone-denied': createPracticeScene({
    settings: { defaultInput: 'mic' },
    act: ({ waitForText }) => waitForText(/microphone/i),
  }),
  'practice-loading': {
    isLandscape: true,
    async run(preview) {
      await stallMethod(preview, 'services.songs.loadLesson');
      await preview.navigate('Practice', MINUET);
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
};
