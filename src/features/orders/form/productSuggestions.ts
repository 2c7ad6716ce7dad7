import {createSelector} from '@reduxjs/toolkit';
import {isSellable, sumByProduct} from '../../../domain';
import {selectOrders, selectProductTable} from '../../../sync';

const RECENT_ORDER_COUNT = 50;
const POPULAR_PRODUCT_COUNT = 4;

/** The sellable products that appear most often in recent orders. */
export const selectPopularProducts = createSelector(
  [selectOrders, selectProductTable],
  (orders, products) => {
    const lines = orders.slice(0, RECENT_ORDER_COUNT).flatMap(order => order.lines);
    return [...sumByProduct(lines, () => 1)]
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .flatMap(([productId]) => products.get(productId) ?? [])
      .filter(isSellable)
      .slice(0, POPULAR_PRODUCT_COUNT);
  },
);
