import { buildLesson } from '../../domain/arrangement/buildLesson';
import { summariseLesson } from '../../domain/arrangement/summariseLesson';
import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { runInSlices } from '../runInSlices';
import { createLevelReader } from './createLevelReader';
import { createSongFiles } from './createSongFiles';
import { createSongIndex } from './createSongIndex';

const NO_EDITS = { adjustments: {}, corrections: [] };

/**
 * The library: imported and built-in songs. Files are written before the record that points to
 * them, so an interrupted change leaves the previous state whole.
 */
export function createSongs({ records, files, clock, createId, catalogue }) {
  const index = createSongIndex({ records, builtinSongs: catalogue.builtinSongs });
  const songFiles = createSongFiles({ files });
  const readLevel = createLevelReader({ songFiles, catalogue, clock });
  const progressStore = createStore({});
  const removals = createEmitter();
  const renames = createEmitter();
  const enqueue = createTaskQueue();
  let interruptedDeletions = [];

  /** Queues `change(song)`. Resolves to `undefined` if the song has been deleted by then. */
  function changeSong(songId, change) {
    return enqueue(() => {
      const song = index.getSong(songId);
      if (song?.source === 'builtin') throw new Error(`Built-in song ${songId} is read-only`);
      return song && change(song);
    });
  }

  /** Adds a song with no levels yet, and copies `pickedFiles` (`{uri, name}`) into its directory. */
  async function addSong(fields, pickedFiles = []) {
    const song = {
      id: createId(),
      source: 'import',
      errorCode: null,
      createdAt: clock.getDate().toISOString(),
      remoteFileId: null,
      confidence: null,
      revision: 0,
      originalFileNames: pickedFiles.map(
        ({ name }, fileIndex) => `original-${fileIndex + 1}.${name.split('.').pop().toLowerCase()}`
      ),
      ...fields,
    };
    try {
      for (const [fileIndex, path] of songFiles.getOriginalPaths(song).entries()) {
        await files.copyFromUri(pickedFiles[fileIndex].uri, path);
      }
      return await index.saveSong(song);
    } catch (error) {
      await songFiles.removeSong(song.id);
      throw error;
    }
  }

  async function saveRevision(song, lesson, edits) {
    const revision = song.revision + 1;
    const nextSong = { ...song, ...summariseLesson(lesson), title: song.title, revision };
    await songFiles.writeRevision(nextSong, { lesson, edits });
    const savedSong = await index.saveSong(nextSong);
    await songFiles.removeRevision(song);
    return savedSong;
  }

  /** Stores a conversion's `source` and `lesson` (`{song, arrangements}`); the song becomes ready. */
  function completeSong(songId, { source, lesson, confidence = null }) {
    return changeSong(songId, async (song) => {
      await songFiles.writeSource(songId, source);
      const readySong = { ...song, status: 'ready', errorCode: null, confidence };
      return saveRevision(readySong, lesson, NO_EDITS);
    });
  }

  async function buildRevision(song, edits) {
    const source = await songFiles.readSource(song.id);
    return saveRevision(song, await runInSlices(buildLesson(source, edits), { clock }), edits);
  }

  /** Rebuilds the levels from the source with `edits`: the whole `{adjustments, corrections}`. */
  function applyEdits(songId, edits) {
    return changeSong(songId, (song) => buildRevision(song, edits));
  }

  /** Replaces damaged levels, from the source and the stored edits. */
  function rebuildLevels(songId) {
    return changeSong(songId, async (song) => buildRevision(song, await songFiles.readEdits(song)));
  }

  function updateSong(songId, patch) {
    return changeSong(songId, (song) => index.saveSong({ ...song, ...patch }));
  }

  async function rename(songId, title) {
    const song = await updateSong(songId, { title });
    if (song) await Promise.all(renames.emit(song));
  }

  async function purgeSong(song) {
    await Promise.all(removals.emit(song));
    await songFiles.removeSong(song.id);
    await index.removeRecord(song.id);
  }

  async function remove(songId) {
    const song = await updateSong(songId, { isDeleted: true });
    if (song) await purgeSong(song);
  }

  /** Resolves to the whole song, with its bars, and its arrangement at `level`. */
  function loadLesson(songId, level) {
    return enqueue(async () => {
      const song = index.getSong(songId);
      if (song?.status !== 'ready') throw new Error(`Song ${songId} is not ready`);
      const { bars, arrangement } = await readLevel(song, level);
      return { song: { ...bars, ...song }, arrangement };
    });
  }

  return {
    store: index.store,
    /** Maps a song id to its conversion progress, 0..1. Not stored. */
    progressStore,
    setProgress: (songId, progress) => progressStore.setState({ [songId]: progress }),
    async load() {
      interruptedDeletions = await index.load();
    },
    /** Call once every `onRemove` listener is ready. */
    finishInterruptedDeletions: () => Promise.all(interruptedDeletions.splice(0).map(purgeSong)),
    getSong: index.getSong,
    getDirectory: songFiles.getDirectory,
    getOriginalPaths: songFiles.getOriginalPaths,
    addSong,
    updateSong,
    markFailed: (songId, errorCode) => updateSong(songId, { status: 'failed', errorCode }),
    completeSong,
    applyEdits,
    rebuildLevels,
    rename,
    remove,
    loadLesson,
    loadSource: songFiles.readSource,
    loadEdits: (songId) => changeSong(songId, songFiles.readEdits),
    /** Listeners get the song and are awaited. They may run again after an interrupted deletion. */
    onRemove: removals.subscribe,
    onRename: renames.subscribe,
  };
}
