import {normalizeSearchText, type Product} from '../../domain';
import {searchProducts} from '../catalogue/productSearch';

const MAX_WORD_COUNT = 8;
const SUGGESTION_COUNT = 3;

/** Returns the ids of the products that share the most text with `description`. */
export function suggestProductIds(products: Product[], description: string): string[] {
  const words = normalizeSearchText(description)
    .split(/[\s,:()/]+/)
    .filter(word => word.length > 1)
    .slice(0, MAX_WORD_COUNT);
  const scores = new Map<Product, number>();
  for (const word of words) {
    for (const product of searchProducts(products, word)) {
      scores.set(product, (scores.get(product) ?? 0) + word.length);
    }
  }
  return [...scores]
    .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
    .slice(0, SUGGESTION_COUNT)
    .map(([product]) => product.id);
}
