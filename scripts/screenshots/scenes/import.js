import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { DAMAGED_FILE, LONG_TITLE, RECORDING, seedSongs } from '../support/seedData';

const API_PATHS = /\/(auth|files)\b/;

async function chooseFile({ navigate, chooseFiles }, file) {
  await navigate('Import');
  await chooseFiles('Choose a file', [file]);
}

export const scenes = {
  'import-choose': { run: (preview) => preview.navigate('Import') },
  'import-limit': {
    async run(preview) {
      await seedSongs(preview, 3);
      await preview.navigate('Import');
    },
  },
  'import-unsupported': {
    run: (preview) => chooseFile(preview, { name: 'Lyrics.docx', bytes: [1] }),
  },
  'import-camera-denied': {
    async run({ page, navigate, press }) {
      await page.evaluate(() => {
        globalThis.fermata.adapters.filePicker.takePhoto = () =>
          Promise.reject(Object.assign(new Error('Denied'), { code: 'camera_denied' }));
      });
      await navigate('Import');
      await press('Take a photo');
    },
  },
  'import-title': { run: (preview) => chooseFile(preview, createWaltzFile(`${LONG_TITLE}.mid`)) },
  'import-pages': {
    async run(preview) {
      await preview.navigate('Score', { songId: 'classic-minuet-in-g', level: 'pro' });
      const bytes = await preview.page.getByTestId('system-list').screenshot();
      const pages = ['IMG_0412.png', 'IMG_0413.png'].map((name) => ({ name, bytes }));
      await preview.navigate('Import');
      await preview.chooseFiles('Choose photos', pages);
      await preview.press('Create lesson');
    },
  },
  'import-discard': {
    async run(preview) {
      await chooseFile(preview, createWaltzFile());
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
  'import-retrying': {
    async run(preview) {
      await preview.context.route(API_PATHS, (route) => route.abort());
      await preview.startImport(RECORDING);
      await preview.waitForText('Can’t reach Fermata');
    },
  },
  'import-progress': {
    async run(preview) {
      // The upload stays in flight, since no request is answered.
      await preview.context.route(API_PATHS, () => {});
      await preview.startImport(RECORDING);
      await preview.waitForText('Uploading…');
      await preview.page.evaluate(() => {
        const { songs } = globalThis.fermata.services;
        songs.setProgress(songs.store.getState().songs[0].id, 0.2);
      });
    },
  },
  'import-failed': {
    async run(preview) {
      await preview.startImport(DAMAGED_FILE);
      await preview.waitForText('We couldn’t read this file');
    },
  },
};
