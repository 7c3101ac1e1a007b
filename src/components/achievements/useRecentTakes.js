import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const MAX_TAKE_COUNT = 20;

/** Only a loop needs the printed bar numbers. A song with damaged notes still has its history. */
async function loadRecentTakes(services, songId) {
  const takes = await services.takes.listTakes(songId, { limit: MAX_TAKE_COUNT });
  const lesson = takes.some((take) => take.loopA)
    ? await services.songs.loadLesson(songId, 'easy').catch(() => null)
    : null;
  return { takes, barTable: lesson?.song.barTable ?? [] };
}

/** Loads `{takes, barTable}`, and again when `takeCount` changes. `status` is loading, ready or failed. */
export function useRecentTakes(songId, takeCount) {
  const services = useServices();
  const [state, setState] = useState({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    loadRecentTakes(services, songId).then(
      (result) => setState({ status: 'ready', ...result }),
      () => setState({ status: 'failed' })
    );
  }, [services, songId, takeCount, attemptCount]);

  return { ...state, reload: () => setAttemptCount(attemptCount + 1) };
}
