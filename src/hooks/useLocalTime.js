import { useFocusEffect } from '@react-navigation/native';
import moment from 'moment';
import { useCallback, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

const POLL_INTERVAL_MS = 30000;

const formatHour = (clock) => moment(clock.getDate()).format('YYYY-MM-DD HH Z');

/** The current time as a moment. A focused screen renders again when the local hour changes. */
export function useLocalTime() {
  const { clock } = useServices();
  const [, setHour] = useState(() => formatHour(clock));

  useFocusEffect(
    useCallback(() => {
      const updateHour = () => setHour(formatHour(clock));
      updateHour();
      const intervalId = setInterval(updateHour, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [clock])
  );

  return moment(clock.getDate());
}
