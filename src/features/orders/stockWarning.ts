import {isSellable, isShortOfStock, type Product} from '../../domain';
import {formatNumber} from '../../formatting';

export interface StockWarning {
  text: string;
  tone: 'warning' | 'danger';
}

/** Describes what would stop `requiredQty` more units of the product from being confirmed. */
export function getStockWarning(
  product: Product | undefined,
  requiredQty: number,
): StockWarning | null {
  if (!product || requiredQty <= 0) {
    return null;
  }
  if (!isSellable(product)) {
    return {text: 'unavailable', tone: 'danger'};
  }
  if (!isShortOfStock(product, requiredQty)) {
    return null;
  }
  const text = product.stock > 0 ? `only ${formatNumber(product.stock)} in stock` : 'out of stock';
  return {text, tone: 'warning'};
}
