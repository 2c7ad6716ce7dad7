import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildLine,
  buildOrderPayload,
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  getOrder,
  pushChange,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

describe('order.create', () => {
  it('creates the order in status new with version 1 and no event', async () => {
    const order = await createOrder(business);

    expect(order).toMatchObject({
      status: 'new',
      version: 1,
      events: [],
      fulfilment_method: 'delivery',
      created_by: business.admin.memberId,
    });
  });

  it('numbers orders from 1 in each business', async () => {
    await createOrder(await createTestBusiness(server));

    const orders = [await createOrder(business), await createOrder(business)];

    expect(orders.map(order => order.number)).toEqual([1, 2]);
  });

  it('uses no number for a rejected order', async () => {
    const unknownLine = {id: randomUUID(), product_id: randomUUID(), qty: 1, unit_price_cents: 1};
    await pushChange(business.sales, buildOrderPayload([unknownLine]));

    expect((await createOrder(business)).number).toBe(1);
  });

  it('keeps the name, SKU and price of a line when its product changes', async () => {
    const product = await createProduct(business, {name: 'Honey', sku: 'HON', price_cents: 1150});
    const order = await createOrder(business, {lines: [buildLine(product)]});

    await commitChange(business.admin, {
      type: 'product.update',
      product_id: product.id,
      name: 'Jam',
      sku: 'JAM',
      price_cents: 1,
    });

    expect((await getOrder(business, order.id)).lines).toMatchObject([
      {name: 'Honey', sku: 'HON', unit_price_cents: 1150},
    ]);
  });

  it.each([
    {currency: 'CLP', price_cents: 1000, qty: 2, expected: 2000},
    {currency: 'BHD', price_cents: 1255, qty: 3, expected: 3765},
    {currency: 'IDR', price_cents: 2_500_000_000, qty: 4, expected: 10_000_000_000},
  ])(
    'stores total_cents $expected in $currency',
    async ({currency, price_cents, qty, expected}) => {
      const otherBusiness = await createTestBusiness(server, {currency});

      const order = await createOrder(otherBusiness, {
        lines: [buildLine(await createProduct(otherBusiness, {price_cents}), qty)],
      });

      expect(order.total_cents).toBe(expected);
    },
  );

  it('adds the fee and tax to grand_total_cents and subtracts the discount', async () => {
    const order = await createOrder(business, {
      delivery_fee_cents: 300,
      tax_cents: 160,
      discount_cents: 400,
    });

    expect(order).toMatchObject({
      total_cents: 2000,
      grand_total_cents: 2060,
      amount_due_cents: 2060,
    });
  });

  it.each([0, 10_000, 1.5])('rejects qty %s', async qty => {
    const result = await pushChange(
      business.sales,
      buildOrderPayload([buildLine(await createProduct(business), qty)]),
    );

    expect(result.error.code).toBe('validation_failed');
  });

  it.each([
    ['a blank customer_name', {customer_name: '  '}],
    ['no lines', {lines: []}],
    ['a discount above the value of the order', {discount_cents: 1001}],
  ])('rejects %s', async (_title, fields) => {
    const result = await pushChange(
      business.sales,
      buildOrderPayload([buildLine(await createProduct(business))], fields),
    );

    expect(result.error.code).toBe('validation_failed');
  });

  it('rejects two lines with one id', async () => {
    const line = buildLine(await createProduct(business));

    const result = await pushChange(business.sales, buildOrderPayload([line, line]));

    expect(result.error.code).toBe('validation_failed');
  });

  it('rejects an order_id that is in use', async () => {
    const order = await createOrder(business);

    const result = await pushChange(
      business.sales,
      buildOrderPayload(order.lines, {order_id: order.id}),
    );

    expect(result.error.code).toBe('already_exists');
  });
});
