import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '../createQueue';
import type { TextStore } from '../storage.types';

export const deviceStore: TextStore = {
  async get(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (from, to) => (await AsyncStorage.getAllKeys()).filter((key) => key >= from && key <= to),
  clear: () => AsyncStorage.clear(),
  exclusive: createQueue(),
  // A phone runs one copy of the app, so there is nobody to tell.
  announce() {},
  onAnnounced() {},
};
