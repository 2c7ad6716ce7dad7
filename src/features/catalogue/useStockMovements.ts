import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import type {MovementReason, Product} from '../../domain';
import {baseApi} from '../../services/baseApi';
import type {ListStockMovementsApiResponse, StockMovement} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {
  selectCurrentMember,
  selectIsOnline,
  selectWaitingChanges,
  type PendingChange,
  type QueuedPayload,
} from '../../sync';
import {
  CURSOR_PAGINATION,
  getHistoryStatus,
  loadNextPage,
  type PagedHistory,
} from '../requests/pagination';

export interface ListedMovement extends Omit<StockMovement, 'product_id' | 'position'> {
  isPending?: boolean;
}

interface StockMovements extends PagedHistory {
  /** Latest first. */
  movements: ListedMovement[];
}

/** `sync_version` is part of the cache key, so the history reloads when the product changes. */
type HistoryKey = Pick<Product, 'id' | 'sync_version'>;

const {useMovementHistoryInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    movementHistory: build.infiniteQuery<ListStockMovementsApiResponse, HistoryKey, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: `/products/${queryArg.id}/movements`,
        params: {cursor: pageParam},
      }),
    }),
  }),
});

function getPendingReason(payload: QueuedPayload, delta: number): MovementReason {
  switch (payload.type) {
    case 'stock.adjust':
      return payload.reason;
    case 'product.create':
      return 'received';
    case 'audit.apply':
      return 'audit';
    default:
      return delta < 0 ? 'sale' : 'cancel_return';
  }
}

/** Balances are counted back from the product's stock, which already includes `changes`. */
function listPendingMovements(
  product: Product,
  changes: PendingChange[],
  memberId: string | null,
): ListedMovement[] {
  const movements: ListedMovement[] = [];
  let balance = product.stock;
  for (const {id, payload, effects, created_at} of [...changes].reverse()) {
    const delta = effects.products.find(effect => effect.product_id === product.id)?.stock_delta;
    if (delta) {
      movements.push({
        id,
        delta,
        balance,
        reason: getPendingReason(payload, delta),
        note: (payload.type === 'stock.adjust' && payload.note) || null,
        order_id: 'order_id' in payload ? payload.order_id : null,
        order_number: null,
        member_id: memberId,
        at: created_at,
        isPending: true,
      });
      balance -= delta;
    }
  }
  return movements;
}

/** Lists this phone's unsent movements of a product, followed by those on the server. */
export function useStockMovements(product: Product): StockMovements {
  const {id, sync_version} = product;
  const isOnServer = sync_version > 0;
  const isOnline = useAppSelector(selectIsOnline);
  const waitingChanges = useAppSelector(selectWaitingChanges);
  const memberId = useAppSelector(state => selectCurrentMember(state)?.id ?? null);
  const history = useMovementHistoryInfiniteQuery(isOnServer ? {id, sync_version} : skipToken);
  const pages = history.data?.pages;

  const movements = useMemo(
    () => [
      ...listPendingMovements(product, waitingChanges, memberId),
      ...(pages ?? []).flatMap(page => page.movements),
    ],
    [product, waitingChanges, memberId, pages],
  );

  return {
    movements,
    historyStatus: isOnServer ? getHistoryStatus(history, isOnline) : 'complete',
    loadMore: () => loadNextPage(history),
  };
}
