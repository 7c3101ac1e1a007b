import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { failMethod, stallMethod } from '../support/injectFaults';

const RAG = { songId: 'classic-the-entertainer', level: 'pro' };

async function openImportedScore({ page, importFile, navigate }, lowConfidenceBars = []) {
  const songId = await importFile(createWaltzFile());
  await page.evaluate(
    async ([id, bars]) => {
      const { songs } = globalThis.fermata.services;
      const source = await songs.loadSource(id);
      const lessons = await Promise.all(
        ['easy', 'medium', 'pro'].map((level) => songs.loadLesson(id, level))
      );
      const song = { ...lessons[0].song, lowConfidenceBars: bars };
      const arrangements = lessons.map((lesson) => lesson.arrangement);
      await songs.completeSong(id, { source, lesson: { song, arrangements } });
    },
    [songId, lowConfidenceBars]
  );
  await navigate('Score', { songId, level: 'pro' });
}

function createFaultScene(injectFault) {
  return {
    async run(preview) {
      await injectFault(preview, 'services.songs.loadLesson');
      await preview.navigate('Score', RAG);
    },
  };
}

export const scenes = {
  'score-preview': {
    async run({ navigate, waitForText }) {
      await navigate('SongDetail', RAG);
      await waitForText('Full score');
    },
  },
  'score-classic': {
    async run({ navigate, page }) {
      await navigate('Score', RAG);
      await page.getByTestId('system-list').waitFor();
    },
  },
  'score-low-confidence': {
    async run(preview) {
      await openImportedScore(preview, [2, 5]);
      await preview.waitForText('We weren’t sure');
    },
  },
  'score-correction': {
    async run(preview) {
      await openImportedScore(preview);
      await preview.page.getByRole('button', { name: /^Bars 1 to/ }).press('Enter');
      await preview.press('Next note');
      await preview.press('Up a semitone');
      await preview.waitForText('F4');
    },
  },
  'score-loading': createFaultScene(stallMethod),
  'score-failed': createFaultScene(failMethod),
};
