import {sumBy, type Order, type Payment} from '../../domain';
import type {HistoryQuery} from '../orders/orderHistory';

/** Returns the amount that an order adds to a figure. */
export type GetContribution = (order: Order) => number;

function matchesActivity(payment: Payment, query: HistoryQuery): boolean {
  const {activity, activityFrom, activityTo, activityMethod, activityMemberId} = query;
  const memberId = payment.holder_member_id ?? payment.member_id ?? 'none';
  const paymentType = payment.amount_cents < 0 ? 'refund' : 'received_payment';
  return (
    (activity === 'payment' || activity === paymentType) &&
    (!activityFrom || payment.at >= activityFrom) &&
    (!activityTo || payment.at < activityTo) &&
    (!activityMethod || payment.method === activityMethod) &&
    (!activityMemberId || memberId === activityMemberId)
  );
}

function sumPayments({payments}: Order, query: HistoryQuery): number {
  const matchingPayments = payments.filter(payment => matchesActivity(payment, query));
  return sumBy(matchingPayments, payment => payment.amount_cents);
}

function sumProductSales({lines}: Order, productId: string): number {
  const productLines = lines.filter(line => line.product_id === productId);
  return sumBy(productLines, line => (line.qty - line.returned_qty) * line.unit_price_cents);
}

/** Returns undefined when the figure behind `query` is a count or a duration. */
export function createContributionGetter(query: HistoryQuery): GetContribution | undefined {
  const {activity, productId} = query;
  if (activity === 'delivery' || activity === 'failure' || query.wasPacked || query.status) {
    return undefined;
  }
  if (activity) {
    return order => sumPayments(order, query);
  }
  if (query.unpaid) {
    return order => Math.max(order.amount_due_cents, 0);
  }
  if (productId) {
    return order => sumProductSales(order, productId);
  }
  return order => order.sales_cents;
}
