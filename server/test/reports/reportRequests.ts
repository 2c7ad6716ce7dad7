import {randomUUID} from 'node:crypto';
import type {ChangePayload, Order} from '../../src/domain/index.ts';
import {
  buildLine,
  commitChange,
  createOrder,
  createProduct,
  getDaysAgo,
  type TestBusiness,
  type TestUser,
} from '../support/index.ts';

type SaleOptions = NonNullable<Parameters<typeof createOrder>[1]> & {at?: string};
type PaymentOptions = Partial<ChangePayload<'payment.record'>> & {at?: string};

/** In UTC, the time zone of a test business. */
export function getToday(): string {
  return getDaysAgo(0).slice(0, 10);
}

/** Creates a confirmed order for one unit at `cents`. */
export async function createSale(
  business: TestBusiness,
  cents: number,
  {at = getDaysAgo(0), ...fields}: SaleOptions = {},
): Promise<Order> {
  const lines = [buildLine(await createProduct(business, {price_cents: cents}))];
  return createOrder(business, {status: 'confirmed', lines, ...fields}, {created_at: at});
}

export function recordPayment(
  member: TestUser,
  order: Order,
  amount_cents: number,
  {at = getDaysAgo(0), ...fields}: PaymentOptions = {},
): Promise<void> {
  const ids = {order_id: order.id, payment_id: randomUUID()};
  return commitChange(
    member,
    {type: 'payment.record', ...ids, amount_cents, method: 'cash', ...fields},
    {created_at: at},
  );
}

/** Returns units of the order's first line. */
export function returnUnits({admin}: TestBusiness, order: Order, qty: number): Promise<void> {
  return commitChange(admin, {
    type: 'order.return',
    order_id: order.id,
    version: order.version,
    reason: 'Refused',
    lines: [{line_id: order.lines[0]!.id, restock_qty: qty, write_off_qty: 0}],
  });
}

export async function getReport(
  {manager}: TestBusiness,
  name: 'sales' | 'products' | 'fulfilment' | 'drivers',
  first_day = getToday(),
  last_day = first_day,
) {
  return (await manager.api.get(`/reports/${name}`).query({first_day, last_day}).expect(200)).body;
}

export async function listOrderIds({manager}: TestBusiness, query: object): Promise<string[]> {
  const response = await manager.api.get('/orders').query(query).expect(200);
  return response.body.orders.map(order => order.id);
}
