import { buildLesson } from '../../domain/arrangement/buildLesson';
import { ImportError } from '../../domain/ImportError';
import { getSourceType, isParsedOnDevice } from '../../domain/parsing/fileTypes';
import { openFile } from '../../domain/parsing/parseFile';
import { scaleProgress } from '../../domain/steps';
import { runInSlices } from '../runInSlices';

const PARSING_SHARE = 0.5;

function* convertSource(parsingSteps) {
  const source = yield* scaleProgress(parsingSteps, 0, PARSING_SHARE);
  const lesson = yield* scaleProgress(buildLesson(source), PARSING_SHARE, 1);
  return { source, lesson };
}

/** Turns picked files into songs: on the phone where it can, and through `uploads` otherwise. */
export function createImporter({ songs, files, uploads, clock, toasts }) {
  const abortControllers = new Map();
  songs.onRemove((song) => abortControllers.get(song.id)?.abort());

  const failSong = (songId, errorCode) =>
    songs.markFailed(songId, errorCode).catch(toasts.showSaveError);

  async function convertOnDevice(song) {
    const abortController = new AbortController();
    abortControllers.set(song.id, abortController);
    let errorCode = 'unreadable';
    try {
      const bytes = await files.readBytes(songs.getOriginalPaths(song)[0]);
      const conversion = await runInSlices(convertSource(await openFile(bytes)), {
        clock,
        signal: abortController.signal,
        onProgress: (progress) => songs.setProgress(song.id, progress),
      });
      errorCode = 'not_saved';
      await songs.completeSong(song.id, conversion);
    } catch (error) {
      if (abortController.signal.aborted) return;
      await failSong(song.id, error instanceof ImportError ? error.errorCode : errorCode);
    } finally {
      abortControllers.delete(song.id);
    }
  }

  /** Resolves to the new song's id once its files are stored. Conversion goes on in the background. */
  async function importFiles(pickedFiles, title) {
    const sourceType = getSourceType(pickedFiles[0].name);
    const isLocal = isParsedOnDevice(sourceType);
    const status = isLocal ? 'processing' : 'uploading';
    const song = await songs.addSong({ title, sourceType, status }, pickedFiles);
    if (isLocal) convertOnDevice(song);
    else uploads.enqueue(song.id);
    return song.id;
  }

  async function retryImport(songId) {
    songs.setProgress(songId, 0);
    if (!isParsedOnDevice(songs.getSong(songId).sourceType)) return uploads.retry(songId);
    convertOnDevice(await songs.updateSong(songId, { status: 'processing', errorCode: null }));
  }

  /** An interrupted conversion is not restarted automatically, since it may have crashed the app. */
  async function failInterruptedImports() {
    const interruptedSongs = songs.store
      .getState()
      .songs.filter((song) => song.status === 'processing' && isParsedOnDevice(song.sourceType));
    for (const song of interruptedSongs) await failSong(song.id, 'interrupted');
  }

  return {
    load: failInterruptedImports,
    dispose: () => abortControllers.forEach((controller) => controller.abort()),
    importFiles,
    retryImport,
  };
}
