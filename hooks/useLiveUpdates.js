import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { openLiveSocket } from '../services/liveSocket';
import { useNoteStore } from '../stores/noteStore';
import { useSessionStore } from '../stores/sessionStore';
import { STALE_TIME } from './queryConfig';
import { useResume } from './useResume';

const isMutable = (query) => query.options.staleTime !== STALE_TIME.immutable;

/** Syncs notes and refetches the library when the server reports a change. Mount it once. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const socketRef = useRef(null);

  useEffect(() => {
    if (!token) return undefined;
    const socket = openLiveSocket(token, {
      onNotesChange: () => useNoteStore.getState().requestSync(),
      onLibraryChange: () => queryClient.invalidateQueries({ predicate: isMutable }),
    });
    socketRef.current = socket;
    return () => {
      socketRef.current = null;
      socket.close();
    };
  }, [queryClient, token]);

  // A socket that was suspended or changed networks can look open while it receives nothing.
  useResume(useCallback(() => socketRef.current?.reconnect(), []));
}
