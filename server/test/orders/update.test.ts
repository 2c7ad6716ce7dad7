import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildLine,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getOrder,
  listMovements,
  pushChange,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function updateOrder(order, fields) {
  return pushChange(business.sales, {
    type: 'order.update',
    order_id: order.id,
    version: order.version,
    ...fields,
  });
}

describe('order.update', () => {
  it('changes only the fields that it names', async () => {
    const order = await createOrder(business, {note: 'Side door', customer_phone: '555 0142'});

    await updateOrder(order, {note: null});

    expect(await getOrder(business, order.id)).toMatchObject({
      note: null,
      customer_phone: '555 0142',
      address: order.address,
      version: 2,
    });
  });

  it('keeps the order of lines when one is removed and one added', async () => {
    const product = await createProduct(business);
    const lines = [1, 2, 3, 4].map(qty => buildLine(product, qty));
    const order = await createOrder(business, {lines: lines.slice(0, 3)});

    await updateOrder(order, {
      removed_line_ids: [lines[0].id],
      changed_lines: [lines[3], {...lines[1], qty: 9}],
    });

    expect((await getOrder(business, order.id)).lines.map(line => line.qty)).toEqual([9, 3, 4]);
  });

  it('checks stock for the added units only', async () => {
    const line = buildLine(await createProduct(business, {stock: 10}), 8);
    const order = await createOrder(business, {lines: [line], status: 'confirmed'});

    const result = await updateOrder(order, {changed_lines: [{...line, qty: 11}]});

    expect(result.error.details.products).toMatchObject([{stock: 2, required_qty: 3}]);
  });

  it('returns the stock of a reduced line although its product is unavailable', async () => {
    const order = await createOrder(business, {status: 'confirmed'});
    const [line] = order.lines;
    await commitChange(business.admin, {
      type: 'product.update',
      product_id: line.product_id,
      available: false,
    });

    await updateOrder(order, {changed_lines: [{...line, qty: 1}]});

    expect((await listMovements(business, line.product_id)).at(-1)).toEqual(['cancel_return', 1]);
  });

  it('refuses a qty below the scanned units', async () => {
    const order = await createOrder(business, {status: 'packing'});
    await commitChange(business.warehouse, {
      type: 'order.pack',
      order_id: order.id,
      line_id: order.lines[0].id,
      delta: 2,
    });

    const result = await updateOrder(order, {changed_lines: [{...order.lines[0], qty: 1}]});

    expect(result.error).toMatchObject({code: 'quantity_exceeded', details: {packed_qty: 2}});
  });

  it('refuses line edits once the order is packed', async () => {
    const order = await createOrder(business, {status: 'packed'});

    const result = await updateOrder(order, {changed_lines: [{...order.lines[0], qty: 3}]});

    expect(result.error.code).toBe('invalid_transition');
  });

  it('refuses to remove the last line', async () => {
    const order = await createOrder(business);

    const result = await updateOrder(order, {removed_line_ids: [order.lines[0].id]});

    expect(result.error.code).toBe('validation_failed');
  });

  it.each([
    {status: 'assigned', fields: {fulfilment_method: 'collection'}, code: 'invalid_transition'},
    {status: 'assigned', fields: {address: null}, code: 'address_required'},
    {status: 'delivered', fields: {note: 'Late'}, code: 'invalid_transition'},
    {status: 'new', fields: {version: 2}, code: 'version_conflict'},
  ] as const)('rejects $fields in status $status with $code', async ({status, fields, code}) => {
    const order = await createOrder(business, {status});

    expect((await updateOrder(order, fields)).error.code).toBe(code);
  });
});
