import { MAX_TITLE_LENGTH } from '../songs/songFormat';
import { createPendingChanges } from './createPendingChanges';
import { downloadConversion } from './downloadConversion';

/** The key identifies the file of a song whose upload response never arrived. */
function isFileOfSong(file, { id, remoteFileId }) {
  return file.remoteFileId === remoteFileId || file.idempotencyKey === id;
}

const getLocalTitle = (file) => file.title.trim().slice(0, MAX_TITLE_LENGTH).trim();

/** Another phone can delete a file after this one has listed it. */
function ignoreNotFound(error) {
  if (error.status !== 404) throw error;
}

/**
 * Sends deletions and renames to the server, and downloads the account's other songs. It runs at
 * launch, on reconnection, in the foreground and after a change. It never deletes a local song.
 */
export function createLibrarySync({ api, session, retrier, songs, records, toasts }) {
  const pendingChanges = createPendingChanges({ records, toasts, songs, onChange: requestSync });
  const controller = new AbortController();
  let isRequested = false;
  let isRunning = false;

  const findSong = (file) => songs.store.getState().songs.find((song) => isFileOfSong(file, song));

  async function syncTitle(file, song) {
    const title = pendingChanges.getTitle(song.id);
    if (title) {
      await session.callAuthorized((token) => api.renameFile(token, file.remoteFileId, title));
      await pendingChanges.confirmTitle(song.id, title);
    } else if (file.remoteFileId === song.remoteFileId && song.title !== getLocalTitle(file)) {
      await songs.updateSong(song.id, { title: getLocalTitle(file) });
    }
  }

  async function downloadSong(file) {
    const { remoteFileId, sourceType } = file;
    const conversion = await downloadConversion({ api, session }, remoteFileId);
    if (controller.signal.aborted) return;
    const song = await songs.addSong({
      title: getLocalTitle(file),
      sourceType,
      status: 'processing',
      remoteFileId,
      createdAt: new Date(file.createdAt).toISOString(),
    });
    await songs
      .completeSong(song.id, conversion)
      .catch(() => songs.markFailed(song.id, 'not_saved'));
  }

  async function syncFile(file, confirmedDeletions) {
    const deletion = pendingChanges.getDeletions().find((song) => isFileOfSong(file, song));
    const song = findSong(file);
    if (deletion) {
      await session.callAuthorized((token) => api.deleteFile(token, file.remoteFileId));
      confirmedDeletions.push(deletion);
    } else if (song) {
      await syncTitle(file, song);
    } else if (file.status === 'ready') {
      await downloadSong(file);
    }
  }

  async function syncLibrary() {
    isRequested = false;
    await session.revokeEndedSessions();
    if (!session.hasSession()) return;
    const { files } = await session.callAuthorized(api.listFiles);
    const confirmedDeletions = [];
    for (const file of files) {
      if (controller.signal.aborted) return;
      await syncFile(file, confirmedDeletions).catch(ignoreNotFound);
    }
    if (confirmedDeletions.length > 0) await pendingChanges.confirmDeletions(confirmedDeletions);
  }

  /** Syncs in the background, once more if a sync is running. Never rejects. */
  async function requestSync() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isRequested && !controller.signal.aborted) {
        await retrier.runUntilDone(syncLibrary, controller.signal);
      }
    } catch (error) {
      console.warn('Library sync failed; the next launch or change repeats it', error);
    } finally {
      isRunning = false;
    }
  }

  return {
    async load() {
      await pendingChanges.load();
      // Until these are recorded, their files would be downloaded again.
      await songs.finishInterruptedDeletions().catch(toasts.showSaveError);
      retrier.onResume(requestSync);
      requestSync();
    },
    dispose: () => controller.abort(),
    requestSync,
  };
}
