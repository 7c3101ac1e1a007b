import { swipeLeft } from '../../../e2e/browser/support/swipeLeft';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { createTake } from '../../../e2e/fixtures/takes';

const LONG_TITLE =
  'Variations on a theme that my grandmother used to hum while making Sunday lunch (second version)';
const RECORDING = { name: 'Lesson recording.m4a', bytes: new Uint8Array(2400000) };
const DAMAGED_FILE = { name: 'Page 12.mxl', bytes: new Uint8Array(5000) };

async function fillLibrary(preview) {
  const songId = await preview.importFile(createWaltzFile());
  await preview.page.evaluate(
    (take) => globalThis.fermata.services.takes.saveTake(take),
    createTake({ songId, level: 'medium' })
  );
  await preview.page.reload();
  await preview.waitUntilReady();
  await preview.startImport(DAMAGED_FILE);
  await preview.waitForText('We couldn’t read this file');
  await preview.press('Back');
  await preview.context.setOffline(true);
  await preview.startImport(RECORDING);
  await preview.waitForText('Waiting for a connection');
  await preview.press('Back');
  await preview.press('Library', 'tab');
}

export const scenes = {
  'library-empty': { run: (preview) => preview.press('Library', 'tab') },
  'library-songs': { run: fillLibrary },
  'library-swipe': {
    async run(preview) {
      await fillLibrary(preview);
      await swipeLeft(preview.page, preview.getControl('Evening waltz'));
    },
  },
  'library-no-match': {
    async run(preview) {
      await preview.press('Library', 'tab');
      await preview.getControl('Search songs and composers', 'textbox').fill('Zydeco stomp');
      await preview.waitForText('No songs found');
    },
  },
  'library-delete': {
    async run(preview) {
      await preview.importFile(createWaltzFile(`${LONG_TITLE}.mid`));
      await preview.press('Delete');
    },
  },
  'import-choose': { run: (preview) => preview.navigate('Import') },
  'import-unsupported': {
    async run(preview) {
      await preview.navigate('Import');
      await preview.chooseFiles('Choose a file', [{ name: 'Lyrics.docx', bytes: [1] }]);
    },
  },
  'import-title': {
    async run(preview) {
      await preview.navigate('Import');
      await preview.chooseFiles('Choose a file', [createWaltzFile()]);
    },
  },
  'import-pages': {
    async run(preview) {
      const pages = ['IMG_0412.jpg', 'IMG_0413.jpg'].map((name) => ({ ...RECORDING, name }));
      await preview.navigate('Import');
      await preview.chooseFiles('Choose photos', pages);
      await preview.press('Create lesson');
    },
  },
  'import-discard': {
    async run(preview) {
      await preview.navigate('Import');
      await preview.chooseFiles('Choose a file', [createWaltzFile()]);
      await preview.getControl('Title', 'textbox').fill('Our first dance');
      await preview.press('Back');
    },
  },
  'import-offline': {
    async run(preview) {
      await preview.context.setOffline(true);
      await preview.startImport(RECORDING);
      await preview.waitForText('Waiting for a connection');
    },
  },
  'import-progress': {
    async run(preview) {
      // The upload stays in flight, since no request is answered.
      await preview.context.route(/\/(auth|files)\b/, () => {});
      await preview.startImport(RECORDING);
      await preview.waitForText('Uploading…');
    },
  },
  'import-failed': {
    async run(preview) {
      await preview.startImport(DAMAGED_FILE);
      await preview.waitForText('We couldn’t read this file');
    },
  },
  'song-practised': {
    async run(preview) {
      await fillLibrary(preview);
      await preview.press('Evening waltz');
    },
  },
  'song-failed': {
    async run(preview) {
      await fillLibrary(preview);
      await preview.press('Page 12');
    },
  },
  'song-classic': {
    async run(preview) {
      await preview.press('Library', 'tab');
      await preview.getControl('Search songs and composers', 'textbox').fill('Für Elise');
      await preview.press('Für Elise');
      await preview.press('Pro', 'radio');
    },
  },
  'song-low-confidence': {
    async run(preview) {
      const songId = await preview.importFile(createWaltzFile(`${LONG_TITLE}.mid`));
      await preview.page.evaluate(
        (id) => globalThis.fermata.services.songs.updateSong(id, { confidence: 0.5 }),
        songId
      );
    },
  },
  'song-rename': {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await preview.press('Rename');
    },
  },
};
