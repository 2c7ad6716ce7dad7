import {
  DEFAULT_CUSTOMER_NAMES,
  getCustomerKey,
  isAnonymousCustomer,
  parseSearchSubstring,
  type Order,
} from '../../domain';
import type {Customer} from '../../services/generatedApi';
import {createIndexSelector, memoizeByRecord, selectOrderTable} from '../../sync';
import {getCachedSearchText} from '../orders/orderFilter';

/** The customer fields of one order. Totals need every order, which only the server has. */
export type CustomerContact = Pick<Customer, 'customer_key' | 'name' | 'phone' | 'address'>;

export const getCachedCustomerKey = memoizeByRecord<Order, string>(getCustomerKey);

export const selectOrdersByCustomerKey = createIndexSelector(selectOrderTable, order => [
  getCachedCustomerKey(order),
]);

export function getCustomerContact(order: Order): CustomerContact {
  return {
    customer_key: getCachedCustomerKey(order),
    name: order.customer_name,
    phone: order.customer_phone,
    address: order.address,
  };
}

/** `orders` is newest first, so each customer has their latest details. */
export function searchCachedCustomers(
  orders: Order[],
  search: string,
  maxCount: number,
): CustomerContact[] {
  const text = parseSearchSubstring(search);
  const contactsByKey = new Map<string, CustomerContact>();
  for (const order of orders) {
    if (!getCachedSearchText(order).includes(text)) {
      continue;
    }
    const key = getCachedCustomerKey(order);
    const contact = contactsByKey.get(key);
    if (contact) {
      contact.address ??= order.address;
      if (DEFAULT_CUSTOMER_NAMES.includes(contact.name)) {
        contact.name = order.customer_name;
      }
    } else if (contactsByKey.size < maxCount && !isAnonymousCustomer(key)) {
      contactsByKey.set(key, getCustomerContact(order));
    }
  }
  return [...contactsByKey.values()];
}
