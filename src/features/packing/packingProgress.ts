import {listBarcodes, sumBy, type Order, type OrderLine, type Product} from '../../domain';

export function getRemainingQty(line: OrderLine): number {
  return line.qty - line.packed_qty;
}

export function countPackedUnits(lines: readonly OrderLine[]): number {
  return sumBy(lines, line => line.packed_qty);
}

export function countRemainingUnits(lines: readonly OrderLine[]): number {
  return sumBy(lines, getRemainingQty);
}

/** Only a product that has no barcode to scan can be ticked by hand. */
export function canPackWithoutScan(product: Product | undefined): boolean {
  return product !== undefined && listBarcodes(product).length === 0;
}

/** One scan verifies the product. After that, its quantity can be typed. */
export function canEnterQuantity(line: OrderLine, product: Product | undefined): boolean {
  return line.packed_qty > 0 || canPackWithoutScan(product);
}

/** Returns the member who started or finished packing the order. */
export function getPackerId(order: Order, status: 'packing' | 'packed'): string | null {
  return order.events.find(event => event.to_status === status)?.member_id ?? null;
}
