import { isParsedOnDevice } from '../domain/parsing/fileTypes';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from './useStore';

function describeStage(song, { isOnline, isBackingOff }) {
  if (isParsedOnDevice(song.sourceType)) return 'Arranging three levels…';
  if (!isOnline) return 'Waiting for a connection';
  if (isBackingOff) return 'Can’t reach Fermata. Trying again…';
  if (song.status === 'uploading') return 'Uploading…';
  return song.sourceType === 'audio' ? 'Finding the notes…' : 'Reading the score…';
}

/** The progress, 0..1, and the current stage of a song that is uploading or processing. */
export function useImportProgress(song) {
  const { songs, uploads } = useServices();
  const progress = useStore(songs.progressStore, (state) => state[song.id] ?? 0);
  const isOnline = useStore(uploads.store, (state) => state.isOnline);
  const isBackingOff = useStore(uploads.store, (state) => state.backoffCount > 0);
  const isWaitingForNetwork = (!isOnline || isBackingOff) && !isParsedOnDevice(song.sourceType);
  return { progress, isWaitingForNetwork, stage: describeStage(song, { isOnline, isBackingOff }) };
}
