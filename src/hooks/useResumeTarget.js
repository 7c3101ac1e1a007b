import { useServices } from '../contexts/ServicesContext';
import { findResumeTarget } from '../domain/progress/history';
import { useCourse } from './useCourse';
import { usePractisedSongs } from './usePractisedSongs';
import { useStore } from './useStore';

/** See `findResumeTarget`. */
export function useResumeTarget() {
  const songs = useStore(useServices().songs.store, (state) => state.songs);
  return findResumeTarget(usePractisedSongs(), songs, useCourse());
}
