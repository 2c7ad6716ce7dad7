import {randomUUID} from 'node:crypto';
import type {Order} from '../../domain/index.ts';
import type {IncomingContent} from './incomingOrder.ts';
import type {PlannedChange} from './plan.ts';

/**
 * Returns the amount by which the store's payments exceed `recordedCents`, those already taken
 * from it. A refund is negative.
 */
export function computeNewPayment(
  content: IncomingContent,
  grandTotalCents: number,
  recordedCents: number,
  order: Order,
): number {
  if (content.payment_status === 'unpaid') {
    return 0;
  }
  if (content.payment_status === 'refunded') {
    return -Math.min(recordedCents, order.paid_cents);
  }
  const cents = grandTotalCents - recordedCents;
  // Cash that a store reports is the cash that the team took, and may have recorded already.
  return Math.max(
    0,
    content.payment_method === 'cash' ? Math.min(cents, order.amount_due_cents) : cents,
  );
}

export function planPayment(
  orderId: string,
  content: IncomingContent,
  cents: number,
  at?: string,
): PlannedChange[] {
  if (cents === 0) {
    return [];
  }
  const payment = {payment_id: randomUUID(), amount_cents: cents, method: content.payment_method};
  return [{payload: {type: 'payment.record', order_id: orderId, ...payment}, at}];
}
