import assert from 'node:assert/strict';

import {sumBy, type Order, type OrderStatus} from '../../src/domain';
import type {SyncPage} from '../../src/services/generatedApi';
import type {TestShop} from '../testShop';

// Deliberately not derived from the domain's transition table, which is under test. A dispatched
// order returns to `packed` or `assigned` when its driver changes role.
const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  new: ['confirmed', 'cancelled'],
  confirmed: ['packing', 'delivered', 'cancelled'],
  packing: ['packed', 'cancelled'],
  packed: ['assigned', 'delivered', 'cancelled'],
  assigned: ['assigned', 'out_for_delivery', 'packed', 'cancelled'],
  out_for_delivery: ['delivered', 'failed', 'assigned'],
  failed: ['assigned', 'cancelled'],
  delivered: [],
  cancelled: [],
};

interface Movement {
  product_id: string;
  order_id: string | null;
  delta: number;
  reason: string;
}

function checkStatusHistory({id, status, events}: Order): void {
  let currentStatus: OrderStatus = 'new';
  for (const {from_status, to_status} of events) {
    assert.equal(from_status, currentStatus, `history of order ${id} has a gap`);
    assert.ok(
      NEXT_STATUSES[from_status].includes(to_status),
      `order ${id} went from ${from_status} to ${to_status}`,
    );
    currentStatus = to_status;
  }
  assert.equal(status, currentStatus, `status of order ${id} differs from its last event`);
}

function checkSoldUnits({id, status, lines}: Order, movements: Movement[]): void {
  const sales = movements.filter(
    ({order_id, reason}) => order_id === id && (reason === 'sale' || reason === 'cancel_return'),
  );
  const soldQty =
    status === 'new' || status === 'cancelled'
      ? 0
      : sumBy(lines, line => line.qty - line.returned_qty);
  assert.equal(
    soldQty + sumBy(sales, ({delta}) => delta),
    0,
    `movements of order ${id} differ from its lines`,
  );
}

export async function checkInvariants(
  shop: TestShop,
  {orders, products, members}: SyncPage,
): Promise<void> {
  const movements = await shop.queryRows<Movement>(
    'select * from stock_movements where business_id = $1',
  );
  for (const {id, stock} of products) {
    assert.equal(
      stock,
      sumBy(movements, row => (row.product_id === id ? row.delta : 0)),
      `stock of product ${id} differs from its movements`,
    );
  }
  for (const order of orders) {
    checkStatusHistory(order);
    checkSoldUnits(order, movements);
  }
  assert.deepEqual(
    new Set(orders.map(({number}) => number)),
    new Set(orders.map((_order, index) => index + 1)),
  );

  const payments = orders.flatMap(order => order.payments);
  const handIns = await shop.queryRows<{driver_member_id: string; expected_cents: number}>(
    'select * from cash_hand_ins where business_id = $1',
  );
  for (const {id, cash_in_hand_cents} of members) {
    const takenCents = sumBy(payments, row => (row.holder_member_id === id ? row.amount_cents : 0));
    const handedInCents = sumBy(handIns, row =>
      row.driver_member_id === id ? row.expected_cents : 0,
    );
    assert.equal(
      cash_in_hand_cents,
      takenCents - handedInCents,
      `cash of member ${id} differs from their payments`,
    );
  }
}
