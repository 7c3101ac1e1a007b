import { useEffect, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { isPhoneSize } from '../hooks/useLayout';

const LANDSCAPE_ROUTE_NAMES = ['Practice', 'FreePlay'];

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

// The window's size would make a tablet in split screen count as a phone.
const hasPhoneScreen = () => isPhoneSize(Dimensions.get('screen'));

/** Locks a phone to the orientation of `routeName`. A tablet or an unfolded phone rotates freely. */
export function useOrientationLock(routeName) {
  const { orientation } = useServices();
  const isPhone = useSyncExternalStore(subscribeToDimensions, hasPhoneScreen);
  const phoneLock = LANDSCAPE_ROUTE_NAMES.includes(routeName) ? 'landscape' : 'portrait';
  const lock = isPhone ? phoneLock : 'none';

  useEffect(() => {
    orientation
      .setLock(lock)
      .catch((error) => console.warn(`Setting the orientation lock to "${lock}" failed`, error));
  }, [lock, orientation]);
}
