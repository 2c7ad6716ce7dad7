import {describe, expect, it} from 'vitest';
import {connectSocket, setUpTestServer} from '../support/index.ts';
import {createTestStore, getIntakeStatus, getOnlyOrder, type TestStore} from './channelRequests.ts';
import {buildOrder, LATER} from './wooCommerceFixtures.ts';

const server = await setUpTestServer();
const EURO = {currency: 'EUR'};
const FRACTIONAL_QUANTITY = {line_items: [{name: 'Tea', quantity: 0.5, subtotal: '12.50'}]};

async function createStoreWithRejectedOrder(): Promise<TestStore> {
  const store = await createTestStore(server, 'woocommerce');
  await store.sendWebhook('order.created', buildOrder(EURO)).expect(200);
  return store;
}

describe('a rejected order', () => {
  it.each([
    ['It is in EUR, and your business uses GBP.', EURO],
    ['It has 0.5 × “Tea”, and Packrun takes whole quantities up to 9,999.', FRACTIONAL_QUANTITY],
    ['It has no products.', {line_items: []}],
    ['Its total is too large.', {total: '999999999999.00'}],
    ['Some of its details are missing or can’t be read.', {total: null}],
  ])('is listed with the reason "%s"', async (reason, fields) => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder(fields));

    expect((await getIntakeStatus(business)).rejected_orders).toMatchObject([
      {connection_name: 'Web shop', external_number: '727', reason},
    ]);
  });

  it.each([
    [1, 'a repeat', EURO],
    [1, 'its late draft', {...EURO, status: 'pending'}],
    [0, 'a valid version', LATER],
    [0, 'its cancellation', {...EURO, ...LATER, status: 'cancelled'}],
  ])('has %i entries after %s', async (expectedCount, _title, fields) => {
    const {business, sendWebhook} = await createStoreWithRejectedOrder();

    await sendWebhook('order.updated', buildOrder(fields));

    expect((await getIntakeStatus(business)).rejected_orders).toHaveLength(expectedCount);
  });

  it('stays dismissed when the store repeats it', async () => {
    const {business, sendWebhook} = await createStoreWithRejectedOrder();
    const [order] = (await getIntakeStatus(business)).rejected_orders;
    await business.manager.api.delete(`/rejected-orders/${order?.id}`).expect(204);

    await sendWebhook('order.updated', buildOrder(EURO));

    expect((await getIntakeStatus(business)).rejected_orders).toEqual([]);
  });

  it('is still cancelled when an earlier version of it was added', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');
    await sendWebhook('order.created', buildOrder());

    await sendWebhook(
      'order.updated',
      buildOrder({...FRACTIONAL_QUANTITY, ...LATER, status: 'cancelled'}),
    );

    expect((await getOnlyOrder(business)).status).toBe('cancelled');
  });

  it('is not listed for a webhook about a product', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('product.updated', {id: 93});

    expect((await getIntakeStatus(business)).rejected_orders).toEqual([]);
  });
});

describe('GET /intake-status', () => {
  it('lists a connection whose store signs with the wrong secret', async () => {
    const {business, sendWebhook} = await createTestStore(server, 'woocommerce');

    await sendWebhook('order.created', buildOrder(), 'wrong-secret');

    expect((await getIntakeStatus(business)).failing_connections).toMatchObject([
      {name: 'Web shop'},
    ]);
  });
});

describe('intake:updated', () => {
  it.each([
    ['waits for a product', {lines: [{sku: 'WEB-JAM', qty: 1}]}],
    ['is rejected', EURO],
  ])('is emitted when an order %s', async (_title, fields) => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    const {events} = await connectSocket(server.url, business.manager.accessToken);

    await sendOrder(fields);

    await expect.poll(() => events).toContainEqual(['intake:updated', {}]);
  });
});
