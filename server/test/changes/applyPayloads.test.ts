import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {applyPayloads, runBusinessTransaction} from '../../src/changes/businessTransaction.ts';
import {
  buildOrderPayload,
  createProduct,
  createTestBusiness,
  getMinutesAgo,
  listMovements,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function applyPayloadsInTransaction(payloads) {
  const actor = {business_id: business.id, member_id: null, role: 'admin'} as const;
  return runBusinessTransaction(server.context, business.id, transaction =>
    applyPayloads(
      transaction,
      actor,
      payloads.map(payload => ({payload, at: getMinutesAgo(0)})),
    ),
  );
}

function buildProductPayload(fields = {}) {
  return {
    type: 'product.create',
    product_id: randomUUID(),
    name: 'Jam',
    sku: 'JAM',
    price_cents: 100,
    stock: 5,
    ...fields,
  };
}

describe('applyPayloads', () => {
  it('lets a payload use the records of earlier ones', async () => {
    const product = buildProductPayload();
    const order = buildOrderPayload([
      {id: randomUUID(), product_id: product.product_id, qty: 2, unit_price_cents: 100},
    ]);

    await applyPayloadsInTransaction([
      product,
      order,
      {type: 'order.transition', order_id: order.order_id, version: 1, to_status: 'confirmed'},
    ]);

    expect(await listMovements(business, product.product_id)).toEqual([
      ['received', 5],
      ['sale', -2],
    ]);
  });

  it('returns a refusal for one payload and applies the others', async () => {
    const results = await applyPayloadsInTransaction([
      buildProductPayload(),
      buildProductPayload(),
      buildProductPayload({sku: 'TEA'}),
    ]);

    expect(results).toMatchObject([
      {products: [{sku: 'JAM'}]},
      {code: 'duplicate_sku'},
      {products: [{sku: 'TEA'}]},
    ]);
  });

  it('moves a SKU and a barcode from one product to another', async () => {
    const {id} = await createProduct(business, {sku: 'JAM', barcode: 'A1'});
    const successor = buildProductPayload({sku: 'JAM', barcode: 'A1'});
    await applyPayloadsInTransaction([
      {type: 'product.update', product_id: id, sku: 'OLD', barcode: null},
      successor,
    ]);

    const [result] = await applyPayloadsInTransaction([
      buildProductPayload({sku: 'TEA', barcode: 'A1'}),
    ]);

    expect(result).toMatchObject({
      code: 'duplicate_barcode',
      details: {product_id: successor.product_id},
    });
  });
});
