import * as SecureStore from 'expo-secure-store';

// A rotating refresh token must not be restored onto a second phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Strings in the iOS Keychain or the Android Keystore. `getItem` resolves to `null` if absent. */
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
