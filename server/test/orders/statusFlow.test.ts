import {beforeEach, describe, expect, it} from 'vitest';
import {
  advanceOrder,
  createOrder,
  createTestBusiness,
  createTestMember,
  getOrder,
  requestAssignment,
  requestTransition,
  setUpTestServer,
  type TestBusiness,
} from '../support/index.ts';

const server = await setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness(server);
});

describe('POST /orders/:id/transition', () => {
  it('writes one event for each step from new to delivered', async () => {
    const {id} = await createOrder(business, {status: 'delivered'});

    expect((await getOrder(business, id)).events.map(event => event.to_status)).toEqual([
      'confirmed',
      'packing',
      'packed',
      'assigned',
      'out_for_delivery',
      'delivered',
    ]);
  });

  it('returns the same record that it stores', async () => {
    const order = await createOrder(business, {status: 'delivered', due_date: '2027-01-11'});

    expect(await getOrder(business, order.id)).toEqual(order);
  });

  it('returns 409 with the latest order when version is stale', async () => {
    const staleOrder = await createOrder(business);
    const latestOrder = await advanceOrder(business, staleOrder, 'confirmed');

    const response = await requestTransition(business.sales, staleOrder, 'cancelled').expect(409);

    expect(response.body).toMatchObject({error: {code: 'version_conflict'}, order: latestOrder});
  });

  it.each([
    ['new', 'packing'],
    ['confirmed', 'delivered'],
    ['packed', 'delivered'],
    ['packed', 'assigned'],
    ['out_for_delivery', 'cancelled'],
    ['failed', 'cancelled'],
    ['cancelled', 'confirmed'],
  ] as const)('refuses a delivery order from %s to %s', async (status, toStatus) => {
    const order = await createOrder(business, {status});

    const response = await requestTransition(business.admin, order, toStatus).expect(409);

    expect(response.body.error.code).toBe('invalid_transition');
  });

  it('requires a reason for failed', async () => {
    const order = await createOrder(business, {status: 'out_for_delivery'});

    expect((await requestTransition(business.driver, order, 'failed')).status).toBe(400);
  });

  it('forbids sales staff to cancel once packing has started', async () => {
    const order = await createOrder(business, {status: 'packing'});

    expect((await requestTransition(business.sales, order, 'cancelled')).status).toBe(403);
  });

  it('hands over a packed carrier order with its tracking_number', async () => {
    const order = await createOrder(business, {status: 'packed', fulfilment_method: 'carrier'});

    const response = await requestTransition(business.warehouse, order, 'delivered', {
      tracking_number: 'TRK-1',
    });

    expect(response.body.order).toMatchObject({status: 'delivered', tracking_number: 'TRK-1'});
  });

  it('hands over a counter sale from confirmed', async () => {
    const order = await createOrder(business, {
      status: 'confirmed',
      channel: 'in_store',
      fulfilment_method: 'collection',
    });

    const response = await requestTransition(business.sales, order, 'delivered');

    expect(response.body.order.status).toBe('delivered');
  });
});

describe('POST /orders/:id/assign', () => {
  it('requires an address', async () => {
    const order = await createOrder(business, {status: 'packed', address: ''});

    const response = await requestAssignment(business.manager, order, business.driver.memberId);

    expect(response.body.error.code).toBe('address_required');
  });

  it('refuses a member who is not a driver', async () => {
    const order = await createOrder(business, {status: 'packed'});

    expect((await requestAssignment(business.manager, order, business.sales.memberId)).status).toBe(
      400,
    );
  });

  it('refuses a collection order', async () => {
    const order = await createOrder(business, {status: 'packed', fulfilment_method: 'collection'});

    const response = await requestAssignment(business.manager, order, business.driver.memberId);

    expect(response.body.error.code).toBe('invalid_transition');
  });

  it.each(['assigned', 'failed'] as const)(
    'gives an order in status %s to another driver',
    async status => {
      const order = await createOrder(business, {status});
      const {memberId} = await createTestMember(server, business.id, 'driver');

      const response = await requestAssignment(business.manager, order, memberId);

      expect(response.body.order).toMatchObject({status: 'assigned', driver_member_id: memberId});
    },
  );
});
