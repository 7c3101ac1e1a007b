import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Loads the options with which the song was last practised, as `{options, error}`. */
export function useRememberedOptions(songId) {
  const { practiceOptions } = useServices();
  const [result, setResult] = useState({ options: null, error: null });

  useEffect(() => {
    practiceOptions.readOptions(songId).then(
      (options) => setResult({ options, error: null }),
      (error) => setResult({ options: null, error })
    );
  }, [practiceOptions, songId]);

  return result;
}
