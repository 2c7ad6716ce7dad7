import {describe, expect, it, vi} from 'vitest';
import {MAX_IMPORT_BYTES} from '../../src/domain/index.ts';
import {
  commitChange,
  createProduct,
  createTestBusiness,
  getProduct,
  listMovements,
  pullChanges,
  setUpTestServer,
} from '../support/index.ts';
import {importFile, uploadFile} from './importRequests.ts';
import {buildWorkbook} from './parseFixtures.ts';

const server = await setUpTestServer();
const FILE = 'Name,SKU,Price,Stock\nTea,TEA-1,3.20,4\nJam,,2.50,';

describe('POST /imports/products', () => {
  it('creates the products, tracking stock only where the file has it', async () => {
    const business = await createTestBusiness(server);

    await importFile(business, 'products', FILE);

    const {products} = await pullChanges(business.admin);
    expect(products.toSorted((a, b) => a.price_cents - b.price_cents)).toMatchObject([
      {name: 'Jam', sku: 'JAM', price_cents: 250, is_stock_tracked: false},
      {name: 'Tea', sku: 'TEA-1', price_cents: 320, is_stock_tracked: true, stock: 4},
    ]);
  });

  it('previews without writing', async () => {
    const business = await createTestBusiness(server);

    const response = await uploadFile(business, 'products', FILE, {dry_run: true}).expect(200);

    expect(response.body.report.counts.created).toBe(2);
    expect((await pullChanges(business.admin)).products).toEqual([]);
  });

  it('changes nothing when the same file is imported again with a byte-order mark', async () => {
    const business = await createTestBusiness(server);
    await importFile(business, 'products', FILE);
    const {cursor} = await pullChanges(business.admin);

    const report = await importFile(business, 'products', `\uFEFF${FILE}`);

    expect(report.counts.unchanged).toBe(2);
    expect((await pullChanges(business.admin, cursor)).products).toEqual([]);
  });

  it('imports the valid row and reports the other by its number', async () => {
    const business = await createTestBusiness(server);

    const report = await importFile(
      business,
      'products',
      'Name,SKU,Price\nTea,TEA-1,3\n,JAM-1,ask',
    );

    expect(report.rows).toMatchObject([
      {row_number: 2, outcome: 'created'},
      {row_number: 3, outcome: 'skipped'},
    ]);
    expect((await pullChanges(business.admin)).products).toHaveLength(1);
  });

  it("updates an existing product's fields but not its stock", async () => {
    const business = await createTestBusiness(server);
    const {id} = await createProduct(business, {sku: 'tea-1', stock: 10, category: 'Drinks'});

    await importFile(business, 'products', FILE);

    expect(await getProduct(business, id)).toMatchObject({
      name: 'Tea',
      price_cents: 320,
      stock: 10,
      category: 'Drinks',
    });
  });

  it('writes a stock correction when update_stock is set', async () => {
    const business = await createTestBusiness(server);
    const {id} = await createProduct(business, {sku: 'TEA-1', stock: 10});

    await importFile(business, 'products', FILE, {update_stock: true});

    expect(await listMovements(business, id)).toEqual([
      ['received', 10],
      ['correction', -6],
    ]);
  });

  it('matches a row without a SKU to the product of that name', async () => {
    const business = await createTestBusiness(server);
    const {id} = await createProduct(business, {name: 'Jam', sku: 'J-77'});

    await importFile(business, 'products', FILE);

    expect(await getProduct(business, id)).toMatchObject({sku: 'J-77', price_cents: 250});
  });

  it("imports a product without another product's barcode", async () => {
    const business = await createTestBusiness(server);
    await createProduct(business, {name: 'Honey', barcode: '036000291452'});

    const report = await importFile(
      business,
      'products',
      'Name,Price,Barcode\nTea,3,0036000291452',
    );

    expect(report.rows).toMatchObject([
      {
        outcome: 'created',
        warnings: ['Barcode 0036000291452 belongs to “Honey”, so it is left out.'],
      },
    ]);
  });

  it('imports every chunk of a workbook with a column mapping', async () => {
    const business = await createTestBusiness(server);
    const rows = Array.from({length: 600}, (_, index) => [`Tee ${index}`, 3.2]);

    const report = await importFile(
      business,
      'products',
      buildWorkbook([['Tuote', 'Hinta'], ...rows]),
      {
        column_mapping: JSON.stringify({name: 'Tuote', price: 'Hinta'}),
      },
    );

    expect(report.counts.created).toBe(600);
  });

  it.each([
    ['ambiguous_number', 'Name;Price\nSofa;1.250'],
    ['unreadable_file', Buffer.from('Name,Price\nCafé,3', 'latin1')],
  ])('returns 400 with the problem %s', async (problem, content) => {
    const business = await createTestBusiness(server);

    const response = await uploadFile(business, 'products', content).expect(400);

    expect(response.body.error.details).toEqual({problem});
  });

  it('returns 413 for a file over the size limit', async () => {
    const business = await createTestBusiness(server);

    const response = await uploadFile(business, 'products', Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect(response.status).toBe(413);
  });
});

describe('importJob', () => {
  it('applies no chunk again when it is retried', async () => {
    const business = await createTestBusiness(server);
    const {id} = await createProduct(business, {sku: 'TEA-1'});
    const enqueue = vi.spyOn(server.context.jobs, 'enqueue');
    await importFile(business, 'products', FILE, {update_stock: true});
    await commitChange(business.admin, {
      type: 'stock.adjust',
      product_id: id,
      delta: 1,
      reason: 'received',
    });
    const [job, data] = enqueue.mock.lastCall!;

    await job.run(server.context, data);

    expect((await getProduct(business, id)).stock).toBe(5);
  });
});

describe('GET /imports/:id', () => {
  it("returns 404 for another business's import", async () => {
    const {body: job} = await uploadFile(await createTestBusiness(server), 'products', FILE).expect(
      202,
    );
    const {admin} = await createTestBusiness(server);

    const response = await admin.api.get(`/imports/${job.id}`);

    expect(response.status).toBe(404);
  });
});
