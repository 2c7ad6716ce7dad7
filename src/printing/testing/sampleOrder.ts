import type {Order, Payment} from '../../domain';
import {buildBusiness, buildOrder, buildOrderLine, buildProduct} from '../../testing/factories';

export const SAMPLE_BUSINESS = buildBusiness({
  currency: 'EUR',
  address: '1 Quay Street',
  phone: '555 0100',
  tax_number: 'IE1234567',
  receipt_footer: 'Thank you',
});

const HONEY = buildProduct({name: 'Wildflower honey', sku: 'HON-340', price_cents: 1000});

/** Order #1047, for three jars at 10.00. */
export function buildSampleOrder(overrides: Partial<Order> = {}, returnedQty = 0): Order {
  return buildOrder({
    number: 1047,
    customer_name: 'Corner Café',
    customer_phone: '555 0117',
    address: '14 Mill Lane\nEastgate',
    created_at: '2027-01-11T11:30:00.000Z',
    lines: [buildOrderLine(HONEY, {qty: 3, returned_qty: returnedQty})],
    ...overrides,
  });
}

export function buildCashPayment(amountCents: number): Payment {
  return {
    id: `payment-${amountCents}`,
    amount_cents: amountCents,
    method: 'cash',
    member_id: null,
    holder_member_id: null,
    at: '2027-01-11T12:00:00.000Z',
  };
}
