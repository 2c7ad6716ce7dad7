import {getCustomerKey} from './orderSearch.ts';

export const WALK_IN_CUSTOMER_NAME = 'Walk-in customer';
/** For an imported order that names nobody. */
export const UNNAMED_CUSTOMER_NAME = 'Unnamed customer';

export const DEFAULT_CUSTOMER_NAMES = [WALK_IN_CUSTOMER_NAME, UNNAMED_CUSTOMER_NAME];

const ANONYMOUS_CUSTOMER_KEYS = DEFAULT_CUSTOMER_NAMES.map(customer_name =>
  getCustomerKey({customer_name, customer_phone: null}),
);

/** Whether the key is that of a default name, which unrelated buyers share. */
export function isAnonymousCustomer(customerKey: string): boolean {
  return ANONYMOUS_CUSTOMER_KEYS.includes(customerKey);
}
