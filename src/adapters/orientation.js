import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export const orientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
