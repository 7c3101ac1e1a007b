import AsyncStorage from '@react-native-async-storage/async-storage';

// AsyncStorage rejects an empty list of keys.
export const keyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  multiSet: (entries) => AsyncStorage.multiSet(entries),
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
