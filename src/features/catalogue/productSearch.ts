import {listBarcodes, normalizeSearchText, type Product} from '../../domain';
import {memoizeByRecord} from '../../sync';

export const getProductSearchText = memoizeByRecord((product: Product) =>
  normalizeSearchText([product.name, product.sku, ...listBarcodes(product)].join(' ')),
);

/** Keeps the products whose name, SKU or barcodes contain every word of `query`. */
export function filterProductsByQuery(products: Product[], query: string): Product[] {
  let matches = products;
  for (const word of normalizeSearchText(query).split(' ').filter(Boolean)) {
    matches = matches.filter(product => getProductSearchText(product).includes(word));
  }
  return matches;
}

/** Like filterProductsByQuery, without archived products. */
export function searchProducts(products: Product[], query: string): Product[] {
  return filterProductsByQuery(products, query).filter(product => !product.is_archived);
}
