import { useIsFocused } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useReducer } from 'react';
import { useServices } from '../contexts/ServicesContext';

const REFRESH_INTERVAL_MS = 30000;

/** The current time as a moment. A focused screen renders again as time passes, as at midnight. */
export function useLocalTime() {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [, refresh] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused) return undefined;
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused]);

  return moment(clock.getDate());
}
