import { File, Paths } from 'expo-file-system';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { files as deviceFiles } from './files';

const memoryFiles = createMemoryFiles({ readUri: (uri) => new File(uri).bytes() });

describe.each([
  ['device', deviceFiles],
  ['memory', memoryFiles],
])('%s files', (_, files) => {
  afterEach(() => files.remove('songs'));

  test('text reads back from a new directory', async () => {
    await files.writeText('songs/a/notes.json', 'Für Elise');
    expect(await files.readText('songs/a/notes.json')).toBe('Für Elise');
  });

  test('a second write replaces the first', async () => {
    await files.writeBytes('songs/a/data', Uint8Array.of(1, 2, 3));
    await files.writeBytes('songs/a/data', Uint8Array.of(4));
    expect([...(await files.readBytes('songs/a/data'))]).toEqual([4]);
  });

  test('a file is copied in from a URI', async () => {
    const pickedFile = new File(Paths.cache, 'picked.mid');
    pickedFile.create({ overwrite: true });
    pickedFile.write('MThd');
    await files.copyFromUri(pickedFile.uri, 'songs/a/original.mid');
    expect(await files.readText('songs/a/original.mid')).toBe('MThd');
  });

  test('removing a directory keeps a sibling with the same name prefix', async () => {
    await files.writeText('songs/a/data', '1');
    await files.writeText('songs/ab/data', '2');
    await files.remove('songs/a');
    expect([await files.exists('songs/a/data'), await files.exists('songs/ab/data')]).toEqual([
      false,
      true,
    ]);
  });

  test('reading a missing file rejects', async () => {
    await expect(files.readText('songs/missing')).rejects.toThrow();
  });
});
