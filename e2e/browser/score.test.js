import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lightColors } from '../../src/constants/tokens';
import { createMelodyFile } from '../fixtures/songFiles';
import { openPreview } from './support/openPreview';
import { playHintedKeys } from './support/playLesson';
import { setUpPreview } from './support/setUpPreview';

const createScaleFile = (barCount) =>
  createMelodyFile(Array.from({ length: barCount * 4 }, (_, beat) => [64, 65, 67, 69][beat % 4]));

const environment = setUpPreview();

/** Runs in the page. True once the cursor covers the awaited note, with room to read ahead. */
function isCursorOnAwaitedNote(noteColor) {
  const [cursor, score, note] = [
    '[data-testid="score-cursor"]',
    '[data-testid="practice-score"]',
    `[data-testid="practice-score"] path[fill="${noteColor}"]`,
  ].map((selector) => document.querySelector(selector)?.getBoundingClientRect());
  const isOnNote = note && cursor.left <= note.left && note.right <= cursor.right;
  return isOnNote && cursor.left > score.left && cursor.right < score.left + score.width * 0.6;
}

test('the Classic score keeps the cursor on the awaited note, through the end of a loop', async () => {
  const preview = await openPreview(environment.browser, environment.server.url, {
    reducedMotion: 'no-preference',
  });
  const { page } = preview;
  const songId = await preview.importFile(createScaleFile(8));
  await page.evaluate(() =>
    globalThis.fermata.services.settings.update({ practiceStyle: 'classic' })
  );
  await page.setViewportSize({ width: 844, height: 390 });
  await preview.navigate('Practice', { songId, level: 'pro', loop: [2, 7], tempoPct: 150 });

  for (let noteIndex = 0; noteIndex < 6 * 4 + 5; noteIndex += 1) {
    await page.waitForFunction(isCursorOnAwaitedNote, lightColors.scoreRightHand);
    await playHintedKeys(page, 1);
  }
  assert.deepEqual(preview.pageErrors, []);
});

test('a click on a note of the whole score opens that note for correction', async () => {
  const preview = await openPreview(environment.browser, environment.server.url);
  const { page, press, getControl } = preview;
  await preview.navigate('Score', {
    songId: await preview.importFile(createScaleFile(2)),
    level: 'pro',
  });
  await getControl('Bars 1 to 2').press('Enter');
  await press('Next note');
  const { x, y, width, height } = await page.getByTestId('selected-note').boundingBox();
  await press('Next note');

  await page.mouse.click(x + width / 2, y + height / 2);
  await getControl('F4', 'heading').waitFor();
});

test('the exported pages print to as many vector A4 sheets', async () => {
  const preview = await openPreview(environment.browser, environment.server.url);
  await preview.importFile(createScaleFile(80));
  const [printView] = await Promise.all([
    preview.page.waitForEvent('popup'),
    preview.press('Export PDF'),
  ]);
  await printView.waitForLoadState();
  const pageCount = await printView.locator('svg').count();
  const pdf = (await printView.pdf({ preferCSSPageSize: true })).toString('latin1');

  assert.ok(pageCount > 1);
  assert.equal(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/g).length, pageCount);
  assert.doesNotMatch(pdf, /\/Subtype \/Image/);
});

test('the whole score scrolls to its last bar', async () => {
  const preview = await openPreview(environment.browser, environment.server.url);
  const { page } = preview;
  await preview.navigate('Score', {
    songId: await preview.importFile(createScaleFile(60)),
    level: 'pro',
  });
  await page.getByTestId('system-list').waitFor();

  await page.waitForFunction(() => {
    const list = document.querySelector('[data-testid="system-list"]');
    list.scrollTop += list.clientHeight / 4;
    return list.querySelector('[aria-label$=" 60"]');
  });
  assert.deepEqual(preview.pageErrors, []);
});
