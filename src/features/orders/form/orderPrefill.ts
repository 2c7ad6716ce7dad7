import type {LineInput, OrderFields} from '../../../domain';

/** Initial values for a new order. Its lines take the products' current prices. */
export interface OrderPrefill extends Partial<OrderFields> {
  lines?: Pick<LineInput, 'product_id' | 'qty'>[];
}
