import {isCounterSale, type Order, type OrderStatus} from '../../domain';

const PACKING_STEPS: OrderStatus[] = ['new', 'confirmed', 'packing', 'packed'];

function listSteps(order: Order): OrderStatus[] {
  if (order.fulfilment_method === 'delivery') {
    return [...PACKING_STEPS, 'assigned', 'out_for_delivery', 'delivered'];
  }
  const isBeingPacked = order.status === 'packing' || order.status === 'packed';
  return isCounterSale(order) && !isBeingPacked
    ? ['new', 'confirmed', 'delivered']
    : [...PACKING_STEPS, 'delivered'];
}

/** A failed order has reached `out_for_delivery`, and a cancelled order has reached no step. */
export function getOrderProgress(order: Order): {reachedCount: number; stepCount: number} {
  const steps = listSteps(order);
  const status = order.status === 'failed' ? 'out_for_delivery' : order.status;
  return {reachedCount: steps.indexOf(status) + 1, stepCount: steps.length};
}
