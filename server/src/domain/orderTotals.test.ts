import {expect, it} from 'vitest';
import {computeOrderTotals} from './orderTotals.ts';

function computeTotals({returned_qty = 0, ...fields}) {
  return computeOrderTotals({
    status: 'delivered',
    delivery_fee_cents: 500,
    discount_cents: 1000,
    tax_cents: 400,
    lines: [{qty: 5, unit_price_cents: 1000, returned_qty}],
    payments: [],
    ...fields,
  });
}

it('values a return with its share of discount and tax', () => {
  expect(computeTotals({returned_qty: 1}).returned_cents).toBe(880);
});

it('keeps the delivery fee due after a full return', () => {
  expect(computeTotals({returned_qty: 5}).amount_due_cents).toBe(500);
});

it('makes the payments of a cancelled order a refund due', () => {
  expect(
    computeTotals({status: 'cancelled', payments: [{amount_cents: 4900}]}).amount_due_cents,
  ).toBe(-4900);
});

it.each([
  ['new', 0],
  ['confirmed', 4900],
  ['cancelled', 0],
])('gives a %s order sales_cents %i', (status, expected) => {
  expect(computeTotals({status}).sales_cents).toBe(expected);
});
