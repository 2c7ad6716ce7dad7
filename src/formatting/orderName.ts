import {formatOrderNumber, type Order} from '../domain';

/** Returns "#1047 Riverside Bakery". */
export function formatOrderName(order: Order): string {
  return `${formatOrderNumber(order)} ${order.customer_name}`;
}
