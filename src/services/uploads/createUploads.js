import { ImportError } from '../../domain/ImportError';
import { isParsedOnDevice } from '../../domain/parsing/fileTypes';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { ApiError } from '../api/ApiError';
import { downloadConversion } from './downloadConversion';
import { waitForOutcome } from './waitForOutcome';

const UPLOAD_SHARE = 0.25;
const ERROR_CODES_BY_STATUS = { 413: 'too_long' };
const SONG_ERROR_CODES = ['unreadable', 'too_long', 'no_notes', 'quota_exceeded'];

function getErrorCode(error) {
  if (SONG_ERROR_CODES.includes(error.errorCode)) return error.errorCode;
  if (error instanceof ApiError) return ERROR_CODES_BY_STATUS[error.status] ?? 'unreadable';
  return 'not_saved';
}

function isUnfinished({ sourceType, status }) {
  return !isParsedOnDevice(sourceType) && ['uploading', 'processing'].includes(status);
}

/**
 * Takes songs from `uploading` through `processing` to `ready` or `failed`. The songs' stored
 * statuses are the persistent queue, and a song's id is its upload's idempotency key.
 */
export function createUploads({ api, session, retrier, songs, files, toasts, onUploaded }) {
  const abortControllers = new Map();
  const enqueueUpload = createTaskQueue();
  const abortSong = (songId) => abortControllers.get(songId)?.abort();
  songs.onRemove((song) => abortSong(song.id));

  const failSong = (songId, errorCode) =>
    songs.markFailed(songId, errorCode).catch(toasts.showSaveError);

  async function uploadSong(song, signal) {
    const filePaths = songs.getOriginalPaths(song);
    const existenceFlags = await Promise.all(filePaths.map(files.exists));
    if (filePaths.length === 0 || existenceFlags.includes(false)) {
      throw new ImportError('unreadable', `The original files of song ${song.id} are missing`);
    }
    const { remoteFileId } = await session.callAuthorized((accessToken) =>
      api.uploadFile(accessToken, {
        idempotencyKey: song.id,
        title: song.title,
        filePaths,
        signal,
        onProgress: (progress) => songs.setProgress(song.id, progress * UPLOAD_SHARE),
      })
    );
    if (signal.aborted) return;
    await songs.updateSong(song.id, { status: 'processing', remoteFileId });
    onUploaded();
  }

  async function receiveResult({ id, remoteFileId }, signal) {
    const onProgress = (progress) =>
      songs.setProgress(id, UPLOAD_SHARE + progress * (1 - UPLOAD_SHARE));
    try {
      const outcome = await waitForOutcome({ api, session, remoteFileId, signal, onProgress });
      if (outcome.status === 'failed')
        throw new ImportError(outcome.errorCode, 'Conversion failed');
      const conversion = await downloadConversion({ api, session }, remoteFileId);
      if (!signal.aborted) await songs.completeSong(id, conversion);
    } catch (error) {
      if (error.errorCode !== 'not_found' || signal.aborted) throw error;
      // The file belongs to a session that has ended, or the server lost it.
      await songs.updateSong(id, { status: 'uploading' });
    }
  }

  async function advanceSong(songId, signal) {
    for (let song; !signal.aborted && (song = songs.getSong(songId)) && isUnfinished(song);) {
      await session.ensureSession();
      if (song.status === 'uploading') await enqueueUpload(() => uploadSong(song, signal));
      else await receiveResult(song, signal);
    }
  }

  /** Works on the song in the background, replacing any earlier work on it. Never rejects. */
  async function enqueue(songId) {
    abortSong(songId);
    const controller = new AbortController();
    abortControllers.set(songId, controller);
    try {
      await retrier.runUntilDone(() => advanceSong(songId, controller.signal), controller.signal);
    } catch (error) {
      await failSong(songId, getErrorCode(error));
    } finally {
      if (abortControllers.get(songId) === controller) abortControllers.delete(songId);
    }
  }

  async function retry(songId) {
    // A song that came from another phone has no original to upload.
    const hasOriginal = songs.getSong(songId).originalFileNames.length > 0;
    const status = hasOriginal ? 'uploading' : 'processing';
    await songs.updateSong(songId, { status, errorCode: null });
    enqueue(songId);
  }

  const listUnfinishedSongs = () => songs.store.getState().songs.filter(isUnfinished);
  const abortAll = () => abortControllers.forEach((controller) => controller.abort());

  return {
    store: retrier.store,
    load() {
      retrier.load();
      listUnfinishedSongs()
        .reverse()
        .forEach((song) => enqueue(song.id));
    },
    dispose() {
      abortAll();
      retrier.dispose();
    },
    enqueue,
    retry,
    /** Stops all work, and fails the unfinished songs so that the user can retry or delete them. */
    interruptAll() {
      abortAll();
      return Promise.all(listUnfinishedSongs().map((song) => failSong(song.id, 'interrupted')));
    },
  };
}
