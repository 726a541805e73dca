import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

const STORAGE_KEY_PREFIX = 'readback.queries.';
const CACHE_VERSION = '1';
// Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const MAX_CACHE_LENGTH = 600_000;
export const PERSIST_INTERVAL_MS = 1000;
const DEFAULT_STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount, error) {
  const isTransient = error.isNetworkError || error.status >= HttpStatusCode.InternalServerError;
  return Boolean(isTransient) && failureCount < MAX_RETRY_COUNT;
}

function compareByPriority(first, second) {
  const pinnedOrder = Number(second.meta?.isPinned ?? 0) - Number(first.meta?.isPinned ?? 0);
  return pinnedOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the pinned queries, then the most recent ones that fit in MAX_CACHE_LENGTH. */
export function serializeCache(persistedClient) {
  const queries = [];
  let totalLength = 0;
  for (const query of [...persistedClient.clientState.queries].sort(compareByPriority)) {
    // A failed refresh keeps its data, which is stored without the error.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state };
    const length = JSON.stringify(storedQuery).length;
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(storedQuery);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Returns the props of a PersistQueryClientProvider. Without a `userId`, nothing is stored. */
export function createQueryCache(userId, isSessionActive) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can fall due after the session's cache was deleted.
    setItem: async (key, value) => isSessionActive() && AsyncStorage.setItem(key, value),
  };
  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: DEFAULT_STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return {
    client,
    // Stored data shows at once, but it may have changed while the app was closed.
    onSuccess: () => {
      client.invalidateQueries();
    },
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: userId ? storage : null,
        key: STORAGE_KEY_PREFIX + userId,
        serialize: serializeCache,
        throttleTime: PERSIST_INTERVAL_MS,
      }),
      buster: CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          query.state.data !== undefined && query.meta?.isPersisted !== false,
      },
    },
  };
}

export async function deleteQueryCache(userId) {
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX + userId);
}
