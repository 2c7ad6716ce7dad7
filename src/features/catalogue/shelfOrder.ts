import {normalizeSearchText, type Product} from '../../domain';
import {compareText, createListSelector, memoizeByRecord, selectProductTable} from '../../sync';

const NUMBER_WIDTH = 10;
const NO_SHELF_SORT_KEY = '\uffff';

// Numbers are zero-padded so that shelf A2 sorts before A10.
const getSortKey = memoizeByRecord(({shelf_location, name}: Product) => {
  const shelfKey = normalizeSearchText(shelf_location ?? '').replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
  return `${shelfKey || NO_SHELF_SORT_KEY}\n${normalizeSearchText(name)}`;
});

/** Sorts by shelf, then by name. Products without a shelf, and unknown products, come last. */
export function compareByShelf(left: Product | undefined, right: Product | undefined): number {
  return compareText(
    left ? getSortKey(left) : NO_SHELF_SORT_KEY,
    right ? getSortKey(right) : NO_SHELF_SORT_KEY,
  );
}

export function formatShelf(product: Product | undefined): string | null {
  return product?.shelf_location ? `Shelf ${product.shelf_location}` : null;
}

/** Includes archived products. */
export const selectProductsByShelf = createListSelector(selectProductTable, {
  compare: compareByShelf,
});
