import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

/** Fills a temporary file, then moves it to `path`, so that `path` is never half written. */
async function replaceFile(path, fillFile) {
  const temporaryFile = getFile(`${path}.tmp`);
  temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await fillFile(temporaryFile);
  await temporaryFile.move(getFile(path), { overwrite: true });
}

function writeFile(path, content) {
  return replaceFile(path, (file) => {
    file.create({ overwrite: true });
    file.write(content);
  });
}

/** The app's private files. Paths are relative to its document directory. */
export const files = {
  getUri: (path) => getFile(path).uri,
  exists: async (path) => getFile(path).exists,
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  writeText: writeFile,
  writeBytes: writeFile,
  copyFromUri: (uri, path) =>
    replaceFile(path, (file) => new File(uri).copy(file, { overwrite: true })),
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
  },
};
