import type {Order, OrderLine, Product} from './records.ts';
import {isPackableStatus} from './statusFlow.ts';

export type QtyByProductId = Map<string, number>;

/** Sums a quantity for each product and omits products whose sum is 0. */
export function sumByProduct<Item extends {product_id: string}>(
  items: readonly Item[],
  getQty: (item: Item) => number,
): QtyByProductId {
  const sums: QtyByProductId = new Map();
  for (const item of items) {
    const sum = (sums.get(item.product_id) ?? 0) + getQty(item);
    if (sum === 0) {
      sums.delete(item.product_id);
    } else {
      sums.set(item.product_id, sum);
    }
  }
  return sums;
}

export function isLowStock(product: Product): boolean {
  return (
    product.is_stock_tracked && !product.is_archived && product.stock <= product.low_stock_threshold
  );
}

export function isSellable(product: Product): boolean {
  return product.available && !product.is_archived;
}

export function isShortOfStock(product: Product, requiredQty: number): boolean {
  return product.is_stock_tracked && product.stock < requiredQty;
}

export function isLinePacked(line: OrderLine): boolean {
  return line.packed_qty >= line.qty;
}

/** Returns the line that a scan of the product fills: its first incomplete one. */
export function findLineToPack(
  order: Pick<Order, 'lines'>,
  productId: string,
): OrderLine | undefined {
  return order.lines.find(line => line.product_id === productId && !isLinePacked(line));
}

/**
 * Returns the units by which a line makes the shelf differ from stock. Stock falls at confirmation
 * while units stay on the shelf until scanned, and rises at cancellation while scanned units stay
 * in the parcel until unpacked.
 */
export function getShelfOffset(
  order: Pick<Order, 'status' | 'needs_unpacking'>,
  line: OrderLine,
): number {
  if (isPackableStatus(order.status)) {
    return line.qty - line.packed_qty;
  }
  return order.needs_unpacking ? -line.packed_qty : 0;
}
