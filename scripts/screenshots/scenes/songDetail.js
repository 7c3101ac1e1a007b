import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { createTake } from '../../../e2e/fixtures/takes';
import { failMethod, stallMethod } from '../support/injectFaults';
import { LONG_TITLE, saveTakes, seedSongs } from '../support/seedData';

const importLongTitle = (preview) => preview.importFile(createWaltzFile(`${LONG_TITLE}.mid`));

/** Opens a song without files, whose summary has `fields`. */
async function openSummary(preview, fields) {
  const [songId] = await seedSongs(preview, 1, [fields]);
  await preview.navigate('SongDetail', { songId });
}

export const scenes = {
  'song-practised': {
    async run(preview) {
      const songId = await preview.importFile(createWaltzFile());
      await saveTakes(preview, [createTake({ songId, level: 'medium', resumeBar: 5 })]);
    },
  },
  'song-classic': {
    async run({ navigate, getControl }) {
      await navigate('SongDetail', { songId: 'classic-fur-elise', level: 'pro' });
      await getControl('Listen').waitFor();
    },
  },
  'song-low-confidence': {
    async run(preview) {
      await preview.page.evaluate(
        (songId) => globalThis.fermata.services.songs.updateSong(songId, { confidence: 0.5 }),
        await importLongTitle(preview)
      );
    },
  },
  'song-loading': {
    async run(preview) {
      await stallMethod(preview, 'services.songs.loadLesson');
      await openSummary(preview);
    },
  },
  'song-damaged': { run: openSummary },
  'song-processing': {
    run: (preview) =>
      openSummary(preview, { sourceType: 'pdf', status: 'processing', coverPitches: undefined }),
  },
  'song-failed': {
    run: (preview) =>
      openSummary(preview, { status: 'failed', errorCode: 'too_long', coverPitches: undefined }),
  },
  'song-exporting': {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await stallMethod(preview, 'services.pdfExporter.sharePdf');
      await preview.press('Export PDF');
    },
  },
  'song-rename-failed': {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await failMethod(preview, 'services.songs.rename');
      await preview.press('Rename');
      await preview.press('Save');
    },
  },
  'song-delete': {
    async run(preview) {
      await importLongTitle(preview);
      await preview.press('Delete');
    },
  },
};
