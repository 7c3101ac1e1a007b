import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWaltzFile } from '../fixtures/songFiles';
import { openPreview } from './support/openPreview';
import { setUpPreview } from './support/setUpPreview';
import { swipeLeft } from './support/swipeLeft';

const environment = setUpPreview();

test('a swipe reveals Delete, which removes the song after a confirmation', async () => {
  const preview = await openPreview(environment.browser, environment.server.url);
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
