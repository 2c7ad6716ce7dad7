import {createSelector} from '@reduxjs/toolkit';
import {formatOrderNumber, sumBy, sumByProduct, type Product} from '../../domain';
import type {RootState} from '../../store';
import {selectProductTable} from '../../sync';
import {compareByShelf} from '../catalogue/shelfOrder';
import {getRemainingQty} from './packingProgress';
import {selectOrdersToPack} from './selectOrdersToPack';

export interface PickItem {
  product: Product;
  /** The units that the chosen orders still need. */
  qty: number;
  orderQtys: {orderNumber: string; qty: number}[];
}

/** The chosen orders that are still waiting to be packed. */
export const selectPickListOrders = createSelector(
  [selectOrdersToPack, (state: RootState) => state.pickList.orderIds],
  (orders, orderIds) => {
    const chosenIds = new Set(orderIds);
    return orders.filter(order => chosenIds.has(order.id));
  },
);

/** One item for each product of the chosen orders, in shelf order. */
export const selectPickItems = createSelector(
  [selectPickListOrders, selectProductTable],
  (orders, products): PickItem[] => {
    const itemsByProductId = new Map<string, PickItem>();
    for (const order of orders) {
      for (const [productId, qty] of sumByProduct(order.lines, getRemainingQty)) {
        const product = products.get(productId);
        if (product) {
          const item = itemsByProductId.get(productId) ?? {product, qty: 0, orderQtys: []};
          item.qty += qty;
          item.orderQtys.push({orderNumber: formatOrderNumber(order), qty});
          itemsByProductId.set(productId, item);
        }
      }
    }
    return [...itemsByProductId.values()].sort((left, right) =>
      compareByShelf(left.product, right.product),
    );
  },
);

export function selectIsPicked(state: RootState, {product, qty}: PickItem): boolean {
  return (state.pickList.pickedQtyByProductId[product.id] ?? 0) >= qty;
}

export function selectPickedUnitCount(state: RootState): number {
  return sumBy(selectPickItems(state), item => (selectIsPicked(state, item) ? item.qty : 0));
}
