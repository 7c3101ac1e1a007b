import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  none: OrientationLock.DEFAULT,
};

export const orientation = {
  /** @param {'portrait'|'landscape'|'none'} lock */
  setLock: (lock) => lockAsync(LOCKS[lock]),
};
