import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createRecordingFile, RECORDED_PITCHES } from '../fixtures/recording';
import { launchChromium } from './support/launchChromium';
import { openPreview } from './support/openPreview';
import { playHintedKeys } from './support/playLesson';
import { servePreview } from './support/servePreview';
import { startServer } from './support/startServer';

const TEST_OPTIONS = { timeout: 300000 };

const cleanUpSteps = [];
let previewServer;
let apiServer;
let browser;

before(async () => {
  const onCleanUp = (step) => cleanUpSteps.unshift(step);
  previewServer = await servePreview();
  onCleanUp(previewServer.close);
  apiServer = await startServer({ allowedOrigin: previewServer.url, onCleanUp });
  browser = await launchChromium();
  onCleanUp(() => browser.close());
});

after(async () => {
  for (const step of cleanUpSteps) await step();
});

async function openPhone(context) {
  const phone = await openPreview(browser, previewServer.url, {
    query: { apiPort: apiServer.port },
  });
  context.after(() => phone.context.close());
  return phone;
}

async function signIn({ page, press, waitForText, getControl }, email) {
  await press('Settings', 'tab');
  await press('Sign in');
  await page.getByLabel('Email address').fill(email);
  await press('Email me a code');
  await waitForText('Check your email');
  await page.getByLabel('Code', { exact: true }).fill(apiServer.getCode(email));
  await getControl('Sign out').waitFor();
}

function loadProPitches(page) {
  return page.evaluate(async () => {
    const { songs } = globalThis.fermata.services;
    const { arrangement } = await songs.loadLesson(songs.store.getState().songs[0].id, 'pro');
    return arrangement.notes.map((note) => note.pitch);
  });
}

const countStoredFiles = async () => (await readdir(apiServer.storageDirectory)).length;

test(
  'a recording imported offline is converted on reconnection and practised',
  TEST_OPTIONS,
  async (context) => {
    const phone = await openPhone(context);
    const socketMessages = [];
    phone.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => socketMessages.push(payload))
    );
    await signIn(phone, 'offline@example.com');

    await phone.context.setOffline(true);
    await phone.startImport(createRecordingFile());
    await phone.waitForText('Waiting for a connection');
    await phone.context.setOffline(false);
    await phone.press('Practise');

    const pitches = await loadProPitches(phone.page);
    assert.deepEqual(
      RECORDED_PITCHES.filter((pitch) => !pitches.includes(pitch)),
      []
    );
    assert.ok(socketMessages.some((message) => message.includes('"status":"ready"')));
    await playHintedKeys(phone.page);
    await phone.waitForText('100%');
    assert.deepEqual(phone.pageErrors, []);
  }
);

test(
  "a guest's song reaches a second phone, and leaves the server when deleted",
  TEST_OPTIONS,
  async (context) => {
    const initialFileCount = await countStoredFiles();
    const firstPhone = await openPhone(context);
    await firstPhone.importFile(createRecordingFile());
    await firstPhone.press('Back');
    await signIn(firstPhone, 'guest@example.com');

    const secondPhone = await openPhone(context);
    await signIn(secondPhone, 'guest@example.com');
    await secondPhone.press('Library', 'tab');
    await secondPhone.waitForText('Arpeggio');
    await secondPhone.page.waitForFunction(
      () => globalThis.fermata.services.songs.store.getState().songs[0].status === 'ready'
    );
    assert.deepEqual(await loadProPitches(secondPhone.page), await loadProPitches(firstPhone.page));

    assert.equal(await countStoredFiles(), initialFileCount + 1);
    await secondPhone.page.evaluate(() => {
      const { songs } = globalThis.fermata.services;
      return songs.remove(songs.store.getState().songs[0].id);
    });
    while ((await countStoredFiles()) > initialFileCount)
      await setTimeout(100, null, { signal: context.signal });
  }
);
