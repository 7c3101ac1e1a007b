import { swipeLeft } from '../../../e2e/browser/support/swipeLeft';
import { createTake } from '../../../e2e/fixtures/takes';
import { LONG_TITLE, purchaseSubscription, saveTakes, seedSongs } from '../support/seedData';

const SONG_OVERRIDES = [
  { title: 'Wedding waltz' },
  { title: 'Lesson recording', sourceType: 'audio', status: 'processing', coverPitches: undefined },
  { title: 'Page 12 photo', status: 'failed', errorCode: 'no_notes', coverPitches: undefined },
];

async function openFilledLibrary(preview, songCount = 3, overrides = SONG_OVERRIDES) {
  const songIds = await seedSongs(preview, songCount, overrides);
  await saveTakes(preview, [createTake({ songId: songIds[0] })]);
  await preview.page.evaluate(
    (songId) => globalThis.fermata.services.songs.setProgress(songId, 0.6),
    songIds[1]
  );
  await preview.press('Library', 'tab');
}

const typeQuery = ({ getControl }, query) =>
  getControl('Search songs and composers', 'textbox').fill(query);

export const scenes = {
  'library-empty': { run: (preview) => preview.press('Library', 'tab') },
  'library-songs': { run: openFilledLibrary },
  'library-offline-long-titles': {
    async run(preview) {
      const overrides = SONG_OVERRIDES.map((fields) => ({ ...fields, title: LONG_TITLE }));
      await openFilledLibrary(preview, 3, overrides);
      await preview.context.setOffline(true);
      await preview.waitForText('Waiting for a connection');
    },
  },
  'library-many': {
    async run(preview) {
      await purchaseSubscription(preview);
      await openFilledLibrary(preview, 80, []);
    },
  },
  'library-search': {
    async run(preview) {
      await openFilledLibrary(preview, 8, []);
      await typeQuery(preview, 'prelude');
    },
  },
  'library-no-match': {
    async run(preview) {
      await preview.press('Library', 'tab');
      await typeQuery(preview, 'Zydeco stomp');
      await preview.waitForText('No songs found');
    },
  },
  'library-swipe': {
    async run(preview) {
      await openFilledLibrary(preview);
      await swipeLeft(preview.page, preview.getControl('Wedding waltz'));
    },
  },
};
