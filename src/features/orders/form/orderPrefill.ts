import {WALK_IN_CUSTOMER_NAME, type LineInput, type OrderFields} from '../../../domain';

/** Initial values for a new order. Its lines take the products' current prices. */
export interface OrderPrefill extends Partial<OrderFields> {
  lines?: Pick<LineInput, 'product_id' | 'qty'>[];
}

export const COUNTER_SALE_PREFILL: OrderPrefill = {
  channel: 'in_store',
  fulfilment_method: 'collection',
  customer_name: WALK_IN_CUSTOMER_NAME,
};
