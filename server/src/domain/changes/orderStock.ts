import {DomainError} from '../errors.ts';
import {assertPermission} from '../permissions.ts';
import type {OrderLine} from '../records.ts';
import {isSellable, isShortOfStock, sumByProduct} from '../stock.ts';
import {requireProduct, type ChangeContext} from './context.ts';
import type {StockMovementEntry} from './effects.ts';

type LineQty = Pick<OrderLine, 'product_id' | 'qty'>;

/** An item of `details.products` in a product_unavailable or insufficient_stock error. */
export interface BlockedProduct {
  product_id: string;
  name: string;
  stock: number;
  required_qty: number;
}

/** Returns the movements that turn the stock taken for previousLines into that for nextLines. */
export function buildLineMovements(
  previousLines: LineQty[],
  nextLines: LineQty[],
): StockMovementEntry[] {
  const takenLines = nextLines.map(({product_id, qty}) => ({product_id, qty: -qty}));
  const deltas = sumByProduct([...previousLines, ...takenLines], line => line.qty);
  return [...deltas].map(([product_id, delta]) => ({
    product_id,
    delta,
    reason: delta < 0 ? 'sale' : 'cancel_return',
  }));
}

/** Applies the rules for confirming to the units that the movements sell. */
export function assertCanSell(
  context: ChangeContext,
  movements: StockMovementEntry[],
  allowInsufficientStock = false,
): void {
  const unavailableProducts: BlockedProduct[] = [];
  const shortProducts: BlockedProduct[] = [];
  const sales = movements.filter(movement => movement.reason === 'sale');
  for (const [product_id, required_qty] of sumByProduct(sales, sale => -sale.delta)) {
    const product = requireProduct(context, product_id);
    const blockedProduct = {product_id, name: product.name, stock: product.stock, required_qty};
    if (!isSellable(product)) {
      unavailableProducts.push(blockedProduct);
    } else if (isShortOfStock(product, required_qty)) {
      shortProducts.push(blockedProduct);
    }
  }
  if (unavailableProducts.length > 0) {
    throw new DomainError(
      'product_unavailable',
      `${unavailableProducts.length} ordered product(s) are unavailable`,
      {products: unavailableProducts},
    );
  }
  if (shortProducts.length === 0) {
    return;
  }
  if (!allowInsufficientStock) {
    throw new DomainError(
      'insufficient_stock',
      `stock is below qty for ${shortProducts.length} product(s)`,
      {products: shortProducts},
    );
  }
  assertPermission(context.actor.role, 'orders.override');
}
