import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { searchLibrary } from '../services/libraryService';
import { addRecentQuery, areQueriesRelated, getQueryStatus, normalizeQuery } from '../utils/search';
import { createPagedQuery, STALE_TIME } from './queryConfig';
import { useIsOnline } from './useConnectivity';
import { useOfflineDocuments } from './useDownloads';
import { useOfflineSearch } from './useOfflineSearch';
import { usePreference } from './usePreference';

const DEBOUNCE_DELAY_MS = 200;
const NO_QUERIES = [];

/** The text of the search field. It follows `query`, and calls `onChange` when typing pauses. */
export function useSearchText(query, onChange) {
  const [text, setText] = useState(query);
  // Tells a query from a link apart from this field's own, which the user may have typed past.
  const reportedTextRef = useRef(query);

  useEffect(() => {
    if (query === reportedTextRef.current) return;
    reportedTextRef.current = query;
    setText(query);
  }, [query]);

  const reportText = useEffectEvent(() => {
    if (text === reportedTextRef.current) return;
    reportedTextRef.current = text;
    onChange(text);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportText(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return [text, setText];
}

/**
 * Searches the library. With `isLocal`, the server is out of reach and `hits`, a react-query
 * result, covers the downloaded documents only.
 */
export function useSearch({ query, categoryId, documentCode }) {
  const isOnline = useIsOnline();
  const hasDownloads = useOfflineDocuments().byDocumentId.size > 0;
  const isValid = getQueryStatus(query) === 'valid';
  const request = { query: normalizeQuery(query), categoryId, documentCode };

  const serverHits = useInfiniteQuery(
    createPagedQuery({
      queryKey: ['search', request],
      fetchPage: (page) => searchLibrary(request, page),
      enabled: isValid && isOnline,
      // The previous hits stay while the user types on, but not for an unrelated query.
      placeholderData: (previousData, previousQuery) =>
        areQueriesRelated(previousQuery?.queryKey[1].query, request.query)
          ? previousData
          : undefined,
      retry: false,
      gcTime: STALE_TIME.long,
      meta: { isPersisted: false },
    }),
  );
  // A Wi-Fi network without internet access counts as online.
  const isUnreachable = serverHits.isLoadingError && serverHits.error.isNetworkError;
  const isLocal = !isOnline || Boolean(isUnreachable && hasDownloads);
  const localHits = useOfflineSearch({ ...request, isEnabled: isValid && isLocal });

  return {
    hits: isLocal ? localHits : serverHits,
    isLocal,
    retryServer: isOnline ? () => serverHits.refetch() : undefined,
  };
}

export function useRecentQueries() {
  const [recentQueries, setRecentQueries] = usePreference('recentQueries', NO_QUERIES);
  return {
    recentQueries,
    saveRecentQuery(query) {
      if (getQueryStatus(query) === 'valid') setRecentQueries(addRecentQuery(recentQueries, query));
    },
    clearQueries: () => setRecentQueries(NO_QUERIES),
  };
}
