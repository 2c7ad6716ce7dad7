import {v4 as createUuid} from 'uuid';

import type {ChangePayload, Order, OrderStatus, Product} from '../../domain';
import type {ChangeInput} from '..';

export function buildOrderCreate(product: Product, qty = 1): ChangePayload<'order.create'> {
  return {
    type: 'order.create',
    order_id: createUuid(),
    channel: 'phone',
    customer_name: 'Corner Café',
    lines: [{id: createUuid(), product_id: product.id, qty, unit_price_cents: 1000}],
  };
}

export function buildTransition(order: Pick<Order, 'id'>, to_status: OrderStatus): ChangeInput {
  return {type: 'order.transition', order_id: order.id, to_status};
}

export function buildAddressEdit(order: Order, address: string): ChangeInput {
  return {type: 'order.update', order_id: order.id, address};
}

export function buildScan(order: Order, lineIndex = 0): ChangePayload<'order.pack'> {
  return {type: 'order.pack', order_id: order.id, line_id: order.lines[lineIndex]!.id, delta: 1};
}

export function buildPayment(order: Order): ChangePayload<'payment.record'> {
  return {
    type: 'payment.record',
    order_id: order.id,
    payment_id: createUuid(),
    amount_cents: 1000,
    method: 'card',
  };
}

export function buildReceipt(product: Product, delta = 1): ChangePayload<'stock.adjust'> {
  return {type: 'stock.adjust', product_id: product.id, delta, reason: 'received'};
}
