import * as SplashScreen from 'expo-splash-screen';

export const splashScreen = {
  preventAutoHide: () => SplashScreen.preventAutoHideAsync(),
  hide: () => SplashScreen.hide(),
};
