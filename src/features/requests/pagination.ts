export type HistoryStatus = 'loading' | 'more' | 'complete' | 'offline' | 'failed';

export interface PagedHistory {
  historyStatus: HistoryStatus;
  /** Loads the next page, or repeats the request that failed. */
  loadMore: () => unknown;
}

interface InfiniteQuery {
  currentData?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

/** The `infiniteQueryOptions` of a route that takes `cursor` and returns `next_cursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: {next_cursor: string | null}): string | null => page.next_cursor,
};

/** Returns the state of an infinite query for records that are older than the cache. */
export function getHistoryStatus(query: InfiniteQuery, isOnline: boolean): HistoryStatus {
  if (!isOnline) {
    return query.currentData && !query.hasNextPage ? 'complete' : 'offline';
  }
  if (query.isFetching) {
    return 'loading';
  }
  if (query.isError) {
    return 'failed';
  }
  return query.hasNextPage ? 'more' : 'complete';
}

export function loadNextPage(query: InfiniteQuery): unknown {
  return query.currentData && query.hasNextPage ? query.fetchNextPage() : query.refetch();
}
