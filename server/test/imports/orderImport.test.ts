import {describe, expect, it} from 'vitest';
import {listOrders} from '../channels/channelRequests.ts';
import {
  createProduct,
  createTestBusiness,
  pullChanges,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';
import {importFile} from './importRequests.ts';

const server = await setUpTestServer();

const SHOPIFY_FILE = `Name,Financial Status,Fulfillment Status,Shipping,Taxes,Total,Discount Amount,Created at,Lineitem quantity,Lineitem name,Lineitem price,Lineitem sku,Shipping Name
#1,paid,unfulfilled,5.00,2.00,17.00,0.00,2025-03-01 09:00:00 +0000,1,Tea,12.00,TEA-1,Corner Café
#2,pending,unfulfilled,0.00,4.00,44.00,10.00,2025-03-01 10:00:00 +0000,2,Tea,25.00,,Studio Nine
#3,paid,fulfilled,0.00,0.00,12.00,0.00,2025-03-01 11:00:00 +0000,1,Tea,12.00,TEA-1,Maple Guesthouse`;

async function createTeaBusiness(time_zone = 'UTC'): Promise<TestBusiness> {
  const business = await createTestBusiness(server, {time_zone});
  await createProduct(business, {name: 'Tea', sku: 'TEA-1', price_cents: 320});
  return business;
}

describe('POST /imports/orders', () => {
  it("creates the open orders with the store's totals and payments", async () => {
    const business = await createTeaBusiness();

    await importFile(business, 'orders', SHOPIFY_FILE);

    expect(await listOrders(business)).toMatchObject([
      {
        external_number: '1',
        status: 'new',
        channel: 'web',
        grand_total_cents: 1700,
        amount_due_cents: 0,
      },
      {
        external_number: '2',
        status: 'new',
        channel: 'web',
        grand_total_cents: 4400,
        amount_due_cents: 4400,
      },
    ]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const business = await createTeaBusiness();
    await importFile(business, 'orders', SHOPIFY_FILE);
    const {cursor} = await pullChanges(business.admin);

    const report = await importFile(business, 'orders', SHOPIFY_FILE);

    expect(report.counts).toMatchObject({unchanged: 2, skipped: 1});
    expect((await pullChanges(business.admin, cursor)).orders).toEqual([]);
  });

  it('records a payment that a later export shows', async () => {
    const business = await createTeaBusiness();
    await importFile(business, 'orders', SHOPIFY_FILE);

    await importFile(business, 'orders', SHOPIFY_FILE.replace('pending', 'paid'));

    expect(await listOrders(business)).toMatchObject([{paid_cents: 1700}, {paid_cents: 4400}]);
  });

  it("imports another day's order that has the same number", async () => {
    const business = await createTeaBusiness();
    await importFile(business, 'orders', 'Order,Date,SKU,Quantity\n1,2025-03-01,TEA-1,1');

    const report = await importFile(
      business,
      'orders',
      'Order,Date,SKU,Quantity\n1,2025-03-08,TEA-1,1',
    );

    expect(report.counts.created).toBe(1);
  });

  it('reports an order with the quantity 0.5 and imports the other two', async () => {
    const business = await createTeaBusiness();

    const report = await importFile(
      business,
      'orders',
      'Order,SKU,Quantity\n1,TEA-1,1\n2,TEA-1,2\n3,TEA-1,0.5',
    );

    expect(report.rows[2]).toMatchObject({
      outcome: 'skipped',
      detail: 'Quantity “0.5” in row 4 must be a whole number from 1 to 9,999.',
    });
    expect(await listOrders(business)).toMatchObject([{total_cents: 320}, {total_cents: 640}]);
  });

  it("keeps the file's date, in the business's time zone", async () => {
    const business = await createTeaBusiness('Pacific/Auckland');

    await importFile(business, 'orders', 'Order,Date,SKU,Quantity\n1,2010-12-01 08:26,TEA-1,1');

    expect(await listOrders(business)).toMatchObject([{created_at: '2010-11-30T19:26:00.000Z'}]);
  });

  it('creates each missing product once when create_products is set', async () => {
    const business = await createTestBusiness(server);

    await importFile(
      business,
      'orders',
      'Order,SKU,Product,Quantity,Price\n1,JAM-1,,1,0\n2,JAM-1,Jam,1,2.50',
      {create_products: true},
    );

    expect(await pullChanges(business.admin)).toMatchObject({
      products: [{sku: 'JAM-1', name: 'Jam', price_cents: 250, is_stock_tracked: false}],
      orders: [{status: 'new'}, {status: 'new'}],
    });
  });

  it('creates a waiting order once a product import supplies its product', async () => {
    const business = await createTestBusiness(server);
    await importFile(business, 'orders', 'Order,SKU,Quantity\n1,JAM-1,2');

    await importFile(business, 'products', 'Name,SKU,Price\nJam,JAM-1,2.50');

    expect(await listOrders(business)).toMatchObject([{total_cents: 500}]);
  });
});
