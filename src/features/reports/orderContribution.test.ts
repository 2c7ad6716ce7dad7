import type {Payment} from '../../domain';
import {buildOrder, buildOrderLine, buildProduct} from '../../testing';
import type {HistoryQuery} from '../orders/orderHistory';
import {createContributionGetter} from './orderContribution';

const DAY = {activityFrom: '2026-03-02T00:00:00.000Z', activityTo: '2026-03-03T00:00:00.000Z'};

function buildPayment(amount_cents: number, fields: Partial<Payment> = {}): Payment {
  return {
    id: `payment-${amount_cents}`,
    amount_cents,
    method: 'cash',
    member_id: 'manager-id',
    holder_member_id: null,
    at: DAY.activityFrom,
    ...fields,
  };
}

const tea = buildProduct({id: 'tea-id', price_cents: 1000});
const order = buildOrder({
  status: 'delivered',
  lines: [
    buildOrderLine(tea, {qty: 3, returned_qty: 1}),
    buildOrderLine(buildProduct({price_cents: 7000}), {qty: 1}),
  ],
  payments: [
    buildPayment(4000, {at: DAY.activityTo}),
    buildPayment(300, {holder_member_id: 'driver-id'}),
    buildPayment(20, {method: 'card', member_id: null}),
    buildPayment(-1),
  ],
});

test.each<[HistoryQuery, number | undefined]>([
  [{channel: 'phone'}, 9000],
  [{productId: tea.id, sold: true}, 2000],
  [{unpaid: true}, 4681],
  [{...DAY, activity: 'payment'}, 319],
  [{...DAY, activity: 'received_payment'}, 320],
  [{...DAY, activity: 'refund'}, -1],
  [{...DAY, activity: 'payment', activityMethod: 'cash'}, 299],
  [{...DAY, activity: 'payment', activityMemberId: 'driver-id'}, 300],
  [{...DAY, activity: 'payment', activityMemberId: 'none'}, 20],
  [{...DAY, activity: 'delivery'}, undefined],
  [{status: 'new'}, undefined],
])('computes for %j the contribution %p', (query, expected) => {
  expect(createContributionGetter(query)?.(order)).toBe(expected);
});
