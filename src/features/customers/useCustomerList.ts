import {useMemo} from 'react';
import {baseApi} from '../../services/baseApi';
import type {
  Customer,
  ListCustomersApiArg,
  ListCustomersApiResponse,
} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectIsOnline, selectOrders} from '../../sync';
import {getHistoryStatus, type HistoryStatus} from '../historyStatus';
import {useDebouncedValue} from '../useDebouncedValue';
import {useRefetchOnReturn} from '../useRefetchOnReturn';
import {searchCachedCustomers, type CustomerContact} from './cachedCustomers';

const MAX_OFFLINE_CUSTOMER_COUNT = 200;

export type CustomerSort = NonNullable<ListCustomersApiArg['sort']>;

export interface CustomerList {
  customers: (Customer | CustomerContact)[];
  status: HistoryStatus;
  /** Loads the next page, or repeats the request that failed. */
  loadMore: () => unknown;
  refetch: () => unknown;
}

const {useCustomerPagesInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    customerPages: build.infiniteQuery<
      ListCustomersApiResponse,
      ListCustomersApiArg,
      string | null
    >({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.next_cursor},
      query: ({queryArg, pageParam}) => ({
        url: '/customers',
        params: {...queryArg, cursor: pageParam ?? undefined},
      }),
    }),
  }),
});

/** Lists the server's customers, or offline those of the cached orders. */
export function useCustomerList(search: string, sort: CustomerSort): CustomerList {
  const isOnline = useAppSelector(selectIsOnline);
  const orders = useAppSelector(selectOrders);
  const appliedSearch = useDebouncedValue(search.trim());
  const query = useCustomerPagesInfiniteQuery({search: appliedSearch || undefined, sort});
  const pages = query.currentData?.pages;
  useRefetchOnReturn(query.refetch);

  const customers = useMemo(
    () =>
      isOnline
        ? (pages ?? []).flatMap(page => page.customers)
        : searchCachedCustomers(orders, appliedSearch, MAX_OFFLINE_CUSTOMER_COUNT),
    [isOnline, pages, orders, appliedSearch],
  );

  const isFetching = query.isFetching || appliedSearch !== search.trim();
  return {
    customers,
    status: isOnline ? getHistoryStatus({...query, isFetching}, isOnline) : 'offline',
    loadMore: () => (pages && query.hasNextPage ? query.fetchNextPage() : query.refetch()),
    refetch: query.refetch,
  };
}
