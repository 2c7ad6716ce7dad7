import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Member, Order, OrderLine} from '../../domain';
import type {RootState} from '../../store';
import {
  compareNewestFirst,
  createListSelector,
  selectCurrentMember,
  selectMemberById,
  selectOrderById,
  selectOrderTable,
  selectProductTable,
} from '../../sync';
import {compareByShelf} from '../catalogue/shelfOrder';
import {getPackerId} from './packingProgress';
import {selectPickListOrders} from './pickList';
import {selectOrdersToPack} from './selectOrdersToPack';

const NO_LINES: OrderLine[] = [];

export function selectOrderLines(state: RootState, orderId: string): OrderLine[] {
  return selectOrderById(state, orderId)?.lines ?? NO_LINES;
}

export function selectOrderLine(
  state: RootState,
  orderId: string,
  lineId: string | null,
): OrderLine | undefined {
  return selectOrderLines(state, orderId).find(line => line.id === lineId);
}

export function selectOrderNote(state: RootState, orderId: string): string | null {
  return selectOrderById(state, orderId)?.note ?? null;
}

/** The member who started or finished packing the order, unless it is the signed-in member. */
export function selectOtherPacker(
  state: RootState,
  orderId: string,
  status: 'packing' | 'packed',
): Member | undefined {
  const order = selectOrderById(state, orderId);
  const packerId = order && getPackerId(order, status);
  return packerId === selectMemberId(state) ? undefined : selectMemberById(state, packerId);
}

const selectLineProductIds = createSelector(
  [selectOrderLines],
  lines => lines.map(line => line.product_id),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Depends only on the lines' products, so that a scan does not sort the order again. */
const selectLineIndexesByShelf = createSelector(
  [selectLineProductIds, selectProductTable],
  (productIds, productTable) => {
    const products = productIds.map(id => productTable.get(id));
    return [...products.keys()].sort((left, right) =>
      compareByShelf(products[left], products[right]),
    );
  },
);

export const selectLinesByShelf = createSelector(
  [selectOrderLines, selectLineIndexesByShelf],
  (lines, indexes) => indexes.flatMap(index => lines[index] ?? []),
);

/** Changes when the lines or the note are edited, and not when a unit is scanned. */
export const selectPackingFingerprint = createSelector(
  [selectOrderLines, selectOrderNote],
  (lines, note) => JSON.stringify([note, lines.map(line => [line.id, line.qty])]),
);

export const selectOrdersToUnpack = createListSelector(selectOrderTable, {
  filter: order => order.needs_unpacking,
  compare: compareNewestFirst,
});

/** Skips orders that another member is packing, so that two packers never share a parcel. */
function findOrderToPack(orders: Order[], memberId: string | undefined): Order | undefined {
  return (
    orders.find(
      order => order.status === 'packing' && getPackerId(order, 'packing') === memberId,
    ) ?? orders.find(order => order.status === 'confirmed')
  );
}

function selectMemberId(state: RootState): string | undefined {
  return selectCurrentMember(state)?.id;
}

/** Prefers an order that this member has started, then the pick list's, then the earliest due. */
export const selectNextOrderToPack = createSelector(
  [selectOrdersToPack, selectPickListOrders, selectMemberId],
  (orders, pickListOrders, memberId) => findOrderToPack([...pickListOrders, ...orders], memberId),
);

/** Falls back to an order that another member has started, since the user chose it for the list. */
export const selectNextPickListOrder = createSelector(
  [selectPickListOrders, selectMemberId],
  (orders, memberId) => findOrderToPack(orders, memberId) ?? orders[0],
);
