import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useLayout } from './useLayout';

const reportError = (error) => console.warn('Changing the display mode failed', error);

/** While the screen is focused, keeps the display awake and holds a phone in landscape. */
export function useMusicStand() {
  const { keepAwake, orientation } = useServices();
  const { isPhone } = useLayout();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate(tag).catch(reportError);
      if (isPhone) orientation.lockLandscape().catch(reportError);
      return () => {
        keepAwake.deactivate(tag).catch(reportError);
        if (isPhone) orientation.lockPortrait().catch(reportError);
      };
    }, [isPhone, keepAwake, orientation, tag])
  );
}
