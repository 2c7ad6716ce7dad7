import {createSelector} from '@reduxjs/toolkit';
import {
  isSellable,
  listBarcodes,
  normalizeSearchText,
  sumByProduct,
  type Product,
} from '../../../domain';
import {memoizeByRecord, selectOrders, selectProductTable} from '../../../sync';

const RECENT_ORDER_COUNT = 50;
const POPULAR_PRODUCT_COUNT = 4;

export const getProductSearchText = memoizeByRecord((product: Product) =>
  normalizeSearchText([product.name, product.sku, ...listBarcodes(product)].join(' ')),
);

/** Finds unarchived products whose name, SKU or barcode contain every word of `query`. */
export function searchProducts(products: Product[], query: string): Product[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return products.filter(
    product =>
      !product.is_archived && words.every(word => getProductSearchText(product).includes(word)),
  );
}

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
