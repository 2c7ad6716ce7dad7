import {randomUUID} from 'node:crypto';
import {sumBy, type Order} from '../../domain/index.ts';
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
  if (content.payment_method === 'transfer') {
    // The merchant confirms a bank transfer by hand, and may have done so here first.
    const transfers = order.payments.filter(payment => payment.method === 'transfer');
    const transferCents = sumBy(transfers, payment => payment.amount_cents);
    return Math.max(0, grandTotalCents - Math.max(recordedCents, transferCents));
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
