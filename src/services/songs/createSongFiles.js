export const SONGS_DIRECTORY = 'songs';
const FILE_FORMAT_VERSION = 1;

/** The layout of one song's directory. Each build of the levels has its own subdirectory. */
export function createSongFiles({ files }) {
  const getDirectory = (songId) => `${SONGS_DIRECTORY}/${songId}`;
  const getRevisionDirectory = (song) => `${getDirectory(song.id)}/revision-${song.revision}`;
  const getSourcePath = (songId) => `${getDirectory(songId)}/source.json`;

  function writeJson(path, value) {
    return files.writeText(path, JSON.stringify({ version: FILE_FORMAT_VERSION, value }));
  }

  async function readJson(path) {
    const { version, value } = JSON.parse(await files.readText(path));
    if (version !== FILE_FORMAT_VERSION) {
      throw new Error(`${path} has format version ${version}; expected ${FILE_FORMAT_VERSION}`);
    }
    return value;
  }

  async function writeRevision(song, { lesson, edits }) {
    const directory = getRevisionDirectory(song);
    const { barTable, tempoMap, playOrder, lowConfidenceBars = [] } = lesson.song;
    await writeJson(`${directory}/bars.json`, { barTable, tempoMap, playOrder, lowConfidenceBars });
    await writeJson(`${directory}/edits.json`, edits);
    for (const arrangement of lesson.arrangements) {
      await writeJson(`${directory}/${arrangement.level}.json`, arrangement);
    }
  }

  return {
    getDirectory,
    getOriginalPaths: (song) =>
      song.originalFileNames.map((fileName) => `${getDirectory(song.id)}/${fileName}`),
    writeSource: (songId, source) => writeJson(getSourcePath(songId), source),
    readSource: (songId) => readJson(getSourcePath(songId)),
    writeRevision,
    readBars: (song) => readJson(`${getRevisionDirectory(song)}/bars.json`),
    readEdits: (song) => readJson(`${getRevisionDirectory(song)}/edits.json`),
    readArrangement: (song, level) => readJson(`${getRevisionDirectory(song)}/${level}.json`),
    removeRevision: (song) => files.remove(getRevisionDirectory(song)),
    removeSong: (songId) => files.remove(getDirectory(songId)),
  };
}
