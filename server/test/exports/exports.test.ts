import {sql} from 'kysely';
import Papa from 'papaparse';
import {beforeAll, describe, expect, it} from 'vitest';
import {importFile} from '../imports/importRequests.ts';
import {
  buildLine,
  createOrder,
  createProduct,
  createTestBusiness,
  pullChanges,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();

async function downloadCsv({manager}: TestBusiness, path: string): Promise<string> {
  return (
    await manager.api
      .get(`/exports/${path}`)
      .expect(200)
      .expect('Content-Type', /text\/csv/)
  ).text;
}

async function downloadRows(
  business: TestBusiness,
  path: string,
): Promise<Record<string, string>[]> {
  return Papa.parse<Record<string, string>>(await downloadCsv(business, path), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

describe('the product export', () => {
  const fields = {
    name: '=1+1',
    sku: '00123',
    stock: -4,
    barcode: '036000291452',
    alternate_barcodes: ['0555'],
    category: "'@home",
  };

  it('holds no formula, and keeps a negative stock a number', async () => {
    const business = await createTestBusiness(server);
    await createProduct(business, fields);

    const rows = await downloadRows(business, 'products');

    expect(rows).toMatchObject([{Name: "'=1+1", Stock: '-4'}]);
  });

  it('changes nothing when it is imported', async () => {
    const business = await createTestBusiness(server);
    await createProduct(business, fields);

    const report = await importFile(business, 'products', await downloadCsv(business, 'products'), {
      update_stock: true,
    });

    expect(report.rows).toMatchObject([{outcome: 'unchanged', warnings: []}]);
  });

  it('gives another business the same product in a three-decimal currency', async () => {
    const business = await createTestBusiness(server, {currency: 'BHD'});
    const otherBusiness = await createTestBusiness(server, {currency: 'BHD'});
    await createProduct(business, {...fields, price_cents: 1255});

    await importFile(otherBusiness, 'products', await downloadCsv(business, 'products'));

    expect((await pullChanges(otherBusiness.admin)).products).toMatchObject([
      {...fields, price_cents: 1255},
    ]);
  });
});

describe('the order export', () => {
  it("has a row for each line, and the order's total once", async () => {
    const business = await createTestBusiness(server);
    const product = await createProduct(business);
    await createOrder(business, {
      customer_name: '@Corner Café',
      lines: [buildLine(product, 2), buildLine(product, 1)],
    });

    const rows = await downloadRows(business, 'orders');

    expect(rows).toMatchObject([
      {'Order number': '1', Customer: "'@Corner Café", Quantity: '2', 'Grand total': '30.00'},
      {'Order number': '1', Quantity: '1', 'Grand total': ''},
    ]);
  });

  it("starts at the day `from` in the business's time zone", async () => {
    const business = await createTestBusiness(server, {time_zone: 'Pacific/Auckland'});
    await importFile(
      business,
      'orders',
      'Order,Date,SKU,Quantity\n1,2025-01-11 23:30,A,1\n2,2025-01-12 00:30,A,1',
      {create_products: true},
    );

    const rows = await downloadRows(business, 'orders?from=2025-01-12');

    expect(rows).toMatchObject([{'Created at': '2025-01-12 00:30:00'}]);
  });

  it('repeats no order when it is imported', async () => {
    const business = await createTestBusiness(server);
    await createOrder(business);

    const report = await importFile(business, 'orders', await downloadCsv(business, 'orders'));

    expect(report.rows).toMatchObject([{outcome: 'unchanged'}]);
  });
});

describe('the stock movement export', () => {
  it('lists the movements in order, with the stock after each', async () => {
    const business = await createTestBusiness(server);
    await createOrder(business, {status: 'confirmed'});

    const rows = await downloadRows(business, 'stock-movements');

    expect(rows).toMatchObject([
      {Change: '10', 'Stock after': '10', Reason: 'received'},
      {Change: '-2', 'Stock after': '8', Reason: 'sale', 'Order number': '1'},
    ]);
  });
});

describe('an export of more than 25,000 records', () => {
  const skus = Array.from({length: 25_001}, (_, index) => `p${100_000 + index}`);
  let business: TestBusiness;

  async function downloadSkus(query: string): Promise<(string | undefined)[]> {
    return (await downloadRows(business, `products${query}`)).map(row => row.SKU);
  }

  beforeAll(async () => {
    business = await createTestBusiness(server);
    await sql`
      insert into products (business_id, id, name, sku, sku_key, alternate_barcodes, price_cents,
        stock, low_stock_threshold, available, is_stock_tracked, is_archived, updated_at, sync_version)
      select ${business.id}, gen_random_uuid(), sku, sku, sku, '{}', 100,
        0, 0, true, false, false, now(), 1
      from unnest(${skus}::text[]) sku`.execute(server.context.database);
  });

  it('is counted as two parts', async () => {
    const response = await business.manager.api.get('/exports');

    expect(response.body.exports[0]).toMatchObject({record_count: 25_001, part_count: 2});
  });

  it('has each record in exactly one part', async () => {
    const parts = [await downloadSkus('?part=1'), await downloadSkus('?part=2')];

    expect(parts).toEqual([skus.slice(0, 25_000), skus.slice(25_000)]);
  });

  it('has every record without `part`', async () => {
    expect(await downloadSkus('')).toEqual(skus);
  });
});

describe('GET /exports', () => {
  it("counts only the business's own records", async () => {
    await createOrder(await createTestBusiness(server));
    const business = await createTestBusiness(server);
    await createProduct(business);

    const response = await business.manager.api.get('/exports');

    expect(response.body.exports).toEqual([
      {kind: 'products', record_count: 1, part_count: 1},
      {kind: 'orders', record_count: 0, part_count: 0},
      {kind: 'stock-movements', record_count: 1, part_count: 1},
    ]);
  });
});
