import { createPieceTake, LESSONS } from '../../../e2e/fixtures/courseTakes';
import { createTake } from '../../../e2e/fixtures/takes';
import { stallMethod } from '../support/injectFaults';
import {
  LONG_TITLE,
  purchaseSubscription,
  saveTakes,
  seedProgress,
  seedSongs,
} from '../support/seedData';

export const scenes = {
  'home-first-day': { run: ({ waitForText }) => waitForText('Find middle C') },
  'home-streak': { run: seedProgress },
  'home-locked': { run: (preview) => seedProgress(preview, { lessonCount: 16 }) },
  'home-finished': {
    async run(preview) {
      await purchaseSubscription(preview);
      await seedProgress(preview, { lessonCount: LESSONS.length, todaySec: 7500 });
    },
  },
  'home-long-title': {
    async run(preview) {
      const [songId] = await seedSongs(preview, 1, [{ title: LONG_TITLE }]);
      await saveTakes(preview, [createTake({ songId, resumeBar: 64 })]);
    },
  },
  'home-medal': {
    async run(preview) {
      await stallMethod(preview, 'services.medals.markCelebrated');
      await preview.page.evaluate(
        (take) => globalThis.fermata.services.takes.saveTake(take),
        createPieceTake(LESSONS[0])
      );
    },
  },
  'home-damaged-record': {
    async run(preview) {
      await stallMethod(preview, 'services.toasts.dismiss');
      await preview.page.evaluate(async () => {
        const { adapters, services } = globalThis.fermata;
        await adapters.keyValueStore.multiSet([['streak', '{']]);
        await services.practiceTime.load();
      });
    },
  },
  'launch-failed': {
    showsFailure: true,
    async run({ page, waitForText }) {
      await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('The storage is unavailable');
        };
      });
      await page.reload();
      await waitForText('Something went wrong');
    },
  },
};
