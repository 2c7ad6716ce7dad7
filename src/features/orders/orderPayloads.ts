import {v4 as createUuid} from 'uuid';
import {
  computeGrandTotal,
  computeLinesTotal,
  type ChangePayload,
  type LineInput,
  type Order,
  type OrderFields,
  type OrderStatus,
  type PaymentMethod,
} from '../../domain';
import type {ChangeInput, OrderBase} from '../../sync';
import type {OrderEdits} from './form/orderEdits';

export interface OrderInput {
  orderId: string;
  fields: OrderFields;
  lines: LineInput[];
}

export const IN_PERSON_PAYMENT_METHODS: PaymentMethod[] = ['cash', 'card', 'transfer'];

export function computeInputTotal({fields, lines}: OrderInput): number {
  return computeGrandTotal(computeLinesTotal(lines), fields);
}

function pickLineInput({id, product_id, qty, unit_price_cents}: LineInput): LineInput {
  return {id, product_id, qty, unit_price_cents};
}

export function buildTransition(
  orderId: string,
  toStatus: OrderStatus,
): Extract<ChangeInput, {type: 'order.transition'}> {
  return {type: 'order.transition', order_id: orderId, to_status: toStatus};
}

export function buildNewOrder({orderId, fields, lines}: OrderInput): ChangeInput[] {
  return [{type: 'order.create', order_id: orderId, ...fields, lines: lines.map(pickLineInput)}];
}

export function buildConfirmedOrder(input: OrderInput): ChangeInput[] {
  return [...buildNewOrder(input), buildTransition(input.orderId, 'confirmed')];
}

export function buildPayments(
  orderId: string,
  cents: number,
  method: PaymentMethod | null,
): ChangePayload<'payment.record'>[] {
  return method && cents > 0
    ? [
        {
          type: 'payment.record',
          order_id: orderId,
          payment_id: createUuid(),
          amount_cents: cents,
          method,
        },
      ]
    : [];
}

/** Creates, confirms, takes the full payment and hands over. */
export function buildCounterSale(input: OrderInput, method: PaymentMethod): ChangeInput[] {
  return [
    ...buildConfirmedOrder(input),
    ...buildPayments(input.orderId, computeInputTotal(input), method),
    buildTransition(input.orderId, 'delivered'),
  ];
}

/** With a `paymentMethod`, also records the amount due as paid. */
export function buildHandOver(
  order: Order,
  {paymentMethod, trackingNumber}: {paymentMethod: PaymentMethod | null; trackingNumber: string},
): ChangeInput[] {
  return [
    ...buildPayments(order.id, order.amount_due_cents, paymentMethod),
    {...buildTransition(order.id, 'delivered'), tracking_number: trackingNumber.trim() || null},
  ];
}

export function buildOrderUpdate(
  orderId: string,
  base: OrderBase,
  {fields, changedLines, removedLineIds}: OrderEdits,
): ChangeInput {
  return {
    type: 'order.update',
    order_id: orderId,
    ...base,
    ...fields,
    ...(changedLines.length > 0 && {changed_lines: changedLines.map(pickLineInput)}),
    ...(removedLineIds.length > 0 && {removed_line_ids: removedLineIds}),
  };
}
