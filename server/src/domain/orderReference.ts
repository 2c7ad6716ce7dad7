import type {Order} from './records.ts';

type OrderIdentity = Pick<Order, 'id' | 'number'>;

export type OrderLabel = {number: number} | {reference: string};

/** Returns the reference that identifies an order before the server has numbered it. */
function getShortReference(orderId: string): string {
  return orderId.slice(0, 8).toUpperCase();
}

/** Returns "#1047", or "#3F9A2C1B" for an order without a number. */
export function formatOrderNumber(order: OrderIdentity): string {
  return `#${order.number ?? getShortReference(order.id)}`;
}

/**
 * Returns the data of an order label's barcode. The prefix keeps it apart from numeric SKUs, and
 * 12 characters is the longest CODE128 that fits 58 mm paper.
 */
export function getOrderLabelCode(order: OrderIdentity): string {
  return order.number === null ? `REF-${getShortReference(order.id)}` : `ORD-${order.number}`;
}

export function parseOrderLabelCode(code: string): OrderLabel | undefined {
  // Some printers encode the CODE128 code set selector "{B" as data.
  const [, number, reference] =
    /^(?:\{B)?(?:ORD-(\d{1,9})|REF-([0-9A-F]{8}))$/.exec(code.trim().toUpperCase()) ?? [];
  if (number !== undefined) {
    return {number: Number(number)};
  }
  return reference === undefined ? undefined : {reference};
}

export function matchesOrderLabel(order: OrderIdentity, label: OrderLabel): boolean {
  return 'number' in label
    ? order.number === label.number
    : getShortReference(order.id) === label.reference;
}
