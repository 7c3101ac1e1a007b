import { createCoreFixture } from '../../../dev/testing/createCoreFixture';
import { createWaltzFile } from '../../../e2e/fixtures/songFiles';
import { createTake } from '../../../e2e/fixtures/takes';

const TRANSPOSITION = { adjustments: { transposeSemitones: 2 }, corrections: [] };
const failWrite = () => Promise.reject(new Error('No space left on device'));

async function createFixtureWithSong() {
  const fixture = await createCoreFixture();
  const song = await fixture.importFile(createWaltzFile());
  await fixture.takes.saveTake(createTake({ songId: song.id }));
  return { ...fixture, song };
}

test('a song opens after a restart', async () => {
  const { adapters, songs, song } = await createFixtureWithSong();
  const restarted = await createCoreFixture(adapters);
  expect(await restarted.songs.loadLesson(song.id, 'pro')).toEqual(
    await songs.loadLesson(song.id, 'pro')
  );
});

test('a rename survives a restart', async () => {
  const { adapters, songs, song } = await createFixtureWithSong();
  await songs.rename(song.id, '  <b>Ours</b> ');
  expect((await createCoreFixture(adapters)).songs.getSong(song.id).title).toBe('<b>Ours</b>');
});

test('a rename keeps the loaded arrangement', async () => {
  const { songs, song } = await createFixtureWithSong();
  const { arrangement } = await songs.loadLesson(song.id, 'pro');
  await songs.rename(song.id, 'Ours');

  const lesson = await songs.loadLesson(song.id, 'pro');

  expect(lesson.song.title).toBe('Ours');
  expect(lesson.arrangement).toBe(arrangement);
});

test('rebuilt levels keep the stored edits', async () => {
  const { songs, song } = await createFixtureWithSong();
  await songs.applyEdits(song.id, TRANSPOSITION);
  await songs.rebuildLevels(song.id);
  expect(songs.getSong(song.id).keySig).toBe('D major');
});

test('edits rebuild the levels', async () => {
  const { songs, song } = await createFixtureWithSong();
  await songs.applyEdits(song.id, TRANSPOSITION);
  expect((await songs.loadLesson(song.id, 'pro')).song.keySig).toBe('D major');
});

test('edits that cannot be saved leave the previous levels', async () => {
  const { adapters, songs, song } = await createFixtureWithSong();
  const lessonBefore = await songs.loadLesson(song.id, 'pro');
  jest.spyOn(adapters.keyValueStore, 'multiSet').mockImplementationOnce(failWrite);

  await expect(songs.applyEdits(song.id, TRANSPOSITION)).rejects.toThrow('No space');

  expect(await songs.loadLesson(song.id, 'pro')).toEqual(lessonBefore);
});

test('deleting a song removes its files and records', async () => {
  const { adapters, songs, song } = await createFixtureWithSong();
  await songs.remove(song.id);
  expect([...(await adapters.files.listPaths()), ...adapters.keyValueStore.entries]).toEqual([]);
});

test('an interrupted deletion is finished at the next launch', async () => {
  const { adapters, songs, song } = await createFixtureWithSong();
  jest.spyOn(adapters.files, 'remove').mockRejectedValueOnce(new Error('Terminated'));
  await expect(songs.remove(song.id)).rejects.toThrow('Terminated');

  await createCoreFixture(adapters);

  expect([...(await adapters.files.listPaths()), ...adapters.keyValueStore.entries]).toEqual([]);
});
