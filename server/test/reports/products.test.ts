import {describe, expect, it} from 'vitest';
import type {OrderStatus, Product} from '../../src/domain/index.ts';
import {
  buildLine,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getDaysAgo,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';
import {getReport, listOrderIds, returnUnits} from './reportRequests.ts';

const server = await setUpTestServer();

function sellUnits(
  business: TestBusiness,
  product: Product,
  qty: number,
  {status = 'confirmed', daysAgo = 0}: {status?: OrderStatus; daysAgo?: number} = {},
) {
  const lines = [buildLine(product, qty)];
  return createOrder(business, {status, lines}, {created_at: getDaysAgo(daysAgo)});
}

async function listReorderItems({manager}: TestBusiness, cover_days = 14) {
  return (await manager.api.get('/reports/reorder').query({cover_days}).expect(200)).body.items;
}

describe('top products', () => {
  it('ranks products by sales, beside the previous period', async () => {
    const business = await createTestBusiness(server);
    const tea = await createProduct(business, {name: 'Tea', price_cents: 100});
    const oil = await createProduct(business, {name: 'Oil', price_cents: 900});
    await sellUnits(business, tea, 5);
    await sellUnits(business, oil, 1);
    await sellUnits(business, tea, 2, {daysAgo: 1});

    const {products} = await getReport(business, 'products');

    expect(products).toMatchObject([
      {name: 'Oil', current: {sold_qty: 1, sales_cents: 900}, previous: {sales_cents: 0}},
      {name: 'Tea', current: {sold_qty: 5, sales_cents: 500}, previous: {sales_cents: 200}},
    ]);
  });

  it('omits new, cancelled and returned units', async () => {
    const business = await createTestBusiness(server);
    const product = await createProduct(business);
    await sellUnits(business, product, 4, {status: 'new'});
    await sellUnits(business, product, 5, {status: 'cancelled'});
    await returnUnits(business, await sellUnits(business, product, 3, {status: 'delivered'}), 1);

    const {products} = await getReport(business, 'products');

    expect(products).toMatchObject([{current: {sold_qty: 2, sales_cents: 2000}}]);
  });

  it('lists only the sold orders of a product', async () => {
    const business = await createTestBusiness(server);
    const product = await createProduct(business);
    const order = await sellUnits(business, product, 1);
    await sellUnits(business, product, 1, {status: 'cancelled'});

    const orderIds = await listOrderIds(business, {product_id: product.id, sold: true});

    expect(orderIds).toEqual([order.id]);
  });
});

describe('reorder list', () => {
  it('lists the product with the fewest days left first', async () => {
    const business = await createTestBusiness(server);
    await sellUnits(business, await createProduct(business, {name: 'Oil', stock: 33}), 28);
    await sellUnits(business, await createProduct(business, {name: 'Tea', stock: 121}), 112);

    const items = await listReorderItems(business);

    expect(items).toMatchObject([
      {name: 'Tea', stock: 9, daily_qty: 4, days_left: 2, reorder_qty: 47},
      {name: 'Oil', stock: 5, daily_qty: 1, days_left: 5, reorder_qty: 9},
    ]);
  });

  it('omits a product whose stock lasts cover_days', async () => {
    const business = await createTestBusiness(server);
    await sellUnits(business, await createProduct(business, {stock: 35}), 28);

    expect(await listReorderItems(business, 7)).toEqual([]);
  });

  it('measures a new product over the days since it was first stocked', async () => {
    const business = await createTestBusiness(server);
    const product = await createProduct(business, {stock: 0});
    await commitChange(
      business.admin,
      {type: 'stock.adjust', product_id: product.id, delta: 30, reason: 'received'},
      {created_at: getDaysAgo(3)},
    );
    await sellUnits(business, product, 20);

    expect(await listReorderItems(business)).toMatchObject([{daily_qty: 5, days_left: 2}]);
  });

  it('lists a low product without recent sales, with no forecast', async () => {
    const business = await createTestBusiness(server);
    const product = await createProduct(business, {low_stock_threshold: 5});
    await sellUnits(business, product, 8, {daysAgo: 28});

    expect(await listReorderItems(business)).toMatchObject([{days_left: null, reorder_qty: 4}]);
  });

  it('omits a product without stock tracking', async () => {
    const business = await createTestBusiness(server);
    await sellUnits(business, await createProduct(business, {is_stock_tracked: false}), 50);

    expect(await listReorderItems(business)).toEqual([]);
  });
});
