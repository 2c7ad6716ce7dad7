import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  advanceOrder,
  commitChange,
  connectSocket,
  createTestBusiness,
  setUpTestServer,
} from '../support/index.ts';
import {createTestStore, getOnlyOrder} from './channelRequests.ts';

const server = await setUpTestServer();

describe('POST /channel-orders', () => {
  it('announces a new order with its channel, number, fees and payment', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    const {events} = await connectSocket(server.url, business.warehouse.accessToken);

    await sendOrder({
      channel: 'marketplace',
      delivery_fee_cents: 300,
      payment_status: 'paid',
    }).expect(200);

    await expect
      .poll(() => events.find(([name]) => name === 'order:updated')?.[1])
      .toMatchObject({
        status: 'new',
        channel: 'marketplace',
        external_number: '501',
        grand_total_cents: 5300,
        amount_due_cents: 0,
      });
  });

  it('creates one order and one payment from concurrent repeats', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');

    await Promise.all([1, 2, 3].map(() => sendOrder({payment_status: 'paid'}).expect(200)));

    expect((await getOnlyOrder(business)).payments).toHaveLength(1);
  });

  it.each([5150, 4900])(
    "keeps the store's total of %i over the sum of its lines",
    async grand_total_cents => {
      const {business, sendOrder} = await createTestStore(server, 'api');

      await sendOrder({grand_total_cents});

      expect(await getOnlyOrder(business)).toMatchObject({total_cents: 5000, grand_total_cents});
    },
  );

  it('refuses another currency and lists the refusal as a delivery', async () => {
    const {sendOrder, getConnection} = await createTestStore(server, 'api');

    await sendOrder({currency: 'EUR'}).expect(400);

    expect((await getConnection()).deliveries).toMatchObject([
      {
        outcome: 'failed',
        external_number: '501',
        detail: 'It is in EUR, and your business uses GBP.',
      },
    ]);
  });
});

describe("a store's later change", () => {
  it('edits a new order', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    await sendOrder();

    await sendOrder({
      address: '9 High Street',
      lines: [{sku: 'TEA-1', qty: 5, unit_price_cents: 100}],
    });

    expect(await getOnlyOrder(business)).toMatchObject({
      address: '9 High Street',
      lines: [{qty: 5}],
      total_cents: 500,
      alert: null,
    });
  });

  it('keeps what the team corrected in another field', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    const {order_id} = (await sendOrder()).body;
    await commitChange(business.sales, {
      type: 'order.update',
      order_id,
      version: 1,
      address: '1A Mill Lane',
    });

    await sendOrder({note: 'Side door'});

    expect(await getOnlyOrder(business)).toMatchObject({
      address: '1A Mill Lane',
      note: 'Side door',
    });
  });

  it('cancels and refunds a new order', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    await sendOrder({payment_status: 'paid'});

    await sendOrder({status: 'cancelled', payment_status: 'refunded'});

    expect(await getOnlyOrder(business)).toMatchObject({status: 'cancelled', amount_due_cents: 0});
  });

  it.each([
    [{address: '9 High Street'}, 'The store changed the address.\nNew address: 9 High Street'],
    [{status: 'cancelled'}, 'The store cancelled this order.'],
  ] as const)('flags %o on a confirmed order without applying it', async (fields, alert) => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    await sendOrder();
    await advanceOrder(business, await getOnlyOrder(business), 'confirmed');

    await sendOrder(fields);

    expect(await getOnlyOrder(business)).toMatchObject({
      status: 'confirmed',
      address: '1 Mill Lane',
      alert,
    });
  });

  it('does not raise a dismissed alert again', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    const {order_id} = (await sendOrder()).body;
    await advanceOrder(business, await getOnlyOrder(business), 'confirmed');
    await sendOrder({status: 'cancelled'});
    await commitChange(business.manager, {type: 'order.dismiss_alert', order_id});

    await sendOrder({status: 'cancelled'});

    expect((await getOnlyOrder(business)).alert).toBeNull();
  });

  it('records a payment while the order is out for delivery', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    await sendOrder();
    await advanceOrder(business, await getOnlyOrder(business), 'out_for_delivery');

    await sendOrder({payment_status: 'paid'});

    expect(await getOnlyOrder(business)).toMatchObject({amount_due_cents: 0, alert: null});
  });

  it('does not count cash that the team has already recorded', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    const {order_id} = (await sendOrder()).body;
    await commitChange(business.sales, {
      type: 'payment.record',
      order_id,
      payment_id: randomUUID(),
      amount_cents: 5000,
      method: 'cash',
    });

    await sendOrder({payment_status: 'paid', payment_method: 'cash'});

    expect((await getOnlyOrder(business)).paid_cents).toBe(5000);
  });
});

describe('connections', () => {
  it('refuses a revoked key', async () => {
    const {business, connectionId, sendOrder} = await createTestStore(server, 'api');

    await business.admin.api.delete(`/channel-connections/${connectionId}`).expect(204);

    expect((await sendOrder()).status).toBe(401);
  });

  it('accepts only the new key after a replacement, and deduplicates earlier orders', async () => {
    const {business, connectionId, sendOrder} = await createTestStore(server, 'api');
    await sendOrder();

    const {secret} = (await business.admin.api.post(`/channel-connections/${connectionId}/secret`))
      .body;

    expect((await sendOrder()).status).toBe(401);
    expect((await sendOrder().auth(secret, {type: 'bearer'})).body.outcome).toBe('unchanged');
  });

  it("returns 404 for another business's connection", async () => {
    const {connectionId} = await createTestStore(server, 'api');
    const {admin} = await createTestBusiness(server);

    const response = await admin.api.post(`/channel-connections/${connectionId}/secret`);

    expect(response.status).toBe(404);
  });
});
