import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const mutexes = new Map();

/** The phone's storage for notes. A missing value is null, and writing null removes the key. */
export const keyValueStore = {
  getKeys: () => AsyncStorage.getAllKeys(),

  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => JSON.parse(values.get(key)));
  },

  async writeMany(entries) {
    const stored = entries.filter(([, value]) => value !== null);
    const removed = entries.filter(([, value]) => value === null);
    if (stored.length > 0) {
      await AsyncStorage.multiSet(stored.map(([key, value]) => [key, JSON.stringify(value)]));
    }
    if (removed.length > 0) await AsyncStorage.multiRemove(removed.map(([key]) => key));
  },

  runExclusive(lockName, task) {
    if (!mutexes.has(lockName)) mutexes.set(lockName, new Mutex());
    return mutexes.get(lockName).runExclusive(task);
  },

  // One process owns the phone's storage, so there is no other writer to report.
  subscribe: () => () => {},
};
