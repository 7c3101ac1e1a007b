import { getLocales } from 'expo-localization';

export const locale = {
  /** The region of the device's settings, such as 'GB', or null. */
  getRegionCode: () => getLocales()[0].regionCode,
};
