import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { listPractisedSongs } from '../domain/progress/history';
import { useStore } from './useStore';

/** See `listPractisedSongs`. */
export function usePractisedSongs() {
  const services = useServices();
  const songs = useStore(services.songs.store, (state) => state.songs);
  const summaries = useStore(services.takes.store, (state) => state.summaries);
  return useMemo(() => listPractisedSongs(songs, summaries), [songs, summaries]);
}
