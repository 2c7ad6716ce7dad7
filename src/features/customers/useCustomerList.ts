import {useMemo} from 'react';
import {baseApi} from '../../services/baseApi';
import type {
  Customer,
  ListCustomersApiArg,
  ListCustomersApiResponse,
} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectIsOnline, selectOrders} from '../../sync';
import {
  CURSOR_PAGINATION,
  getHistoryStatus,
  loadNextPage,
  type PagedHistory,
} from '../requests/pagination';
import {useRefetchOnReturn} from '../requests/useRefetchOnReturn';
import {useDebouncedValue} from '../search/useDebouncedValue';
import {searchCachedCustomers, type CustomerContact} from './cachedCustomers';

const MAX_OFFLINE_CUSTOMER_COUNT = 200;

export type CustomerSort = NonNullable<ListCustomersApiArg['sort']>;

export interface CustomerList extends PagedHistory {
  customers: (Customer | CustomerContact)[];
  refetch: () => unknown;
}

const {useCustomerPagesInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    customerPages: build.infiniteQuery<
      ListCustomersApiResponse,
      ListCustomersApiArg,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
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
    historyStatus: isOnline ? getHistoryStatus({...query, isFetching}, isOnline) : 'offline',
    loadMore: () => loadNextPage(query),
    refetch: query.refetch,
  };
}
