import {describe, expect, it} from 'vitest';
import type {Order} from '../../src/domain/index.ts';
import {
  createOrder,
  createTestBusiness,
  getMinutesAgo,
  requestAssignment,
  setUpTestServer,
} from '../support/index.ts';
import {createTrackingToken} from './trackingRequests.ts';

const MINUTES_IN_30_DAYS = 30 * 24 * 60;

const server = await setUpTestServer();
const business = await createTestBusiness(server, {
  name: 'Bread & <b>Jam</b>',
  time_zone: 'Pacific/Auckland',
});

function requestPage(token?: string) {
  return server.api.get('/track').query({token});
}

async function readPage(order: Order): Promise<string> {
  return (await requestPage(await createTrackingToken(business.admin, order)).expect(200)).text;
}

async function updateOrderRow(
  order: Order,
  fields: {closed_at?: string; created_at?: string},
): Promise<void> {
  await server.context.database
    .updateTable('orders')
    .set(fields)
    .where('business_id', '=', business.id)
    .where('id', '=', order.id)
    .execute();
}

describe('POST /orders/:id/tracking-link', () => {
  it('returns one link to concurrent callers', async () => {
    const order = await createOrder(business);

    const tokens = await Promise.all(
      [business.admin, business.sales].map(member => createTrackingToken(member, order)),
    );

    expect(tokens[0]).toBe(tokens[1]);
  });

  it('returns 404 once the link would have expired', async () => {
    const order = await createOrder(business, {status: 'delivered'});
    await updateOrderRow(order, {closed_at: getMinutesAgo(MINUTES_IN_30_DAYS)});

    const response = await business.admin.api.post(`/orders/${order.id}/tracking-link`);

    expect(response.status).toBe(404);
  });
});

describe('GET /track', () => {
  it.each([
    ['delivery', 'new', 'We have your order'],
    ['delivery', 'packing', 'We are preparing your order'],
    ['delivery', 'assigned', 'Your order is packed'],
    ['delivery', 'out_for_delivery', 'Your order is on its way'],
    ['delivery', 'delivered', 'Your order has been delivered'],
    ['delivery', 'failed', 'We couldn&apos;t deliver your order'],
    ['delivery', 'cancelled', 'This order was cancelled'],
    ['collection', 'packed', 'Your order is ready to collect'],
  ] as const)(
    'heads a %s order in status %s with "%s"',
    async (fulfilment_method, status, expected) => {
      const order = await createOrder(business, {fulfilment_method, status});

      expect(await readPage(order)).toContain(`<h1>${expected}</h1>`);
    },
  );

  it('shows a reassigned failed order as packed again', async () => {
    const order = await createOrder(business, {status: 'failed'});
    await requestAssignment(business.admin, order, business.driver.memberId).expect(200);

    expect(await readPage(order)).toContain('<h1>Your order is packed</h1>');
  });

  it('shows the order number and the escaped business name', async () => {
    const order = await createOrder(business);

    expect(await readPage(order)).toContain(
      `Order #${order.number} from Bread &amp; &lt;b&gt;Jam&lt;/b&gt;`,
    );
  });

  it("shows times in the business's time zone", async () => {
    const order = await createOrder(business);
    await updateOrderRow(order, {created_at: '2026-01-11T11:30:00.000Z'});

    expect(await readPage(order)).toContain('Mon 12 Jan, 0:30');
  });

  it('shows no customer detail, item or failure reason', async () => {
    const order = await createOrder(business, {
      status: 'failed',
      customer_phone: '01632 960123',
      note: 'Key under the mat',
    });

    expect(await readPage(order)).not.toMatch(
      /Corner|Station Road|01632|Key under|honey|Nobody in/,
    );
  });

  it('forbids loading any other resource', async () => {
    const token = await createTrackingToken(business.admin, await createOrder(business));

    const response = await requestPage(token);

    expect(response.headers['content-security-policy']).toContain("default-src 'none'");
  });

  it.each([
    [200, MINUTES_IN_30_DAYS - 5],
    [404, MINUTES_IN_30_DAYS],
  ])('returns %i for an order that closed %i minutes ago', async (expected, minuteCount) => {
    const order = await createOrder(business, {status: 'delivered'});
    const token = await createTrackingToken(business.admin, order);
    await updateOrderRow(order, {closed_at: getMinutesAgo(minuteCount)});

    expect((await requestPage(token)).status).toBe(expected);
  });

  it.each(['unknown', undefined])('returns a 404 page for token %s', async token => {
    expect(await requestPage(token)).toMatchObject({status: 404, type: 'text/html'});
  });
});
