import { z } from 'zod';

import { decodeTake, encodeTake, TAKE_PAGE_FORMAT } from '../takes/takeFormat';

const RECORD_KEY = 'takeCheckpoint';
const RECOVERY_MESSAGE = 'Fermata closed during your last take. We saved what you had played.';

const CHECKPOINT_FORMAT = {
  version: 1,
  schema: z.object({
    songId: z.string(),
    row: TAKE_PAGE_FORMAT.schema.element,
    practisedSec: z.number(),
    resumeBar: z.number().nullable(),
    resumeDisplayNumber: z.number().nullable(),
  }),
};

const reportError = (error) => console.warn(`Updating record ${RECORD_KEY} failed`, error);

/** Stores a paused take, so that the next launch can save it if the process is killed meanwhile. */
export function createTakeCheckpoint({ records, songs, takes, toasts }) {
  const saveCheckpoint = (take) =>
    records
      .write(RECORD_KEY, CHECKPOINT_FORMAT, { ...take, row: encodeTake(take) })
      .catch(reportError);

  const clearCheckpoint = () => records.remove(RECORD_KEY).catch(reportError);

  async function recoverTake() {
    const checkpoint = await records.read(RECORD_KEY, CHECKPOINT_FORMAT);
    if (!checkpoint) return;
    const { row, ...fields } = checkpoint;
    const take = { ...decodeTake(row, fields.songId), ...fields };
    const isSaved =
      takes.store.getState().summaries[take.songId]?.lastPractisedAt === take.startedAt;
    if (!isSaved && songs.getSong(take.songId)) {
      await takes.saveTake(take);
      toasts.show(RECOVERY_MESSAGE);
    }
    await clearCheckpoint();
  }

  // The listeners of `takes.onSaved` must have loaded before `load`.
  return { saveCheckpoint, clearCheckpoint, load: () => recoverTake().catch(toasts.showSaveError) };
}
