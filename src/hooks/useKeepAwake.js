import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../contexts/ServicesContext';

const reportError = (error) => console.warn('Changing the keep-awake state failed', error);

/** Keeps the display awake while the screen is focused. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate(tag).catch(reportError);
      return () => keepAwake.deactivate(tag).catch(reportError);
    }, [keepAwake, tag])
  );
}
