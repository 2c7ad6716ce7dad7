export type HistoryStatus = 'loading' | 'more' | 'complete' | 'offline' | 'failed';

interface HistoryQuery {
  currentData?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
}

/** Returns the state of an infinite query for records that are older than the cache. */
export function getHistoryStatus(query: HistoryQuery, isOnline: boolean): HistoryStatus {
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
