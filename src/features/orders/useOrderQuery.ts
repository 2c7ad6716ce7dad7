import {useMemo} from 'react';
import type {Order} from '../../domain';
import {useAppSelector} from '../../store';
import {compareNewestFirst, selectIsOnline, selectOrderTable} from '../../sync';
import {getHistoryStatus, loadNextPage, type PagedHistory} from '../requests/pagination';
import {useRefetchOnReturn} from '../requests/useRefetchOnReturn';
import {useOrderHistoryInfiniteQuery, type HistoryQuery} from './orderHistory';

const NO_ORDERS: Order[] = [];

export interface OrderResults extends PagedHistory {
  orders: Order[];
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
    loadMore: () => loadNextPage(history),
    refetch: history.refetch,
  };
}
