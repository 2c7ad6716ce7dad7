import {getBarcodeLookupKeys, listBarcodes, normalizeSearchText, type Product} from '../../domain';
import {memoizeByRecord} from '../../sync';

const GTIN_14_PATTERN = /^\d{14}$/;

export const getProductSearchText = memoizeByRecord((product: Product) =>
  normalizeSearchText([product.name, product.sku, ...listBarcodes(product)].join(' ')),
);

function filterByWords(products: Product[], query: string): Product[] {
  let matches = products;
  for (const word of normalizeSearchText(query).split(' ').filter(Boolean)) {
    matches = matches.filter(product => getProductSearchText(product).includes(word));
  }
  return matches;
}

function filterByGtin(products: Product[], query: string): Product[] {
  // Every stored form of a GTIN contains its digits after the leading zeros.
  const digitSequences = getBarcodeLookupKeys(query).flatMap(key =>
    GTIN_14_PATTERN.test(key) ? key.replace(/^0{1,6}/, '') : [],
  );
  return digitSequences.length === 0
    ? []
    : products.filter(product =>
        digitSequences.some(digits => getProductSearchText(product).includes(digits)),
      );
}

/**
 * Keeps the products whose name, SKU or barcodes contain every word of `query`. If there are none,
 * `query` is read as another form of a barcode: UPC, EAN or GS1.
 */
export function filterProductsByQuery(products: Product[], query: string): Product[] {
  const matches = filterByWords(products, query);
  return matches.length > 0 ? matches : filterByGtin(products, query);
}

/** Like filterProductsByQuery, without archived products. */
export function searchProducts(products: Product[], query: string): Product[] {
  return filterProductsByQuery(products, query).filter(product => !product.is_archived);
}
