import {createSelector} from '@reduxjs/toolkit';
import {isLowStock, normalizeSearchText, type Product} from '../../domain';
import type {RootState} from '../../store';
import {
  compareByName,
  compareText,
  createListSelector,
  createSumSelector,
  selectProductTable,
} from '../../sync';

const CATEGORY_PREFIX = 'category:';

export type StatusFilter = 'all' | 'low_stock' | 'unavailable' | 'archived';
type CategoryFilter = `${typeof CATEGORY_PREFIX}${string}`;
export type CatalogueFilter = StatusFilter | CategoryFilter;

export function getCategoryFilter(category: string): CategoryFilter {
  return `${CATEGORY_PREFIX}${category}`;
}

function isCategoryFilter(filter: CatalogueFilter): filter is CategoryFilter {
  return filter.startsWith(CATEGORY_PREFIX);
}

function createProductListSelector(filter: (product: Product) => boolean) {
  return createListSelector(selectProductTable, {filter, compare: compareByName});
}

const selectActiveProducts = createProductListSelector(product => !product.is_archived);

/** Lowest stock first. */
export const selectLowStockProducts = createListSelector(selectProductTable, {
  filter: isLowStock,
  compare: (left, right) => left.stock - right.stock || compareByName(left, right),
});

const SELECTORS_BY_STATUS: Record<StatusFilter, (state: RootState) => Product[]> = {
  all: selectActiveProducts,
  low_stock: selectLowStockProducts,
  unavailable: createProductListSelector(product => !product.available && !product.is_archived),
  archived: createProductListSelector(product => product.is_archived),
};

const selectCategoryProducts = createSelector(
  [selectActiveProducts, (_state: RootState, category: string) => category],
  (products, category) => products.filter(product => product.category === category),
);

export function selectFilteredProducts(state: RootState, filter: CatalogueFilter): Product[] {
  return isCategoryFilter(filter)
    ? selectCategoryProducts(state, filter.slice(CATEGORY_PREFIX.length))
    : SELECTORS_BY_STATUS[filter](state);
}

const selectCategoryCounts = createSumSelector(
  selectProductTable,
  product =>
    product.is_archived || product.category === null
      ? undefined
      : getCategoryFilter(product.category),
  () => 1,
);

/** The categories of unarchived products, in alphabetical order. */
export const selectCategories = createSelector([selectCategoryCounts], counts =>
  Object.keys(counts)
    .map(filter => filter.slice(CATEGORY_PREFIX.length))
    .sort((left, right) => compareText(normalizeSearchText(left), normalizeSearchText(right))),
);
