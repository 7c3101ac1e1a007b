import { useServices } from '../contexts/ServicesContext';
import { useStore } from './useStore';

/** The summary of the song, or `undefined` once it is deleted. */
export function useSong(songId) {
  const { songs } = useServices();
  return useStore(songs.store, (state) => state.songs.find((song) => song.id === songId));
}
