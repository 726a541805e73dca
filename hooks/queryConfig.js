export const STALE_TIME = { short: 30_000, long: 5 * 60_000, immutable: Infinity };

export const PAGE_SIZE = 30;

const flattenPages = (data) => data.pages.flat();

/** Returns useInfiniteQuery options for a list that the API pages by `limit` and `offset`. */
export function createPagedQuery({ fetchPage, pageSize = PAGE_SIZE, ...options }) {
  return {
    queryFn: ({ pageParam, signal }) => fetchPage({ limit: pageSize, offset: pageParam, signal }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages, lastOffset) =>
      lastPage.length < pageSize ? undefined : lastOffset + pageSize,
    select: flattenPages,
    ...options,
  };
}
