import {describe, expect, it} from 'vitest';
import {insertDelivery} from '../../src/channels/deliveries.ts';
import {deliveryMaintenanceJob} from '../../src/channels/deliveryMaintenanceJob.ts';
import {setUpTestServer} from '../support/index.ts';
import {connectStore, createTestStore, getOnlyOrder, listOrders} from './channelRequests.ts';
import {buildOrder, LATER} from './wooCommerceFixtures.ts';

const server = await setUpTestServer();

describe('the WooCommerce webhook', () => {
  it('answers the unsigned ping with 200', async () => {
    const {connectionId} = await createTestStore(server, 'woocommerce');

    const response = await server.api
      .post(`/webhooks/woocommerce/${connectionId}`)
      .send('webhook_id=3');

    expect(response.status).toBe(200);
  });

  it('refuses a wrong signature and marks the connection', async () => {
    const {business, sendWebhook, getConnection} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder(), 'wrong-secret').expect(401);

    expect(await listOrders(business)).toEqual([]);
    expect((await getConnection()).signature_failed_at).not.toBeNull();
  });

  it("leaves the store's total to collect on a discounted cash-on-delivery order", async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder()).expect(200);

    expect(await getOnlyOrder(business)).toMatchObject({
      total_cents: 5000,
      discount_cents: 1000,
      tax_cents: 400,
      grand_total_cents: 4400,
      amount_due_cents: 4400,
    });
  });

  it("decodes the customer's details and takes the phone from billing", async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder());

    expect(await getOnlyOrder(business)).toMatchObject({
      customer_name: 'Bed & Breakfast',
      customer_phone: '01632 960001',
      address: '1 Mill Lane, Leeds',
    });
  });

  it('makes local pickup a collection', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder({shipping_lines: [{method_id: 'local_pickup'}]}));

    expect((await getOnlyOrder(business)).fulfilment_method).toBe('collection');
  });

  it('keeps the latest modification when order.created arrives twice after order.updated', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.updated', buildOrder({...LATER, customer_note: 'Side door'}));

    await Promise.all([1, 2].map(() => sendWebhook('order.created', buildOrder())));

    expect((await getOnlyOrder(business)).note).toBe('Side door');
  });

  it('ignores a pending version from the same second as the paid one', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.updated', buildOrder({payment_method: 'stripe'}));

    await sendWebhook('order.created', buildOrder({payment_method: 'stripe', status: 'pending'}));

    expect(await getOnlyOrder(business)).toMatchObject({amount_due_cents: 0, alert: null});
  });

  it.each(['pending', 'failed', 'completed'])(
    'creates no order for the status %s',
    async status => {
      const {sendWebhook, getConnection} = await createTestStore(server, 'woocommerce');

      await sendWebhook('order.created', buildOrder({status}));

      expect((await getConnection()).deliveries).toMatchObject([
        {outcome: 'skipped', order_id: null},
      ]);
    },
  );

  it('records no payment when a cash-on-delivery order is completed', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.created', buildOrder());

    await sendWebhook(
      'order.updated',
      buildOrder({...LATER, status: 'completed', date_paid_gmt: LATER.date_modified_gmt}),
    );

    expect((await getOnlyOrder(business)).amount_due_cents).toBe(4400);
  });

  it('cancels a new order on order.deleted', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.created', buildOrder());

    await sendWebhook('order.deleted', {id: 727});

    expect((await getOnlyOrder(business)).status).toBe('cancelled');
  });

  it('repeats no order for a second connection to the same site', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.created', buildOrder());
    const secondStore = await connectStore(server, business, 'woocommerce');

    await secondStore.sendWebhook('order.updated', buildOrder(LATER));

    expect(await listOrders(business)).toHaveLength(1);
  });

  it('returns 200 for an invalid order, and lists the reason', async () => {
    const {sendWebhook, getConnection} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder({currency: 'EUR'})).expect(200);

    expect((await getConnection()).deliveries).toMatchObject([
      {outcome: 'failed', external_number: '727'},
    ]);
  });

  it('finishes a delivery that was stored but not interpreted', async () => {
    const {business, connectionId} = await createTestStore(server, 'woocommerce');
    await insertDelivery(
      server.context.database,
      {id: connectionId, business_id: business.id},
      {
        source: 'woocommerce:shop',
        topic: 'order.created',
        body: Buffer.from(JSON.stringify(buildOrder())),
      },
    );

    await deliveryMaintenanceJob.run(server.context, {});

    expect(await listOrders(business)).toHaveLength(1);
  });
});
