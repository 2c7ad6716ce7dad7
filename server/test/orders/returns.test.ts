import {randomUUID} from 'node:crypto';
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

function returnUnits(order, restock_qty: number, write_off_qty = 0) {
  return pushChange(business.manager, {
    type: 'order.return',
    order_id: order.id,
    version: order.version,
    lines: [{line_id: order.lines[0].id, restock_qty, write_off_qty}],
  });
}

describe('order.return', () => {
  it('leaves nothing due and sales of 20.00 when one of three units at 10.00 is refused', async () => {
    const order = await createOrder(business, {
      status: 'delivered',
      lines: [buildLine(await createProduct(business), 3)],
    });
    await commitChange(business.driver, {
      type: 'payment.record',
      order_id: order.id,
      payment_id: randomUUID(),
      amount_cents: 2000,
      method: 'cash',
    });

    await returnUnits(order, 1);

    expect(await getOrder(business, order.id)).toMatchObject({
      amount_due_cents: 0,
      sales_cents: 2000,
    });
  });

  it('refuses more units than remain delivered', async () => {
    const order = await createOrder(business, {status: 'delivered'});
    await returnUnits(order, 2);

    const result = await returnUnits(await getOrder(business, order.id), 1);

    expect(result.error.code).toBe('quantity_exceeded');
  });

  it('writes cancel_return and then damaged for a written-off unit', async () => {
    const order = await createOrder(business, {status: 'delivered'});

    await returnUnits(order, 1, 1);

    expect((await listMovements(business, order.lines[0].product_id)).slice(2)).toEqual([
      ['cancel_return', 2],
      ['damaged', -1],
    ]);
  });

  it('closes a failed order as cancelled', async () => {
    const order = await createOrder(business, {status: 'failed'});

    await returnUnits(order, 2);

    expect(await getOrder(business, order.id)).toMatchObject({
      status: 'cancelled',
      needs_unpacking: false,
      amount_due_cents: 0,
    });
  });

  it('requires every unit of a failed order', async () => {
    const order = await createOrder(business, {status: 'failed'});

    expect((await returnUnits(order, 1)).error.code).toBe('validation_failed');
  });

  it('is refused while the order is out for delivery', async () => {
    const order = await createOrder(business, {status: 'out_for_delivery'});

    expect((await returnUnits(order, 2)).error.code).toBe('invalid_transition');
  });
});
