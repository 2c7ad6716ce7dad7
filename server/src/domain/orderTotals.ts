import {prorateAmount} from './money.ts';
import type {Order, OrderLine, OrderTotals} from './records.ts';

type OrderCharges = Pick<Order, 'delivery_fee_cents' | 'discount_cents' | 'tax_cents'>;
type OrderAmounts = OrderCharges & Pick<Order, 'status' | 'lines' | 'payments'>;

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function computeLinesTotal(
  lines: readonly Pick<OrderLine, 'qty' | 'unit_price_cents'>[],
): number {
  return sumBy(lines, line => line.qty * line.unit_price_cents);
}

export function computeGrandTotal(totalCents: number, charges: OrderCharges): number {
  return totalCents + charges.delivery_fee_cents + charges.tax_cents - charges.discount_cents;
}

function computeReturnedValue(order: OrderAmounts, totalCents: number): number {
  const linesCents = sumBy(order.lines, line => line.returned_qty * line.unit_price_cents);
  const taxCents = prorateAmount(order.tax_cents, linesCents, totalCents);
  const discountCents = prorateAmount(order.discount_cents, linesCents, totalCents);
  return Math.max(0, linesCents + taxCents - discountCents);
}

export function computeOrderTotals(order: OrderAmounts): OrderTotals {
  const totalCents = computeLinesTotal(order.lines);
  const grandTotalCents = computeGrandTotal(totalCents, order);
  const returnedCents =
    order.status === 'cancelled' ? grandTotalCents : computeReturnedValue(order, totalCents);
  const paidCents = sumBy(order.payments, payment => payment.amount_cents);
  return {
    total_cents: totalCents,
    grand_total_cents: grandTotalCents,
    returned_cents: returnedCents,
    paid_cents: paidCents,
    amount_due_cents: grandTotalCents - returnedCents - paidCents,
    sales_cents: order.status === 'new' ? 0 : grandTotalCents - returnedCents,
  };
}

/** Whether payments exceed the full price, which suggests that one was recorded twice. */
export function isOverpaid(order: OrderTotals): boolean {
  return order.paid_cents > order.grand_total_cents;
}
