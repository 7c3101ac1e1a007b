import { z } from 'zod';
import { isParsedOnDevice } from '../../domain/parsing/fileTypes';
import { createRecordStore } from '../storage/createRecordStore';

const MAX_DELETIONS = 500;

const PENDING_CHANGES_FORMAT = {
  version: 1,
  schema: z.object({
    deletions: z
      .array(z.object({ id: z.string(), remoteFileId: z.string().nullable() }))
      .default([]),
    titlesBySongId: z.record(z.string(), z.string()).default({}),
  }),
};

function omitKey(object, omittedKey) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => key !== omittedKey));
}

/**
 * The deletions and renames that the server has not confirmed. A deletion is kept until its file
 * appears, because an upload may still be arriving, or the file's account may sign in later.
 */
export function createPendingChanges({ records, toasts, songs, onChange }) {
  const { store, load, update } = createRecordStore(
    { records, toasts },
    'pendingChanges',
    PENDING_CHANGES_FORMAT
  );

  async function recordChange(song, patch) {
    if (isParsedOnDevice(song.sourceType)) return;
    await update(patch);
    onChange();
  }

  songs.onRemove((song) =>
    recordChange(song, ({ deletions, titlesBySongId }) => ({
      deletions: [...deletions, { id: song.id, remoteFileId: song.remoteFileId }].slice(
        -MAX_DELETIONS
      ),
      titlesBySongId: omitKey(titlesBySongId, song.id),
    }))
  );
  songs.onRename((song) =>
    recordChange(song, ({ titlesBySongId }) => ({
      titlesBySongId: { ...titlesBySongId, [song.id]: song.title },
    }))
  );

  const getTitle = (songId) => store.getState().titlesBySongId[songId];

  return {
    load,
    getDeletions: () => store.getState().deletions,
    confirmDeletions: (confirmedDeletions) =>
      update(({ deletions }) => ({
        deletions: deletions.filter((deletion) => !confirmedDeletions.includes(deletion)),
      })),
    getTitle,
    async confirmTitle(songId, title) {
      if (getTitle(songId) !== title) return;
      await update(({ titlesBySongId }) => ({ titlesBySongId: omitKey(titlesBySongId, songId) }));
    },
  };
}
