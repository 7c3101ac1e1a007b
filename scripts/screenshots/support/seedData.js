import { createPieceTake, LESSONS } from '../../../e2e/fixtures/courseTakes';
import { createSongSummary } from '../../../e2e/fixtures/songSummaries';
import { createTake } from '../../../e2e/fixtures/takes';

export const LONG_TITLE =
  'Variations on a theme that my grandmother used to hum while making Sunday lunch (second version)';
export const RECORDING = { name: 'Lesson recording.m4a', bytes: new Uint8Array(2400000) };
export const DAMAGED_FILE = { name: 'Page 12.mxl', bytes: new Uint8Array(5000) };

const DAY_MS = 24 * 60 * 60 * 1000;
const STREAK_DAY_COUNT = 8;
const CLASSIC_ACCURACIES = [48.2, 55.1, 52.4, 66.7, 71.3, 69.8, 78.4];

const getPastTime = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

/** Saves `takeList`, and dismisses the medals and toasts that follow. */
export function saveTakes({ page }, takeList) {
  return page.evaluate(async (newTakes) => {
    const { takes, medals, toasts } = globalThis.fermata.services;
    for (const take of newTakes) await takes.saveTake(take);
    await medals.markCelebrated();
    toasts.dismiss();
  }, takeList);
}

export function purchaseSubscription({ page }) {
  return page.evaluate(() =>
    globalThis.fermata.services.entitlement.purchase('fermata.plus.yearly')
  );
}

/** Adds `songCount` songs without files, with `overrides` by index, and resolves to their ids. */
export function seedSongs({ page }, songCount, overrides = []) {
  const summaries = Array.from({ length: songCount }, (_, songIndex) => ({
    ...createSongSummary(songIndex),
    createdAt: getPastTime(songIndex),
    ...overrides[songIndex],
  }));
  return page.evaluate(async (fieldsList) => {
    const { songs } = globalThis.fermata.services;
    const songIds = [];
    for (const fields of fieldsList) songIds.push((await songs.addSong(fields)).id);
    return songIds;
  }, summaries);
}

function listTakes(lessonCount) {
  const lessonTakes = LESSONS.slice(0, lessonCount).map((lesson, lessonIndex) =>
    createPieceTake(lesson, {
      accuracy: 94 - (lessonIndex % 4) * 3,
      practisedSec: 20,
      startedAt: getPastTime(STREAK_DAY_COUNT),
    })
  );
  const classicTakes = CLASSIC_ACCURACIES.map((accuracy, takeIndex) =>
    createTake({
      songId: 'classic-fur-elise',
      level: 'medium',
      resumeBar: 42,
      resumeDisplayNumber: 41,
      accuracy,
      isComplete: takeIndex % 3 !== 0,
      startedAt: getPastTime(CLASSIC_ACCURACIES.length - takeIndex),
    })
  );
  return [...lessonTakes, ...classicTakes];
}

/** Gives the learner a streak, `todaySec` of practice, `lessonCount` lessons and a begun classic. */
export async function seedProgress(preview, { lessonCount = 13, todaySec = 364 } = {}) {
  for (let pastDayCount = STREAK_DAY_COUNT; pastDayCount >= 0; pastDayCount--) {
    await preview.page.clock.setSystemTime(Date.now() - pastDayCount * DAY_MS);
    await preview.page.evaluate(
      (seconds) => globalThis.fermata.services.practiceTime.addSeconds(seconds),
      pastDayCount > 0 ? 960 : todaySec
    );
  }
  await saveTakes(preview, listTakes(lessonCount));
}
