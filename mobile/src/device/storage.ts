import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './types';

export const storage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    // AsyncStorage refuses an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
};
