import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSong } from './useSong';

/**
 * Loads `lesson`, which is `{song, arrangement}`, and loads it again when the song changes.
 * `lesson` is `null` until the first load, and keeps its value during a reload.
 */
export function useLesson(songId, level) {
  const { songs } = useServices();
  const summary = useSong(songId);
  const [result, setResult] = useState({ lesson: null, error: null });

  useEffect(() => {
    if (summary?.status !== 'ready') return undefined;
    let isCurrent = true;
    songs.loadLesson(summary.id, level).then(
      (lesson) => isCurrent && setResult({ lesson, error: null }),
      (error) => isCurrent && setResult({ lesson: null, error })
    );
    return () => {
      isCurrent = false;
    };
  }, [songs, summary, level]);

  return result;
}
