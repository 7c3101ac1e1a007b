import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { writePianoWav } from '../../scripts/pianoAudio';
import { createMelodyFile } from '../fixtures/songFiles';
import { launchChromium } from './support/launchChromium';
import { openPreview } from './support/openPreview';
import { servePreview } from './support/servePreview';

const PITCHES = [60, 62, 64, 64, 65, 67, 64, 60];
const LEAD_IN_SEC = 3;

test('a wait-mode lesson is completed from piano audio on the microphone', async (t) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'fermata-microphone-'));
  const wavPath = path.join(directory, 'melody.wav');
  writePianoWav(
    wavPath,
    PITCHES.map((pitch, index) => ({ pitch, onsetSec: LEAD_IN_SEC + index, durationSec: 0.8 }))
  );
  // Chromium repeats the file, as a learner would repeat a note that was not heard.
  const browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}`,
  ]);
  const server = await servePreview();
  t.after(async () => {
    await browser.close();
    server.close();
    rmSync(directory, { recursive: true });
  });
  const preview = await openPreview(browser, server.url, { permissions: ['microphone'] });
  await preview.importFile(createMelodyFile(PITCHES));
  await preview.page.evaluate(() => globalThis.fermata.services.inputs.selectInput('mic'));

  await preview.press('Practise');

  await preview.page.getByLabel(`Hit: ${PITCHES.length}`).waitFor();
  await preview.page.getByLabel('Missed: 0').waitFor();
  assert.deepEqual(preview.pageErrors, []);
});
