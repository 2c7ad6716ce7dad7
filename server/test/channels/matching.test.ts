import {describe, expect, it} from 'vitest';
import {createProduct, createTestBusiness, setUpTestServer} from '../support/index.ts';
import {
  createTestStore,
  getIntakeStatus,
  getOnlyOrder,
  listOrders,
  type TestStore,
} from './channelRequests.ts';

const server = await setUpTestServer();
const JAM_LINE = {sku: 'WEB-JAM', name: 'Plum jam', qty: 2, unit_price_cents: 450};
const MUG_LINE = {name: 'Mug', qty: 1, unit_price_cents: 900};

async function createStoreWithWaitingOrder(): Promise<TestStore> {
  const store = await createTestStore(server, 'api');
  await store.sendOrder({lines: [JAM_LINE], payment_status: 'paid'}).expect(200);
  return store;
}

async function matchUnknownProduct({business}: TestStore): Promise<string> {
  const {id} = await createProduct(business, {name: 'Jam'});
  await business.manager.api
    .post('/orders-to-match/matches')
    .send({match_key: 'sku:web-jam', product_id: id})
    .expect(200);
  return id;
}

describe('orders to match', () => {
  it('lists an order with an unknown product', async () => {
    const {business} = await createStoreWithWaitingOrder();

    const response = await business.manager.api.get('/orders-to-match');

    expect(response.body).toMatchObject({
      order_count: 1,
      orders: [{external_number: '501', customer_name: 'Corner Café', unmatched_count: 1}],
      products: [{match_key: 'sku:web-jam', name: 'Plum jam', price_cents: 450, order_count: 1}],
    });
  });

  it('waits when two products have the name of a line without a SKU', async () => {
    const {business, sendOrder} = await createTestStore(server, 'api');
    await createProduct(business, {name: 'Tea'});

    const response = await sendOrder({lines: [{name: 'tea', qty: 1}]});

    expect(response.body.outcome).toBe('waiting');
  });

  it('creates the order with its payment once the product is matched', async () => {
    const store = await createStoreWithWaitingOrder();

    const product_id = await matchUnknownProduct(store);

    expect(await getOnlyOrder(store.business)).toMatchObject({
      lines: [{product_id, unit_price_cents: 450}],
      paid_cents: 900,
    });
  });

  it('reuses the match for the next order', async () => {
    const store = await createStoreWithWaitingOrder();
    await matchUnknownProduct(store);

    const response = await store.sendOrder({external_id: '502', lines: [JAM_LINE]});

    expect(response.body.outcome).toBe('created');
  });

  it("applies a store's edit once its new product is matched", async () => {
    const store = await createTestStore(server, 'api');
    await store.sendOrder();
    await store.sendOrder({lines: [JAM_LINE]});

    const product_id = await matchUnknownProduct(store);

    expect((await getOnlyOrder(store.business)).lines).toMatchObject([{product_id}]);
  });

  it.each([
    [{match_key: 'name:mug'}, ['502']],
    [{}, ['501', '502']],
  ])('creates the products for %o', async (body, expectedNumbers) => {
    const {business, sendOrder} = await createStoreWithWaitingOrder();
    await sendOrder({external_id: '502', lines: [MUG_LINE]});

    await business.manager.api.post('/orders-to-match/products').send(body).expect(200);

    expect((await listOrders(business)).map(order => order.external_number)).toEqual(
      expectedNumbers,
    );
  });

  it('stops waiting for an order that the store cancels', async () => {
    const {business, sendOrder} = await createStoreWithWaitingOrder();

    await sendOrder({lines: [JAM_LINE], status: 'cancelled'});

    expect((await getIntakeStatus(business)).waiting_count).toBe(0);
  });

  it('does not create a discarded order when its product is matched', async () => {
    const store = await createStoreWithWaitingOrder();
    const {api} = store.business.manager;
    const [{id}] = (await api.get('/orders-to-match')).body.orders;
    await api.delete(`/orders-to-match/${id}`).expect(200);

    await matchUnknownProduct(store);

    expect(await listOrders(store.business)).toEqual([]);
  });

  it("returns 404 for a match to another business's product", async () => {
    const {business} = await createStoreWithWaitingOrder();
    const {id} = await createProduct(await createTestBusiness(server));

    const response = await business.manager.api
      .post('/orders-to-match/matches')
      .send({match_key: 'sku:web-jam', product_id: id});

    expect(response.status).toBe(404);
  });
});
