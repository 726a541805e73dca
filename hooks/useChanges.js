import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import * as updateService from '../services/updateService';
import { showToast } from '../stores/toastStore';
import { getChangesFileName } from '../utils/changes';
import { getErrorMessage } from '../utils/errors';
import { createPagedQuery, STALE_TIME } from './queryConfig';
import { useSharing } from './useSharing';

/** A revision's event, with the counts and the values of the Changes screen's filters. */
export function useComparison(revisionId) {
  return useQuery({
    queryKey: ['comparison', revisionId],
    queryFn: ({ signal }) => updateService.fetchComparison(revisionId, signal),
    staleTime: STALE_TIME.long,
  });
}

/** @param {import('../services/updateService').ChangeFilter} filter */
export function useChanges(revisionId, filter) {
  return useInfiniteQuery(
    createPagedQuery({
      queryKey: ['changes', revisionId, filter],
      fetchPage: (page) => updateService.fetchChanges(revisionId, filter, page),
      staleTime: STALE_TIME.long,
      // A filter by section returns all its changes as one page.
      ...(filter.sectionKeys && { getNextPageParam: () => undefined }),
    }),
  );
}

/** A change with its untruncated diff. Offline, it fails instead of waiting for a connection. */
export function useCompleteChange(changeId, isEnabled) {
  return useQuery({
    queryKey: ['change', changeId],
    queryFn: ({ signal }) => updateService.fetchChange(changeId, signal),
    enabled: isEnabled,
    staleTime: STALE_TIME.immutable,
    gcTime: STALE_TIME.long,
    networkMode: 'always',
    meta: { isPersisted: false },
  });
}

/** A mutation that hands the changes that match `filter` to the share sheet, as a CSV file. */
export function useExportChanges(comparison, filter) {
  const { exportFile } = useSharing();
  return useMutation({
    mutationFn: () => updateService.fetchChangesCsv(comparison.revision.id, filter),
    onSuccess: (content) =>
      exportFile({ fileName: getChangesFileName(comparison), mimeType: 'text/csv', content }),
    onError: (error) => showToast(`Could not export. ${getErrorMessage(error)}`),
  });
}
