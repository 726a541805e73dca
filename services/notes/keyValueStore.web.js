import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';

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
    await database('readwrite', (store) => {
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      // An implicit commit waits for this page, which may be closing.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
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
