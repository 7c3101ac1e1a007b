import { createStore } from '../../utils/createStore';
import { SONG_FORMAT, SONG_KEY_PREFIX } from './songFormat';

/** Song summaries, in memory and in records. `store.songs` is imports, newest first, then built-ins. */
export function createSongIndex({ records, builtinSongs }) {
  const store = createStore({ songs: builtinSongs });

  function setImportedSongs(importedSongs) {
    importedSongs.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    store.setState({ songs: [...importedSongs, ...builtinSongs] });
  }

  function listOtherImports(songId) {
    return store.getState().songs.filter((song) => song.source === 'import' && song.id !== songId);
  }

  /** Loads the index, and resolves to the songs whose deletion was interrupted. */
  async function load() {
    const songs = await records.readAll(SONG_KEY_PREFIX, SONG_FORMAT);
    setImportedSongs(songs.filter((song) => !song.isDeleted));
    return songs.filter((song) => song.isDeleted);
  }

  async function saveSong(fields) {
    const song = SONG_FORMAT.schema.parse(fields);
    await records.write(SONG_KEY_PREFIX + song.id, SONG_FORMAT, song);
    setImportedSongs([...listOtherImports(song.id), ...(song.isDeleted ? [] : [song])]);
    return song;
  }

  return {
    store,
    load,
    saveSong,
    getSong: (songId) => store.getState().songs.find((song) => song.id === songId),
    removeRecord: (songId) => records.remove(SONG_KEY_PREFIX + songId),
  };
}
