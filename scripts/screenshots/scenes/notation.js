import { playHintedKeys } from '../../../e2e/browser/support/playLesson';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';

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

function createClassicScene(params, settings, keyCount) {
  return {
    isLandscape: true,
    async run({ page, navigate, getControl }) {
      const patch = { practiceStyle: 'classic', ...settings };
      await page.evaluate((value) => globalThis.fermata.services.settings.update(value), patch);
      await navigate('Practice', params);
      await getControl('End take').waitFor();
      await playHintedKeys(page, keyCount);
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
  'score-doubtful': {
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
  'score-practice-loop': createClassicScene(
    { songId: 'classic-minuet-in-g', level: 'medium', loop: [3, 4] },
    {},
    3
  ),
  'score-practice-dense': createClassicScene(
    { ...RAG, startBar: 6, hands: 'R' },
    { noteNames: 'letters' },
    0
  ),
};
