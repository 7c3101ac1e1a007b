import { createCoreFixture } from '../../../dev/testing/createCoreFixture';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';

const NO_SPACE = new Error('No space left on device');

test('a MIDI file becomes a ready song', async () => {
  const { importFile } = await createCoreFixture();
  expect(await importFile(createWaltzFile())).toMatchObject({
    status: 'ready',
    sourceType: 'midi',
    bars: 8,
    bpm: 120,
    timeSig: '3/4',
  });
});

test('a truncated file fails as unreadable', async () => {
  const { importFile } = await createCoreFixture();
  const { name, bytes } = createWaltzFile();
  expect(await importFile({ name, bytes: bytes.slice(0, 200) })).toMatchObject({
    status: 'failed',
    errorCode: 'unreadable',
  });
});

test('a full disk fails the song as not saved', async () => {
  const { adapters, importFile } = await createCoreFixture();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValue(NO_SPACE);
  expect((await importFile(createWaltzFile())).errorCode).toBe('not_saved');
});

test('a failed song can be retried', async () => {
  const { adapters, importer, importFile, waitForConversion } = await createCoreFixture();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValueOnce(NO_SPACE);
  const song = await importFile(createWaltzFile());

  await importer.retryImport(song.id);

  expect((await waitForConversion(song.id)).status).toBe('ready');
});

test('an import that the app did not finish is marked as interrupted', async () => {
  const { adapters, startImport } = await createCoreFixture();
  jest.spyOn(adapters.files, 'readBytes').mockReturnValueOnce(new Promise(() => {}));
  const songId = await startImport(createWaltzFile());

  const restarted = await createCoreFixture(adapters);

  expect(restarted.songs.getSong(songId)).toMatchObject({
    status: 'failed',
    errorCode: 'interrupted',
  });
});

test('a conversion writes nothing after the importer is disposed', async () => {
  const { adapters, importer, records, startImport } = await createCoreFixture();
  await startImport(createWaltzFile());

  importer.dispose();
  await records.removeAll('');
  await new Promise(setImmediate);

  expect([...adapters.keyValueStore.entries]).toEqual([]);
});

test('a cancelled import leaves nothing behind', async () => {
  const { adapters, songs, startImport } = await createCoreFixture();
  await songs.remove(await startImport(createWaltzFile()));
  await new Promise(setImmediate);
  expect([...(await adapters.files.listPaths()), ...adapters.keyValueStore.entries]).toEqual([]);
});
