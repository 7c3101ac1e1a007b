import { createTake } from '../../../e2e/fixtures/takes';
import { failMethod, stallMethod } from '../support/injectFaults';
import { LONG_TITLE, saveTakes, seedProgress, seedSongs } from '../support/seedData';

const openAchievements = ({ navigate }) => navigate('Achievements');

async function openWithProgress(preview) {
  await seedProgress(preview);
  await openAchievements(preview);
}

function createFaultScene(injectFault) {
  return {
    topText: 'Song history',
    async run(preview) {
      const songIds = await seedSongs(preview, 12, [{ title: LONG_TITLE }]);
      const takes = songIds.map((songId, songIndex) =>
        createTake({ songId, startedAt: new Date(2027, 0, 1 - songIndex).toISOString() })
      );
      await saveTakes(preview, takes);
      await injectFault(preview, 'services.takes.listTakes');
      await openAchievements(preview);
    },
  };
}

export const scenes = {
  'achievements-empty': { run: openAchievements, topText: 'Song history' },
  'achievements-overview': { run: openWithProgress },
  'achievements-history': { run: openWithProgress, topText: 'Song history' },
  'achievements-history-loading': createFaultScene(stallMethod),
  'achievements-history-failed': createFaultScene(failMethod),
};
