import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchUpdates } from '../services/updateService';
import { createPagedQuery } from './queryConfig';

export const UPDATES_KEY = ['updates'];

/** @param {{followed: boolean, includeEarlier: boolean}} filter */
export function useUpdates(filter) {
  return useInfiniteQuery(
    createPagedQuery({
      queryKey: [...UPDATES_KEY, filter],
      fetchPage: (page) => fetchUpdates({ ...filter, ...page }),
    }),
  );
}
