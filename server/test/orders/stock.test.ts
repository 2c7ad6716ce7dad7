import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildLine,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getProduct,
  listMovements,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

async function createOrderWithQty(qty: number, productFields = {}, orderFields = {}) {
  const product = await createProduct(business, {stock: 10, ...productFields});
  const order = await createOrder(business, {lines: [buildLine(product, qty)], ...orderFields});
  return {productId: product.id, order};
}

describe('confirming', () => {
  it('writes a sale movement for each line', async () => {
    const {productId, order} = await createOrderWithQty(3);

    await requestTransition(business.sales, order, 'confirmed').expect(200);

    expect(await listMovements(business, productId)).toEqual([
      ['received', 10],
      ['sale', -3],
    ]);
    expect((await getProduct(business, productId)).stock).toBe(7);
  });

  it.each([{available: false}, {is_archived: true}])(
    'is refused for a product with %o',
    async fields => {
      const {order} = await createOrderWithQty(1, fields);

      const response = await requestTransition(business.admin, order, 'confirmed', {
        allow_insufficient_stock: true,
      });

      expect(response.body.error.code).toBe('product_unavailable');
    },
  );

  it('sums two lines of one product for the stock check', async () => {
    const product = await createProduct(business, {stock: 10});
    const order = await createOrder(business, {
      lines: [buildLine(product, 6), buildLine(product, 5)],
    });

    const response = await requestTransition(business.manager, order, 'confirmed');

    expect(response.body.error).toMatchObject({
      code: 'insufficient_stock',
      details: {products: [{product_id: product.id, stock: 10, required_qty: 11}]},
    });
  });

  it('takes stock below zero when a manager allows it', async () => {
    const {productId, order} = await createOrderWithQty(12);

    await requestTransition(business.manager, order, 'confirmed', {allow_insufficient_stock: true});

    expect((await getProduct(business, productId)).stock).toBe(-2);
  });

  it('forbids sales staff to allow insufficient stock', async () => {
    const {order} = await createOrderWithQty(12);

    const response = await requestTransition(business.sales, order, 'confirmed', {
      allow_insufficient_stock: true,
    });

    expect(response.status).toBe(403);
  });

  it('skips the stock check for a product that is not tracked', async () => {
    const {order} = await createOrderWithQty(12, {is_stock_tracked: false});

    expect((await requestTransition(business.sales, order, 'confirmed')).status).toBe(200);
  });
});

describe('cancelling', () => {
  it('writes no movement for a new order', async () => {
    const {productId, order} = await createOrderWithQty(3);

    await requestTransition(business.sales, order, 'cancelled').expect(200);

    expect(await listMovements(business, productId)).toEqual([['received', 10]]);
  });

  it('restores the stock of a confirmed order', async () => {
    const {productId, order} = await createOrderWithQty(3, {}, {status: 'confirmed'});

    await requestTransition(business.sales, order, 'cancelled');

    expect((await listMovements(business, productId)).at(-1)).toEqual(['cancel_return', 3]);
  });

  it('restores the edited quantity: stock 7, then 5, then 10', async () => {
    const {productId, order} = await createOrderWithQty(3, {}, {status: 'confirmed'});
    await commitChange(business.sales, {
      type: 'order.update',
      order_id: order.id,
      version: 2,
      changed_lines: [{...order.lines[0], qty: 5}],
    });

    await requestTransition(business.sales, {...order, version: 3}, 'cancelled');

    const response = await business.admin.api.get(`/products/${productId}/movements`);
    expect(response.body.movements.map(movement => movement.balance).reverse()).toEqual([
      10, 7, 5, 10,
    ]);
  });
});
