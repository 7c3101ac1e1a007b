import { Linking } from 'react-native';

export const systemSettings = {
  /** Opens this app's page in the system settings, where permissions are granted. */
  open: () => Linking.openSettings(),
};
