import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWaltzFile } from '../fixtures/songFiles';
import { openPreview } from './support/openPreview';
import { clickKey, getKey, getKeyPoint, playHintedKeys } from './support/playLesson';
import { setUpPreview } from './support/setUpPreview';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

const environment = setUpPreview();

test('an imported file is played through in wait mode to its result', async () => {
  const preview = await openPreview(environment.browser, environment.server.url);
  const { page, press, getControl, waitForText } = preview;
  await preview.importFile(createWaltzFile());
  await page.getByRole('radio', { name: /^Easy/ }).click();
  await page.setViewportSize(LANDSCAPE_PHONE);
  await press('Practise');

  await press('Play');
  await clickKey(page, getKey(page, 'D4'));
  await playHintedKeys(page);

  // Easy has 24 melody notes and 8 bass notes: 32 / (32 + 0.5) is 98.5%.
  await page.getByLabel('Accuracy 98.5%').waitFor();
  await page.getByLabel('Hit: 32').waitFor();
  await page.getByLabel('Extra: 1').waitFor();
  await waitForText('Play in time, with wait mode off');
  await press('Done');
  await getControl('Practise').waitFor();
  await getControl('Loop bar 8, 100%').waitFor();
  assert.deepEqual(preview.pageErrors, []);
});

test('three fingers play a chord, slide to another, and release every key', async () => {
  const { page, press, context } = await openPreview(environment.browser, environment.server.url, {
    viewport: LANDSCAPE_PHONE,
    hasTouch: true,
  });
  const devTools = await context.newCDPSession(page);
  await press('Free Play', 'tab');

  async function touchKeys(type, keyNames) {
    const points = await Promise.all(keyNames.map((name) => getKeyPoint(getKey(page, name))));
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await touchKeys('touchStart', ['C4', 'E4', 'G4']);
  await page.getByTestId('held-notes').getByText('C · E · G').waitFor();
  await touchKeys('touchMove', ['D4', 'F4', 'A4']);
  await page.getByTestId('held-notes').getByText('D · F · A').waitFor();
  await touchKeys('touchEnd', []);
  await page.getByText('Nothing here is scored').waitFor();
});
