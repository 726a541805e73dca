import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// IndexedDB, because AsyncStorage uses localStorage in a browser, and that holds about 5 MB.
const database = createStore('readback-notes', 'entries');
const channel = new BroadcastChannel('readback-notes');

/** The browser's storage for notes, shared by its tabs. See keyValueStore.js. */
export const keyValueStore = {
  getKeys: () => keys(database),

  async getMany(requestedKeys) {
    const values = await getMany(requestedKeys, database);
    return values.map((value) => value ?? null);
  },

  async writeMany(entries) {
    const stored = entries.filter(([, value]) => value !== null);
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    await setMany(stored, database);
    await delMany(removedKeys, database);
    channel.postMessage(entries.map(([key]) => key));
  },

  runExclusive: (lockName, task) => navigator.locks.request(lockName, task),

  /** Calls `listener` with the keys that another tab wrote. */
  subscribe(listener) {
    const handleMessage = (event) => listener(event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },
};
