import {
  getBarcodeLookupKeys,
  getShelfOffset,
  listBarcodes,
  normalizeBarcode,
  normalizeSku,
  sumBy,
  type Product,
} from '../../domain';
import type {StateWithSync} from '../state/syncReducer';
import {createIndexSelector} from '../tables/createIndexSelector';
import {selectOrderTable, selectProductById, selectProductTable} from './recordSelectors';

export const selectProductsByBarcodeKey = createIndexSelector(selectProductTable, product =>
  listBarcodes(product).map(normalizeBarcode),
);

export const selectProductsBySkuKey = createIndexSelector(selectProductTable, product => [
  normalizeSku(product.sku),
]);

const selectOrdersWithShelfOffset = createIndexSelector(selectOrderTable, order =>
  order.lines.filter(line => getShelfOffset(order, line) !== 0).map(line => line.product_id),
);

/** Finds a product, archived or not, by a scanned or typed barcode or SKU. */
export function selectProductByCode(
  state: StateWithSync,
  code: string,
  format?: string,
): Product | undefined {
  const [product] = getBarcodeLookupKeys(code, format).flatMap(key =>
    selectProductsByBarcodeKey(state, key),
  );
  return product ?? selectProductsBySkuKey(state, normalizeSku(code))[0];
}

/** The units that should be on the shelf now: stock plus what is sold but not yet scanned. */
export function selectShelfQty(state: StateWithSync, productId: string): number {
  const offset = sumBy(selectOrdersWithShelfOffset(state, productId), order =>
    sumBy(order.lines, line => (line.product_id === productId ? getShelfOffset(order, line) : 0)),
  );
  return (selectProductById(state, productId)?.stock ?? 0) + offset;
}

/** Brings the indexes up to date, so that the first scan does not have to build them. */
export function buildLookupIndexes(state: StateWithSync): void {
  selectProductByCode(state, '');
  selectShelfQty(state, '');
}
