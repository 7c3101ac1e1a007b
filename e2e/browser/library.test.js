import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createWaltzFile } from '../fixtures/songFiles';
import { launchChromium } from './support/launchChromium';
import { openPreview } from './support/openPreview';
import { servePreview } from './support/servePreview';
import { swipeLeft } from './support/swipeLeft';

let browser;
let server;

before(async () => {
  [server, browser] = await Promise.all([servePreview(), launchChromium()]);
});

after(async () => {
  await browser.close();
  server.close();
});

test('a swipe reveals Delete, which removes the song after a confirmation', async () => {
  const preview = await openPreview(browser, server.url);
  const { page, press, getControl, waitForText } = preview;
  await preview.importFile(createWaltzFile());
  await press('Back');
  await press('Library', 'tab');

  await swipeLeft(page, getControl('Evening waltz'));
  await press('Delete Evening waltz');
  await press('Delete song');

  await waitForText('Import your first song');
  assert.deepEqual(preview.pageErrors, []);
});
