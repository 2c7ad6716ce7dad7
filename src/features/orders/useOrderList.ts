import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {Order} from '../../domain';
import {useAppSelector} from '../../store';
import {compareNewestFirst, selectIsOnline, selectOrders, selectOrderTable} from '../../sync';
import {useFormatter} from '../business/useFormatter';
import {getHistoryStatus, loadNextPage, type PagedHistory} from '../requests/pagination';
import {useDebouncedValue} from '../search/useDebouncedValue';
import {useSearchIndexing} from '../search/useSearchIndexing';
import {filterOrders, getCachedSearchText, type OrderFilter} from './orderFilter';
import {buildHistoryQuery, useOrderHistoryInfiniteQuery} from './orderHistory';

interface OrderList extends PagedHistory {
  orders: Order[];
}

/** Lists the cached orders that match `filter`, merged with older ones from the server. */
export function useOrderList(filter: OrderFilter): OrderList {
  const calendar = useFormatter();
  const cachedOrders = useAppSelector(selectOrders);
  const orderTable = useAppSelector(selectOrderTable);
  const isOnline = useAppSelector(selectIsOnline);

  const search = useDebouncedValue(filter.search);
  const query = buildHistoryQuery({...filter, search}, calendar);
  const history = useOrderHistoryInfiniteQuery(query ?? skipToken);
  const pages = history.currentData?.pages;

  useSearchIndexing(cachedOrders, getCachedSearchText);

  const orders = useMemo(() => {
    const olderOrders = (pages ?? [])
      .flatMap(page => page.orders)
      .filter(order => !orderTable.get(order.id));
    return mergeOrders(
      filterOrders(cachedOrders, filter, calendar),
      filterOrders(olderOrders, filter, calendar),
    );
  }, [cachedOrders, orderTable, pages, filter, calendar]);

  const isFetching = history.isFetching || search !== filter.search;
  return {
    orders,
    historyStatus: query ? getHistoryStatus({...history, isFetching}, isOnline) : 'complete',
    loadMore: () => loadNextPage(history),
  };
}

/** Both lists are newest first. Only the few cached orders that overlap the history are sorted. */
function mergeOrders(cachedOrders: Order[], olderOrders: Order[]): Order[] {
  const newestTime = olderOrders[0]?.created_at;
  if (!newestTime) {
    return cachedOrders;
  }
  const recentOrders = cachedOrders.filter(order => order.created_at > newestTime);
  const remainingOrders = [...cachedOrders.slice(recentOrders.length), ...olderOrders];
  return recentOrders.concat(remainingOrders.sort(compareNewestFirst));
}
