import {beforeEach, describe, expect, it} from 'vitest';
import {
  advanceOrder,
  commitChange,
  createOrder,
  createTestBusiness,
  getMinutesAgo,
  getOrder,
  listMovements,
  pushChange,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

function scanFirstLine(order, delta = 1, overrides = {}) {
  return pushChange(
    business.warehouse,
    {type: 'order.pack', order_id: order.id, line_id: order.lines[0].id, delta},
    overrides,
  );
}

describe('order.pack', () => {
  it('adds up concurrent scans without changing version', async () => {
    const order = await createOrder(business, {status: 'packing'});

    await Promise.all([scanFirstLine(order), scanFirstLine(order)]);

    expect(await getOrder(business, order.id)).toMatchObject({
      version: order.version,
      lines: [{packed_qty: 2}],
    });
  });

  it.each([3, -1])('rejects delta %i on a line with 0 of 2 packed', async delta => {
    const order = await createOrder(business, {status: 'packing'});

    expect((await scanFirstLine(order, delta)).error.code).toBe('quantity_exceeded');
  });

  it.each(['new', 'cancelled'] as const)('rejects a scan in status %s', async status => {
    const order = await createOrder(business, {status});

    expect((await scanFirstLine(order, 1, {created_at: getMinutesAgo(-1)})).error.code).toBe(
      'invalid_transition',
    );
  });

  it('marks a cancelled order for unpacking when an earlier offline scan arrives', async () => {
    const order = await advanceOrder(
      business,
      await createOrder(business, {status: 'packing'}),
      'cancelled',
    );

    await scanFirstLine(order, 1, {created_at: getMinutesAgo(5)});

    expect((await getOrder(business, order.id)).needs_unpacking).toBe(true);
  });
});

describe('marking packed', () => {
  it('is refused while a line is incomplete', async () => {
    const order = await createOrder(business, {status: 'packing'});

    const response = await requestTransition(business.warehouse, order, 'packed');

    expect(response.body.error.code).toBe('packing_incomplete');
  });

  it('forbids an override by warehouse staff', async () => {
    const order = await createOrder(business, {status: 'packing'});

    const response = await requestTransition(business.warehouse, order, 'packed', {
      packing_override: 'in_parcel',
      reason: 'Torn label',
    });

    expect(response.status).toBe(403);
  });

  it('requires a reason for an override', async () => {
    const order = await createOrder(business, {status: 'packing'});

    const response = await requestTransition(business.manager, order, 'packed', {
      packing_override: 'in_parcel',
    });

    expect(response.status).toBe(400);
  });

  it('completes the lines when the unscanned units are in the parcel', async () => {
    const order = await createOrder(business, {status: 'packing'});

    await requestTransition(business.manager, order, 'packed', {
      packing_override: 'in_parcel',
      reason: 'Torn label',
    });

    expect((await getOrder(business, order.id)).lines).toMatchObject([{qty: 2, packed_qty: 2}]);
  });

  it('takes missing units out of the order with their share of the discount', async () => {
    const order = await createOrder(business, {status: 'packing', discount_cents: 200});
    await scanFirstLine(order);

    await requestTransition(business.manager, order, 'packed', {
      packing_override: 'missing',
      reason: 'Shelf empty',
    });

    expect(await getOrder(business, order.id)).toMatchObject({
      grand_total_cents: 900,
      lines: [{qty: 1}],
    });
    expect((await listMovements(business, order.lines[0].product_id)).at(-1)).toEqual([
      'cancel_return',
      1,
    ]);
  });
});

describe('unpacking', () => {
  it.each([
    ['packed', true],
    ['packing', false],
  ] as const)('cancelling from %s sets needs_unpacking to %s', async (status, expected) => {
    const order = await advanceOrder(business, await createOrder(business, {status}), 'cancelled');

    expect(order.needs_unpacking).toBe(expected);
  });

  it('order.unpack clears needs_unpacking', async () => {
    const order = await advanceOrder(
      business,
      await createOrder(business, {status: 'packed'}),
      'cancelled',
    );

    await commitChange(business.warehouse, {type: 'order.unpack', order_id: order.id});

    expect((await getOrder(business, order.id)).needs_unpacking).toBe(false);
  });
});
