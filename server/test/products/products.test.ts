import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildLine,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getProduct,
  pushChange,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function pushProduct(fields: object) {
  return pushChange(business.manager, {
    type: 'product.create',
    product_id: randomUUID(),
    name: 'Jam',
    sku: 'JAM',
    price_cents: 100,
    ...fields,
  });
}

describe('product codes', () => {
  it('compares SKUs without case and outer spaces, and names the other product', async () => {
    await createProduct(business, {name: 'Honey', sku: 'HON-1'});

    const result = await pushProduct({sku: ' hon-1 '});

    expect(result.error).toMatchObject({code: 'duplicate_sku', details: {product_name: 'Honey'}});
  });

  it('rejects the EAN-13 form of a stored UPC-A barcode as a duplicate', async () => {
    await createProduct(business, {barcode: '036000291452'});

    expect((await pushProduct({barcode: '0036000291452'})).error.code).toBe('duplicate_barcode');
  });

  it('accepts the codes of another business', async () => {
    await createProduct(await createTestBusiness(server), {sku: 'JAM', barcode: 'A1'});

    expect((await pushProduct({sku: 'JAM', barcode: 'A1'})).status).toBe('applied');
  });

  it('frees a barcode that was removed from its product', async () => {
    const product = await createProduct(business, {barcode: 'A1'});
    await commitChange(business.manager, {
      type: 'product.update',
      product_id: product.id,
      barcode: null,
    });

    expect((await pushProduct({barcode: 'A1'})).status).toBe('applied');
  });

  it.each([
    [null, {barcode: 'B2', alternate_barcodes: []}],
    ['A1', {barcode: 'A1', alternate_barcodes: ['B2']}],
    ['B2', {barcode: 'B2', alternate_barcodes: []}],
  ])('links code B2 to a product with barcode %s', async (barcode, expected) => {
    const {id} = await createProduct(business, {barcode});

    await commitChange(business.warehouse, {
      type: 'product.link_barcode',
      product_id: id,
      barcode: 'B2',
    });

    expect(await getProduct(business, id)).toMatchObject(expected);
  });

  it("rejects another product's alternate barcode", async () => {
    await createProduct(business, {barcode: 'A1', alternate_barcodes: ['B2']});

    expect((await pushProduct({barcode: 'B2'})).error.code).toBe('duplicate_barcode');
  });
});

describe('product.update', () => {
  it('keeps a barcode that was linked while the form was open', async () => {
    const {id} = await createProduct(business, {barcode: 'A1', alternate_barcodes: ['B2']});
    await commitChange(business.warehouse, {
      type: 'product.link_barcode',
      product_id: id,
      barcode: 'C3',
    });

    await commitChange(business.manager, {
      type: 'product.update',
      product_id: id,
      alternate_barcodes: ['D4'],
      previous_barcodes: ['A1', 'B2'],
    });

    expect((await getProduct(business, id)).alternate_barcodes).toEqual(['D4', 'C3']);
  });

  it('keeps a sale that happened while the form was open', async () => {
    const product = await createProduct(business, {stock: 10});
    await createOrder(business, {lines: [buildLine(product, 3)], status: 'confirmed'});

    await commitChange(business.manager, {
      type: 'product.update',
      product_id: product.id,
      name: 'Heather honey',
    });

    expect(await getProduct(business, product.id)).toMatchObject({name: 'Heather honey', stock: 7});
  });
});

describe('GET /products/:id/movements', () => {
  it('returns who made an adjustment, why, and the balance after it', async () => {
    const {id} = await createProduct(business, {stock: 10});
    await commitChange(business.warehouse, {
      type: 'stock.adjust',
      product_id: id,
      delta: -2,
      reason: 'damaged',
      note: 'Dropped',
    });

    const response = await business.sales.api.get(`/products/${id}/movements`);

    expect(response.body.movements[0]).toMatchObject({
      delta: -2,
      balance: 8,
      reason: 'damaged',
      note: 'Dropped',
      member_id: business.warehouse.memberId,
    });
  });

  it('continues at next_cursor', async () => {
    const order = await createOrder(business, {status: 'confirmed'});
    const path = `/products/${order.lines[0].product_id}/movements`;
    const firstPage = await business.sales.api.get(path).query({limit: 1});

    const response = await business.sales.api.get(path).query({cursor: firstPage.body.next_cursor});

    expect(response.body).toMatchObject({movements: [{reason: 'received'}], next_cursor: null});
  });
});
