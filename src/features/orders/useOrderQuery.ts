import {useMemo} from 'react';
import type {Order} from '../../domain';
import {useAppSelector} from '../../store';
import {compareNewestFirst, selectIsOnline, selectOrderTable} from '../../sync';
import {getHistoryStatus, type HistoryStatus} from '../historyStatus';
import {useRefetchOnReturn} from '../useRefetchOnReturn';
import {useOrderHistoryInfiniteQuery, type HistoryQuery} from './orderHistory';

const NO_ORDERS: Order[] = [];

export interface OrderResults {
  orders: Order[];
  historyStatus: HistoryStatus;
  /** Loads the next page, or repeats the request that failed. */
  loadMore: () => unknown;
  refetch: () => unknown;
}

/** Lists the orders that the server finds for `query`, merged with `knownOrders`, newest first. */
export function useOrderQuery(query: HistoryQuery, knownOrders = NO_ORDERS): OrderResults {
  const orderTable = useAppSelector(selectOrderTable);
  const isOnline = useAppSelector(selectIsOnline);
  const history = useOrderHistoryInfiniteQuery(query);
  const pages = history.currentData?.pages;
  useRefetchOnReturn(history.refetch);

  const orders = useMemo(() => {
    const foundOrders = [...(pages ?? []).flatMap(page => page.orders), ...knownOrders];
    const ordersById = new Map(
      foundOrders.map(order => [order.id, orderTable.get(order.id) ?? order]),
    );
    return [...ordersById.values()].sort(compareNewestFirst);
  }, [pages, knownOrders, orderTable]);

  return {
    orders,
    historyStatus: getHistoryStatus(history, isOnline),
    loadMore: () => (pages && history.hasNextPage ? history.fetchNextPage() : history.refetch()),
    refetch: history.refetch,
  };
}
